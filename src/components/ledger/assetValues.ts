import { z } from 'zod/v3';

import type { AssetInput, AssetResponse, AssetType } from '@/api/generated';
import { choiceSchema, createTextSchema } from '@/components/form';
import { i18n } from '@/i18n';

export const ASSET_TYPES = ['share', 'etf', 'fund', 'crypto'] as const satisfies AssetType[];
export const WINDOW_LENGTHS = ['twoMonths', 'oneYear'] as const;

export const ISIN_PATTERN = /^[A-Z]{2}[A-Z0-9]{9}\d$/i;
const COUNTRY_PATTERN = /^[A-Z]{2}$/i;

/** The forms hide a coin's ISIN, so text left in that field is not an error. */
export function checkIsin(
  { type, isin }: { type: AssetType; isin: string },
  context: z.RefinementCtx,
): void {
  if (type === 'crypto' || isin === '' || ISIN_PATTERN.test(isin)) return;
  const message = i18n.t('fieldErrors.isin', { ns: 'ledger' });
  context.addIssue({ code: 'custom', path: ['isin'], message });
}

export const assetSchema = z
  .object({
    type: z.enum(ASSET_TYPES),
    name: createTextSchema({ maxLength: 200 }),
    currency: choiceSchema,
    ticker: createTextSchema({ maxLength: 30, isOptional: true }),
    isin: z.string().trim(),
    country: z.string().trim(),
    windowLength: z.enum([...WINDOW_LENGTHS, '']),
  })
  .superRefine(checkIsin)
  .refine(
    ({ type, country }) => type === 'crypto' || country === '' || COUNTRY_PATTERN.test(country),
    () => ({ path: ['country'], message: i18n.t('fieldErrors.country', { ns: 'ledger' }) }),
  )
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

export function buildAssetInput({
  isin,
  country,
  windowLength,
  ...values
}: AssetValues): AssetInput {
  const input = { ...values, ticker: values.ticker.toUpperCase() || null };
  if (values.type === 'crypto') {
    return { ...input, isin: null, country: null, hasOneYearWindow: null };
  }
  return {
    ...input,
    isin: isin || null,
    country: country.toUpperCase() || null,
    hasOneYearWindow: windowLength === '' ? null : windowLength === 'oneYear',
  };
}
