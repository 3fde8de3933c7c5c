import type { CalculationStep } from '@/report/calculationSteps';
import { joinCaption } from '@/report/reportText';

import type { Table } from '../documentModel';
import type { ExportContext } from './exportContext';

export function buildStepTable(
  title: string,
  steps: CalculationStep[],
  { t }: ExportContext,
): Table {
  return {
    title,
    columns: [
      { label: t('export.columns.concept'), type: 'text' },
      { label: t('export.columns.amount'), type: 'money' },
    ],
    rows: steps.map(({ label, hint, amountEur, isTotal = false }) => ({
      values: [joinCaption(label, hint), amountEur],
      isTotal,
    })),
  };
}
