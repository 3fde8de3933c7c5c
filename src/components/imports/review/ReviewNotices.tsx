import type { ReactElement } from 'react';

import type { ImportRowFilter } from '@/api/generated';
import { type ButtonAction, Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { FileErrors } from '../batch/FileErrors';
import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';
import { SkippedRowNotices } from './SkippedRowNotices';

export function ReviewNotices({
  batch,
  onShowRows,
}: BatchProps & { onShowRows: (filter: ImportRowFilter) => void }): ReactElement {
  const { t } = useTranslation('imports');
  const { buildCountOptions } = useImportTexts();

  function buildAction(filter: ImportRowFilter): ButtonAction {
    return { label: t('review.showRows'), onPress: () => onShowRows(filter) };
  }

  return (
    <>
      <FileErrors files={batch.files} />
      {batch.rowCount > 0 && batch.duplicateCount === batch.rowCount && (
        <Notice kind="success" message={t('review.allDuplicates')} />
      )}
      {batch.pendingErrorCount > 0 && (
        <Notice
          kind="warning"
          title={t('review.errorsTitle', buildCountOptions(batch.pendingErrorCount))}
          message={t('review.errorsMessage')}
          action={buildAction('error')}
        />
      )}
      {batch.flaggedCount > 0 && (
        <Notice
          kind="warning"
          message={t('review.flagged', buildCountOptions(batch.flaggedCount))}
          action={buildAction('attention')}
        />
      )}
      {batch.repurchaseCount > 0 && (
        <Notice
          message={t('review.repurchases', buildCountOptions(batch.repurchaseCount))}
          action={buildAction('attention')}
        />
      )}
      {batch.completionCount > 0 && (
        <Notice message={t('review.completions', buildCountOptions(batch.completionCount))} />
      )}
      <SkippedRowNotices batch={batch} />
    </>
  );
}
