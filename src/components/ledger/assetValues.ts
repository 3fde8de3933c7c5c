import { z } from 'zod/v3';

import type { AssetInput, AssetResponse, AssetType } from '@/api/generated';
import { choiceSchema, createTextSchema } from '@/components/form';
import { i18n } from '@/i18n';

export const ASSET_TYPES = ['share', 'etf', 'fund', 'crypto'] as const satisfies AssetType[];
export const WINDOW_LENGTHS = ['twoMonths', 'oneYear'] as const;

export const assetSchema = z
  .object({
    type: z.enum(ASSET_TYPES),
    name: createTextSchema({ maxLength: 200 }),
    currency: choiceSchema,
    ticker: createTextSchema({ maxLength: 30, isOptional: true }),
    isin: z
      .string()
      .trim()
      .refine(
        (isin) => /^([A-Z]{2}[A-Z0-9]{9}\d)?$/i.test(isin),
        () => ({
          message: i18n.t('fieldErrors.isin', { ns: 'ledger' }),
        }),
      ),
    country: z
      .string()
      .trim()
      .refine(
        (country) => /^([A-Z]{2})?$/i.test(country),
        () => ({ message: i18n.t('fieldErrors.country', { ns: 'ledger' }) }),
      ),
    windowLength: z.enum([...WINDOW_LENGTHS, '']),
  })
  // A coin has no ISIN, so its symbol identifies it.
  .refine(({ type, ticker }) => type !== 'crypto' || ticker !== '', {
    path: ['ticker'],
    message: 'required',
  });

export type AssetValues = z.infer<typeof assetSchema>;

export function convertToAssetValues(asset: Partial<AssetResponse>): AssetValues {
  const windowLength = asset.hasOneYearWindow ? 'oneYear' : 'twoMonths';
  return {
    type: asset.type ?? 'share',
    name: asset.name ?? '',
    currency: asset.currency ?? 'EUR',
    ticker: asset.ticker ?? '',
    isin: asset.isin ?? '',
    country: asset.country ?? '',
    windowLength: typeof asset.hasOneYearWindow === 'boolean' ? windowLength : '',
  };
}

export function buildAssetInput({ windowLength, ...values }: AssetValues): AssetInput {
  return {
    ...values,
    ticker: values.ticker.toUpperCase() || null,
    isin: values.isin || null,
    country: values.country.toUpperCase() || null,
    hasOneYearWindow: windowLength === '' ? null : windowLength === 'oneYear',
  };
}
