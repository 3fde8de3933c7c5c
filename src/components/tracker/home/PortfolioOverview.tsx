import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PortfolioListResponse } from '@/api/generated';
import { Column, EmptyState, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { useEntryActions } from '../useEntryActions';
import { ValuationHero } from '../ValuationHero';
import { ValuationNotice } from '../ValuationNotice';
import { ValuationTiles } from '../ValuationTiles';
import { WashWindowCard } from '../WashWindowCard';
import { CurrentTaxSection } from './CurrentTaxSection';
import { ExploreLinks } from './ExploreLinks';
import { PortfolioCard } from './PortfolioCard';
import { useNewPortfolio } from './useNewPortfolio';

export function PortfolioOverview({ items, totals }: PortfolioListResponse): ReactElement {
  const { t } = useTranslation('tracker');
  const startNewPortfolio = useNewPortfolio();
  const hasTransactions = items.some(({ transactionCount }) => transactionCount > 0);
  return (
    <>
      {hasTransactions ? (
        <>
          <ValuationHero label={t('home.totalValue')} valuation={totals} hasLargePadding />
          <ValuationTiles valuation={totals} />
          <WashWindowCard />
          <ValuationNotice valuation={totals} />
        </>
      ) : (
        <FirstImportPrompt portfolioId={items[0]?.id} />
      )}
      {items.length > 0 && (
        <>
          <SectionTitle
            title={t('home.portfolios')}
            action={{
              icon: 'plus',
              label: t('menu.newPortfolio.label'),
              onPress: startNewPortfolio,
            }}
          />
          <Column gap="sm">
            {items.map((portfolio) => (
              <PortfolioCard
                key={portfolio.id}
                portfolio={portfolio}
                onPress={() =>
                  router.push({ pathname: '/portfolios/[id]', params: { id: portfolio.id } })
                }
              />
            ))}
          </Column>
        </>
      )}
      {hasTransactions && <CurrentTaxSection />}
      <ExploreLinks totalValueEur={totals.valueEur} hasTransactions={hasTransactions} />
    </>
  );
}

function FirstImportPrompt({ portfolioId }: { portfolioId: string | undefined }): ReactElement {
  const { t } = useTranslation('tracker');
  const { importStatement, addTransaction } = useEntryActions(portfolioId);
  const startNewPortfolio = useNewPortfolio();
  return (
    <View style={styles.prompt}>
      <EmptyState
        icon="file-upload-outline"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.importFirstStatement'), onPress: importStatement.onPress }}
        secondaryAction={{
          label: t('home.startManually'),
          onPress: portfolioId ? addTransaction.onPress : startNewPortfolio,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.xl },
});
