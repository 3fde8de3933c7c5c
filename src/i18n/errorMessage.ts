import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { ApiError, type ErrorParams } from '@/api/errors';
import type { Formatter } from '@/format';

import { getLanguageTag, i18n } from '.';
import { areas } from './resources';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(E[+-]?\d+)?$/i;

/** Amounts and quantities go through `formatter`, so privacy mode also applies to error messages. */
function formatParam(name: string, value: unknown, formatter: Formatter): unknown {
  if (Array.isArray(value)) return value.join(', ');
  // i18next selects the plural form from a numeric `count`.
  if (typeof value === 'number' && name !== 'count' && !/year$/i.test(name)) {
    return formatter.formatNumber(value);
  }
  if (typeof value !== 'string') return value;
  if (ISO_DATE_PATTERN.test(value) && isValid(parseISO(value))) return formatter.formatDate(value);
  if (!DECIMAL_PATTERN.test(value)) return value;
  if (/eur$/i.test(name)) return formatter.formatMoney(value);
  return /quantity$/i.test(name) ? formatter.formatQuantity(value) : value;
}

/** Looks up `errors.<code>` in every area. A code without a translation gets the general message. */
export function translateErrorCode(
  code: string,
  params: ErrorParams,
  formatter: Formatter,
): string {
  const lng = getLanguageTag(formatter.language);
  const replace = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, formatParam(name, value, formatter)]),
  );
  return i18n.t(`errors.${code}`, {
    lng,
    ns: areas,
    replace,
    count: typeof params.count === 'number' ? params.count : undefined,
    defaultValue: i18n.t('errors.unknown', { lng }),
  });
}

/** Returns the text that tells the user about any failure. */
export function getErrorMessage(error: unknown, formatter: Formatter): string {
  const { code, params } = error instanceof ApiError ? error : { code: 'unknown', params: {} };
  return translateErrorCode(code, params, formatter);
}
