import type { ReactElement } from 'react';

import type { TransactionResponse } from '@/api/generated';
import { Amount, Card, Column, IconBadge, Row, Text } from '@/components';
import { type Formatter, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { typeDefinitions } from './transactionTypes';

function describeUnits(
  transaction: TransactionResponse,
  { formatQuantity, formatPrice }: Formatter,
): string | null {
  if ('unitPrice' in transaction) {
    const { quantity, unitPrice, currency } = transaction;
    return `${formatQuantity(quantity)} × ${formatPrice(unitPrice, { currency })}`;
  }
  if ('targetQuantity' in transaction) {
    const source = 'quantity' in transaction ? `${formatQuantity(transaction.quantity)} ` : '';
    return `${source}→ ${formatQuantity(transaction.targetQuantity)} ${transaction.targetAssetName}`;
  }
  if (transaction.type === 'split') return `${transaction.oldUnits} → ${transaction.newUnits}`;
  return 'quantity' in transaction ? formatQuantity(transaction.quantity) : null;
}

interface TransactionRowProps {
  transaction: TransactionResponse;
  onPress: () => void;
}

export function TransactionRow({ transaction, onPress }: TransactionRowProps): ReactElement {
  const { t } = useTranslation('ledger');
  const formatter = useFormat();
  const { icon, tone } = typeDefinitions[transaction.type];
  const typeLabel = t(`types.${transaction.type}.label`);
  const date = formatter.formatDate(transaction.tradeDate);
  const units = describeUnits(transaction, formatter);

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconBadge name={icon} tone={tone} />
        <Column fill gap="xxs">
          <Row align="flex-start" gap="sm">
            <Column fill>
              <Text variant="bodyMedium" numberOfLines={2}>
                {transaction.assetName ?? typeLabel}
              </Text>
            </Column>
            {'currency' in transaction && (
              <Amount value={transaction.totalAmount} currency={transaction.currency} />
            )}
          </Row>
          <Row wrap justify="space-between" gap="xxs">
            <Text variant="caption">{transaction.assetName ? `${typeLabel} · ${date}` : date}</Text>
            {units !== null && <Text variant="caption">{units}</Text>}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
