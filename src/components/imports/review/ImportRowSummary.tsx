import type { ReactElement } from 'react';

import type { ImportRowResponse } from '@/api/generated';
import { Amount, Column, Pill, PillRow, Row, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { useImportTexts } from '../useImportTexts';

const CHARGE_FIELDS = ['fees', 'foreignWithholding', 'spanishWithholding'] as const;

export function useRowLabels(row: ImportRowResponse): { title: string; subtitle: string } {
  const { t } = useTranslation(['imports', 'ledger']);
  const { formatDate } = useFormat();
  const typeLabel = row.type && t(`ledger:types.${row.type}.label`);
  const assetName = row.asset?.name ?? row.assetName;
  const details = [assetName && typeLabel, row.tradeDate && formatDate(row.tradeDate)];
  return {
    title: assetName ?? typeLabel ?? t('row.line', { line: row.lineNumber }),
    subtitle: details.filter(Boolean).join(' · '),
  };
}

function useUnitsText(row: ImportRowResponse): string | null {
  const { t } = useTranslation('imports');
  const { formatQuantity, formatPrice } = useFormat();
  const { quantity, unitPrice, currency } = row;
  if (row.oldUnits && row.newUnits) return `${row.oldUnits} → ${row.newUnits}`;
  if (row.targetAsset) {
    const source = quantity ? `${formatQuantity(quantity)} ` : '';
    return `${source}→ ${formatQuantity(row.targetQuantity)} ${row.targetAsset.name}`;
  }
  if (quantity && unitPrice && currency) {
    return `${formatQuantity(quantity)} × ${formatPrice(unitPrice, { currency })}`;
  }
  return quantity && t('row.quantity', { quantity: formatQuantity(quantity) });
}

function RowPills({ row }: { row: ImportRowResponse }): ReactElement | null {
  const { t } = useTranslation('imports');
  const pills = [
    row.status === 'duplicate' && { label: t('row.duplicate') },
    row.resolution === 'dismissed' && { label: t('statuses.discarded') },
    row.skipReason && { label: t(`skipReasons.${row.skipReason}`) },
    row.flag && { label: t(`row.${row.flag}`), tone: 'warning' as const },
    row.isRepurchase && { label: t('row.repurchase'), tone: 'warning' as const },
    row.completesExisting && { label: t('row.completes'), tone: 'accent' as const },
    row.isValuedAtStoredPrice && { label: t('row.storedPrice'), tone: 'accent' as const },
    row.isCorrected && { label: t('row.corrected'), tone: 'accent' as const },
  ].flatMap((pill) => (pill ? [<Pill key={pill.label} {...pill} />] : []));
  return pills.length > 0 ? <PillRow>{pills}</PillRow> : null;
}

/** What was read from a row, and what the review found. */
export function ImportRowSummary({ row }: { row: ImportRowResponse }): ReactElement {
  const { t } = useTranslation('imports');
  const formatter = useFormat();
  const { describeError, maskNumbers } = useImportTexts();
  const { title, subtitle } = useRowLabels(row);
  const units = useUnitsText(row);
  const showsSourceText = row.description !== '' && (row.type === null || row.flag !== null);

  function renderCharge(field: (typeof CHARGE_FIELDS)[number]): ReactElement | null {
    const currency = (field === 'fees' ? row.feeCurrency : null) ?? row.currency;
    if (!Number(row[field]) || currency === null) return null;
    return (
      <Text key={field} variant="caption">
        {t(`row.${field}`, { amount: formatter.formatMoney(row[field], { currency }) })}
      </Text>
    );
  }

  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Row align="flex-start" gap="sm">
          <Column fill>
            <Text variant="bodyMedium" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          {row.grossAmount !== null && row.currency !== null && (
            <Amount value={row.grossAmount} currency={row.currency} />
          )}
        </Row>
        <Row wrap justify="space-between" gap="xxs">
          <Text variant="caption">{subtitle}</Text>
          {units !== null && <Text variant="caption">{units}</Text>}
        </Row>
        {CHARGE_FIELDS.map(renderCharge)}
        {showsSourceText && <Text variant="caption">{maskNumbers(row.description)}</Text>}
      </Column>
      {row.errorCode !== null && row.resolution === 'pending' && (
        <Text variant="label" tone="warning">
          {describeError(row)}
        </Text>
      )}
      <RowPills row={row} />
    </Column>
  );
}
