import type {
  AppliedRateResponse,
  TaxBandResponse,
  TaxNoticeResponse,
  TaxReportResponse,
} from '@/api/generated';

import type { ReportLocale } from './reportLocale';

/** Joins the non-empty `parts` into one caption. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeValue(label: string, value: string, { t }: ReportLocale): string {
  return t('figures.labelledValue', { label, value });
}

export function getCountryName(countryCode: string | null, { t }: ReportLocale): string {
  if (countryCode === null) return t('income.unknownCountry');
  const countryNames: Record<string, string> = t('countries', { returnObjects: true });
  return countryNames[countryCode] ?? t('income.otherCountry', { code: countryCode });
}

export function describeQuantity(quantity: string, { t, format }: ReportLocale): string {
  const text = format.formatQuantity(quantity);
  return text === '1' ? t('figures.oneUnit') : t('figures.units', { quantity: text });
}

/** Returns the empty string for an amount in euros. */
export function describeRate(
  { source, currency, eurRate, fixingDate }: AppliedRateResponse,
  { t, format }: ReportLocale,
): string {
  if (source === 'euro') return '';
  if (eurRate === null) return t('rates.missing');
  return t('rates.line', {
    rate: format.formatNumber(eurRate, { minimumFractionDigits: 2 }),
    currency,
    source: t(`rates.${source}`, { date: format.formatDate(fixingDate, 'numeric') }),
  });
}

export function describeBandRange(
  { lowerEur, upperEur }: TaxBandResponse,
  { t, format }: ReportLocale,
): string {
  const lower = format.formatMoney(lowerEur, { hideCents: true });
  if (upperEur === null) return t('report.bandAbove', { lower });
  return t('report.bandRange', { lower, upper: format.formatMoney(upperEur, { hideCents: true }) });
}

export function describeNotice(notice: TaxNoticeResponse, locale: ReportLocale): string {
  const { t, format } = locale;
  return t(`notices.${notice.kind}`, {
    asset: notice.assetName ?? t('income.cash'),
    date: format.formatDate(notice.tradeDate),
    until: format.formatDate(notice.untilDate),
    currency: notice.currency ?? '',
    country: getCountryName(notice.country, locale),
    count: notice.rowCount ?? 0,
  });
}

export function describeProvisionalStatus(
  { provisionalUntil }: TaxReportResponse,
  { t, format }: ReportLocale,
): string {
  return provisionalUntil === null
    ? t('status.provisional')
    : t('status.provisionalUntil', { date: format.formatDate(provisionalUntil) });
}

export function isJointAccount(ownershipFraction: string): boolean {
  return Number(ownershipFraction) < 1;
}

/** Names the portfolios of the report, with the user's share of each joint account. */
export function describeCoverage(
  { portfolios }: TaxReportResponse,
  { t, format }: ReportLocale,
): string {
  const names = portfolios.map(({ name, ownershipFraction }) =>
    isJointAccount(ownershipFraction)
      ? `${name} (${format.formatPercent(ownershipFraction)})`
      : name,
  );
  return t('report.covers', { names: names.join(', ') });
}

export function listMethodParagraphs(
  { crossOffsetRate, portfolios }: TaxReportResponse,
  { t, format }: ReportLocale,
): string[] {
  const hasJointAccount = portfolios.some((item) => isJointAccount(item.ownershipFraction));
  return [
    t('about.method.fifo'),
    ...(hasJointAccount ? [t('about.method.jointAccounts')] : []),
    t('about.method.currency'),
    t('about.method.repurchase'),
    t('about.method.offsets', { rate: format.formatPercent(crossOffsetRate) }),
    t('about.method.credit'),
  ];
}

export function listExclusions({ t }: ReportLocale): string[] {
  return Object.values(t('about.exclusions', { returnObjects: true }));
}
