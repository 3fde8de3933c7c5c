import { transactionSchema } from './transactionSchema';
import {
  buildCryptoSwapInput,
  buildTransactionInput,
  convertToValues,
  createEmptyValues,
} from './transactionValues';

const cash = { amount: '25.50', currency: 'USD', eurRate: '1.0465' };
const income = { ...cash, spanishWithholding: '4.12', foreignWithholding: '3.83' };
const units = { quantity: '0.00000001', unitPrice: '9', currency: 'EUR' };
const target = { targetAssetId: 'asset-2', targetQuantity: '5' };

function buildStored(fields: object) {
  return { portfolioId: 'portfolio-1', assetId: 'asset-1', tradeDate: '2025-03-03', ...fields };
}

test.each([
  {
    type: 'buy',
    ...units,
    fees: '1',
    feeCurrency: 'USD',
    orderId: 'A1',
    executionTime: '09:30:00',
  },
  { type: 'sell', ...units, grossAmount: '0.01', spanishWithholding: '2' },
  { type: 'dividend', ...income },
  { type: 'dividend_reversal', ...income },
  { type: 'interest', ...income },
  { type: 'deposit', ...cash },
  { type: 'withdrawal', ...cash },
  { type: 'fee', ...cash, kind: 'transaction_tax' },
  { type: 'split', newUnits: 1, oldUnits: 10 },
  { type: 'fund_transfer', quantity: '3', ...target, marketValueEur: '1500' },
  { type: 'asset_exchange', quantity: '50', ...target },
  { type: 'spin_off', ...target, costFraction: '0.0725' },
  { type: 'custody_transfer', quantity: '3', targetPortfolioId: 'portfolio-2' },
  { type: 'bonus_shares', quantity: '3' },
  { type: 'rights_sale', ...cash, fees: '1', spanishWithholding: '4' },
  { type: 'capital_return', ...cash },
  { type: 'staking_reward', ...units },
])('saving an unedited $type sends every field back unchanged', (fields) => {
  const stored = buildStored(fields);

  const values = transactionSchema.parse(convertToValues(stored));

  expect(buildTransactionInput(values, stored)).toEqual(stored);
});

test('changing the type sends no field of the earlier type', () => {
  const stored = buildStored({ type: 'sell', ...units, spanishWithholding: '2' });

  const input = buildTransactionInput({ ...convertToValues(stored), type: 'buy' }, stored);

  expect(input).not.toHaveProperty('spanishWithholding');
});

test('a crypto swap sends both coins and the market value', () => {
  const expected = {
    tradeDate: '2025-03-03',
    assetId: 'asset-1',
    quantity: '1',
    ...target,
    marketValueEur: '1000',
  };

  expect(buildCryptoSwapInput({ ...createEmptyValues(), ...expected })).toEqual(expected);
});

test('a transaction tax needs an asset', () => {
  const stored = buildStored({ type: 'fee', ...cash, kind: 'transaction_tax', assetId: null });

  const { error } = transactionSchema.safeParse(convertToValues(stored));

  expect(error?.issues.map(({ path }) => path)).toEqual([['assetId']]);
});
