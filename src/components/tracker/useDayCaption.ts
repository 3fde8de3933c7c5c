import { getToday, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

/** Names the day of a price, since the latest close is not today's at a weekend or offline. */
export function useDayCaption(date: string | null | undefined): string {
  const { t } = useTranslation('tracker');
  const { formatDate } = useFormat();
  return date === getToday() ? t('valuation.today') : formatDate(date);
}
