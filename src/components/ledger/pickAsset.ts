import type { AssetResponse, AssetType } from '@/api/generated';
import { getAssetQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { createSheetChannel } from '@/components';

import { ISIN_PATTERN } from './assetValues';

interface AssetPickerRequest {
  title: string;
  type?: AssetType;
  /** Offers neither the market's listings nor a new asset. */
  isLimitedToOwnAssets?: boolean;
  excludedAssetId?: string;
}

/** `searchText` means that the user found nothing and asked to add an asset. */
type AssetPickerResult = { asset: AssetResponse } | { searchText: string };

export const assetPickerChannel = createSheetChannel<AssetPickerRequest, AssetPickerResult>();
export const newAssetChannel = createSheetChannel<Partial<AssetResponse>, AssetResponse>();

function openNewAssetForm(
  searchText: string,
  type?: AssetType,
): Promise<AssetResponse | undefined> {
  const identifier = ISIN_PATTERN.test(searchText)
    ? { isin: searchText.toUpperCase() }
    : { name: searchText };
  return newAssetChannel.openSheet('/asset/form', { ...identifier, type });
}

/** Resolves with an asset that the user chose or created, or undefined if they cancelled. */
export async function pickAsset(request: AssetPickerRequest): Promise<AssetResponse | undefined> {
  const result = await assetPickerChannel.openSheet('/sheets/search-assets', request);
  if (result === undefined) return undefined;
  const asset =
    'asset' in result ? result.asset : await openNewAssetForm(result.searchText, request.type);
  // The field that shows the choice then needs no request.
  if (asset) queryClient.setQueryData(getAssetQueryKey({ path: { asset_id: asset.id } }), asset);
  return asset;
}
