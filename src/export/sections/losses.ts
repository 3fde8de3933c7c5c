import type { DeferredLossResponse } from '@/api/generated';
import { isNonZero } from '@/report/amounts';
import { listCarriedLossGroups } from '@/report/carriedLosses';
import { joinCaption } from '@/report/reportText';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import { defineSaleColumns, type ExportContext } from './exportContext';

function getDeferringSale({ loss }: { loss: DeferredLossResponse }): DeferredLossResponse {
  return loss;
}

function hasChangedInYear(loss: DeferredLossResponse, year: number): boolean {
  return loss.saleDate.startsWith(String(year)) || isNonZero(loss.releasedLossEur);
}

function buildLedgerTable(context: ExportContext): Table {
  const { t, report, deferredLosses } = context;
  return buildTable(t('export.deferredBalance'), deferredLosses, [
    ...defineSaleColumns(context, (loss: DeferredLossResponse) => loss, t('export.total')),
    defineColumn(t('figures.quantity'), 'number', (loss) => loss.deferredQuantity),
    defineColumn(t('figures.deferredLoss'), 'money', (loss) => loss.deferredLossEur),
    defineColumn(t('deferred.releasedEarlier'), 'money', (loss) => loss.releasedEarlierEur),
    defineColumn(
      t('deferred.releasedThisYear'),
      'money',
      (loss) => loss.releasedLossEur,
      report.releasedLossEur,
    ),
    defineColumn(
      t('deferred.pending'),
      'money',
      (loss) => loss.pendingLossEur,
      report.pendingLossEur,
    ),
  ]);
}

function buildBlockingPurchaseTable(context: ExportContext): Table {
  const { t, report, deferredLosses } = context;
  const changedLosses = deferredLosses.filter((loss) => hasChangedInYear(loss, report.year));
  const purchases = changedLosses.flatMap((loss) =>
    loss.blockingPurchases.map((purchase) => ({ ...purchase, loss })),
  );
  return buildTable(t('deferred.blockedBy'), purchases, [
    ...defineSaleColumns(context, getDeferringSale),
    defineColumn(t('figures.purchaseDate'), 'date', (purchase) => purchase.purchaseDate),
    defineColumn(t('figures.quantity'), 'number', (purchase) => purchase.quantity),
  ]);
}

function buildReleaseTable(context: ExportContext): Table {
  const { t, deferredLosses } = context;
  const releases = deferredLosses.flatMap((loss) =>
    loss.releases.map((release) => ({ ...release, loss })),
  );
  return buildTable(t('deferred.releasedBy'), releases, [
    ...defineSaleColumns(context, getDeferringSale),
    defineColumn(t('export.columns.releaseDate'), 'date', (release) => release.saleDate),
    defineColumn(t('figures.quantity'), 'number', (release) => release.quantity),
    defineColumn(t('figures.releasedLoss'), 'money', (release) => release.lossEur),
  ]);
}

export function buildDeferredLossSection(context: ExportContext): Section {
  const { t, report, deferredLosses } = context;
  const listsAllPurchases = deferredLosses.every((loss) => hasChangedInYear(loss, report.year));
  return {
    title: t('deferred.title'),
    paragraphs: listsAllPurchases ? [] : [t('export.earlierPurchasesNote')],
    tables: [
      buildLedgerTable(context),
      buildBlockingPurchaseTable(context),
      buildReleaseTable(context),
    ],
  };
}

export function buildCarryForwardSection(context: ExportContext): Section {
  const { t, report } = context;
  return {
    title: t('losses.carryForward'),
    tables: listCarriedLossGroups(report, context).map(({ title, losses }) =>
      buildTable(title, losses, [
        defineColumn(t('export.columns.concept'), 'text', ({ group, originYear, isFiled }) =>
          joinCaption(t(`losses.${group}`, { year: originYear }), isFiled && t('losses.filed')),
        ),
        defineColumn(t('export.columns.lastYear'), 'text', (loss) => String(loss.lastYear)),
        defineColumn(t('export.columns.amount'), 'money', (loss) => loss.amountEur),
      ]),
    ),
  };
}
