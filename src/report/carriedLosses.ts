import type { CarriedLossResponse, TaxReportResponse } from '@/api/generated';

import { type CalculationStep, describeOffset } from './calculationSteps';
import type { ReportLocale } from './reportLocale';
import { joinCaption } from './reportText';

interface CarriedLossGroup {
  title: string;
  steps: CalculationStep[];
}

function listLossSteps(losses: CarriedLossResponse[], { t }: ReportLocale): CalculationStep[] {
  return losses.map(({ group, originYear, lastYear, isFiled, amountEur }) => ({
    label: t(`losses.${group}`, { year: originYear }),
    hint: joinCaption(t('losses.lastYear', { year: lastYear }), isFiled && t('losses.filed')),
    amountEur,
  }));
}

/** Returns the non-empty groups in chronological order. */
export function listCarriedLossGroups(
  report: TaxReportResponse,
  locale: ReportLocale,
): CarriedLossGroup[] {
  const { t } = locale;
  const offsetSteps = report.offsets
    .filter(({ originYear }) => originYear < report.year)
    .map((offset) => ({ ...describeOffset(offset, report, locale), amountEur: offset.amountEur }));
  return [
    {
      title: t('losses.broughtForward'),
      steps: listLossSteps(report.lossesBroughtForward, locale),
    },
    { title: t('losses.offset'), steps: offsetSteps },
    { title: t('losses.expired'), steps: listLossSteps(report.expiredLosses, locale) },
    { title: t('losses.remaining'), steps: listLossSteps(report.carryForwards, locale) },
  ].filter(({ steps }) => steps.length > 0);
}
