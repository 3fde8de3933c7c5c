import type { AssetType } from '@/api/generated';
import type { TransactionType } from '@/api/transactions';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

/** A crypto swap exists only in the form: the server stores it as a sale and a purchase. */
export type FormType = TransactionType | 'crypto_swap';

export type DecimalFieldName =
  | 'quantity'
  | 'unitPrice'
  | 'grossAmount'
  | 'amount'
  | 'fees'
  | 'feesEur'
  | 'spanishWithholding'
  | 'foreignWithholding'
  | 'eurRate'
  | 'oldUnits'
  | 'newUnits'
  | 'targetQuantity'
  | 'marketValueEur'
  | 'costPercent';

export type FieldName =
  | DecimalFieldName
  | 'assetId'
  | 'targetAssetId'
  | 'targetPortfolioId'
  | 'currency'
  | 'feeCurrency'
  | 'kind'
  | 'executionTime';

/** One field, or two short ones side by side. */
export type FormLine = FieldName | [FieldName, FieldName];

interface TypeDefinition {
  icon: IconName;
  tone: Tone;
  /** The fields that the form shows, in order. */
  mainFields: FormLine[];
  /** Optional fields under "More details". */
  detailFields: FieldName[];
  /** Restricts the asset picker. */
  assetType?: AssetType;
}

/** Amounts that are zero when left empty. */
export const CHARGE_FIELDS = ['fees', 'foreignWithholding', 'spanishWithholding'] as const;

const TRADE_FIELDS: FormLine[] = ['assetId', ['quantity', 'unitPrice'], ['currency', 'fees']];
const TRADE_DETAIL_FIELDS: FieldName[] = ['eurRate', 'feeCurrency', 'grossAmount', 'executionTime'];
const INCOME_FIELDS: FormLine[] = [
  ['amount', 'currency'],
  'foreignWithholding',
  'spanishWithholding',
];
const CONVERSION_FIELDS: FieldName[] = ['assetId', 'quantity', 'targetAssetId', 'targetQuantity'];

/** In the order of the type picker. */
export const typeDefinitions: Record<FormType, TypeDefinition> = {
  buy: { icon: 'plus', tone: 'info', mainFields: TRADE_FIELDS, detailFields: TRADE_DETAIL_FIELDS },
  sell: {
    icon: 'minus',
    tone: 'tax',
    mainFields: TRADE_FIELDS,
    detailFields: [...TRADE_DETAIL_FIELDS, 'spanishWithholding'],
  },
  dividend: {
    icon: 'cash-multiple',
    tone: 'positive',
    mainFields: ['assetId', ...INCOME_FIELDS],
    detailFields: ['eurRate'],
  },
  fund_transfer: {
    icon: 'swap-horizontal',
    tone: 'accent',
    mainFields: CONVERSION_FIELDS,
    detailFields: ['marketValueEur'],
    assetType: 'fund',
  },
  deposit: {
    icon: 'tray-arrow-down',
    tone: 'accent',
    mainFields: [['amount', 'currency']],
    detailFields: ['eurRate'],
  },
  withdrawal: {
    icon: 'tray-arrow-up',
    tone: 'accent',
    mainFields: [['amount', 'currency']],
    detailFields: ['eurRate'],
  },
  fee: {
    icon: 'receipt-text-outline',
    tone: 'neutral',
    mainFields: ['kind', ['amount', 'currency'], 'assetId'],
    detailFields: ['eurRate'],
  },
  interest: {
    icon: 'percent-outline',
    tone: 'positive',
    mainFields: INCOME_FIELDS,
    detailFields: ['eurRate'],
  },
  split: {
    icon: 'call-split',
    tone: 'accent',
    mainFields: ['assetId', 'oldUnits', 'newUnits'],
    detailFields: [],
  },
  crypto_swap: {
    icon: 'swap-vertical',
    tone: 'tax',
    mainFields: [...CONVERSION_FIELDS, 'marketValueEur', 'feesEur'],
    detailFields: [],
    assetType: 'crypto',
  },
  staking_reward: {
    icon: 'sprout-outline',
    tone: 'positive',
    mainFields: ['assetId', 'quantity', 'unitPrice', 'currency'],
    detailFields: ['eurRate'],
    assetType: 'crypto',
  },
  custody_transfer: {
    icon: 'briefcase-arrow-left-right-outline',
    tone: 'accent',
    mainFields: ['assetId', 'quantity', 'targetPortfolioId'],
    detailFields: [],
  },
  bonus_shares: {
    icon: 'gift-outline',
    tone: 'accent',
    mainFields: ['assetId', 'quantity'],
    detailFields: [],
  },
  rights_sale: {
    icon: 'ticket-outline',
    tone: 'tax',
    mainFields: ['assetId', ['amount', 'currency'], 'fees', 'spanishWithholding'],
    detailFields: ['eurRate'],
  },
  capital_return: {
    icon: 'cash-refund',
    tone: 'accent',
    mainFields: ['assetId', ['amount', 'currency']],
    detailFields: ['eurRate'],
  },
  asset_exchange: {
    icon: 'call-merge',
    tone: 'accent',
    mainFields: CONVERSION_FIELDS,
    detailFields: ['marketValueEur'],
  },
  spin_off: {
    icon: 'source-branch',
    tone: 'accent',
    mainFields: ['assetId', 'targetAssetId', 'targetQuantity', 'costPercent'],
    detailFields: [],
  },
  dividend_reversal: {
    icon: 'undo-variant',
    tone: 'negative',
    mainFields: ['assetId', ...INCOME_FIELDS],
    detailFields: ['eurRate'],
  },
};

export const formTypes = Object.keys(typeDefinitions) as [FormType, ...FormType[]];

export const transactionTypes = formTypes.filter((type) => type !== 'crypto_swap');

export function getFieldNames(type: FormType): FieldName[] {
  const { mainFields, detailFields } = typeDefinitions[type];
  return [...mainFields.flat(), ...detailFields];
}

export function getVisibleDetailFields(type: FormType, currency: string): FieldName[] {
  return typeDefinitions[type].detailFields.filter(
    (name) => name !== 'eurRate' || currency !== 'EUR',
  );
}

/** True for a main field that may stay empty. Every detail field may. */
export function isOptionalMainField(name: FieldName, type: FormType, feeKind: string): boolean {
  if (typeDefinitions[type].detailFields.includes(name)) return false;
  // A transaction tax is added to its asset's cost. Any other fee may belong to the whole account.
  if (name === 'assetId') return type === 'fee' && feeKind !== 'transaction_tax';
  return name === 'feesEur' || CHARGE_FIELDS.some((chargeField) => chargeField === name);
}
