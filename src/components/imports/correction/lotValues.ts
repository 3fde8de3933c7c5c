import Big from 'big.js';
import { z } from 'zod/v3';

import type { ImportOpeningLot, ImportRowInput, ImportRowResponse } from '@/api/generated';
import { choiceSchema, createDecimalSchema, isDecimal, pastDateSchema } from '@/components/form';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';

interface LotValues {
  lots: ImportOpeningLot[];
}

/** The row's own units arrived from elsewhere, and their purchases replace the row. */
const TRANSFER_CODES = ['cost_required', 'transfer_source_missing'];
/** The row needs units that earlier purchases must supply. */
const SHORTFALL_CODES = [
  'quantity_exceeds_holdings',
  'later_quantity_exceeds_holdings',
  'holding_required',
];

const lotSchema = z.object({
  tradeDate: pastDateSchema,
  quantity: createDecimalSchema(),
  cost: createDecimalSchema({ sign: 'nonNegative' }),
  currency: choiceSchema,
});

function isTransferIn({ errorCode }: ImportRowResponse): boolean {
  return TRANSFER_CODES.includes(errorCode ?? '');
}

export function needsOriginalLots(row: ImportRowResponse): boolean {
  return isTransferIn(row) || SHORTFALL_CODES.includes(row.errorCode ?? '');
}

function sumQuantities(lots: ImportOpeningLot[]): Big {
  return lots
    .filter(({ quantity }) => isDecimal(quantity))
    .reduce((total, { quantity }) => total.plus(quantity), new Big(0));
}

export function createEmptyLot(row: ImportRowResponse, quantity = ''): ImportOpeningLot {
  return { tradeDate: '', quantity, cost: '', currency: row.currency ?? 'EUR' };
}

/** The lots already given, and one for the units that are still missing. */
export function createDefaultLots(row: ImportRowResponse): ImportOpeningLot[] {
  if (!needsOriginalLots(row)) return row.openingLots;
  const missingQuantity = new Big(row.errorParams.missingQuantity ?? row.quantity ?? 0);
  const quantity = missingQuantity.gt(0) ? missingQuantity.toFixed() : '';
  return [...row.openingLots, createEmptyLot(row, quantity)];
}

/** Transferred units must be accounted for exactly. A sale may leave some of its lots unsold. */
export function createLotsSchema(
  row: ImportRowResponse,
  { formatQuantity }: Formatter,
): z.ZodType<LotValues> {
  const requiredQuantity = needsOriginalLots(row)
    ? sumQuantities(createDefaultLots(row))
    : new Big(0);
  const isExact = isTransferIn(row) && row.quantity !== null;

  return z.object({ lots: z.array(lotSchema) }).superRefine(({ lots }, context) => {
    const totalQuantity = sumQuantities(lots);
    if (isExact ? totalQuantity.eq(requiredQuantity) : totalQuantity.gte(requiredQuantity)) return;
    const message = i18n.t(isExact ? 'correction.exactQuantity' : 'correction.minimumQuantity', {
      ns: 'imports',
      quantity: formatQuantity(requiredQuantity.toFixed()),
    });
    context.addIssue({ code: 'custom', path: ['lots', lots.length - 1, 'quantity'], message });
  });
}

export function buildLotsInput(row: ImportRowResponse, { lots }: LotValues): ImportRowInput {
  const [firstLot, ...otherLots] = lots;
  if (!isTransferIn(row) || firstLot === undefined) return { openingLots: lots };
  const { cost, ...purchase } = firstLot;
  return {
    ...purchase,
    type: 'buy',
    amount: cost,
    // The file's figures belong to the day of the transfer, not to the purchase.
    unitPrice: null,
    fees: null,
    eurRate: null,
    openingLots: otherLots,
  };
}
