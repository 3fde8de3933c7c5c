import { getCountryName } from '@/report/reportText';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import { defineRateColumns, type ExportContext } from './exportContext';

function buildCountryTable(context: ExportContext): Table {
  const { t, report } = context;
  return buildTable(t('income.byCountry'), report.incomeByCountry, [
    defineColumn(
      t('export.columns.country'),
      'text',
      (income) => getCountryName(income.country, context),
      t('export.total'),
    ),
    defineColumn(t('figures.gross'), 'money', (income) => income.grossEur, report.grossIncomeEur),
    defineColumn(
      t('figures.spanishWithholding'),
      'money',
      (income) => income.spanishWithholdingEur,
      report.incomeWithholdingEur,
    ),
    defineColumn(
      t('figures.foreignWithholding'),
      'money',
      (income) => income.foreignWithholdingEur,
      report.foreignWithholdingEur,
    ),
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
      t('export.total'),
    ),
    defineColumn(t('export.columns.asset'), 'text', (payment) => payment.assetName),
    defineColumn(t('export.columns.country'), 'text', (payment) => payment.country),
    defineColumn(t('export.columns.payment'), 'money', (payment) => payment.amount),
    ...defineRateColumns(context),
    defineColumn(t('figures.gross'), 'money', (payment) => payment.grossEur, report.netIncomeEur),
    defineColumn(
      t('figures.spanishWithholding'),
      'money',
      (payment) => payment.spanishWithholdingEur,
      report.incomeWithholdingEur,
    ),
    defineColumn(
      t('figures.foreignWithholding'),
      'money',
      (payment) => payment.foreignWithholdingEur,
      report.foreignWithholdingEur,
    ),
  ]);
}

export function buildIncomeSection(context: ExportContext): Section {
  return {
    title: context.t('income.title'),
    tables: [buildCountryTable(context), buildPaymentTable(context)],
  };
}
