import Big from 'big.js';

import { createFormatter } from '@/format';

/** The tax form takes a decimal comma and no grouping or symbol, whatever the app's language. */
export function formatFormAmount(amountEur: string): string {
  return new Big(amountEur).toFixed(2).replace('.', ',');
}

/** The tax form takes dd/mm/yyyy, whatever the app's language. */
export function formatFormDate(isoDate: string): string {
  return createFormatter('es').formatDate(isoDate, 'numeric');
}
