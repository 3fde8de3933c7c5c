import type { ImportResponse } from '@/api/generated';
import { useTranslation } from '@/i18n';

import type { Confirmation } from '../useConfirmedAction';
import { useImportTexts } from '../useImportTexts';
import type { RowSelection } from './useRowSelection';

/** Returns one confirmation for each way in which committing `selection` could make the tax wrong. */
export function useCommitWarnings(batch: ImportResponse, selection: RowSelection): Confirmation[] {
  const { t } = useTranslation('imports');
  const { buildCountOptions } = useImportTexts();
  const warnings: Confirmation[] = [];

  if (selection.hasSelectedDuplicates) {
    warnings.push({
      title: t('review.duplicatesTitle'),
      message: t('review.duplicatesMessage'),
      confirmLabel: t('new.title'),
    });
  }
  if (selection.hasUnselectedFlaggedRows) {
    warnings.push({
      title: t('review.uncheckedTitle'),
      message: t('review.uncheckedMessage'),
      confirmLabel: t('review.importRest'),
    });
  }
  if (batch.status === 'review' && batch.pendingErrorCount > 0) {
    warnings.push({
      title: t('review.errorsTitle', buildCountOptions(batch.pendingErrorCount)),
      message: t('review.errorsMessage'),
      confirmLabel: t('review.importRest'),
    });
  }
  return warnings;
}
