import type { ReactElement } from 'react';

import type { ImportRowResponse } from '@/api/generated';
import { Column, Pill, PillRow, Text } from '@/components';
import { TransactionSummary } from '@/components/ledger/TransactionSummary';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { useImportErrorMessage } from '../useImportErrorMessage';
import { useRowLabels } from './useRowLabels';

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
  const { formatDate, formatMoney, formatQuantity } = useFormat();
  const describeError = useImportErrorMessage();
  const { title, subtitle, sourceText } = useRowLabels(row);
  const figures = { ...row, totalAmount: row.grossAmount, targetAssetName: row.targetAsset?.name };

  return (
    <Column gap="sm">
      <Column gap="xxs">
        <TransactionSummary title={title} subtitle={subtitle} figures={figures} />
        {sourceText !== null && <Text variant="caption">{sourceText}</Text>}
        {row.openingLots.map(({ tradeDate, quantity, cost, currency }, index) => (
          <Text key={index} variant="caption">
            {t('row.openingLot', {
              date: formatDate(tradeDate),
              quantity: formatQuantity(quantity),
              cost: formatMoney(cost, { currency }),
            })}
          </Text>
        ))}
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
