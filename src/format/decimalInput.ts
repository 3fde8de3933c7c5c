import Big from 'big.js';

import type { Language } from '@/i18n/languages';

import { numberConventions } from './numberConventions';
import type { DecimalValue } from './numbers';

export type DecimalInput =
  | { status: 'valid'; value: string }
  | { status: 'empty' }
  | { status: 'invalid' }
  /** `asInteger` and `asDecimal` are the two readings, each written so that it is unambiguous. */
  | { status: 'ambiguous'; asInteger: string; asDecimal: string };

const PATTERNS_BY_DECIMAL_SEPARATOR = {
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d*))?$/,
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/,
};

/** Returns `text` as an API decimal string, or null if it is malformed under `decimalSeparator`. */
function readDecimal(text: string, decimalSeparator: ',' | '.'): string | null {
  const match = PATTERNS_BY_DECIMAL_SEPARATOR[decimalSeparator].exec(text);
  const [, sign, integer = '', fraction = ''] = match ?? [];
  if (integer === '' && fraction === '') return null;
  const magnitude = new Big(`0${integer.replace(/\D/g, '')}.${fraction}0`);
  return (sign === '-' ? magnitude.neg() : magnitude).toFixed();
}

/** Converts an API decimal to the text of a number field: no grouping and no trailing zeros. */
export function formatDecimalInput(value: DecimalValue, language: Language): string {
  return new Big(value).toFixed().replace('.', numberConventions[language].decimalSeparator);
}

/**
 * Reads a typed or pasted number. Either decimal separator is accepted, because the keypad follows
 * the phone's region and not the app's language. The exception is text such as `1.234` in Spanish,
 * where the point may equally separate thousands.
 */
export function parseDecimalInput(text: string, language: Language): DecimalInput {
  const normalizedText = text.trim().replace('\u2212', '-');
  if (normalizedText === '') return { status: 'empty' };

  const { decimalSeparator } = numberConventions[language];
  const localValue = readDecimal(normalizedText, decimalSeparator);
  const foreignValue = readDecimal(normalizedText, decimalSeparator === ',' ? '.' : ',');
  const hasTwoReadings =
    localValue !== null && foreignValue !== null && localValue !== foreignValue;
  if (hasTwoReadings && !normalizedText.includes(decimalSeparator)) {
    return {
      status: 'ambiguous',
      asInteger: localValue,
      asDecimal: formatDecimalInput(foreignValue, language),
    };
  }
  const value = localValue ?? foreignValue;
  return value === null ? { status: 'invalid' } : { status: 'valid', value };
}

/** Converts a typed percentage ("7.25") to the API's fraction ("0.0725") without rounding. */
export function convertPercentToFraction(percent: DecimalValue): string {
  return new Big(percent).times('0.01').toFixed();
}

export function convertFractionToPercent(fraction: DecimalValue): string {
  return new Big(fraction).times(100).toFixed();
}
