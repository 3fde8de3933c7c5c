import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePortfolio } from '@/api/portfolios';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { PortfolioForm } from '@/components/ledger/PortfolioForm';
import { useTranslation } from '@/i18n';

export default function PortfolioFormScreen(): ReactElement {
  const { t } = useTranslation('ledger');
  const { portfolioId } = useLocalSearchParams<{ portfolioId?: string }>();
  return portfolioId ? (
    <EditPortfolioScreen portfolioId={portfolioId} />
  ) : (
    <PortfolioForm title={t('portfolioForm.newTitle')} />
  );
}

function EditPortfolioScreen({ portfolioId }: { portfolioId: string }): ReactElement {
  const { t } = useTranslation('ledger');
  const portfolio = usePortfolio(portfolioId);
  const title = t('portfolioForm.editTitle');

  if (!portfolio.data) return <PendingFormScreen title={title} query={portfolio} />;
  return <PortfolioForm title={title} original={portfolio.data} />;
}
