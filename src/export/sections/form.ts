import type { FormRowResponse, FormSectionResponse, FormValueResponse } from '@/api/generated';
import { isNonZero } from '@/report/amounts';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import { defineSaleColumns, type ExportContext } from './exportContext';

function buildValueTable(title: string, values: FormValueResponse[], { t }: ExportContext): Table {
  return buildTable(title, values, [
    defineColumn(t('export.columns.concept'), 'text', ({ field }) => t(`guide.fields.${field}`)),
    // A spreadsheet would drop the leading zeros of a bare box number.
    defineColumn(t('export.columns.box'), 'text', ({ box }) =>
      box === null ? t('guide.noBox') : t('guide.box', { box }),
    ),
    defineColumn(t('export.columns.amount'), 'money', (value) => value.amountEur),
  ]);
}

function buildOperationTable(figures: FormSectionResponse, context: ExportContext): Table {
  const { t, format, formRows } = context;
  const { section, boxes, deferredLossEur } = figures;
  const rows = formRows.filter((row) => row.section === section);
  const table = buildTable(t(`guide.sections.${section}`), rows, [
    ...defineSaleColumns(context, (row: FormRowResponse) => row, t('export.total')),
    defineColumn(t('export.columns.isin'), 'text', (row) => row.isin),
    defineColumn(t('figures.firstPurchaseDate'), 'date', (row) => row.firstPurchaseDate),
    defineColumn(t('figures.quantity'), 'number', (row) => row.quantity),
    defineColumn(
      `${t('figures.proceeds')} (${boxes.proceeds})`,
      'money',
      (row) => row.proceedsEur,
      figures.proceedsEur,
    ),
    defineColumn(
      `${t('figures.cost')} (${boxes.cost})`,
      'money',
      (row) => row.costEur,
      figures.costEur,
    ),
    defineColumn(
      t(section === 'other_assets' ? 'figures.fxDiff' : 'figures.gain'),
      'money',
      (row) => row.gainEur,
      figures.gainEur,
    ),
    defineColumn(t('export.columns.repurchase'), 'text', (row) =>
      row.hasRepurchaseMark ? t('export.yes') : null,
    ),
  ]);
  if (!isNonZero(deferredLossEur)) return table;
  return {
    ...table,
    note: t('export.markedLoss', { amount: format.formatMoney(deferredLossEur) }),
  };
}

export function buildFormSection(context: ExportContext): Section {
  const { t, filingGuide } = context;
  return {
    title: t('export.form', { formYear: filingGuide.formYear }),
    tables: [
      buildValueTable(t('guide.incomeTitle'), filingGuide.incomeValues, context),
      ...filingGuide.sections.map((figures) => buildOperationTable(figures, context)),
      buildValueTable(t('guide.closing'), filingGuide.closingValues, context),
    ],
  };
}
