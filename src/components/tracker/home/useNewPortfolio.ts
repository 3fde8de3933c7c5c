import { router } from 'expo-router';

import { usePortfolios } from '@/api/portfolios';
import { useWriteGuard } from '@/api/useWriteGuard';
import { useProGate } from '@/components/account/useProGate';

/** Returns the action that opens the portfolio form. A second portfolio needs Pro. */
export function useNewPortfolio(): () => void {
  const portfolioCount = usePortfolios().data?.items.length ?? 0;
  const { checkCanWrite } = useWriteGuard();
  const { runProAction } = useProGate();
  const openForm = (): void => router.push('/portfolios/form');

  return () => {
    if (!checkCanWrite()) return;
    if (portfolioCount === 0) openForm();
    else void runProAction('portfolios', openForm);
  };
}
