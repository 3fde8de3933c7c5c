import type {
  ImportAssetResponse,
  ImportResponse,
  ImportRowFilter,
  ImportRowResponse,
  UploadSettingsResponse,
} from '@/api/generated';

import { getById, HttpError } from '../errors';
import { buildImport } from '../fixtures/imports';
import type { Handlers } from '../types';

const PAGE_SIZE = 100;
const MEGABYTE = 1024 * 1024;

/** `rows` and `assets` belong to every batch. An upload yields a batch with `uploadResult`. */
export function createImportsState() {
  const settings: UploadSettingsResponse = {
    isAiAvailable: true,
    recentBrokers: [],
    maxFileBytes: 10 * MEGABYTE,
    maxFileCount: 200,
    maxUploadBytes: 30 * MEGABYTE,
  };
  return {
    settings,
    uploadResult: {} as Partial<ImportResponse>,
    batches: [] as ImportResponse[],
    rows: [] as ImportRowResponse[],
    assets: [] as ImportAssetResponse[],
  };
}

function filterRows(rows: ImportRowResponse[], filter?: ImportRowFilter | null) {
  return rows.filter((row) => {
    if (filter === 'pending') return row.resolution === 'pending';
    if (filter === 'attention') return row.flag !== null || row.isRepurchase;
    return filter ? row.status === filter : row.status !== 'skipped';
  });
}

function addCounts(batch: ImportResponse, rows: ImportRowResponse[]): ImportResponse {
  const countRows = (filter?: ImportRowFilter) => filterRows(rows, filter).length;
  return {
    ...batch,
    rowCount: countRows(),
    newCount: countRows('new'),
    duplicateCount: countRows('duplicate'),
    errorCount: countRows('error'),
    skippedCount: countRows('skipped'),
    pendingCount: countRows('pending'),
    attentionCount: countRows('attention'),
    pendingErrorCount: filterRows(filterRows(rows, 'pending'), 'error').length,
    importedCount: rows.filter((row) => row.resolution === 'imported').length,
    flaggedCount: rows.filter((row) => row.flag !== null).length,
    repurchaseCount: rows.filter((row) => row.isRepurchase).length,
  };
}

function getRow(rows: ImportRowResponse[], index: number) {
  const row = rows[Number(index)];
  if (row === undefined) throw new HttpError(404, 'not_found');
  return row;
}

function markCorrected(row: ImportRowResponse) {
  const changes: Partial<ImportRowResponse> = {
    status: 'new',
    errorCode: null,
    isSelected: true,
    isSelectable: true,
    isCorrected: true,
  };
  return Object.assign(row, changes);
}

function listIndexes(rows: ImportRowResponse[]) {
  return filterRows(rows, 'pending').map((row) => row.index);
}

export const importsHandlers: Handlers = {
  getUploadSettings: (_request, { imports }) => imports.settings,
  getImportTemplate: () => ({ fileName: 'plusvalo.csv', content: 'Fecha;Tipo' }),
  createImport({ path }, { imports }) {
    const batch = buildImport({ portfolioId: path.portfolio_id, ...imports.uploadResult });
    imports.batches.unshift(batch);
    return addCounts(batch, imports.rows);
  },
  listImports: (_request, { imports }) => ({
    items: imports.batches.map((batch) => addCounts(batch, imports.rows)),
    nextCursor: null,
  }),
  getImport: ({ path }, { imports }) =>
    addCounts(getById(imports.batches, path.import_id), imports.rows),
  listImportRows({ query }, { imports }) {
    const rows = filterRows(imports.rows, query?.status);
    const endIndex = Number(query?.cursor ?? 0) + PAGE_SIZE;
    return {
      items: rows.slice(endIndex - PAGE_SIZE, endIndex),
      nextCursor: endIndex < rows.length ? String(endIndex) : null,
    };
  },
  getImportRow: ({ path }, { imports }) => getRow(imports.rows, path.row_index),
  correctImportRow: ({ path }, { imports }) => markCorrected(getRow(imports.rows, path.row_index)),
  correctImportRows({ query }, { imports }) {
    imports.rows.filter((row) => row.errorCode === query.errorCode).forEach(markCorrected);
  },
  getImportSelection: (_request, { imports }) => ({
    reviewRevision: 1,
    selectedIndexes: listIndexes(imports.rows.filter((row) => row.isSelected)),
    newIndexes: listIndexes(filterRows(imports.rows, 'new')),
    duplicateIndexes: listIndexes(filterRows(imports.rows, 'duplicate')),
  }),
  listImportAssets: (_request, { imports }) => ({ items: imports.assets, nextCursor: null }),
  chooseImportAsset({ path, body }, { imports, ledger }) {
    const reference = getById(imports.assets, path.reference_id);
    reference.asset = body.assetId
      ? getById(ledger.assets, body.assetId)
      : { ...reference.asset, type: body.type ?? reference.asset.type };
  },
  dismissImportRows({ body }, { imports }) {
    for (const index of body.rowIndexes ?? listIndexes(filterRows(imports.rows, 'error'))) {
      getRow(imports.rows, index).resolution = 'dismissed';
    }
  },
  refreshImport({ path }, { imports }) {
    getById(imports.batches, path.import_id).isOutdated = false;
  },
  commitImport({ path, body }, { imports }) {
    const selectedIndexes = new Set(body.rowIndexes);
    for (const row of filterRows(imports.rows, 'pending')) {
      if (selectedIndexes.has(row.index)) row.resolution = 'imported';
      else if (row.status !== 'error') row.resolution = 'excluded';
    }
    const batch = getById(imports.batches, path.import_id);
    Object.assign(batch, { status: 'committed', committedAt: batch.createdAt });
    return addCounts(batch, imports.rows);
  },
  undoImport: ({ path }, { imports }) =>
    Object.assign(getById(imports.batches, path.import_id), { status: 'discarded' }),
  discardImport({ path }, { imports }) {
    getById(imports.batches, path.import_id).status = 'discarded';
  },
};
