import type { CryptoSwapInput, TransactionInput, TransactionResponse } from '@/api/generated';
import { convertFractionToPercent, convertPercentToFraction, getToday } from '@/format';

import type { TransactionValues } from './transactionSchema';
import { CHARGE_FIELDS, type FieldName, getFieldNames } from './transactionTypes';

export function createEmptyValues(): TransactionValues {
  return {
    type: 'buy',
    portfolioId: '',
    tradeDate: getToday(),
    executionTime: '',
    assetId: '',
    targetAssetId: '',
    targetPortfolioId: '',
    currency: 'EUR',
    feeCurrency: '',
    kind: '',
    quantity: '',
    unitPrice: '',
    grossAmount: '',
    amount: '',
    fees: '',
    feesEur: '',
    spanishWithholding: '',
    foreignWithholding: '',
    eurRate: '',
    oldUnits: '',
    newUnits: '',
    targetQuantity: '',
    marketValueEur: '',
    costPercent: '',
  };
}

export function convertToValues(transaction: TransactionResponse): TransactionValues {
  const { type, portfolioId, tradeDate } = transaction;
  const storedFields: Partial<Record<FieldName, string | number | null>> = transaction;
  const values = { ...createEmptyValues(), type, portfolioId, tradeDate };
  for (const name of getFieldNames(type)) {
    values[name] = String(storedFields[name] ?? '');
  }
  for (const name of CHARGE_FIELDS) {
    if (Number(values[name]) === 0) values[name] = '';
  }
  if (type === 'spin_off') values.costPercent = convertFractionToPercent(transaction.costFraction);
  return values;
}

function buildRequestEntry(name: FieldName, value: string): [string, string | number | undefined] {
  if (name === 'costPercent') return ['costFraction', convertPercentToFraction(value)];
  if (name === 'oldUnits' || name === 'newUnits') return [name, Number(value)];
  return [name, value === '' ? undefined : value];
}

/**
 * Builds the request for `values`, which `transactionSchema` has accepted. Fields of `original`
 * that the form does not show, such as the broker's order id, are kept.
 */
export function buildTransactionInput(
  values: TransactionValues,
  original?: TransactionResponse,
): TransactionInput {
  const { type, tradeDate } = values;
  const entries = getFieldNames(type).map((name) => buildRequestEntry(name, values[name]));
  const keptFields = original?.type === type ? original : {};
  return { ...keptFields, ...Object.fromEntries(entries), type, tradeDate } as TransactionInput;
}

export function buildCryptoSwapInput(values: TransactionValues): CryptoSwapInput {
  const { tradeDate, assetId, quantity, targetAssetId, targetQuantity, marketValueEur } = values;
  const feesEur = values.feesEur || undefined;
  return { tradeDate, assetId, quantity, targetAssetId, targetQuantity, marketValueEur, feesEur };
}
