import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AssetResponse,
  getAsset,
  listWashWindows,
  updateAsset,
  type WashWindowResponse,
} from './generated';
import {
  listWashWindowsInfiniteOptions,
  listWashWindowsOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const MAX_PAGE_SIZE = 1000;

/** The saved transaction or the committed import that holds the sales. */
export type SaleSource = { portfolioId: string } & (
  { transactionId: string } | { importId: string }
);

export function useWashWindows(
  portfolioId: string | undefined,
): UseInfiniteQueryResult<WashWindowResponse[]> {
  return useInfiniteQuery({
    ...listWashWindowsInfiniteOptions({ query: { portfolioId } }),
    ...cursorPaging,
    select: selectItems,
  });
}

/** The active windows of one asset or of all, in the order in which they end. */
export function useActiveWashWindows(query: {
  assetId?: string;
  portfolioId?: string;
}): UseQueryResult<WashWindowResponse[]> {
  return useQuery({
    ...listWashWindowsOptions({ query: { ...query, activeOnly: true } }),
    select: (page) => page.items,
  });
}

/** Returns the first page, which starts with the active windows. */
export async function fetchWashWindows(source: SaleSource): Promise<WashWindowResponse[]> {
  const { data } = await listWashWindows({ query: { ...source, limit: MAX_PAGE_SIZE } });
  return data.items;
}

export function useSaveWindowLength(): ApiMutation<
  AssetResponse,
  { assetId: string; hasOneYearWindow: boolean }
> {
  return useApiMutation({
    async send({ assetId, hasOneYearWindow }) {
      const path = { asset_id: assetId };
      const { type, name, currency } = (await getAsset({ path })).data;
      return updateAsset({ path, body: { type, name, currency, hasOneYearWindow } });
    },
  });
}
