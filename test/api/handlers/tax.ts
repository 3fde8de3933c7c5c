import type { FiledLossResponse, TaxExportResponse, WashWindowResponse } from '@/api/generated';

import { HttpError } from '../errors';
import { buildFilingGuide, buildReport, buildTaxYear } from '../fixtures/tax';
import type { ApiState, Handlers } from '../types';

const PAGE_SIZE = 100;

/** Figures are stored, not calculated. A year that is not in `taxYears` is empty. */
export function createTaxState() {
  return {
    taxYears: [] as TaxExportResponse[],
    washWindows: [] as WashWindowResponse[],
    filedLosses: [] as FiledLossResponse[],
  };
}

function getTaxYear({ year }: { year: number }, { tax }: ApiState): TaxExportResponse {
  return (
    tax.taxYears.find(({ report }) => report.year === year) ?? {
      ...buildTaxYear(),
      report: buildReport({ year }),
      filingGuide: buildFilingGuide({ year, sections: [], closingValues: [] }),
      formRows: [],
      sales: [],
    }
  );
}

function slicePage<Item>(items: Item[], query: { cursor?: string | null; limit?: number } = {}) {
  const start = Number(query.cursor ?? 0);
  const end = start + (query.limit ?? PAGE_SIZE);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export const taxHandlers: Handlers = {
  getTaxYears: () => ({ years: [2026, 2025], defaultYear: 2025, currentYear: 2026 }),
  getTaxReport: ({ path }, state) => getTaxYear(path, state).report,
  getFilingGuide: ({ path }, state) => getTaxYear(path, state).filingGuide,
  listSales: ({ path, query }, state) => slicePage(getTaxYear(path, state).sales, query),
  listIncomePayments: ({ path, query }, state) =>
    slicePage(getTaxYear(path, state).payments, query),
  listDeferredLosses: ({ path, query }, state) =>
    slicePage(getTaxYear(path, state).deferredLosses, query),
  listFormRows({ path, query }, state) {
    const { formRows } = getTaxYear(path, state);
    return slicePage(
      formRows.filter(({ section }) => section === (query?.section ?? section)),
      query,
    );
  },
  getTaxExport({ path }, state) {
    if (state.auth.account.plan === 'free') throw new HttpError(403, 'pro_required');
    return getTaxYear(path, state);
  },

  listWashWindows({ query }, { tax }) {
    const windows = tax.washWindows.filter(
      ({ assetId, transactionId, isActive }) =>
        assetId === (query?.assetId ?? assetId) &&
        transactionId === (query?.transactionId ?? transactionId) &&
        (isActive || !query?.activeOnly),
    );
    return slicePage(windows, query);
  },

  listFiledLosses: ({ query }, { tax }) => slicePage(tax.filedLosses, query),
  saveFiledLosses({ path, body }, { tax }) {
    tax.filedLosses = tax.filedLosses.map((loss) =>
      loss.year === path.year ? { ...loss, ...body } : loss,
    );
  },
};
