import type { ReactElement } from 'react';

import type { SaleSimulationResponse } from '@/api/generated';
import { Amount, Card, Column, Divider, LabelValue, Text } from '@/components';
import { AmountLine } from '@/components/tax/AmountLine';
import { getSign } from '@/format';
import { useTranslation } from '@/i18n';
import { negateAmount } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, isJointAccount } from '@/report/reportText';

import { CarryForwardChangeLine } from '../CarryForwardChangeLine';
import { PriceLine } from '../PriceLine';

export function SimulationSummary({
  simulation,
}: {
  simulation: SaleSimulationResponse;
}): ReactElement {
  const { t } = useTranslation('planning');
  const locale = useReportLocale();
  const { formatMoney, formatPercent } = locale.format;
  const { before, after, marketPrice, ownershipFraction, taxChangeEur } = simulation;
  const isSaving = getSign(taxChangeEur) < 0;

  function describeTransition(beforeText: string, afterText: string): string {
    if (beforeText === afterText) return afterText;
    return t('effect.transition', { before: beforeText, after: afterText });
  }

  return (
    <Card testID="simulation">
      <Text role="heading" variant="subheading">
        {t('simulator.result', { units: describeQuantity(simulation.quantity, locale) })}
      </Text>
      <Column accessible aria-live="polite" gap="xxs">
        <Text variant="label">
          {t(isSaving ? 'simulator.taxDecrease' : 'simulator.taxIncrease', { year: after.year })}
        </Text>
        <Amount
          value={isSaving ? negateAmount(taxChangeEur) : taxChangeEur}
          kind="estimate"
          tone={isSaving ? 'positive' : 'tax'}
          variant="figureLarge"
        />
      </Column>
      <AmountLine
        label={t('simulator.cashAfterTax')}
        value={simulation.cashAfterTaxEur}
        kind="estimate"
        isTotal
      />
      <Divider />
      <LabelValue label={t('effect.tax')}>
        {describeTransition(
          formatMoney(before.estimatedTaxEur),
          formatMoney(after.estimatedTaxEur),
        )}
      </LabelValue>
      <LabelValue label={t('effect.band')}>
        {describeTransition(
          formatPercent(before.currentBand?.rate),
          formatPercent(after.currentBand?.rate),
        )}
      </LabelValue>
      <CarryForwardChangeLine amountEur={simulation.carryForwardChangeEur} />
      {marketPrice && <PriceLine price={marketPrice} />}
      {isJointAccount(ownershipFraction) && (
        <Text variant="caption">
          {t('simulator.jointAccount', { share: formatPercent(ownershipFraction) })}
        </Text>
      )}
    </Card>
  );
}
