import Big from 'big.js';
import { z } from 'zod/v3';

import type { ImportRowResponse } from '@/api/generated';
import { computeNetAmount } from '@/components/ledger/netAmount';
import { transactionSchema, type TransactionValues } from '@/components/ledger/transactionSchema';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';

/** One cent for each of the two withholdings. */
const ROUNDING_TOLERANCE = '0.02';

/** True if withholdings were entered while the amount is still the file's net one. */
function isBelowNetAmount(row: ImportRowResponse, values: TransactionValues): boolean {
  if (row.errorCode !== 'gross_amount_required' || values.currency !== row.currency) return false;
  const netAmount = computeNetAmount(values);
  return netAmount !== null && new Big(netAmount).plus(ROUNDING_TOLERANCE).lt(row.amount ?? 0);
}

/** The transaction form's rules, except that a total can stand in for the unit price. */
export function createRowSchema(
  row: ImportRowResponse,
  { formatMoney }: Formatter,
): z.ZodType<TransactionValues> {
  return z.custom<TransactionValues>().superRefine((values, context) => {
    const unitPrice = values.unitPrice || values.grossAmount;
    const { error } = transactionSchema.safeParse({ ...values, unitPrice });
    for (const { path, message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    if (isBelowNetAmount(row, values)) {
      const netAmount = formatMoney(row.amount, { currency: values.currency });
      const message = i18n.t('correction.belowNetAmount', { ns: 'imports', netAmount });
      context.addIssue({ code: 'custom', path: ['amount'], message });
    }
  });
}
