import type { ReactElement, ReactNode } from 'react';

import { useDismissImportRows } from '@/api/imports';
import { Button, navigateBack, Screen } from '@/components';
import { useTranslation } from '@/i18n';

import { buildDismissalConfirmation } from '../buildDismissalConfirmation';
import { useConfirmedAction } from '../useConfirmedAction';
import type { CorrectionProps } from './CorrectionProps';
import { SourceRowCard } from './SourceRowCard';

/** A correction step with nothing to save: the row, the actions in `children`, and dismissal. */
export function RowActionsScreen({
  batch,
  row,
  onEditAll,
  children,
}: CorrectionProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('imports');
  const dismissRows = useDismissImportRows(batch.id);
  const runConfirmedAction = useConfirmedAction();

  function confirmDismissal(): void {
    void runConfirmedAction(buildDismissalConfirmation(t('correction.dismiss')), () =>
      dismissRows.mutateAsync({ rowIndexes: [row.index] }).then(navigateBack),
    );
  }

  return (
    <Screen kind="form" title={t('correction.title')}>
      <SourceRowCard row={row} />
      {children}
      {onEditAll && <Button label={t('correction.editAll')} variant="text" onPress={onEditAll} />}
      <Button
        label={t('correction.dismiss')}
        icon="trash-can-outline"
        variant="destructiveText"
        isLoading={dismissRows.isPending}
        onPress={confirmDismissal}
      />
    </Screen>
  );
}
