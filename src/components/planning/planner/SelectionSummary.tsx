import type { ReactElement } from 'react';

import type { PlanSelectionInput } from '@/api/generated';
import { usePlanSelection } from '@/api/planning';
import { Amount, Column, LabelValue, Notice, Text } from '@/components';
import { AmountLine } from '@/components/tax/AmountLine';
import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';

import { CarryForwardChangeLine } from '../CarryForwardChangeLine';
import { PendingResult } from '../PendingResult';

/** The combined effect of the selected sales, which is not the sum of their single effects. */
export function SelectionSummary({ selection }: { selection: PlanSelectionInput }): ReactElement {
  const { t } = useTranslation(['planning', 'ui']);
  const getErrorMessage = useErrorMessage();
  const { data: effect, error, isPlaceholderData, refetch } = usePlanSelection(selection);

  if (error) {
    const retryAction = { label: t('ui:actions.retry'), onPress: () => void refetch() };
    return <Notice kind="error" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (!effect) {
    return (
      <Text variant="description" align="center">
        {t('planner.calculating')}
      </Text>
    );
  }
  return (
    <PendingResult isPending={isPlaceholderData}>
      <Column accessible aria-live="polite" gap="xs" testID="plan-selection">
        <LabelValue label={t('planner.selection', { count: selection.assetIds.length })} isTotal>
          <Amount value={effect.taxSavedEur} kind="estimate" tone="tax" variant="figureMedium" />
        </LabelValue>
        <AmountLine label={t('planner.deductibleLoss')} value={effect.deductibleLossEur} />
        <AmountLine
          label={t('planner.remainingTax')}
          value={effect.after.estimatedTaxEur}
          kind="estimate"
        />
        <CarryForwardChangeLine amountEur={effect.carryForwardChangeEur} />
      </Column>
    </PendingResult>
  );
}
