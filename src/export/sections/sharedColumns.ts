import type { AppliedRateResponse } from '@/api/generated';
import { isNonZero } from '@/report/amounts';
import type { ReportLocale } from '@/report/reportLocale';

import { type ColumnDefinition, defineColumn } from '../documentModel';
import type { ExportContext } from './exportContext';

interface SaleIdentity {
  transactionId: string;
  saleDate: string;
  assetName: string;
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

/** A sale of rights has no quantity. */
export function defineQuantityColumn({ t }: ExportContext): ColumnDefinition<{ quantity: string }> {
  return defineColumn(t('figures.quantity'), 'number', ({ quantity }) =>
    isNonZero(quantity) ? quantity : null,
  );
}

/** Returns no column when the report covers one portfolio. */
export function definePortfolioColumns({
  t,
  report,
}: ExportContext): ColumnDefinition<{ portfolioName: string }>[] {
  if (report.portfolios.length <= 1) return [];
  return [defineColumn(t('export.columns.portfolio'), 'text', (item) => item.portfolioName)];
}

/** Short enough for a narrow column. The note of the sales section explains the date. */
function describeRateSource(
  { source, fixingDate }: AppliedRateResponse,
  { t, format }: ReportLocale,
): string | null {
  if (source === 'euro') return null;
  if (source !== 'previous_fixing') return t(`rates.${source}`);
  return `${t('rates.ecb')} ${format.formatDate(fixingDate, 'numeric')}`;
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
