import type { ReactElement } from 'react';

import { useSales } from '@/api/taxReports';
import { Button, Column, QueryState, SectionTitle } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

import { openReportScreen } from '../navigation';
import type { ReportProps } from '../ReportLoader';
import { SaleCard } from '../sales/SaleCard';

const PREVIEW_SALE_COUNT = 5;

export function SalesPreview({ report, scope }: ReportProps): ReactElement {
  const { t, format } = useReportLocale();
  const query = useSales(scope);
  return (
    <>
      <SectionTitle title={t('sales.title')} count={report.saleCount} />
      <QueryState query={query}>
        {(sales) => (
          <Column gap="sm">
            {sales.slice(0, PREVIEW_SALE_COUNT).map((sale) => (
              <SaleCard key={sale.transactionId} sale={sale} />
            ))}
          </Column>
        )}
      </QueryState>
      {report.saleCount > PREVIEW_SALE_COUNT && (
        <Button
          label={t('report.allSales', { total: format.formatNumber(report.saleCount) })}
          variant="secondary"
          size="small"
          onPress={() => openReportScreen('sales', scope)}
        />
      )}
    </>
  );
}
