import type { PortfolioPositionResponse } from '@/api/generated';
import { usePortfolios } from '@/api/portfolios';

/** The owner of a set of lots and windows. A portfolio outside the user's return has its own. */
export interface TaxScope {
  portfolioId?: string;
  portfolioName?: string;
}

/** The scope that all portfolios included in tax share. */
export const OWN_RETURN_SCOPE: TaxScope = {};

/** Returns the user's own scope, then each separate one that has a position or is `portfolioId`. */
export function useAssetTaxScopes(
  positions: readonly PortfolioPositionResponse[],
  portfolioId: string | undefined,
): TaxScope[] {
  const portfolios = usePortfolios().data?.items ?? [];
  const portfolioIds = [portfolioId, ...positions.map((position) => position.portfolioId)];
  const separateScopes = portfolios
    .filter(({ id, includeInTax }) => !includeInTax && portfolioIds.includes(id))
    .map(({ id, name }) => ({ portfolioId: id, portfolioName: name }));
  return [OWN_RETURN_SCOPE, ...separateScopes];
}
