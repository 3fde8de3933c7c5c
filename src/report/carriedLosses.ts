import type { CarriedLossResponse, TaxReportResponse } from '@/api/generated';

import type { ReportLocale } from './reportText';

interface CarriedLossGroup {
  title: string;
  losses: CarriedLossResponse[];
}

/** Returns the non-empty groups in chronological order. */
export function listCarriedLossGroups(
  report: TaxReportResponse,
  { t }: ReportLocale,
): CarriedLossGroup[] {
  return [
    { title: t('losses.broughtForward'), losses: report.lossesBroughtForward },
    { title: t('losses.expired'), losses: report.expiredLosses },
    { title: t('losses.remaining'), losses: report.carryForwards },
  ].filter(({ losses }) => losses.length > 0);
}
