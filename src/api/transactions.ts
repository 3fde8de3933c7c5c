import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createCryptoSwap,
  createTransaction,
  type CryptoSwapInput,
  type CryptoSwapResponse,
  deleteTransaction,
  type ListTransactionsData,
  type TransactionInput,
  type TransactionResponse,
  updateTransaction,
} from './generated';
import {
  getTransactionOptions,
  listTransactionsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export type TransactionType = TransactionInput['type'];

type TransactionFilter = NonNullable<ListTransactionsData['query']>;

/** Newest first. */
export function useTransactions(
  filter: TransactionFilter,
): UseInfiniteQueryResult<TransactionResponse[]> {
  return useInfiniteQuery({
    ...listTransactionsInfiniteOptions({ query: filter }),
    ...cursorPaging,
    select: selectItems,
    placeholderData: keepPreviousData,
    meta: { isPersisted: !filter.query && !filter.types },
  });
}

/** Never served from the cache, so that an edit starts from the stored values. */
export function useTransaction(transactionId: string): UseQueryResult<TransactionResponse> {
  return useQuery({
    ...getTransactionOptions({ path: { transaction_id: transactionId } }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useCreateTransaction(): ApiMutation<
  TransactionResponse,
  { portfolioId: string; body: TransactionInput }
> {
  return useApiMutation({
    send: ({ portfolioId, body }, options) =>
      createTransaction({ path: { portfolio_id: portfolioId }, body, ...options }),
  });
}

export function useCreateCryptoSwap(): ApiMutation<
  CryptoSwapResponse,
  { portfolioId: string; body: CryptoSwapInput }
> {
  return useApiMutation({
    send: ({ portfolioId, body }, options) =>
      createCryptoSwap({ path: { portfolio_id: portfolioId }, body, ...options }),
  });
}

export function useUpdateTransaction(): ApiMutation<
  TransactionResponse,
  { transactionId: string; body: TransactionInput }
> {
  return useApiMutation({
    send: ({ transactionId, body }) =>
      updateTransaction({ path: { transaction_id: transactionId }, body }),
  });
}

export function useDeleteTransaction(): ApiMutation<unknown, string> {
  return useApiMutation({
    send: (transactionId) => deleteTransaction({ path: { transaction_id: transactionId } }),
  });
}
