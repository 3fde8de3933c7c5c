import type { ReactElement } from 'react';

import type { TransactionResponse } from '@/api/generated';
import { Card, Column, IconBadge, Row } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { TransactionSummary } from './TransactionSummary';
import { typeDefinitions } from './transactionTypes';
import { usePortfolioName } from './usePortfolioName';

function useTypeLabel(transaction: TransactionResponse): string {
  const { t } = useTranslation('ledger');
  const targetPortfolioName = usePortfolioName(
    transaction.type === 'custody_transfer' ? transaction.targetPortfolioId : undefined,
  );
  // A fee's kind decides its tax treatment, so it is more informative than its type.
  if (transaction.type === 'fee' && transaction.kind && transaction.kind !== 'other') {
    return t(`feeKinds.${transaction.kind}.label`);
  }
  const label = t(`types.${transaction.type}.label`);
  return targetPortfolioName ? `${label} → ${targetPortfolioName}` : label;
}

interface TransactionRowProps {
  transaction: TransactionResponse;
  /** For a list that spans several portfolios. */
  showsPortfolio: boolean;
  onPress: () => void;
}

export function TransactionRow({
  transaction,
  showsPortfolio,
  onPress,
}: TransactionRowProps): ReactElement {
  const { formatDate } = useFormat();
  const typeLabel = useTypeLabel(transaction);
  const portfolioName = usePortfolioName(transaction.portfolioId);
  const { icon, tone } = typeDefinitions[transaction.type];
  const details = [
    transaction.assetName && typeLabel,
    formatDate(transaction.tradeDate),
    showsPortfolio && portfolioName,
  ];

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconBadge name={icon} tone={tone} />
        <Column fill>
          <TransactionSummary
            title={transaction.assetName ?? typeLabel}
            subtitle={details.filter(Boolean).join(' · ')}
            figures={transaction}
          />
        </Column>
      </Row>
    </Card>
  );
}
