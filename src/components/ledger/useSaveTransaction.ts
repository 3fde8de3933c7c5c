import type { TransactionResponse } from '@/api/generated';
import {
  useCreateCryptoSwap,
  useCreateTransaction,
  useUpdateTransaction,
} from '@/api/transactions';

import type { TransactionValues } from './transactionSchema';
import { buildCryptoSwapInput, buildTransactionInput } from './transactionValues';

/** Returns a function that replaces `original`, or creates a transaction. A swap resolves to its sale. */
export function useSaveTransaction(
  original: TransactionResponse | undefined,
): (values: TransactionValues) => Promise<TransactionResponse> {
  const createTransaction = useCreateTransaction();
  const createCryptoSwap = useCreateCryptoSwap();
  const updateTransaction = useUpdateTransaction();

  return async (values) => {
    const { portfolioId } = values;
    if (values.type === 'crypto_swap') {
      const body = buildCryptoSwapInput(values);
      return (await createCryptoSwap.mutateAsync({ portfolioId, body })).sale;
    }
    const body = buildTransactionInput(values, original);
    return original
      ? updateTransaction.mutateAsync({ transactionId: original.id, body })
      : createTransaction.mutateAsync({ portfolioId, body });
  };
}
