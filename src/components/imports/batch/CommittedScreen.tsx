import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDismissImportRows, useImportRows, useUndoImport } from '@/api/imports';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  ScreenFrame,
  ScreenList,
  SectionTitle,
} from '@/components';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';
import { buildDismissalConfirmation } from '../buildDismissalConfirmation';
import { ImportAssetsPreview } from '../matching/ImportAssetsPreview';
import { CommitFooter } from '../review/CommitFooter';
import { ImportRowCard } from '../review/ImportRowCard';
import { SkippedRowNotices } from '../review/SkippedRowNotices';
import { useRowSelection } from '../review/useRowSelection';
import { useConfirmedAction } from '../useConfirmedAction';
import { FileErrors } from './FileErrors';
import { hasFixedRows } from './hasFixedRows';
import { ImportResult } from './ImportResult';
import { OtherBatchNotice } from './OtherBatchNotice';

function PendingRowsHeading({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const dismissRows = useDismissImportRows(batch.id);
  const runConfirmedAction = useConfirmedAction();
  const confirmation = buildDismissalConfirmation(t('result.dismissAll'));
  const dismissAction = {
    label: t('result.dismissAll'),
    onPress: () => void runConfirmedAction(confirmation, () => dismissRows.mutateAsync({})),
  };
  return (
    <>
      <SectionTitle
        title={t('result.pending')}
        count={batch.pendingCount}
        action={hasFixedRows(batch) ? undefined : dismissAction}
      />
      <Notice kind="warning" message={t('review.errorsMessage')} />
    </>
  );
}

function UndoButton({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const undoImport = useUndoImport(batch.id);
  const runConfirmedAction = useConfirmedAction();
  const confirmation = {
    title: t('result.undo'),
    message: t('result.undoMessage'),
    confirmLabel: t('result.undoConfirm'),
    isDestructive: true,
  };
  return (
    <Button
      label={t('result.undo')}
      icon="undo-variant"
      variant="destructiveText"
      isLoading={undoImport.isPending}
      onPress={() => void runConfirmedAction(confirmation, () => undoImport.mutateAsync())}
    />
  );
}

/** The result of a commit, and the rows that it left to fix. */
export function CommittedScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const rows = useImportRows(batch.id, 'pending');
  const selection = useRowSelection(batch.id);
  const hasPendingRows = batch.pendingCount > 0;

  return (
    <ScreenFrame
      title={t('result.title')}
      footer={
        hasFixedRows(batch) ? <CommitFooter batch={batch} selection={selection} /> : undefined
      }
    >
      <ScreenList
        data={hasPendingRows ? rows.data : []}
        extraData={selection.selectedIndexes}
        keyExtractor={(row) => String(row.index)}
        renderItem={({ item }) => (
          <ImportRowCard importId={batch.id} row={item} selection={selection} />
        )}
        header={
          <>
            <ImportResult batch={batch} />
            <OtherBatchNotice importId={batch.id} />
            <FileErrors files={batch.files} />
            <SkippedRowNotices batch={batch} />
            {hasPendingRows && <PendingRowsHeading batch={batch} />}
            {hasPendingRows && <QueryState query={rows} />}
          </>
        }
        footer={
          <>
            {hasPendingRows && <ImportAssetsPreview importId={batch.id} />}
            <ListGroup>
              <ListRow
                icon="file-upload-outline"
                label={t('result.importAnother')}
                description={t('result.importAnotherHint')}
                onPress={() => router.replace('/imports/new')}
              />
            </ListGroup>
            <UndoButton batch={batch} />
          </>
        }
        pagination={rows}
      />
    </ScreenFrame>
  );
}
