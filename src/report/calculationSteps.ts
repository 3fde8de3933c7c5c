import type { LossOffsetResponse, TaxReportResponse } from '@/api/generated';
import { getSign } from '@/format';

import { isNonZero, negateAmount } from './amounts';
import type { ReportLocale } from './reportLocale';

/** The list that holds the lines behind a figure. */
export type StepSource = 'sales' | 'income' | 'deferred-losses' | 'prior-losses';

/** One line of a calculation, on screen and in the exports. The steps before a total add up to it. */
export interface CalculationStep {
  label: string;
  hint?: string;
  amountEur: string | null;
  isTotal?: boolean;
  source?: StepSource;
}

function createStep(label: string, amountEur: string | null, source?: StepSource): CalculationStep {
  return { label, amountEur, source };
}

function omitZeroSteps(steps: CalculationStep[]): CalculationStep[] {
  return steps.filter(({ amountEur }) => isNonZero(amountEur));
}

export function listGainSteps(report: TaxReportResponse, { t }: ReportLocale): CalculationStep[] {
  return [
    createStep(t('figures.gain'), report.gainEur, 'sales'),
    createStep(t('figures.fxDiff'), report.fxDiffEur, 'sales'),
    ...omitZeroSteps([
      {
        label: t('figures.deferredLoss'),
        hint: t('figures.deferredLossHint'),
        amountEur: report.deferredLossEur,
        source: 'deferred-losses',
      },
      {
        label: t('figures.releasedLoss'),
        hint: t('figures.releasedLossHint'),
        amountEur: negateAmount(report.releasedLossEur),
        source: 'deferred-losses',
      },
    ]),
    { label: t('figures.taxableGain'), amountEur: report.taxableGainEur, isTotal: true },
  ];
}

export function listIncomeSteps(report: TaxReportResponse, { t }: ReportLocale): CalculationStep[] {
  return [
    createStep(t('figures.dividends'), report.dividendsEur, 'income'),
    ...omitZeroSteps([
      createStep(t('figures.interest'), report.interestEur, 'income'),
      createStep(t('figures.stakingRewards'), report.stakingRewardsEur, 'income'),
      createStep(t('figures.capitalReturnIncome'), report.capitalReturnIncomeEur, 'income'),
      createStep(t('figures.custodyFees'), negateAmount(report.custodyFeesEur), 'income'),
    ]),
    { label: t('figures.netIncome'), amountEur: report.netIncomeEur, isTotal: true },
  ];
}

export function describeOffset(
  { originYear, sourceGroup, targetGroup }: LossOffsetResponse,
  report: TaxReportResponse,
  { t, format }: ReportLocale,
): Pick<CalculationStep, 'label' | 'hint'> {
  const rate = format.formatPercent(report.crossOffsetRate);
  return {
    label: t(`losses.${sourceGroup}`, { year: originYear }),
    hint: sourceGroup === targetGroup ? undefined : t(`losses.against.${targetGroup}`, { rate }),
  };
}

/** A negative balance enters the base only through its offset, so it has no step here. */
export function listBaseSteps(report: TaxReportResponse, locale: ReportLocale): CalculationStep[] {
  const { t } = locale;
  const balances = [
    { label: t('figures.positiveGains'), amountEur: report.taxableGainEur },
    { label: t('figures.positiveIncome'), amountEur: report.netIncomeEur },
  ];
  const offsetSteps = report.offsets.map<CalculationStep>((offset) => ({
    ...describeOffset(offset, report, locale),
    amountEur: negateAmount(offset.amountEur),
    source: offset.originYear < report.year ? 'prior-losses' : undefined,
  }));
  return [
    ...balances.filter(({ amountEur }) => getSign(amountEur) > 0),
    ...offsetSteps,
    { label: t('figures.savingsBase'), amountEur: report.savingsBaseEur, isTotal: true },
  ];
}

export function isRefund({ amountDueEur }: TaxReportResponse): boolean {
  return amountDueEur !== null && getSign(amountDueEur) < 0;
}

export function getSettlementLabel(report: TaxReportResponse, { t }: ReportLocale): string {
  return t(isRefund(report) ? 'figures.toRefund' : 'figures.toPay');
}

export function listSettlementSteps(
  report: TaxReportResponse,
  locale: ReportLocale,
): CalculationStep[] {
  const { t } = locale;
  return [
    createStep(t('figures.estimatedTax'), report.estimatedTaxEur),
    createStep(t('figures.foreignTaxCredit'), negateAmount(report.foreignTaxCreditEur), 'income'),
    createStep(
      t('guide.fields.income_withholding'),
      negateAmount(report.incomeWithholdingEur),
      'income',
    ),
    ...omitZeroSteps([
      createStep(
        t('guide.fields.gains_withholding'),
        negateAmount(report.gainsWithholdingEur),
        'sales',
      ),
    ]),
    { label: getSettlementLabel(report, locale), amountEur: report.amountDueEur, isTotal: true },
  ];
}
