import { getDecimalError, INVALID_DECIMAL, pastDateSchema } from './rules';

test.each([
  ['', {}, 'required'],
  ['', { isOptional: true }, null],
  [INVALID_DECIMAL, { isOptional: true }, 'invalidNumber'],
  ['0', {}, 'notPositive'],
  ['0', { sign: 'nonNegative' }, null],
  ['-0.01', { sign: 'nonNegative' }, 'negative'],
  ['-0.01', { sign: 'any' }, null],
  ['999999999999999', {}, null],
  ['1000000000000000', {}, 'tooLarge'],
  ['0.000000000000000001', {}, null],
  ['0.0000000000000000001', {}, 'tooManyDecimals'],
] as const)('the decimal "%s" under rule %j has error %s', (value, rule, expected) => {
  expect(getDecimalError(value, rule)).toBe(expected);
});

test.each([
  ['2025-02-30', 'invalidDate'],
  ['2999-01-01', 'futureDate'],
  ['2024-02-29', undefined],
])('the date %s has error %s', (date, expected) => {
  expect(pastDateSchema.safeParse(date).error?.issues[0]?.message).toBe(expected);
});
