import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { PortfolioSummaryResponse } from '@/api/generated';
import { useHoldings } from '@/api/performance';
import {
  Amount,
  Card,
  EmptyState,
  IconBadge,
  pickOption,
  QueryState,
  ScreenList,
  SectionTitle,
} from '@/components';
import { getSign } from '@/format';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { openAsset } from '../openAsset';
import { useEntryActions } from '../useEntryActions';
import { ValuationHero } from '../ValuationHero';
import { ValuationNotice } from '../ValuationNotice';
import { ValuationTiles } from '../ValuationTiles';
import { HoldingCard } from './HoldingCard';
import { HOLDING_SORT_KEYS, sortHoldings, type HoldingSortKey } from './sortHoldings';

interface HoldingsViewProps {
  portfolio: PortfolioSummaryResponse;
  header: ReactNode;
}

export function HoldingsView({ portfolio, header }: HoldingsViewProps): ReactElement {
  const { t } = useTranslation('tracker');
  const holdings = useHoldings(portfolio.id);
  const [sortKey, setSortKey] = useState<HoldingSortKey>('valueEur');
  const items = holdings.data?.items;
  const sortedItems = useMemo(() => items && sortHoldings(items, sortKey), [items, sortKey]);

  return (
    <ScreenList
      data={sortedItems}
      extraData={sortKey}
      // With asset ids as keys, the rows would keep their screen reader order after a sort.
      keyExtractor={(_holding, index) => String(index)}
      renderItem={({ item }) => (
        <HoldingCard
          holding={item}
          change={sortKey === 'dayChangeRate' ? 'dayChange' : 'unrealisedGain'}
          onPress={() => openAsset(item.asset.id, portfolio.id)}
        />
      )}
      header={
        <>
          {header}
          {portfolio.transactionCount > 0 && (
            <>
              <ValuationHero label={t('figures.portfolioValue')} valuation={portfolio} />
              <ValuationTiles valuation={portfolio} />
              <ValuationNotice valuation={portfolio} />
            </>
          )}
          {items && items.length > 0 && (
            <HoldingsTitle count={items.length} sortKey={sortKey} onSort={setSortKey} />
          )}
          <QueryState query={holdings} />
        </>
      }
      empty={<NoHoldings portfolio={portfolio} />}
      footer={<CashCard cashEur={portfolio.cashEur} />}
    />
  );
}

interface HoldingsTitleProps {
  count: number;
  sortKey: HoldingSortKey;
  onSort: (sortKey: HoldingSortKey) => void;
}

function HoldingsTitle({ count, sortKey, onSort }: HoldingsTitleProps): ReactElement {
  const { t } = useTranslation('tracker');

  async function pickSortKey(): Promise<void> {
    const options = HOLDING_SORT_KEYS.map((value) => ({
      value,
      label: t(`holdings.sortKeys.${value}`),
    }));
    onSort(
      (await pickOption({ title: t('holdings.sortTitle'), options, value: sortKey })) ?? sortKey,
    );
  }

  return (
    <SectionTitle
      title={t('portfolio.tabs.holdings')}
      count={count}
      action={{
        icon: 'swap-vertical',
        label: t(`holdings.sortKeys.${sortKey}`),
        onPress: () => void pickSortKey(),
      }}
    />
  );
}

function NoHoldings({ portfolio }: { portfolio: PortfolioSummaryResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const { importStatement, addTransaction } = useEntryActions(portfolio.id);
  return (
    <EmptyState
      icon="briefcase-variant-outline"
      title={t('holdings.emptyTitle')}
      message={t('holdings.emptyMessage')}
      action={portfolio.isReadOnly ? undefined : importStatement}
      secondaryAction={portfolio.isReadOnly ? undefined : addTransaction}
    />
  );
}

function CashCard({ cashEur }: { cashEur: string | null }): ReactElement | null {
  const { t } = useTranslation('tracker');
  if (cashEur === null || getSign(cashEur) === 0) return null;
  return (
    <Card>
      <EntityRow
        leading={<IconBadge name="cash" tone="neutral" size={44} />}
        title={t('allocation.cash')}
        subtitle={t('holdings.cashHint')}
      >
        <Amount value={cashEur} variant="figureSmall" />
      </EntityRow>
    </Card>
  );
}
