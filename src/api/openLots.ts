import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { OpenLotResponse } from './generated';
import { listOpenLotsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';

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
