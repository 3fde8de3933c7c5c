import type { PortfolioResponse } from '@/api/generated';
import { useTranslation } from '@/i18n';

/** Returns the label of a portfolio that is outside the total or the tax return. */
export function useExclusionLabel(portfolio: PortfolioResponse | undefined): string | undefined {
  const { t } = useTranslation('tracker');
  if (portfolio?.kind === 'simulated') return t('portfolio.simulated');
  return portfolio?.includeInTax === false ? t('portfolio.excludedFromTax') : undefined;
}
