import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount, Column, Row, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { CHARGE_FIELDS } from './transactionTypes';

/** The figures of a stored transaction or an imported row. Each type has only some of them. */
interface TransactionFigures {
  totalAmount: string | null;
  currency?: string | null;
  quantity?: string | null;
  unitPrice?: string | null;
  fees?: string | null;
  feeCurrency?: string | null;
  foreignWithholding?: string | null;
  spanishWithholding?: string | null;
  oldUnits?: number | null;
  newUnits?: number | null;
  targetAssetName?: string | null;
  targetQuantity?: string | null;
}

function useUnitsText(figures: TransactionFigures): string | null {
  const { t } = useTranslation('ledger');
  const { formatQuantity, formatPrice } = useFormat();
  const { quantity, unitPrice, currency, oldUnits, newUnits, targetAssetName } = figures;
  if (oldUnits && newUnits) return `${oldUnits} → ${newUnits}`;
  if (targetAssetName) {
    const source = quantity ? `${formatQuantity(quantity)} ` : '';
    return `${source}→ ${formatQuantity(figures.targetQuantity)} ${targetAssetName}`;
  }
  if (!quantity) return null;
  return unitPrice && currency
    ? `${formatQuantity(quantity)} × ${formatPrice(unitPrice, { currency })}`
    : t('summary.quantity', { quantity: formatQuantity(quantity) });
}

interface TransactionSummaryProps {
  title: string;
  subtitle: string;
  figures: TransactionFigures;
}

export function TransactionSummary({
  title,
  subtitle,
  figures,
}: TransactionSummaryProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatMoney } = useFormat();
  const unitsText = useUnitsText(figures);

  function renderCharge(field: (typeof CHARGE_FIELDS)[number]): ReactElement | null {
    const currency = (field === 'fees' ? figures.feeCurrency : null) ?? figures.currency;
    if (!Number(figures[field]) || !currency) return null;
    return (
      <Text key={field} variant="caption">
        {t(`summary.${field}`, { amount: formatMoney(figures[field], { currency }) })}
      </Text>
    );
  }

  return (
    <Column gap="xxs">
      <Row align="flex-start" gap="sm">
        <Column fill>
          <Text variant="bodyMedium" numberOfLines={3}>
            {title}
          </Text>
        </Column>
        {figures.totalAmount && figures.currency ? (
          <Amount value={figures.totalAmount} currency={figures.currency} />
        ) : null}
      </Row>
      <Row wrap justify="space-between" gap="xxs" style={styles.details}>
        <Text variant="caption">{subtitle}</Text>
        {unitsText !== null && <Text variant="caption">{unitsText}</Text>}
      </Row>
      {CHARGE_FIELDS.map(renderCharge)}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.xl },
});
