import type { FilingGuideResponse, FormSection, FormSectionResponse } from '@/api/generated';

import { isNonZero } from './amounts';
import type { ReportLocale } from './reportLocale';

/** Names the form that the box numbers come from, with a caution when it is another year's. */
export function describeFormYear(
  { year, formYear }: FilingGuideResponse,
  { t }: ReportLocale,
): string {
  const source = t('guide.form', { formYear });
  return formYear === year ? source : `${source} ${t('guide.otherForm', { year })}`;
}

export function getSectionGainLabel(section: FormSection, { t }: ReportLocale): string {
  return t(section === 'other_assets' ? 'figures.fxDiff' : 'figures.gain');
}

/** Explains the rows of a section that do not match one sale each. */
export function getSectionNote(
  { section, deferredLossEur }: FormSectionResponse,
  { t, format }: ReportLocale,
): string | undefined {
  if (section === 'other_assets') return t('guide.fxDiffNote');
  if (!isNonZero(deferredLossEur)) return undefined;
  return t('guide.markedLossNote', { amount: format.formatMoney(deferredLossEur) });
}
