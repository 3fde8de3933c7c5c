import type { Language } from '@/i18n/languages';

import { type DateStyle, type DateValue, formatDate } from './dates';
import { type DecimalInput, formatDecimalInput, parseDecimalInput } from './decimalInput';
import {
  type DecimalValue,
  formatCompactMoney,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
  type MoneyOptions,
  type NumberOptions,
  type PriceOptions,
} from './numbers';

export const PRIVACY_MASK = '••••';
export const MISSING_VALUE = '—';

/** Returns MISSING_VALUE for a null or undefined `value`. */
type Format<Value, Options> = (value: Value | null | undefined, options?: Options) => string;
type UnboundFormat<Value, Options> = (
  value: Value,
  language: Language,
  options?: Options,
) => string;

export interface Formatter {
  language: Language;
  isPrivacyModeOn: boolean;

  // Masked in privacy mode.
  formatMoney: Format<DecimalValue, MoneyOptions>;
  formatCompactMoney: Format<DecimalValue, PriceOptions>;
  formatPrice: Format<DecimalValue, PriceOptions>;
  formatQuantity: Format<DecimalValue, NumberOptions>;

  // Never masked.
  formatPercent: Format<DecimalValue, NumberOptions>;
  /** For numbers that reveal nothing about holdings, such as exchange rates and row counts. */
  formatNumber: Format<DecimalValue, NumberOptions>;
  formatDate: Format<DateValue, DateStyle>;
  formatDecimalInput: (value: DecimalValue | null | undefined) => string;
  parseDecimalInput: (text: string) => DecimalInput;
}

export function createFormatter(language: Language, { isPrivacyModeOn = false } = {}): Formatter {
  function bindFormat<Value, Options>(
    format: UnboundFormat<Value, Options>,
  ): Format<Value, Options> {
    return (value, options) => (value == null ? MISSING_VALUE : format(value, language, options));
  }

  function bindPrivateFormat<Value, Options>(
    format: UnboundFormat<Value, Options>,
  ): Format<Value, Options> {
    return bindFormat(isPrivacyModeOn ? () => PRIVACY_MASK : format);
  }

  return {
    language,
    isPrivacyModeOn,
    formatMoney: bindPrivateFormat(formatMoney),
    formatCompactMoney: bindPrivateFormat(formatCompactMoney),
    formatPrice: bindPrivateFormat(formatPrice),
    formatQuantity: bindPrivateFormat(formatNumber),
    formatPercent: bindFormat(formatPercent),
    formatNumber: bindFormat(formatNumber),
    formatDate: bindFormat(formatDate),
    formatDecimalInput: (value) => (value == null ? '' : formatDecimalInput(value, language)),
    parseDecimalInput: (text) => parseDecimalInput(text, language),
  };
}
