export { type DateStyle, type DateValue, formatIsoDate, getToday } from './dates';
export {
  convertFractionToPercent,
  convertPercentToFraction,
  type DecimalInput,
} from './decimalInput';
export { createFormatter, type Formatter, MISSING_VALUE, PRIVACY_MASK } from './formatter';
export {
  type DecimalValue,
  getSign,
  type MoneyOptions,
  type NumberOptions,
  PERCENT_FRACTION_DIGITS,
  type PriceOptions,
  roundDecimal,
} from './numbers';
export { useFormat } from './useFormat';
