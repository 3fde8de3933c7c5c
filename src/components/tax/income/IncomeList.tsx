import type { ReactElement } from 'react';

import { useIncomePayments } from '@/api/taxReports';
import { Card, Column, EmptyState, QueryState, ScreenList, SectionTitle } from '@/components';
import { useEntryActions } from '@/components/tracker/useEntryActions';
import { listIncomeSteps } from '@/report/calculationSteps';
import { useReportLocale } from '@/report/reportLocale';

import { ReportFrame } from '../ReportFrame';
import type { ReportProps } from '../ReportLoader';
import { StepList } from '../StepList';
import { CountryCard } from './CountryCard';
import { PaymentCard } from './PaymentCard';

export function IncomeList({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  const query = useIncomePayments(scope);
  const { importStatement } = useEntryActions(scope.portfolioId);
  return (
    <ReportFrame title={t('income.title')} report={report}>
      <ScreenList
        data={query.data}
        pagination={query}
        keyExtractor={(payment) => payment.transactionId}
        renderItem={({ item }) => <PaymentCard payment={item} />}
        header={
          <>
            <Card>
              <StepList steps={listIncomeSteps(report, locale)} />
            </Card>
            {report.incomeByCountry.length > 0 && (
              <>
                <SectionTitle title={t('income.byCountry')} />
                <Column gap="sm">
                  {report.incomeByCountry.map((income) => (
                    <CountryCard key={String(income.country)} income={income} />
                  ))}
                </Column>
              </>
            )}
            <SectionTitle title={t('income.payments')} count={report.paymentCount} />
            <QueryState query={query} />
          </>
        }
        empty={
          <EmptyState
            icon="hand-coin-outline"
            title={t('income.emptyTitle')}
            message={t('income.emptyMessage')}
            action={importStatement}
          />
        }
      />
    </ReportFrame>
  );
}
