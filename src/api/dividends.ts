import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DividendPaymentResponse, DividendsResponse } from './generated';
import {
  getDividendsOptions,
  listDividendPaymentsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';

/** Without `portfolioId`, covers every portfolio except the simulated ones. */
export function useDividends(portfolioId: string | undefined): UseQueryResult<DividendsResponse> {
  return useQuery(getDividendsOptions({ query: { portfolioId } }));
}

/** The query is disabled while `year` is undefined. */
export function useDividendPayments(
  portfolioId: string | undefined,
  year: number | undefined,
): UseInfiniteQueryResult<DividendPaymentResponse[]> {
  return useInfiniteQuery({
    ...listDividendPaymentsInfiniteOptions({ query: { year: year ?? 0, portfolioId } }),
    ...cursorPaging,
    select: selectItems,
    enabled: year !== undefined,
  });
}
