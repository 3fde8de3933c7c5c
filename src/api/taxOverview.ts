import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type { OpenLotResponse, WashWindowResponse } from './generated';
import {
  listOpenLotsInfiniteOptions,
  listWashWindowsOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';

/** The active window that ends first, of one asset or of all. */
export function useNextWashWindow(
  assetId: string | undefined,
  portfolioId: string | undefined,
): WashWindowResponse | undefined {
  return useQuery(
    listWashWindowsOptions({ query: { assetId, portfolioId, activeOnly: true, limit: 1 } }),
  ).data?.items[0];
}

/** Without `portfolioId`, the lots of the portfolios included in tax. */
export function useOpenLots(
  assetId: string,
  portfolioId: string | undefined,
): UseInfiniteQueryResult<OpenLotResponse[]> {
  return useInfiniteQuery({
    ...listOpenLotsInfiniteOptions({ path: { asset_id: assetId }, query: { portfolioId } }),
    ...cursorPaging,
    select: selectItems,
  });
}
