import type { FormRowResponse, FormSectionResponse, FormValueResponse } from '@/api/generated';
import { describeFormYear, getSectionGainLabel, getSectionNote } from '@/report/formSections';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import type { ExportContext } from './exportContext';
import { defineQuantityColumn, defineSaleColumns } from './sharedColumns';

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
  const { t, formRows } = context;
  const { section, boxes } = figures;
  const rows = formRows.filter((row) => row.section === section);
  const table = buildTable(t(`guide.sections.${section}`), rows, [
    ...defineSaleColumns(context, (row: FormRowResponse) => row, t('figures.total')),
    defineColumn(t('export.columns.isin'), 'text', (row) => row.isin),
    defineColumn(t('figures.firstPurchaseDate'), 'date', (row) => row.firstPurchaseDate),
    defineQuantityColumn(context),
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
      getSectionGainLabel(section, context),
      'money',
      (row) => row.gainEur,
      figures.gainEur,
    ),
    defineColumn(t('export.columns.repurchase'), 'text', (row) =>
      row.hasRepurchaseMark ? t('export.yes') : null,
    ),
  ]);
  return { ...table, note: getSectionNote(figures, context) };
}

export function buildFormSection(context: ExportContext): Section {
  const { t, filingGuide } = context;
  return {
    title: t('export.form'),
    paragraphs: [describeFormYear(filingGuide, context)],
    tables: [
      buildValueTable(t('guide.incomeTitle'), filingGuide.incomeValues, context),
      ...filingGuide.sections.map((figures) => buildOperationTable(figures, context)),
      buildValueTable(t('guide.closing'), filingGuide.closingValues, context),
    ],
  };
}
