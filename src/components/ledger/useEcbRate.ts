import { type Control, useWatch } from 'react-hook-form';

import { useFxRate } from '@/api/fxRates';

import type { TransactionValues } from './transactionSchema';

interface EcbRate {
  eurRate: string | undefined;
  /** The ECB has no rate for the form's currency and date, so the user must enter one. */
  isMissing: boolean;
}

export function useEcbRate(control: Control<TransactionValues>): EcbRate {
  const [currency, tradeDate] = useWatch({ control, name: ['currency', 'tradeDate'] });
  const { data } = useFxRate(currency, tradeDate);
  return { eurRate: data?.eurRate, isMissing: data === null };
}
