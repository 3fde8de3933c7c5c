import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AssetOverviewResponse,
  type ChartRange,
  deleteManualPrice,
  followAsset,
  type NewsItemResponse,
  type PriceChartResponse,
  type QuotedAssetResponse,
  saveManualPrice,
  unfollowAsset,
} from './generated';
import {
  getAssetOverviewOptions,
  getPricesOptions,
  listFollowsInfiniteOptions,
  listFollowsQueryKey,
  listNewsInfiniteOptions,
  listNewsQueryKey,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';
import { queryClient } from './queryClient';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** The query is disabled while `assetId` is empty. */
export function useAssetOverview(assetId: string): UseQueryResult<AssetOverviewResponse> {
  return useQuery({
    ...getAssetOverviewOptions({ path: { asset_id: assetId } }),
    enabled: assetId !== '',
  });
}

export function usePrices(assetId: string, range: ChartRange): UseQueryResult<PriceChartResponse> {
  return useQuery({
    ...getPricesOptions({ query: { assetId, range } }),
    placeholderData: keepPreviousData,
  });
}

/** Without `assetId`, the news of every held or followed asset. */
export function useNews(assetId: string | undefined): UseInfiniteQueryResult<NewsItemResponse[]> {
  return useInfiniteQuery({
    ...listNewsInfiniteOptions({ query: { assetId } }),
    ...cursorPaging,
    select: selectItems,
  });
}

export function useFollows(): UseInfiniteQueryResult<QuotedAssetResponse[]> {
  return useInfiniteQuery({
    ...listFollowsInfiniteOptions(),
    ...cursorPaging,
    select: selectItems,
  });
}

export function useSetFollowed(assetId: string): ApiMutation<unknown, boolean> {
  const path = { asset_id: assetId };
  return useApiMutation({
    send: (isFollowed) => (isFollowed ? followAsset({ path }) : unfollowAsset({ path })),
    onSuccess: (_data, isFollowed) =>
      queryClient.setQueryData(
        getAssetOverviewOptions({ path }).queryKey,
        (overview) => overview && { ...overview, isFollowed },
      ),
    invalidatedKeys: [listFollowsQueryKey(), listNewsQueryKey()],
  });
}

export function useSaveManualPrice(
  assetId: string,
): ApiMutation<unknown, { date: string; value: string }> {
  return useApiMutation({
    send: ({ date, value }) =>
      saveManualPrice({ path: { asset_id: assetId, price_date: date }, body: { value } }),
  });
}

export function useDeleteManualPrice(assetId: string): ApiMutation<unknown, string> {
  return useApiMutation({
    send: (date) => deleteManualPrice({ path: { asset_id: assetId, price_date: date } }),
  });
}
