import Big from 'big.js';

import { isDecimal } from '@/components/form';

import type { TransactionValues } from './transactionSchema';
import { CHARGE_FIELDS, getFieldNames } from './transactionTypes';

function computeGrossAmount({
  type,
  amount,
  grossAmount,
  quantity,
  unitPrice,
}: TransactionValues): Big | null {
  if (type !== 'buy' && type !== 'sell') return isDecimal(amount) ? new Big(amount) : null;
  if (isDecimal(grossAmount)) return new Big(grossAmount);
  return isDecimal(quantity) && isDecimal(unitPrice) ? new Big(quantity).times(unitPrice) : null;
}

/**
 * Returns the cash that the transaction moves, after fees and withholdings. Returns null if its
 * type has neither, a figure is missing or invalid, or the fees are in another currency.
 */
export function computeNetAmount(values: TransactionValues): string | null {
  const fieldNames = getFieldNames(values.type);
  const charges = CHARGE_FIELDS.filter((name) => fieldNames.includes(name)).map(
    (name) => values[name] || '0',
  );
  const hasOtherFeeCurrency =
    fieldNames.includes('feeCurrency') && !['', values.currency].includes(values.feeCurrency);
  const grossAmount = computeGrossAmount(values);
  if (grossAmount === null || hasOtherFeeCurrency) return null;
  if (charges.length === 0 || !charges.every(isDecimal)) return null;

  const totalCharges = charges.reduce((total, charge) => total.plus(charge), new Big(0));
  return grossAmount.plus(values.type === 'buy' ? totalCharges : totalCharges.neg()).toFixed();
}
