import type { AppliedRateResponse, TaxExportResponse } from '@/api/generated';
import type { ReportLocale } from '@/report/reportText';

import { type ColumnDefinition, defineColumn } from '../documentModel';

export interface ExportContext extends ReportLocale, TaxExportResponse {
  /** The 1-based index of each sale of the year by transaction id, which links the tables. */
  saleNumbers: ReadonlyMap<string, string>;
}

interface SaleIdentity {
  transactionId: string;
  saleDate: string;
  assetName: string;
}

export function createExportContext(data: TaxExportResponse, locale: ReportLocale): ExportContext {
  const saleNumbers = new Map(
    data.sales.map((sale, index) => [sale.transactionId, String(index + 1)]),
  );
  return { ...data, ...locale, saleNumbers };
}

/** The columns that identify a sale. A sale of another year has no number. */
export function defineSaleColumns<Item>(
  { t, saleNumbers }: ExportContext,
  getSale: (item: Item) => SaleIdentity,
  totalLabel?: string,
): ColumnDefinition<Item>[] {
  return [
    defineColumn(
      t('export.columns.number'),
      'number',
      (item) => saleNumbers.get(getSale(item).transactionId) ?? null,
    ),
    defineColumn(t('figures.saleDate'), 'date', (item) => getSale(item).saleDate),
    defineColumn(t('export.columns.asset'), 'text', (item) => getSale(item).assetName, totalLabel),
  ];
}

/** Short enough for a narrow column. The note of the sales section explains the date. */
function describeRateSource(
  { source, fixingDate }: AppliedRateResponse,
  { t, format }: ReportLocale,
): string | null {
  if (source === 'euro') return null;
  if (source !== 'previous_fixing') return t(`rates.${source}`);
  return `${t('rates.ecb')}\u00a0${format.formatDate(fixingDate, 'numeric')}`;
}

export function defineRateColumns(
  context: ExportContext,
): ColumnDefinition<{ rate: AppliedRateResponse }>[] {
  const { t } = context;
  return [
    defineColumn(t('export.columns.currency'), 'text', ({ rate }) => rate.currency),
    defineColumn(t('export.columns.rate'), 'number', ({ rate }) =>
      rate.source === 'euro' ? null : rate.eurRate,
    ),
    defineColumn(t('export.columns.rateSource'), 'text', ({ rate }) =>
      describeRateSource(rate, context),
    ),
  ];
}
