import { usePortfolios } from '@/api/portfolios';

export function usePortfolioName(portfolioId: string | undefined): string | undefined {
  return usePortfolios().data?.items.find(({ id }) => id === portfolioId)?.name;
}
