import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { useTranslation } from '@/i18n';
import { isNonZero } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeValue } from '@/report/reportText';

import { openLossSales, openReportScreen } from '../navigation';
import type { ReportProps } from '../ReportLoader';

export function DetailLinks({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const { paymentCount, pendingLossEur, releasedLossEur } = report;
  return (
    <ListGroup title={t('tools.details')}>
      {paymentCount > 0 && (
        <ListRow
          icon="earth"
          label={t('income.title')}
          description={t('income.byCountry')}
          onPress={() => openReportScreen('income', scope)}
        />
      )}
      {[pendingLossEur, releasedLossEur].some(isNonZero) && (
        <ListRow
          icon="timer-sand"
          label={t('deferred.title')}
          description={describeValue(
            t('deferred.pending'),
            format.formatMoney(pendingLossEur),
            locale,
          )}
          onPress={() => openReportScreen('deferred-losses', scope)}
        />
      )}
      <ListRow
        icon="history"
        label={t('filedLosses.title')}
        description={t('filedLosses.description')}
        onPress={() => openReportScreen('prior-losses', scope)}
      />
    </ListGroup>
  );
}

export function PlanningLinks({ portfolioId }: { portfolioId: string | undefined }): ReactElement {
  const { t } = useTranslation(['tax', 'planning']);
  const params = { portfolioId };
  return (
    <ListGroup title={t('tools.planning')}>
      <ListRow
        icon="calculator-variant-outline"
        tone="tax"
        label={t('planning:simulator.title')}
        description={t('planning:simulator.description')}
        onPress={() => router.push({ pathname: '/simulator', params })}
      />
      <ListRow
        icon="calendar-check-outline"
        tone="tax"
        label={t('planning:planner.title')}
        description={t('planning:planner.description')}
        onPress={() => router.push({ pathname: '/planner', params })}
      />
      <ListRow
        icon="calendar-clock-outline"
        tone="warning"
        label={t('windows.title')}
        description={t('windows.description')}
        onPress={() => openLossSales(portfolioId)}
      />
    </ListGroup>
  );
}
