import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportStatus } from '@/api/generated';
import { Card, Pill, PillRow, Text } from '@/components';
import { usePortfolioName } from '@/components/ledger/usePortfolioName';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import type { Tone } from '@/theme';

import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';
import { BatchHeading } from './BatchHeading';

const STATUS_TONES: Record<ImportStatus, Tone> = {
  parsing: 'accent',
  review: 'warning',
  committed: 'positive',
  failed: 'negative',
  discarded: 'neutral',
};

export function ImportHistoryCard({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatDate } = useFormat();
  const { buildCountOptions, describeCommit } = useImportTexts();
  const portfolioName = usePortfolioName(batch.portfolioId);
  const { id, status } = batch;

  function describeStatus(): string {
    if (status === 'committed') return describeCommit(batch);
    return t(`statuses.${batch.committedAt ? 'undone' : status}`);
  }

  return (
    <Card onPress={() => router.push({ pathname: '/imports/[id]', params: { id } })}>
      <BatchHeading batch={batch} />
      <PillRow>
        <Pill label={describeStatus()} tone={STATUS_TONES[status]} />
        {status === 'committed' && batch.pendingCount > 0 && (
          <Pill
            label={t('history.pendingCount', buildCountOptions(batch.pendingCount))}
            tone="warning"
          />
        )}
      </PillRow>
      <Text variant="caption">
        {[portfolioName, formatDate(batch.createdAt, 'dateTime')].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
