import { computeNetAmount } from './netAmount';
import { createEmptyValues } from './transactionValues';

const trade = { quantity: '3', unitPrice: '0.1', fees: '0.05' };
const income = { amount: '100', foreignWithholding: '15', spanishWithholding: '16.15' };

test.each([
  ['a purchase adds its fees', { type: 'buy', ...trade }, '0.35'],
  ['a sale subtracts its fees', { type: 'sell', ...trade }, '0.25'],
  [
    "the broker's total replaces quantity × price",
    { type: 'buy', ...trade, grossAmount: '1' },
    '1.05',
  ],
  ['a dividend subtracts both withholdings', { type: 'dividend', ...income }, '68.85'],
  ["another type's fields are ignored", { type: 'dividend', ...income, ...trade }, '68.85'],
  ['fees in another currency give no result', { type: 'buy', ...trade, feeCurrency: 'USD' }, null],
  ['an invalid figure gives no result', { type: 'buy', ...trade, fees: 'NaN' }, null],
  ['a type with no charges gives no result', { type: 'deposit', amount: '100' }, null],
])('%s', (_name, values, expected) => {
  expect(computeNetAmount({ ...createEmptyValues(), ...values })).toBe(expected);
});
