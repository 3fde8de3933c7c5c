import { router } from 'expo-router';

/** `portfolioId` is the portfolio that the asset's forms and simulator start with. */
export function openAsset(assetId: string, portfolioId?: string): void {
  router.push({ pathname: '/asset/[id]', params: { id: assetId, portfolioId } });
}
