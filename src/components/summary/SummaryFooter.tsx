import type { ReactElement } from 'react';

import type { SummaryStateResponse } from '@/api/generated';
import { useStartSummary } from '@/api/summaries';
import { useWriteGuard } from '@/api/useWriteGuard';
import { Button, Notice, Text, useErrorToast } from '@/components';
import { runLimitedAction } from '@/components/account/proGate';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

export function SummaryFooter({ state }: { state: SummaryStateResponse }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormat();
  const showError = useErrorToast();
  const { offlineMessage, checkCanWrite } = useWriteGuard('ai');
  const startSummary = useStartSummary();

  function getQuotaText(): string {
    const { remainingCount, monthlyLimit, renewalDate } = state;
    if (remainingCount === null) return t('summary.unlimited');
    if (remainingCount === 0) return t('summary.exhausted', { date: formatDate(renewalDate) });
    return t('summary.remaining', { count: remainingCount, limit: monthlyLimit });
  }

  function requestSummary(): void {
    if (!checkCanWrite()) return;
    runLimitedAction('summaries', () => startSummary.mutateAsync()).catch(showError);
  }

  return (
    <>
      {offlineMessage !== null && <Notice icon="cloud-off-outline" message={offlineMessage} />}
      <Text variant="captionMedium" align="center">
        {getQuotaText()}
      </Text>
      <Button
        icon="creation-outline"
        label={t(state.summary ? 'summary.regenerate' : 'summary.generate')}
        isLoading={startSummary.isPending}
        disabled={offlineMessage !== null || state.status === 'pending'}
        onPress={requestSummary}
      />
    </>
  );
}
