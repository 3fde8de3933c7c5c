import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';

import type { OpenLotResponse, TaxReportResponse, WashWindowResponse } from './generated';
import {
  getTaxReportOptions,
  getTaxYearsOptions,
  listOpenLotsInfiniteOptions,
  listWashWindowsOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';

/** The report of the year in progress, once it has loaded. */
export function useCurrentTaxReport(): TaxReportResponse | undefined {
  const year = useQuery(getTaxYearsOptions({ query: {} })).data?.currentYear;
  return useQuery({
    ...getTaxReportOptions({ path: { year: year ?? 0 }, query: {} }),
    enabled: year !== undefined,
  }).data;
}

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
