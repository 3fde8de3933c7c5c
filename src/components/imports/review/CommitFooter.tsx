import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { invalidateReview, useCommitImport } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import { Button, confirmAction, ErrorNotice, Notice, QueryState, Text } from '@/components';
import { useLossSaleAnnouncement } from '@/components/tax/useLossSaleAnnouncement';
import { useTranslation } from '@/i18n';
import { playHaptic } from '@/theme';

import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';
import { useCommitWarnings } from './useCommitWarnings';
import type { RowSelection } from './useRowSelection';

export function CommitFooter({
  batch,
  selection,
}: BatchProps & { selection: RowSelection }): ReactElement {
  const { t } = useTranslation('imports');
  const { buildCountOptions } = useImportTexts();
  const warnings = useCommitWarnings(batch, selection);
  const { offlineMessage, checkCanWrite } = useWriteGuard('import');
  const announceLossSales = useLossSaleAnnouncement();
  const commitImport = useCommitImport(batch.id);
  const { query, selectedIndexes } = selection;
  const isInReview = batch.status === 'review';
  // With nothing selected, a first commit still completes trades and records the rows to fix.
  const hasEffect =
    selectedIndexes.size > 0 || (isInReview && batch.completionCount + batch.pendingErrorCount > 0);

  async function commitSelection(): Promise<void> {
    if (!checkCanWrite()) return;
    for (const warning of warnings) {
      if (!(await confirmAction(warning))) return;
    }
    const reviewRevision = query.data?.reviewRevision;
    try {
      await commitImport.mutateAsync({ rowIndexes: [...selectedIndexes], reviewRevision });
      playHaptic('success');
      void announceLossSales({ importId: batch.id, portfolioId: batch.portfolioId });
    } catch (commitError) {
      playHaptic('warning');
      if (hasErrorCode(commitError, 'import_review_stale')) invalidateReview(batch.id);
    }
  }

  return (
    <>
      {offlineMessage !== null && (
        <Notice kind="warning" icon="cloud-off-outline" message={offlineMessage} />
      )}
      {offlineMessage === null && <ErrorNotice error={commitImport.error} />}
      {offlineMessage === null && Boolean(query.error) && <QueryState query={query} isInline />}
      <Text variant="captionMedium" align="center" aria-live="polite">
        {query.data ? t('review.selectedCount', buildCountOptions(selectedIndexes.size)) : ' '}
      </Text>
      <Button
        label={t('review.confirm')}
        isLoading={commitImport.isPending}
        disabled={query.data === undefined || !hasEffect || offlineMessage !== null}
        onPress={() => void commitSelection()}
      />
    </>
  );
}
