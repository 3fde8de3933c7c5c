import type { TFunction } from 'i18next';

import { type Formatter, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

/** The screens pass a formatter that applies privacy mode; the exports pass one that does not. */
export interface ReportLocale {
  t: TFunction<'tax'>;
  format: Formatter;
}

export function useReportLocale(): ReportLocale {
  const { t } = useTranslation('tax');
  return { t, format: useFormat() };
}
