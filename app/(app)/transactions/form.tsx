import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAsset } from '@/api/assets';
import { usePortfolios } from '@/api/portfolios';
import { useTransaction } from '@/api/transactions';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { TransactionForm } from '@/components/ledger/TransactionForm';
import { convertToValues, createEmptyValues } from '@/components/ledger/transactionValues';
import { useTranslation } from '@/i18n';

type Params = { transactionId?: string; portfolioId?: string; assetId?: string };

export default function TransactionFormScreen(): ReactElement {
  const { transactionId, portfolioId, assetId } = useLocalSearchParams<Params>();
  return transactionId ? (
    <EditTransactionScreen transactionId={transactionId} />
  ) : (
    <NewTransactionScreen portfolioId={portfolioId} assetId={assetId} />
  );
}

function NewTransactionScreen({ portfolioId, assetId = '' }: Params): ReactElement {
  const { t } = useTranslation('ledger');
  const portfolios = usePortfolios();
  const asset = useAsset(assetId);
  const title = t('transactionForm.newTitle');

  if (!portfolios.data) return <PendingFormScreen title={title} query={portfolios} />;
  if (assetId !== '' && !asset.data) return <PendingFormScreen title={title} query={asset} />;
  const [firstPortfolio] = portfolios.data.items;
  if (firstPortfolio === undefined) return <Redirect href="/portfolios/form" />;

  const defaultValues = {
    ...createEmptyValues(),
    portfolioId: portfolioId ?? firstPortfolio.id,
    assetId,
    currency: asset.data?.currency ?? 'EUR',
  };
  return (
    <TransactionForm
      title={title}
      defaultValues={defaultValues}
      portfolios={portfolios.data.items}
    />
  );
}

function EditTransactionScreen({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation('ledger');
  const portfolios = usePortfolios();
  const transaction = useTransaction(transactionId);
  const title = t('transactionForm.editTitle');

  if (!portfolios.data) return <PendingFormScreen title={title} query={portfolios} />;
  if (!transaction.data) return <PendingFormScreen title={title} query={transaction} />;
  return (
    <TransactionForm
      title={title}
      defaultValues={convertToValues(transaction.data)}
      portfolios={portfolios.data.items}
      original={transaction.data}
    />
  );
}
