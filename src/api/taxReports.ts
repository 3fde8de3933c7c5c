import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type DeferredLossResponse,
  type FilingGuideResponse,
  type FormRowResponse,
  type FormSection,
  getTaxExport,
  type GetTaxReportData,
  type IncomePaymentResponse,
  type SaleResponse,
  type TaxExportResponse,
  type TaxReportResponse,
  type TaxYearsResponse,
} from './generated';
import {
  getFilingGuideOptions,
  getTaxReportOptions,
  getTaxYearsOptions,
  listDeferredLossesInfiniteOptions,
  listFormRowsInfiniteOptions,
  listIncomePaymentsInfiniteOptions,
  listSalesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';

/** A year with thousands of sales is several megabytes. */
const TAX_EXPORT_TIMEOUT_MS = 60_000;

export interface ReportScope {
  year: number;
  /** Selects that portfolio's whole tax scope. When absent, the portfolios included in tax. */
  portfolioId?: string;
}

function buildRequest({
  year,
  portfolioId,
}: ReportScope): Pick<GetTaxReportData, 'path' | 'query'> {
  return { path: { year }, query: { portfolioId } };
}

export function useTaxYears(portfolioId: string | undefined): UseQueryResult<TaxYearsResponse> {
  return useQuery(getTaxYearsOptions({ query: { portfolioId } }));
}

export function useTaxReport(scope: ReportScope): UseQueryResult<TaxReportResponse> {
  return useQuery(getTaxReportOptions(buildRequest(scope)));
}

export function useSales(scope: ReportScope): UseInfiniteQueryResult<SaleResponse[]> {
  return useInfiniteQuery({
    ...listSalesInfiniteOptions(buildRequest(scope)),
    ...cursorPaging,
    select: selectItems,
  });
}

export function useIncomePayments(
  scope: ReportScope,
): UseInfiniteQueryResult<IncomePaymentResponse[]> {
  return useInfiniteQuery({
    ...listIncomePaymentsInfiniteOptions(buildRequest(scope)),
    ...cursorPaging,
    select: selectItems,
  });
}

export function useDeferredLosses(
  scope: ReportScope,
): UseInfiniteQueryResult<DeferredLossResponse[]> {
  return useInfiniteQuery({
    ...listDeferredLossesInfiniteOptions(buildRequest(scope)),
    ...cursorPaging,
    select: selectItems,
  });
}

export function useFilingGuide(scope: ReportScope): UseQueryResult<FilingGuideResponse> {
  return useQuery(getFilingGuideOptions(buildRequest(scope)));
}

/** Without `section`, the rows of every section in the order of the form. */
export function useFormRows(
  { year, portfolioId }: ReportScope,
  section: FormSection | undefined,
): UseInfiniteQueryResult<FormRowResponse[]> {
  return useInfiniteQuery({
    ...listFormRowsInfiniteOptions({ path: { year }, query: { portfolioId, section } }),
    ...cursorPaging,
    select: selectItems,
  });
}

export async function fetchTaxExport(scope: ReportScope): Promise<TaxExportResponse> {
  const { data } = await getTaxExport({ ...buildRequest(scope), timeout: TAX_EXPORT_TIMEOUT_MS });
  return data;
}
