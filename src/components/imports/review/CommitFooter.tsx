import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { invalidateReview, useCommitImport } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import { Button, confirmAction, Notice, Text } from '@/components';
import { useLossSaleAnnouncement } from '@/components/tax/useLossSaleAnnouncement';
import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';
import { playHaptic } from '@/theme';

import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';
import type { RowSelection } from './useRowSelection';

export function CommitFooter({
  batch,
  selection,
}: BatchProps & { selection: RowSelection }): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const { buildCount } = useImportTexts();
  const { offlineMessage, checkCanWrite } = useWriteGuard('import');
  const getErrorMessage = useErrorMessage();
  const announceLossSales = useLossSaleAnnouncement();
  const commitImport = useCommitImport(batch.id);
  const { query, selectedIndexes } = selection;
  const isInReview = batch.status === 'review';
  // With nothing selected, a first commit still completes trades and records the rows to fix.
  const hasEffect =
    selectedIndexes.size > 0 || (isInReview && batch.completionCount + batch.pendingErrorCount > 0);
  const error = commitImport.error ?? query.error;
  const retryAction = { label: t('ui:actions.retry'), onPress: () => void query.refetch() };

  async function confirmWarnings(): Promise<boolean> {
    const duplicatesWarning = {
      title: t('review.duplicatesTitle'),
      message: t('review.duplicatesMessage'),
      confirmLabel: t('new.title'),
    };
    const errorsWarning = {
      title: t('review.errorsTitle', buildCount(batch.pendingErrorCount)),
      message: t('review.errorsMessage'),
      confirmLabel: t('review.importRest'),
    };
    if (selection.hasSelectedDuplicates && !(await confirmAction(duplicatesWarning))) return false;
    return !isInReview || batch.pendingErrorCount === 0 || confirmAction(errorsWarning);
  }

  async function commitSelection(): Promise<void> {
    if (!checkCanWrite() || !(await confirmWarnings())) return;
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
      {offlineMessage !== null && <Notice kind="warning" message={offlineMessage} />}
      {offlineMessage === null && Boolean(error) && (
        <Notice
          kind="error"
          message={getErrorMessage(error)}
          action={query.error ? retryAction : undefined}
        />
      )}
      <Text variant="captionMedium" align="center" aria-live="polite">
        {query.data ? t('review.selectedCount', buildCount(selectedIndexes.size)) : ' '}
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
