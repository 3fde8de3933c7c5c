import type { ImportAssetResponse } from '@/api/generated';

/** A match by ISIN or coin symbol is certain. A new asset or a match by name is not. */
export function needsConfirmation({ isNew, isin, asset }: ImportAssetResponse): boolean {
  return isNew || (isin === null && asset.type !== 'crypto');
}
