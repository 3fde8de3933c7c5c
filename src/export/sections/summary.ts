import {
  listBaseSteps,
  listGainSteps,
  listIncomeSteps,
  listSettlementSteps,
} from '@/report/calculationSteps';
import { describeBandRange } from '@/report/reportText';

import { buildTable, defineColumn, type Section, type Table } from '../documentModel';
import type { ExportContext } from './exportContext';
import { buildStepTable } from './stepTable';

function buildBandTable(context: ExportContext): Table {
  const { t, report } = context;
  return buildTable(t('figures.estimatedTax'), report.bands, [
    defineColumn(
      t('export.columns.band'),
      'text',
      (band) => describeBandRange(band, context),
      t('figures.total'),
    ),
    defineColumn(t('export.columns.taxRate'), 'percent', (band) => band.rate),
    defineColumn(t('export.columns.base'), 'money', (band) => band.baseEur, report.savingsBaseEur),
    defineColumn(t('export.columns.tax'), 'money', (band) => band.taxEur, report.estimatedTaxEur),
  ]);
}

export function buildSummarySection(context: ExportContext): Section {
  const { t, report } = context;
  return {
    title: t('export.summary'),
    tables: [
      buildStepTable(t('export.result'), listSettlementSteps(report, context), context),
      buildBandTable(context),
      buildStepTable(t('figures.taxableGain'), listGainSteps(report, context), context),
      buildStepTable(t('figures.netIncome'), listIncomeSteps(report, context), context),
      buildStepTable(t('figures.savingsBase'), listBaseSteps(report, context), context),
    ],
  };
}
