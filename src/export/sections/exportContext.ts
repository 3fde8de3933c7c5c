import type { TaxExportResponse } from '@/api/generated';
import type { ReportLocale } from '@/report/reportLocale';

export interface ExportContext extends ReportLocale, TaxExportResponse {
  /** The 1-based index of each sale of the year by transaction id, which links the tables. */
  saleNumbers: ReadonlyMap<string, string>;
}

export function createExportContext(data: TaxExportResponse, locale: ReportLocale): ExportContext {
  const saleNumbers = new Map(
    data.sales.map((sale, index) => [sale.transactionId, String(index + 1)]),
  );
  return { ...data, ...locale, saleNumbers };
}
