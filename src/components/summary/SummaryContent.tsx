import type { ReactElement } from 'react';

import type { SummaryStateResponse } from '@/api/generated';
import { Card, EmptyState, LoadingState, Notice, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { SummaryCard } from './SummaryCard';

export function SummaryContent({ state }: { state: SummaryStateResponse }): ReactElement {
  const { t } = useTranslation('alerts');
  const { summary, status, remainingCount, isAvailable } = state;
  return (
    <>
      {!isAvailable && <Notice message={t('errors.summary_unavailable')} />}
      {status === 'failed' && (
        <Notice
          kind="error"
          title={t('summary.failedTitle')}
          message={t(remainingCount === null ? 'summary.failed' : 'summary.failedFree')}
        />
      )}
      {status === 'pending' && (
        <Card>
          <LoadingState message={t('summary.pending')} />
        </Card>
      )}
      {summary && <SummaryCard summary={summary} />}
      {!summary && status !== 'pending' && (
        <EmptyState
          icon="creation-outline"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        />
      )}
      <Text variant="caption" align="center">
        {t('summary.disclaimer')}
      </Text>
    </>
  );
}
