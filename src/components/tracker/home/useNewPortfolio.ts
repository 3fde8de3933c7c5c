import { router } from 'expo-router';

import { usePortfolios } from '@/api/portfolios';
import { useWriteGuard } from '@/api/useWriteGuard';
import { runProAction } from '@/components/account/proGate';

/** Returns the action that opens the portfolio form. A second portfolio needs Pro. */
export function useNewPortfolio(): () => void {
  const portfolioCount = usePortfolios().data?.items.length ?? 0;
  const { checkCanWrite } = useWriteGuard();
  const openForm = (): void => router.push('/portfolios/form');

  return () => {
    if (!checkCanWrite()) return;
    if (portfolioCount === 0) openForm();
    else void runProAction('portfolios', openForm);
  };
}
