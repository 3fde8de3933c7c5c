import { z } from 'zod/v3';

import { choiceSchema, getDecimalError, pastDateSchema } from '@/components/form';
import { i18n } from '@/i18n';

import {
  type FieldName,
  formTypes,
  getFieldNames,
  isOptionalMainField,
  typeDefinitions,
} from './transactionTypes';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?$/;
const SPLIT_UNITS_PATTERN = /^[1-9]\d{0,5}$/;

const valuesSchema = z.object({
  type: z.enum(formTypes),
  portfolioId: choiceSchema,
  tradeDate: pastDateSchema,
  executionTime: z.string().trim(),
  assetId: z.string(),
  targetAssetId: z.string(),
  targetPortfolioId: z.string(),
  currency: z.string(),
  feeCurrency: z.string(),
  kind: z.string(),
  quantity: z.string(),
  unitPrice: z.string(),
  grossAmount: z.string(),
  amount: z.string(),
  fees: z.string(),
  feesEur: z.string(),
  spanishWithholding: z.string(),
  foreignWithholding: z.string(),
  eurRate: z.string(),
  oldUnits: z.string(),
  newUnits: z.string(),
  targetQuantity: z.string(),
  marketValueEur: z.string(),
  costPercent: z.string(),
});

/** Holds the fields of every type, so that changing the type keeps what was typed. */
export type TransactionValues = z.infer<typeof valuesSchema>;

function getFieldError(name: FieldName, values: TransactionValues): string | null {
  const value = values[name];
  const isOptional =
    typeDefinitions[values.type].detailFields.includes(name) ||
    isOptionalMainField(name, values.type, values.kind);
  if (value === '' && isOptional) return null;

  switch (name) {
    case 'targetAssetId':
      if (value === '') return 'choiceRequired';
      return value === values.assetId ? i18n.t('errors.same_asset', { ns: 'ledger' }) : null;
    case 'assetId':
    case 'targetPortfolioId':
    case 'currency':
    case 'feeCurrency':
    case 'kind':
      return value === '' ? 'choiceRequired' : null;
    case 'executionTime':
      return TIME_PATTERN.test(value) ? null : i18n.t('fieldErrors.time', { ns: 'ledger' });
    case 'oldUnits':
    case 'newUnits':
      return SPLIT_UNITS_PATTERN.test(value)
        ? null
        : i18n.t('fieldErrors.integer', { ns: 'ledger' });
    case 'costPercent':
      if (Number(value) > 100) return i18n.t('fieldErrors.percent', { ns: 'ledger' });
      return getDecimalError(value, { sign: 'nonNegative' });
    case 'unitPrice':
      return getDecimalError(value, {
        sign: values.type === 'staking_reward' ? 'positive' : 'nonNegative',
      });
    case 'fees':
    case 'feesEur':
    case 'spanishWithholding':
    case 'foreignWithholding':
      return getDecimalError(value, { sign: 'nonNegative' });
    default:
      return getDecimalError(value);
  }
}

export const transactionSchema = valuesSchema.superRefine((values, context) => {
  for (const name of getFieldNames(values.type)) {
    const message = getFieldError(name, values);
    if (message !== null) context.addIssue({ code: 'custom', path: [name], message });
  }
});
