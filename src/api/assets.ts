import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AssetInput,
  type AssetResponse,
  createAsset,
  deleteAsset,
  type ListingSearchResponse,
  mergeAsset,
  updateAsset,
} from './generated';
import {
  getAssetOptions,
  listAssetsInfiniteOptions,
  searchListingsOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** The user's own assets whose name, ticker or ISIN contains `query`. */
export function useAssets(query = ''): UseInfiniteQueryResult<AssetResponse[]> {
  return useInfiniteQuery({
    ...listAssetsInfiniteOptions(query ? { query: { query } } : {}),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    meta: { isPersisted: query === '' },
  });
}

/** The query is disabled while `assetId` is empty. */
export function useAsset(assetId: string): UseQueryResult<AssetResponse> {
  return useQuery({ ...getAssetOptions({ path: { asset_id: assetId } }), enabled: assetId !== '' });
}

/** The user's assets and the market's listings. The query is disabled while `query` is empty. */
export function useListingSearch(query: string): UseQueryResult<ListingSearchResponse> {
  return useQuery({
    ...searchListingsOptions({ query: { query } }),
    enabled: query !== '',
    meta: { isPersisted: false },
  });
}

export function useCreateAsset(): ApiMutation<AssetResponse, AssetInput> {
  return useApiMutation({ send: (body, options) => createAsset({ body, ...options }) });
}

/** A field that `body` omits keeps its value. */
export function useUpdateAsset(): ApiMutation<
  AssetResponse,
  { assetId: string; body: AssetInput }
> {
  return useApiMutation({
    send: ({ assetId, body }) => updateAsset({ path: { asset_id: assetId }, body }),
  });
}

export function useMergeAsset(): ApiMutation<
  AssetResponse,
  { assetId: string; targetAssetId: string }
> {
  return useApiMutation({
    send: ({ assetId, targetAssetId }) =>
      mergeAsset({ path: { asset_id: assetId }, body: { targetAssetId } }),
  });
}

export function useDeleteAsset(): ApiMutation<unknown, string> {
  return useApiMutation({ send: (assetId) => deleteAsset({ path: { asset_id: assetId } }) });
}
