import { createFormatter } from './formatter';

const spanish = createFormatter('es');

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

it.each([
  ['es', '−1.234,50 €', '7,25 %'],
  ['en', '−€1,234.50', '7.25%'],
  ['pt', '−1 234,50 €', '7,25%'],
  ['ca', '−1.234,50 €', '7,25 %'],
  ['gl', '−1.234,50 €', '7,25 %'],
  ['eu', '−1.234,50 €', '% 7,25'],
  ['ast', '−1.234,50 €', '7,25 %'],
  ['fr', '−1 234,50 €', '7,25 %'],
])('follows the conventions of %s', (language, expectedMoney, expectedPercent) => {
  const { formatMoney, formatPercent } = createFormatter(language);

  expect(normalizeSpaces(formatMoney('-1234.5'))).toBe(expectedMoney);
  expect(normalizeSpaces(formatPercent('0.0725'))).toBe(expectedPercent);
});

it.each([
  ['formatMoney', '1.005', {}, '1,01 €'],
  ['formatMoney', '-0.004', {}, '0,00 €'],
  ['formatMoney', '0E-8', { showSign: true }, '0,00 €'],
  ['formatMoney', '350', { showSign: true }, '+350,00 €'],
  ['formatMoney', '1999.5', { hideCents: true }, '2.000 €'],
  ['formatMoney', '110', { currency: 'USD' }, '110,00 USD'],
  ['formatMoney', '9007199254740993.01', {}, '9.007.199.254.740.993,01 €'],
  ['formatQuantity', '1234.123456789012345678', {}, '1.234,123456789012345678'],
  ['formatQuantity', '10.000', {}, '10'],
  ['formatPrice', '106.666666', {}, '106,6667 €'],
  ['formatPrice', '0.0000123456', {}, '0,000012346 €'],
  ['formatCompactMoney', 12_500, {}, '12,5k €'],
  ['formatCompactMoney', 1_250_000, {}, '1,25M €'],
  ['formatPercent', null, {}, '—'],
])('%s(%p, %j) is %s', (name, value, options, expected) => {
  expect(normalizeSpaces(spanish[name](value, options))).toBe(expected);
});

describe('privacy mode', () => {
  const formatter = createFormatter('en', { isPrivacyModeOn: true });

  it.each(['formatMoney', 'formatCompactMoney', 'formatPrice', 'formatQuantity'])(
    'masks %s',
    (name) => {
      expect(formatter[name]('-1234.5')).toBe('••••');
    },
  );

  it('keeps percentages', () => {
    expect(formatter.formatPercent('0.1')).toBe('10%');
  });
});
