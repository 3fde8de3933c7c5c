import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ImportRowInput } from '@/api/generated';
import { useCorrectImportRow, useDismissImportRows } from '@/api/imports';
import { Button, confirmAction, navigateBack, showToast } from '@/components';
import { FormScreen } from '@/components/form';
import { useTranslation } from '@/i18n';

import { buildDismissalConfirmation } from '../buildDismissalConfirmation';
import { useImportErrorMessage } from '../useImportErrorMessage';
import type { CorrectionProps } from './CorrectionProps';
import { SourceRowCard } from './SourceRowCard';

interface CorrectionFormScreenProps<Values extends FieldValues> extends CorrectionProps {
  title: string;
  form: UseFormReturn<Values, unknown, Values>;
  buildInput: (values: Values) => ImportRowInput;
  children: ReactNode;
}

/** What the correction forms share: the row as it stands, saving and dismissing. */
export function CorrectionFormScreen<Values extends FieldValues>({
  batch,
  row,
  onEditAll,
  buildInput,
  children,
  ...formProps
}: CorrectionFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation('imports');
  const describeError = useImportErrorMessage();
  const correctRow = useCorrectImportRow(batch.id, row.index);
  const dismissRows = useDismissImportRows(batch.id);

  async function saveCorrection(values: Values): Promise<void> {
    const correctedRow = await correctRow.mutateAsync(buildInput(values));
    // An error that an earlier row causes leaves nothing to change in this one.
    const hasOwnError =
      correctedRow.status === 'error' && !('earlierErrorIndex' in correctedRow.errorParams);
    if (hasOwnError) showToast(describeError(correctedRow), 'error');
    else navigateBack();
  }

  async function confirmDismissal(): Promise<boolean> {
    if (!(await confirmAction(buildDismissalConfirmation(t('correction.dismiss'))))) return false;
    await dismissRows.mutateAsync({ rowIndexes: [row.index] });
    navigateBack();
    return true;
  }

  return (
    <FormScreen
      {...formProps}
      guardedAction="import"
      onSubmit={saveCorrection}
      deleteAction={
        row.status === 'error' || batch.status === 'committed'
          ? { label: t('correction.dismiss'), onPress: confirmDismissal }
          : undefined
      }
    >
      <SourceRowCard row={row} />
      {children}
      {onEditAll && <Button label={t('correction.editAll')} variant="text" onPress={onEditAll} />}
    </FormScreen>
  );
}
