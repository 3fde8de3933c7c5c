import { languages } from '@/i18n/languages';

import { convertPercentToFraction, formatDecimalInput, parseDecimalInput } from './decimalInput';

it.each([
  ['es', '1.234,56', '1234.56'],
  ['en', '1.234,56', '1234.56'],
  ['es', '1,234.56', '1234.56'],
  ['es', '1,234', '1.234'],
  ['en', '1.234', '1.234'],
  ['es', '12.5', '12.5'],
  ['es', '0.125', '0.125'],
  ['es', '1234.567', '1234.567'],
  ['es', '1.234.567', '1234567'],
  ['fr', '1\u202f234,5', '1234.5'],
  ['es', ' ,5 ', '0.5'],
  ['es', '12,', '12'],
  ['es', '−3,5', '-3.5'],
  ['es', '0,000000000000000001', '0.000000000000000001'],
])('in %s reads %p as %s', (language, text, value) => {
  expect(parseDecimalInput(text, language)).toEqual({ status: 'valid', value });
});

it.each([
  ['es', '1.234', '1234', '1,234'],
  ['en', '25,000', '25000', '25'],
])('in %s reports %p as ambiguous', (language, text, asInteger, asDecimal) => {
  expect(parseDecimalInput(text, language)).toEqual({ status: 'ambiguous', asInteger, asDecimal });
});

it.each(['abc', ',', '-', '1,2,3', '1.23,45', '12 34', '1e5', '10 €'])('rejects %p', (text) => {
  expect(parseDecimalInput(text, 'es')).toEqual({ status: 'invalid' });
});

it('reports blank text as empty', () => {
  expect(parseDecimalInput('  ', 'es')).toEqual({ status: 'empty' });
});

it.each(languages)('in %s reads back the text that it puts in a field', (language) => {
  const text = formatDecimalInput('123.456', language);

  expect(parseDecimalInput(text, language)).toEqual({ status: 'valid', value: '123.456' });
});

it('converts a percentage without binary rounding', () => {
  expect(convertPercentToFraction('1.1')).toBe('0.011');
});
