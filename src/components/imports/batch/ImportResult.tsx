import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePortfolios } from '@/api/portfolios';
import { EmptyState } from '@/components';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';
import { describeBrokers } from '../sources';
import { useImportTexts } from '../useImportTexts';

export function ImportResult({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeCommit, describeFiles } = useImportTexts();
  const isComplete = batch.pendingCount === 0;
  const id = batch.portfolioId;
  const portfolio = usePortfolios().data?.items.find((item) => item.id === id);

  function openPortfolio(tab?: 'tax'): void {
    router.dismissTo({ pathname: '/portfolios/[id]', params: { id, tab } });
  }

  function openTaxReport(): void {
    // A portfolio outside the tax scope has a report of its own.
    if (portfolio?.includeInTax === false) openPortfolio('tax');
    else router.dismissTo('/tax');
  }

  return (
    <EmptyState
      icon={isComplete ? 'check-circle-outline' : 'progress-check'}
      tone={isComplete ? 'positive' : 'warning'}
      title={describeCommit(batch)}
      message={`${describeBrokers(batch)} · ${describeFiles(batch)}`}
      action={{ label: t('result.taxReport'), onPress: openTaxReport }}
      secondaryAction={{ label: t('result.portfolio'), onPress: () => openPortfolio() }}
    />
  );
}
