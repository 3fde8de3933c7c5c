import type { ReactElement } from 'react';

import type { YearEndPlanResponse } from '@/api/generated';
import { Amount, Card, Column, Divider, Notice, Row, SectionTitle, Text } from '@/components';
import { Footnote } from '@/components/tax/Footnote';
import { BandPosition } from '@/components/tax/summary/BandPosition';
import { DaysLeftPill } from '@/components/tax/windows/DaysLeftPill';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

export function PlanOverview({ plan }: { plan: YearEndPlanResponse }): ReactElement {
  const { t } = useTranslation(['planning', 'tax']);
  const { formatMoney } = useFormat();
  return (
    <>
      {plan.isReportIncomplete && <Notice kind="error" message={t('incomplete')} />}
      <Card testID="plan-overview">
        <Column accessible gap="xxs">
          <Row wrap gap="sm" justify="space-between">
            <Text variant="label">{t('planner.taxSoFar', { year: plan.year })}</Text>
            <DaysLeftPill daysLeft={plan.daysLeft} />
          </Row>
          <Amount
            value={plan.current.estimatedTaxEur}
            kind="estimate"
            tone="tax"
            variant="figureLarge"
          />
        </Column>
        <Divider />
        <BandPosition summary={plan.current} />
      </Card>
      {plan.expiringLosses.map(({ originYear, group, amountEur, requiredGainEur }) => (
        <Notice
          key={`${originYear}-${group}`}
          kind="warning"
          icon="timer-sand"
          title={t('planner.expiringTitle', { amount: formatMoney(amountEur) })}
          message={t('planner.expiring', {
            loss: t(`tax:losses.${group}`, { year: originYear }),
            gain: formatMoney(requiredGainEur),
          })}
        />
      ))}
      {plan.lossSales.length > 0 && (
        <>
          <SectionTitle title={t('planner.lossSales')} count={plan.lossSales.length} />
          <Footnote text={t('planner.lossSalesHelp')} />
        </>
      )}
    </>
  );
}
