import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useFxRate } from '@/api/fxRates';
import { DecimalField } from '@/components/form';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import type { TransactionValues } from './transactionSchema';

/** The placeholder is the ECB's rate, which also shows in which direction a rate is quoted. */
export function EurRateField({ control }: { control: Control<TransactionValues> }): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatDecimalInput } = useFormat();
  const [currency, tradeDate] = useWatch({ control, name: ['currency', 'tradeDate'] });
  const ecbRate = useFxRate(currency, tradeDate).data?.eurRate;

  return (
    <DecimalField
      control={control}
      name="eurRate"
      label={t('fields.eurRate')}
      hint={t('fieldHints.eurRate')}
      placeholder={formatDecimalInput(ecbRate)}
      unit={`${currency}/EUR`}
      isPublic
    />
  );
}
