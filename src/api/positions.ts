import { useQueries } from '@tanstack/react-query';

import type { QueryResult } from '@/components';

import type { HoldingResponse, PortfolioResponse } from './generated';
import { listHoldingsOptions } from './generated/@tanstack/react-query.gen';
import { usePortfolios } from './portfolios';

/** The units of one asset in one portfolio. */
export interface Position {
  id: string;
  portfolio: PortfolioResponse;
  holding: HoldingResponse;
}

/** The positions of every portfolio. `data` is undefined until all of them have loaded. */
export function usePositions(): QueryResult<Position[]> {
  const portfoliosQuery = usePortfolios();
  const portfolios = portfoliosQuery.data?.items ?? [];
  const holdingQueries = useQueries({
    queries: portfolios.map(({ id }) => listHoldingsOptions({ path: { portfolio_id: id } })),
  });
  const queries = [portfoliosQuery, ...holdingQueries];
  const positions = portfolios.flatMap((portfolio, index) =>
    (holdingQueries[index]?.data?.items ?? []).map((holding) => ({
      id: `${portfolio.id}:${holding.asset.id}`,
      portfolio,
      holding,
    })),
  );
  return {
    data: queries.every(({ data }) => data !== undefined) ? positions : undefined,
    error: queries.find(({ error }) => error !== null)?.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
