import type { ReactElement } from 'react';

import { useSales } from '@/api/taxReports';
import { Card, EmptyState, QueryState, ScreenList } from '@/components';
import { listGainSteps } from '@/report/calculationSteps';
import { useReportLocale } from '@/report/reportLocale';

import { ReportFrame } from '../ReportFrame';
import type { ReportProps } from '../ReportLoader';
import { StepList } from '../StepList';
import { useKeySet } from '../useKeySet';
import { SaleCard } from './SaleCard';

export function SaleList({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  const query = useSales(scope);
  const expanded = useKeySet();
  return (
    <ReportFrame title={t('sales.title')} report={report}>
      <ScreenList
        data={query.data}
        extraData={expanded}
        pagination={query}
        keyExtractor={(sale) => sale.transactionId}
        renderItem={({ item }) => (
          <SaleCard
            sale={item}
            isExpanded={expanded.keys.has(item.transactionId)}
            onToggle={() => expanded.toggleKey(item.transactionId)}
          />
        )}
        header={
          <>
            <Card>
              <StepList steps={listGainSteps(report, locale)} />
            </Card>
            <QueryState query={query} />
          </>
        }
        empty={
          <EmptyState
            icon="swap-horizontal"
            title={t('sales.emptyTitle')}
            message={t('sales.emptyMessage')}
          />
        }
      />
    </ReportFrame>
  );
}
