import type { Href } from 'expo-router';

interface AlertTarget {
  kind?: string;
  assetId?: string | null;
  portfolioId?: string | null;
}

/** Returns the screen of a feed item or of a push message's data. */
export function getAlertHref({ kind, assetId, portfolioId }: AlertTarget): Href {
  if (kind?.startsWith('window_')) {
    return { pathname: '/loss-sales', params: { portfolioId: portfolioId ?? undefined } };
  }
  if (assetId) return { pathname: '/asset/[id]', params: { id: assetId } };
  if (portfolioId) return { pathname: '/portfolios/[id]', params: { id: portfolioId } };
  return kind === 'portfolio_drop' ? '/' : '/alerts';
}
