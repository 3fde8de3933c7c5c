import type { ReactElement } from 'react';

import type { ImportRowFilter, ImportSkipCount } from '@/api/generated';
import { type ButtonAction, Notice } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { FileErrors } from '../batch/FileErrors';
import type { BatchProps } from '../batch/ImportStatusScreens';
import { useImportTexts } from '../useImportTexts';

/** Calls out the skipped rows that still matter for the tax return. */
export function SkippedRowNotices({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const taxable = batch.skipped.filter((item) => item.isTaxableOutsideReport);
  const inOtherReport = batch.skipped.filter((item) => item.reason === 'in_trade_report');

  function listCounts(counts: ImportSkipCount[]): string {
    return counts
      .map(({ reason, rowCount }) => `${t(`skipReasons.${reason}`)} (${formatNumber(rowCount)})`)
      .join(', ');
  }

  return (
    <>
      {taxable.length > 0 && (
        <Notice
          kind="warning"
          title={t('review.outsideReportTitle')}
          message={t('review.outsideReportMessage', { list: listCounts(taxable) })}
        />
      )}
      {inOtherReport.length > 0 && (
        <Notice title={t('review.otherReportTitle')} message={listCounts(inOtherReport)} />
      )}
    </>
  );
}

export function ReviewNotices({
  batch,
  onShowRows,
}: BatchProps & { onShowRows: (filter: ImportRowFilter) => void }): ReactElement {
  const { t } = useTranslation('imports');
  const { buildCount } = useImportTexts();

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
          title={t('review.errorsTitle', buildCount(batch.pendingErrorCount))}
          message={t('review.errorsMessage')}
          action={buildAction('error')}
        />
      )}
      {batch.flaggedCount > 0 && (
        <Notice
          kind="warning"
          message={t('review.flagged', buildCount(batch.flaggedCount))}
          action={buildAction('attention')}
        />
      )}
      {batch.repurchaseCount > 0 && (
        <Notice
          message={t('review.repurchases', buildCount(batch.repurchaseCount))}
          action={buildAction('attention')}
        />
      )}
      {batch.completionCount > 0 && (
        <Notice message={t('review.completions', buildCount(batch.completionCount))} />
      )}
      <SkippedRowNotices batch={batch} />
    </>
  );
}
