import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDismissImportRows, useImportRows, useUndoImport } from '@/api/imports';
import { usePortfolios } from '@/api/portfolios';
import {
  Button,
  EmptyState,
  Notice,
  QueryState,
  ScreenFrame,
  ScreenList,
  SectionTitle,
} from '@/components';
import { useTranslation } from '@/i18n';

import { describeBrokers } from '../sources';
import { CommitFooter } from '../review/CommitFooter';
import { FileErrors } from './FileErrors';
import { ImportAssetsPreview } from '../matching/ImportAssets';
import { ImportRowCard } from '../review/ImportRowCard';
import type { BatchProps } from './ImportStatusScreens';
import { SkippedRowNotices } from '../review/ReviewNotices';
import { useConfirmedAction } from '../useConfirmedAction';
import { useImportTexts } from '../useImportTexts';
import { useRowSelection } from '../review/useRowSelection';

function ImportResult({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { buildCount, describeFiles } = useImportTexts();
  const id = batch.portfolioId;
  const portfolio = usePortfolios().data?.items.find((item) => item.id === id);

  function openPortfolio(tab?: 'tax'): void {
    router.dismissTo({ pathname: '/portfolios/[id]', params: { id, tab } });
  }

  function openTaxReport(): void {
    // A portfolio outside the tax scope has a report of its own.
    if (portfolio?.includeInTax === false) openPortfolio('tax');
    else router.dismissTo('/tax');
  }

  return (
    <EmptyState
      icon="check-circle-outline"
      tone="positive"
      title={t('result.imported', buildCount(batch.importedCount))}
      message={`${describeBrokers(batch)} · ${describeFiles(batch)}`}
      action={{ label: t('result.taxReport'), onPress: openTaxReport }}
      secondaryAction={{ label: t('result.portfolio'), onPress: () => openPortfolio() }}
    />
  );
}

function PendingRowsHeading({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const dismissRows = useDismissImportRows(batch.id);
  const runConfirmedAction = useConfirmedAction();
  const confirmation = {
    title: t('result.dismissAll'),
    message: t('correction.dismissMessage'),
    confirmLabel: t('review.discardConfirm'),
    isDestructive: true,
  };
  const dismissAction = {
    label: t('result.dismissAll'),
    onPress: () => void runConfirmedAction(confirmation, () => dismissRows.mutateAsync({})),
  };
  return (
    <>
      <SectionTitle
        title={t('result.pending')}
        count={batch.pendingCount}
        action={batch.pendingErrorCount === batch.pendingCount ? dismissAction : undefined}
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
  const hasFixedRows = batch.pendingCount > batch.pendingErrorCount;

  return (
    <ScreenFrame
      title={t('result.title')}
      footer={hasFixedRows ? <CommitFooter batch={batch} selection={selection} /> : undefined}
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
            <FileErrors files={batch.files} />
            <SkippedRowNotices batch={batch} />
            {hasPendingRows && <PendingRowsHeading batch={batch} />}
            {hasPendingRows && <QueryState query={rows} />}
          </>
        }
        footer={
          <>
            {hasPendingRows && <ImportAssetsPreview importId={batch.id} />}
            <UndoButton batch={batch} />
          </>
        }
        pagination={rows}
      />
    </ScreenFrame>
  );
}
