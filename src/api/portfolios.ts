import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createPortfolio,
  deletePortfolio,
  type PortfolioInput,
  type PortfolioListResponse,
  type PortfolioResponse,
  type PortfolioSummaryResponse,
  updatePortfolio,
} from './generated';
import { getPortfolioOptions, listPortfoliosOptions } from './generated/@tanstack/react-query.gen';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function usePortfolios(): UseQueryResult<PortfolioListResponse> {
  return useQuery(listPortfoliosOptions());
}

export function usePortfolio(portfolioId: string): UseQueryResult<PortfolioSummaryResponse> {
  return useQuery(getPortfolioOptions({ path: { portfolio_id: portfolioId } }));
}

export function useCreatePortfolio(): ApiMutation<PortfolioResponse, PortfolioInput> {
  return useApiMutation({ send: (body, options) => createPortfolio({ body, ...options }) });
}

export function useUpdatePortfolio(): ApiMutation<
  PortfolioResponse,
  { portfolioId: string; body: PortfolioInput }
> {
  return useApiMutation({
    send: ({ portfolioId, body }) => updatePortfolio({ path: { portfolio_id: portfolioId }, body }),
  });
}

export function useDeletePortfolio(): ApiMutation<unknown, string> {
  return useApiMutation({
    send: (portfolioId) => deletePortfolio({ path: { portfolio_id: portfolioId } }),
  });
}
