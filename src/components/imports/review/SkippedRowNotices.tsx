import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';

/** Calls out the skipped rows that still matter for the tax return. */
export function SkippedRowNotices({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const taxableLabels = batch.skipped
    .filter(({ isTaxableOutsideReport }) => isTaxableOutsideReport)
    .map(({ reason, rowCount }) => `${t(`skipReasons.${reason}`)} (${formatNumber(rowCount)})`);
  const inTradeReport = batch.skipped.find(({ reason }) => reason === 'in_trade_report');

  return (
    <>
      {taxableLabels.length > 0 && (
        <Notice
          kind="warning"
          title={t('review.outsideReportTitle')}
          message={t('review.outsideReportMessage', { list: taxableLabels.join(', ') })}
        />
      )}
      {inTradeReport && (
        <Notice
          title={t('review.otherReportTitle')}
          message={t('review.otherReportMessage', { total: formatNumber(inTradeReport.rowCount) })}
        />
      )}
    </>
  );
}
