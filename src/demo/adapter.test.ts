import * as sdk from '@/api/generated';
import { configureHttpClient } from '@/api/http';
import { useSession } from '@/state/session';

beforeAll(() => {
  configureHttpClient({ baseUrl: 'https://example.com/api', adapter: jest.fn() }, jest.fn());
  useSession.setState({ status: 'demo' });
});

it('has every asset type', async () => {
  const { data } = await sdk.listAssets();

  expect(new Set(data.items.map(({ type }) => type))).toEqual(
    new Set(['share', 'etf', 'fund', 'crypto']),
  );
});

it('has an open and a breached window', async () => {
  const { data } = await sdk.listWashWindows();

  expect(data.items.map(({ status }) => status)).toEqual(['open', 'breached']);
});

it('filters transactions by text, type and year', async () => {
  const { data } = await sdk.listTransactions({
    query: { query: 'appl', types: ['sell', 'buy'], year: 2025 },
  });

  expect(data.items).toMatchObject([{ type: 'sell', currency: 'USD', tradeDate: '2025-10-27' }]);
});

it('lists a fund transfer under its target fund', async () => {
  const { data } = await sdk.listTransactions({ query: { assetId: 'vanguard-fund' } });

  expect(data.items.map(({ type }) => type)).toEqual(['sell', 'fund_transfer']);
});

it('returns a transaction by id', async () => {
  const [transaction] = (await sdk.listTransactions()).data.items;

  const { data } = await sdk.getTransaction({ path: { transaction_id: transaction.id } });

  expect(data).toEqual(transaction);
});

it('answers a recorded simulation', async () => {
  const { data } = await sdk.simulateSale({
    body: { portfolioId: 'shares', assetId: 'apple', quantity: '25' },
  });

  expect(data.quantity).toBe('25');
});

it("refuses another simulation instead of answering with a recorded one's figures", async () => {
  const simulation = sdk.simulateSale({
    body: { portfolioId: 'shares', assetId: 'apple', quantity: '7' },
  });

  await expect(simulation).rejects.toMatchObject({ code: 'demo_unavailable' });
});

it('refuses a write', async () => {
  await expect(sdk.deletePortfolio({ path: { portfolio_id: 'shares' } })).rejects.toMatchObject({
    code: 'demo_read_only',
  });
});
