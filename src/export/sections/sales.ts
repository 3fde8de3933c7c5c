import type { SaleResponse } from '@/api/generated';
import { joinCaption } from '@/report/reportText';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import type { ExportContext } from './exportContext';
import {
  definePortfolioColumns,
  defineQuantityColumn,
  defineRateColumns,
  defineSaleColumns,
} from './sharedColumns';

function buildSaleTable(context: ExportContext): Table {
  const { t, report } = context;
  const sales = context.sales.map((sale) => ({
    ...sale,
    assetName: joinCaption(
      sale.assetName,
      sale.kind === 'rights' && t('sales.rights'),
      sale.gainEur === null && t('sales.missingData'),
    ),
  }));
  return buildTable(t('sales.title'), sales, [
    ...defineSaleColumns(context, (sale: SaleResponse) => sale, t('figures.total')),
    ...definePortfolioColumns(context),
    defineQuantityColumn(context),
    defineColumn(t('export.columns.fees'), 'money', (sale) => sale.fees),
    defineColumn(t('export.columns.proceeds'), 'money', (sale) => sale.proceeds),
    ...defineRateColumns(context),
    defineColumn(t('figures.proceeds'), 'money', (sale) => sale.proceedsEur, report.proceedsEur),
    defineColumn(
      t('figures.costAtSaleRate'),
      'money',
      (sale) => sale.costAtSaleRateEur,
      report.costAtSaleRateEur,
    ),
    defineColumn(t('figures.gain'), 'money', (sale) => sale.gainEur, report.gainEur),
    defineColumn(t('figures.costAtPurchaseRate'), 'money', (sale) => sale.costEur, report.costEur),
    defineColumn(t('figures.fxDiff'), 'money', (sale) => sale.fxDiffEur, report.fxDiffEur),
    defineColumn(
      t('figures.spanishWithholding'),
      'money',
      (sale) => sale.spanishWithholdingEur,
      report.gainsWithholdingEur,
    ),
  ]);
}

/** Has no total row, as the report's totals include sales of rights, which have no lots. */
function buildLotTable(context: ExportContext): Table {
  const { t, sales } = context;
  const lots = sales.flatMap((sale) => sale.lots.map((lot) => ({ ...lot, sale })));
  return buildTable(t('sales.lots'), lots, [
    ...defineSaleColumns(context, (lot: { sale: SaleResponse }) => lot.sale),
    defineColumn(t('figures.purchaseDate'), 'date', (lot) => lot.purchaseDate),
    ...definePortfolioColumns(context),
    defineQuantityColumn(context),
    defineColumn(t('export.columns.cost'), 'money', (lot) => lot.cost),
    ...defineRateColumns(context),
    defineColumn(t('figures.costAtPurchaseRate'), 'money', (lot) => lot.costEur),
    defineColumn(t('figures.proceeds'), 'money', (lot) => lot.proceedsEur),
    defineColumn(t('figures.gain'), 'money', (lot) => lot.gainEur),
    defineColumn(t('figures.fxDiff'), 'money', (lot) => lot.fxDiffEur),
  ]);
}

export function buildSalesSection(context: ExportContext): Section {
  const { t } = context;
  return {
    title: t('export.salesTitle'),
    paragraphs: [t('export.salesNote')],
    tables: [buildSaleTable(context), buildLotTable(context)],
  };
}
