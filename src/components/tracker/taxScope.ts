import type { PortfolioResponse } from '@/api/generated';

/** A portfolio outside the user's return has lots and windows of its own. The others share scope null. */
export function getTaxScopeId(
  portfolios: readonly PortfolioResponse[] | undefined,
  portfolioId: string | undefined,
): string | null {
  return (
    portfolios?.find(({ id, includeInTax }) => id === portfolioId && !includeInTax)?.id ?? null
  );
}
