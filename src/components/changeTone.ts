import { type DecimalValue, getSign, PERCENT_FRACTION_DIGITS, roundDecimal } from '@/format';

type ChangeTone = 'positive' | 'negative' | 'neutral';

/** Returns the tone of `value` as it is shown with `fractionDigits` decimals, so zero is never coloured. */
export function getChangeTone(
  value: DecimalValue | null | undefined,
  fractionDigits = 2,
): ChangeTone {
  const sign = getSign(roundDecimal(value ?? 0, fractionDigits));
  if (sign === 0) return 'neutral';
  return sign > 0 ? 'positive' : 'negative';
}

/** Returns the tone of `fraction` as `formatPercent` shows it. */
export function getPercentTone(fraction: DecimalValue | null | undefined): ChangeTone {
  return getChangeTone(fraction, PERCENT_FRACTION_DIGITS + 2);
}
