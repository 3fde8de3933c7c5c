import type { ReactElement } from 'react';

import { Card, Column, Divider, LabelValue, Row, Text } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { BatchHeading } from '../batch/BatchHeading';
import type { BatchProps } from '../BatchProps';

export function ReviewSummary({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const counts = [
    { label: t('filters.new'), count: batch.newCount, tone: 'accent' },
    { label: t('filters.duplicate'), count: batch.duplicateCount, tone: 'primary' },
    { label: t('filters.error'), count: batch.errorCount, tone: 'warning' },
  ] as const;

  return (
    <Card>
      <BatchHeading batch={batch} />
      <Row wrap justify="space-between" gap="sm">
        {counts.map(({ label, count, tone }) => (
          <Column key={label} fill accessible aria-label={`${label}: ${count}`} gap="none">
            <Text variant="figureMedium" tone={count > 0 ? tone : 'secondary'}>
              {formatNumber(count)}
            </Text>
            <Text variant="captionMedium">{label}</Text>
          </Column>
        ))}
      </Row>
      {batch.currencies.length > 0 && (
        <>
          <Divider />
          <LabelValue label={t('review.currencies')}>{batch.currencies.join(', ')}</LabelValue>
        </>
      )}
      {batch.skippedCount > 0 && (
        <LabelValue label={t('filters.skipped')}>{formatNumber(batch.skippedCount)}</LabelValue>
      )}
    </Card>
  );
}
