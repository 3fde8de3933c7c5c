import { getCountryName } from '@/report/reportText';

import {
  buildTable,
  type ColumnDefinition,
  defineColumn,
  type Section,
  type Table,
} from '../documentModel';
import type { ExportContext } from './exportContext';
import { defineRateColumns } from './sharedColumns';

interface Withholdings {
  spanishWithholdingEur: string | null;
  foreignWithholdingEur: string | null;
}

function defineWithholdingColumns({ t, report }: ExportContext): ColumnDefinition<Withholdings>[] {
  return [
    defineColumn(
      t('figures.spanishWithholding'),
      'money',
      (item) => item.spanishWithholdingEur,
      report.incomeWithholdingEur,
    ),
    defineColumn(
      t('figures.foreignWithholding'),
      'money',
      (item) => item.foreignWithholdingEur,
      report.foreignWithholdingEur,
    ),
  ];
}

function buildCountryTable(context: ExportContext): Table {
  const { t, report } = context;
  return buildTable(t('income.byCountry'), report.incomeByCountry, [
    defineColumn(
      t('export.columns.country'),
      'text',
      (income) => getCountryName(income.country, context),
      t('figures.total'),
    ),
    defineColumn(t('figures.gross'), 'money', (income) => income.grossEur, report.grossIncomeEur),
    ...defineWithholdingColumns(context),
    defineColumn(t('figures.treatyRate'), 'percent', (income) => income.treatyRate),
    defineColumn(
      t('figures.foreignTaxCredit'),
      'money',
      (income) => income.creditEur,
      report.foreignTaxCreditEur,
    ),
  ]);
}

function buildPaymentTable(context: ExportContext): Table {
  const { t, report, payments } = context;
  return buildTable(t('income.payments'), payments, [
    defineColumn(t('export.columns.date'), 'date', (payment) => payment.paymentDate),
    defineColumn(
      t('export.columns.concept'),
      'text',
      ({ kind }) => t(`income.kinds.${kind}`),
      t('figures.total'),
    ),
    defineColumn(t('export.columns.asset'), 'text', (payment) => payment.assetName),
    defineColumn(t('export.columns.country'), 'text', (payment) => payment.country),
    defineColumn(t('export.columns.payment'), 'money', (payment) => payment.amount),
    ...defineRateColumns(context),
    defineColumn(t('figures.gross'), 'money', (payment) => payment.grossEur, report.netIncomeEur),
    ...defineWithholdingColumns(context),
  ]);
}

export function buildIncomeSection(context: ExportContext): Section {
  return {
    title: context.t('income.title'),
    tables: [buildCountryTable(context), buildPaymentTable(context)],
  };
}
