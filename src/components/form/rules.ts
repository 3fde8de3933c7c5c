import { z } from 'zod/v3';

import { getSign, getToday } from '@/format';

const FIELD_ERROR_CODES = [
  'required',
  'choiceRequired',
  'tooLong',
  'invalidNumber',
  'notPositive',
  'negative',
  'tooLarge',
  'tooManyDecimals',
  'invalidDate',
  'futureDate',
  'invalidEmail',
] as const;

type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

export function isFieldErrorCode(message: string): message is FieldErrorCode {
  return FIELD_ERROR_CODES.some((code) => code === message);
}

/** The form value of a decimal field whose text is not one unambiguous number. */
export const INVALID_DECIMAL = 'NaN';

const MAX_INTEGER_DIGITS = 15;
const MAX_FRACTION_DIGITS = 18;

/** True for the form value of a decimal field that is neither empty nor invalid. */
export function isDecimal(value: string | null | undefined): value is string {
  return /^-?\d+(\.\d+)?$/.test(value ?? '');
}

interface DecimalRule {
  sign?: 'positive' | 'nonNegative' | 'any';
  /** Accepts the empty string. */
  isOptional?: boolean;
}

/** Returns the error code for `value`, or null if it is valid. For conditional checks in `superRefine`. */
export function getDecimalError(
  value: string,
  { sign = 'positive', isOptional = false }: DecimalRule = {},
): FieldErrorCode | null {
  if (value === '') return isOptional ? null : 'required';
  if (!isDecimal(value)) return 'invalidNumber';
  if (sign === 'positive' && getSign(value) <= 0) return 'notPositive';
  if (sign === 'nonNegative' && getSign(value) < 0) return 'negative';
  const [integerDigits = '', fractionDigits = ''] = value.replace('-', '').split('.');
  if (integerDigits.length > MAX_INTEGER_DIGITS) return 'tooLarge';
  return fractionDigits.length > MAX_FRACTION_DIGITS ? 'tooManyDecimals' : null;
}

export function createDecimalSchema(rule?: DecimalRule): z.ZodEffects<z.ZodString> {
  return z.string().superRefine((value, context) => {
    const message = getDecimalError(value, rule);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function createTextSchema({
  maxLength,
  isOptional = false,
}: {
  maxLength: number;
  isOptional?: boolean;
}): z.ZodString {
  return z
    .string()
    .trim()
    .min(isOptional ? 0 : 1, 'required')
    .max(maxLength, 'tooLong');
}

export const choiceSchema = z.string({ message: 'choiceRequired' }).min(1, 'choiceRequired');

export const emailSchema = z.string().trim().min(1, 'required').email('invalidEmail');

/** An ISO date up to and including today. */
export const pastDateSchema = z
  .string()
  .date('invalidDate')
  .refine((date) => date <= getToday(), 'futureDate');
