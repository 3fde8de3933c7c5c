import type { AssetResponse, AssetType } from '@/api/generated';
import { getAssetQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';
import { createSheetChannel } from '@/components';

export interface AssetPickerRequest {
  title: string;
  type?: AssetType;
  /** Offers neither the market's listings nor a new asset. */
  isLimitedToOwnAssets?: boolean;
  excludedAssetId?: string;
}

export type AssetPickerResult = { asset: AssetResponse } | { newAssetName: string };

export interface NewAssetDefaults {
  name: string;
  type?: AssetType;
}

export const assetPickerChannel = createSheetChannel<AssetPickerRequest, AssetPickerResult>();
export const newAssetChannel = createSheetChannel<NewAssetDefaults, AssetResponse>();

/** Resolves with an asset that the user chose or created, or undefined if they cancelled. */
export async function pickAsset(request: AssetPickerRequest): Promise<AssetResponse | undefined> {
  const result = await assetPickerChannel.openSheet('/sheets/search-assets', request);
  if (result === undefined) return undefined;
  const asset =
    'asset' in result
      ? result.asset
      : await newAssetChannel.openSheet('/asset/form', {
          name: result.newAssetName,
          type: request.type,
        });
  // The field that shows the choice then needs no request.
  if (asset) queryClient.setQueryData(getAssetQueryKey({ path: { asset_id: asset.id } }), asset);
  return asset;
}
