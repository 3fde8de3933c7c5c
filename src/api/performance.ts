import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  ChartRange,
  HoldingListResponse,
  PerformanceResponse,
  PeriodListResponse,
} from './generated';
import {
  getPerformanceOptions,
  listHoldingsOptions,
  listPeriodsOptions,
} from './generated/@tanstack/react-query.gen';

export function useHoldings(portfolioId: string): UseQueryResult<HoldingListResponse> {
  return useQuery(listHoldingsOptions({ path: { portfolio_id: portfolioId } }));
}

export function usePerformance(
  portfolioId: string,
  range: ChartRange,
): UseQueryResult<PerformanceResponse> {
  return useQuery({
    ...getPerformanceOptions({ path: { portfolio_id: portfolioId }, query: { range } }),
    placeholderData: keepPreviousData,
  });
}

export function usePeriods(portfolioId: string): UseQueryResult<PeriodListResponse> {
  return useQuery(listPeriodsOptions({ path: { portfolio_id: portfolioId } }));
}
