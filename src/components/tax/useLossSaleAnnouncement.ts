import type { WashWindowResponse } from '@/api/generated';
import { fetchWashWindows, type SaleSource } from '@/api/washWindows';
import { showDialog, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { type ReportLocale, useReportLocale } from '@/report/reportLocale';

import { openLossSales } from './navigation';
import { useWindowLengthQuestion } from './useWindowLengthQuestion';

const MAX_LISTED_ASSETS = 3;

function selectOnePerAsset(windows: WashWindowResponse[]): WashWindowResponse[] {
  return [...new Map(windows.map((washWindow) => [washWindow.assetId, washWindow])).values()];
}

function describeActiveWindow(washWindow: WashWindowResponse, { t, format }: ReportLocale): string {
  const { assetName, assetBlockUntil, blockUntil, nextInstalmentDate } = washWindow;
  const date = format.formatDate(assetBlockUntil ?? blockUntil, 'long');
  const sentences: string[] = [t('announcement.line', { asset: assetName, date })];
  if (washWindow.isWindowLengthUnconfirmed) sentences.push(t('announcement.unconfirmed'));
  if (nextInstalmentDate !== null) {
    sentences.push(t('windows.instalment', { date: format.formatDate(nextInstalmentDate) }));
  }
  return sentences.join(' ');
}

/** Returns no paragraph when every window has ended. */
function listParagraphs(windows: WashWindowResponse[], locale: ReportLocale): string[] {
  const { t, format } = locale;
  const activeWindows = selectOnePerAsset(windows.filter(({ isActive }) => isActive));
  if (activeWindows.length === 0) {
    return windows
      .filter(({ status, daysLeft }) => status === 'breached' && daysLeft !== null)
      .slice(0, MAX_LISTED_ASSETS)
      .map(({ assetName, deferredLossEur, blockUntil }) =>
        t('announcement.deferred', {
          asset: assetName,
          amount: format.formatMoney(deferredLossEur),
          date: format.formatDate(blockUntil, 'long'),
        }),
      );
  }
  const omittedCount = activeWindows.length - MAX_LISTED_ASSETS;
  return [
    ...activeWindows.slice(0, MAX_LISTED_ASSETS).map((item) => describeActiveWindow(item, locale)),
    ...(omittedCount > 0 ? [t('announcement.more', { count: omittedCount })] : []),
    t('announcement.consequence'),
  ];
}

/**
 * Returns the function to call after saving or importing sales. It asks the one-year question where
 * the answer is missing, then states each "do not buy until" date. It never rejects, and it
 * continues after the calling screen has closed.
 */
export function useLossSaleAnnouncement(): (source: SaleSource) => Promise<void> {
  const { t } = useTranslation(['tax', 'ui']);
  const locale = useReportLocale();
  const askWindowLength = useWindowLengthQuestion();

  async function fetchConfirmedWindows(source: SaleSource): Promise<WashWindowResponse[]> {
    const windows = await fetchWashWindows(source);
    const unconfirmedWindows = windows.filter((item) => item.isWindowLengthUnconfirmed);
    if (unconfirmedWindows.length === 0) return windows;
    for (const washWindow of selectOnePerAsset(unconfirmedWindows)) {
      // The report lists the assets that remain unanswered.
      if (!(await askWindowLength(washWindow))) break;
    }
    return fetchWashWindows(source);
  }

  return async (source) => {
    const windows = await fetchConfirmedWindows(source).catch(() => null);
    if (windows === null) return showToast(t('announcement.failed'), 'info');

    const paragraphs = listParagraphs(windows, locale);
    if (paragraphs.length === 0) return;
    const shouldOpenList = await showDialog<boolean>({
      title: t('announcement.title'),
      message: paragraphs.join('\n\n'),
      actions: [
        { label: t('ui:actions.acknowledge'), value: false },
        { label: t('noticeActions.openWindows'), value: true, variant: 'text' },
      ],
    });
    if (shouldOpenList) openLossSales(source.portfolioId);
  };
}
