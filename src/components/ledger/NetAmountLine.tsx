import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Amount, Divider, LabelValue } from '@/components';
import { useTranslation } from '@/i18n';

import { computeNetAmount } from './netAmount';
import type { TransactionValues } from './transactionSchema';

/** The result of the typed figures, for the user to compare with the broker's. */
export function NetAmountLine({
  control,
}: {
  control: Control<TransactionValues>;
}): ReactElement | null {
  const { t } = useTranslation('ledger');
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const netAmount = useWatch({ control, compute: computeNetAmount });
  if (netAmount === null || currency === '') return null;

  return (
    <>
      <Divider />
      <LabelValue
        label={t(type === 'buy' ? 'transactionForm.totalCost' : 'transactionForm.netAmount')}
        isTotal
      >
        <Amount value={netAmount} currency={currency} />
      </LabelValue>
    </>
  );
}
