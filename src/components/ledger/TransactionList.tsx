import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { usePortfolios } from '@/api/portfolios';
import { type TransactionType, useTransactions } from '@/api/transactions';
import {
  ChipTrack,
  EmptyState,
  QueryState,
  ScreenList,
  SearchField,
  useDebouncedValue,
} from '@/components';
import { useTranslation } from '@/i18n';

import { TransactionRow } from './TransactionRow';

const typesByFilter = {
  all: undefined,
  purchases: ['buy'],
  sales: ['sell', 'rights_sale'],
  income: ['dividend', 'dividend_reversal', 'interest', 'staking_reward', 'capital_return'],
  cash: ['deposit', 'withdrawal', 'fee'],
  other: [
    'fund_transfer',
    'custody_transfer',
    'split',
    'bonus_shares',
    'asset_exchange',
    'spin_off',
  ],
} satisfies Record<string, TransactionType[] | undefined>;

type Filter = keyof typeof typesByFilter;

const filters = Object.keys(typesByFilter) as Filter[];

interface TransactionListProps {
  portfolioId?: string;
  assetId?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The content of a `ScreenFrame`: the transactions of a portfolio or an asset, newest first. */
export function TransactionList({
  portfolioId,
  assetId,
  header,
  footer,
}: TransactionListProps): ReactElement {
  const { t } = useTranslation('ledger');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const transactions = useTransactions({
    portfolioId,
    assetId,
    query,
    types: typesByFilter[filter],
  });
  const portfolioCount = usePortfolios().data?.items.length ?? 0;
  const isFiltered = searchText !== '' || query !== undefined || filter !== 'all';
  const hasNoTransactions =
    !isFiltered && !transactions.isPlaceholderData && transactions.data?.length === 0;

  return (
    <ScreenList
      data={transactions.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TransactionRow
          transaction={item}
          showsPortfolio={portfolioId === undefined && portfolioCount > 1}
          onPress={() =>
            router.push({ pathname: '/transactions/form', params: { transactionId: item.id } })
          }
        />
      )}
      pagination={transactions}
      header={
        <>
          {header}
          {!hasNoTransactions && assetId === undefined && (
            <SearchField
              label={t('transactionList.search')}
              value={searchText}
              onChange={setSearchText}
            />
          )}
          {!hasNoTransactions && (
            <ChipTrack
              label={t('transactionForm.type')}
              options={filters.map((value) => ({
                value,
                label: t(`transactionList.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
          <QueryState query={transactions} />
        </>
      }
      empty={
        hasNoTransactions ? (
          <EmptyState
            icon="swap-horizontal"
            title={t('transactionList.emptyTitle')}
            message={t('transactionList.emptyMessage')}
            action={{
              label: t('transactionList.import'),
              onPress: () => router.push({ pathname: '/imports/new', params: { portfolioId } }),
            }}
            secondaryAction={{
              label: t('transactionList.add'),
              onPress: () =>
                router.push({ pathname: '/transactions/form', params: { portfolioId, assetId } }),
            }}
          />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('transactionList.noResultsTitle')}
            message={t('transactionList.noResultsMessage')}
          />
        )
      }
      footer={footer}
    />
  );
}
