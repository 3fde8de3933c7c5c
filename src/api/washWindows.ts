import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  type AssetResponse,
  getAsset,
  listWashWindows,
  updateAsset,
  type WashWindowResponse,
} from './generated';
import { listWashWindowsInfiniteOptions } from './generated/@tanstack/react-query.gen';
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
