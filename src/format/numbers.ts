import Big from 'big.js';

import type { Language } from '@/i18n/languages';

import { NO_BREAK_SPACE, numberConventions } from './numberConventions';

/** A decimal string from the API, or a number computed for display (a chart axis, a projection). */
export type DecimalValue = string | number;

export interface NumberOptions {
  minimumFractionDigits?: number;
  /** When absent, every digit is kept. */
  maximumFractionDigits?: number;
  /** Prefixes a positive value with `+`. */
  showSign?: boolean;
}

export interface MoneyOptions {
  /** An ISO 4217 code. Defaults to EUR. */
  currency?: string;
  showSign?: boolean;
  hideCents?: boolean;
}

export type PriceOptions = NumberOptions & Pick<MoneyOptions, 'currency'>;

interface NumberParts {
  sign: string;
  digits: string;
}

export const PERCENT_FRACTION_DIGITS = 2;

const MINUS_SIGN = '\u2212';
const PRICE_FRACTION_DIGITS = 4;
const COMPACT_UNITS = [
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

export function getSign(value: DecimalValue): -1 | 0 | 1 {
  return new Big(value).cmp(0);
}

export function roundDecimal(value: DecimalValue, fractionDigits: number): string {
  return new Big(value).toFixed(fractionDigits, Big.roundHalfUp);
}

function formatParts(value: Big, language: Language, options: NumberOptions): NumberParts {
  const { decimalSeparator, groupSeparator } = numberConventions[language];
  const { minimumFractionDigits = 0, maximumFractionDigits, showSign = false } = options;
  const rounded =
    maximumFractionDigits === undefined
      ? value
      : value.round(maximumFractionDigits, Big.roundHalfUp);
  const [integerDigits = '0', fractionDigits = ''] = rounded.abs().toFixed().split('.');
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const fraction = fractionDigits.padEnd(minimumFractionDigits, '0');
  const plusSign = showSign && rounded.gt(0) ? '+' : '';
  return {
    sign: rounded.lt(0) ? MINUS_SIGN : plusSign,
    digits: fraction ? integer + decimalSeparator + fraction : integer,
  };
}

function addCurrency({ sign, digits }: NumberParts, language: Language, currency = 'EUR'): string {
  const isEuro = currency === 'EUR';
  if (numberConventions[language].currencyPosition === 'prefix') {
    return sign + (isEuro ? '€' : currency + NO_BREAK_SPACE) + digits;
  }
  return sign + digits + NO_BREAK_SPACE + (isEuro ? '€' : currency);
}

export function formatNumber(
  value: DecimalValue,
  language: Language,
  options: NumberOptions = {},
): string {
  const { sign, digits } = formatParts(new Big(value), language, options);
  return sign + digits;
}

export function formatMoney(
  value: DecimalValue,
  language: Language,
  { currency, showSign, hideCents }: MoneyOptions = {},
): string {
  const fractionDigits = hideCents ? 0 : 2;
  const parts = formatParts(new Big(value), language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
    showSign,
  });
  return addCurrency(parts, language, currency);
}

/** Formats a unit price with two to four decimals, and more when the price is below 1. */
export function formatPrice(
  value: DecimalValue,
  language: Language,
  { currency, ...options }: PriceOptions = {},
): string {
  const price = new Big(value);
  const parts = formatParts(price, language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: PRICE_FRACTION_DIGITS + Math.max(0, -price.e),
    ...options,
  });
  return addCurrency(parts, language, currency);
}

/** Abbreviates thousands and millions, for chart axes. */
export function formatCompactMoney(
  value: DecimalValue,
  language: Language,
  { currency, ...options }: PriceOptions = {},
): string {
  const amount = new Big(value);
  const unit = COMPACT_UNITS.find(({ size }) => amount.abs().gte(size)) ?? { size: 1, suffix: '' };
  const { sign, digits } = formatParts(amount.div(unit.size).prec(4), language, options);
  return addCurrency({ sign, digits: digits + unit.suffix }, language, currency);
}

/** Formats `fraction` (0.0725) as a percentage (7.25%) with up to two decimals. */
export function formatPercent(
  fraction: DecimalValue,
  language: Language,
  options: NumberOptions = {},
): string {
  const { sign, digits } = formatParts(new Big(fraction).times(100), language, {
    maximumFractionDigits: PERCENT_FRACTION_DIGITS,
    ...options,
  });
  return sign + numberConventions[language].percentPattern.replace('#', digits);
}
