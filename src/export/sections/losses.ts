import type { DeferredLossResponse } from '@/api/generated';
import { isNonZero } from '@/report/amounts';
import { listCarriedLossGroups } from '@/report/carriedLosses';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import type { ExportContext } from './exportContext';
import { defineQuantityColumn, defineSaleColumns } from './sharedColumns';
import { buildStepTable } from './stepTable';

function getDeferringSale({ loss }: { loss: DeferredLossResponse }): DeferredLossResponse {
  return loss;
}

function hasChangedInYear(loss: DeferredLossResponse, year: number): boolean {
  return loss.saleDate.startsWith(String(year)) || isNonZero(loss.releasedLossEur);
}

function buildLedgerTable(context: ExportContext): Table {
  const { t, report, deferredLosses } = context;
  return buildTable(t('export.deferredBalance'), deferredLosses, [
    ...defineSaleColumns(context, (loss: DeferredLossResponse) => loss, t('figures.total')),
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
    defineQuantityColumn(context),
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
    defineQuantityColumn(context),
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
    tables: listCarriedLossGroups(report, context).map(({ title, steps }) =>
      buildStepTable(title, steps, context),
    ),
  };
}
