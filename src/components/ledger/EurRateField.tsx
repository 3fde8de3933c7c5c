import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { DecimalField } from '@/components/form';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import type { TransactionValues } from './transactionSchema';
import { useEcbRate } from './useEcbRate';

/** The placeholder is the ECB's rate, which also shows in which direction a rate is quoted. */
export function EurRateField({ control }: { control: Control<TransactionValues> }): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatDecimalInput } = useFormat();
  const currency = useWatch({ control, name: 'currency' });
  const { eurRate, isMissing } = useEcbRate(control);

  return (
    <DecimalField
      control={control}
      name="eurRate"
      label={t('fields.eurRate')}
      hint={t(isMissing ? 'fieldHints.missingEurRate' : 'fieldHints.eurRate')}
      placeholder={formatDecimalInput(eurRate)}
      unit={`${currency}/EUR`}
      isPublic
    />
  );
}
