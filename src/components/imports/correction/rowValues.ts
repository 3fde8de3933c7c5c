import type { FeeKind, ImportRowInput, ImportRowResponse } from '@/api/generated';
import type { TransactionType } from '@/api/transactions';
import type { TransactionValues } from '@/components/ledger/transactionSchema';
import {
  type FieldName,
  type FormLine,
  type FormType,
  getVisibleDetailFields,
  typeDefinitions,
} from '@/components/ledger/transactionTypes';
import { createEmptyValues } from '@/components/ledger/transactionValues';
import { convertFractionToPercent, convertPercentToFraction } from '@/format';

/** The text fields that have the same name in the form and in the API. */
const SHARED_FIELDS = [
  'quantity',
  'unitPrice',
  'currency',
  'eurRate',
  'fees',
  'feeCurrency',
  'spanishWithholding',
  'foreignWithholding',
  'targetQuantity',
  'targetPortfolioId',
] as const;

/** A row of these types keeps its total in `amount`, which the form calls `grossAmount`. */
const PRICED_TYPES: FormType[] = ['buy', 'sell', 'staking_reward'];
const HIDDEN_DETAIL_FIELDS: FieldName[] = ['executionTime', 'marketValueEur', 'grossAmount'];

export function getFormLines(type: FormType, currency: string): FormLine[] {
  const totalFields: FieldName[] = PRICED_TYPES.includes(type) ? ['grossAmount'] : [];
  const otherFields = getVisibleDetailFields(type, currency).filter(
    (name) => !HIDDEN_DETAIL_FIELDS.includes(name),
  );
  return [...typeDefinitions[type].mainFields, ...totalFields, ...otherFields];
}

export function convertRowToValues(
  row: ImportRowResponse,
  type: FormType,
  portfolioId: string,
): TransactionValues {
  return {
    ...createEmptyValues(),
    ...Object.fromEntries(SHARED_FIELDS.map((name) => [name, row[name] ?? ''])),
    portfolioId,
    type,
    tradeDate: row.tradeDate ?? '',
    assetId: row.asset?.id ?? '',
    targetAssetId: row.targetAsset?.id ?? '',
    kind: row.feeKind ?? '',
    amount: row.amount ?? '',
    grossAmount: row.amount ?? '',
    oldUnits: String(row.oldUnits ?? ''),
    newUnits: String(row.newUnits ?? ''),
    costPercent: row.costFraction === null ? '' : convertFractionToPercent(row.costFraction),
  };
}

/** Builds a correction that also clears the fields that the form does not show. */
export function buildRowInput(values: TransactionValues): ImportRowInput {
  const visibleFields = getFormLines(values.type, values.currency).flat();

  function getValue(name: FieldName): string | null {
    return visibleFields.includes(name) && values[name] !== '' ? values[name] : null;
  }

  const costPercent = getValue('costPercent');
  return {
    ...Object.fromEntries(SHARED_FIELDS.map((name) => [name, getValue(name)])),
    // The form offers only the API's types and fee kinds.
    type: values.type as TransactionType,
    feeKind: getValue('kind') as FeeKind | null,
    tradeDate: values.tradeDate,
    assetId: getValue('assetId'),
    targetAssetId: getValue('targetAssetId'),
    amount: getValue('amount') ?? getValue('grossAmount'),
    oldUnits: Number(getValue('oldUnits')) || null,
    newUnits: Number(getValue('newUnits')) || null,
    costFraction: costPercent && convertPercentToFraction(costPercent),
  };
}
