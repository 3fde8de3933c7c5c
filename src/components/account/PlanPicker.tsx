import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Pill, Row, Text, Touchable } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import type { PlanId, StorePlan } from '@/services/billing';
import { colors, playHaptic, radii, shadows, spacing } from '@/theme';

import { useStorePriceFormat } from './useStorePriceFormat';

interface PlanPickerProps {
  plans: StorePlan[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

/** Returns the annual plan's discount on twelve monthly payments, rounded down to a whole percent. */
function getAnnualDiscount(plans: StorePlan[]): number {
  const annual = plans.find(({ id }) => id === 'annual');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!annual || !monthly) return 0;
  return Math.floor(100 - (100 * Number(annual.price)) / (12 * Number(monthly.price))) / 100;
}

export function PlanPicker({ plans, value, onChange }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatPercent } = useFormat();
  const formatStorePrice = useStorePriceFormat();
  const discount = getAnnualDiscount(plans);

  return (
    <Row role="radiogroup" aria-label={t('paywall.plansLabel')} align="stretch" wrap>
      {plans.map((plan) => {
        const isSelected = plan.id === value;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(plan.id);
            }}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Row justify="space-between">
              <Text variant="bodyStrong">{t(`paywall.plans.${plan.id}.name`)}</Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                tone={isSelected ? 'accent' : 'outline'}
              />
            </Row>
            <Text variant="figureMedium">{formatStorePrice(plan)}</Text>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="caption" style={styles.period}>
                {t(`paywall.plans.${plan.id}.period`)}
              </Text>
              {plan.id === 'annual' && discount > 0 && (
                <Pill
                  tone="positive"
                  label={t('paywall.discount', { percent: formatPercent(discount) })}
                />
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexGrow: 1,
    flexBasis: 130,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceTranslucent,
  },
  selectedPlan: {
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // As tall as the discount pill, so that both plans have their period on the same line.
  period: { paddingVertical: spacing.xs },
});
