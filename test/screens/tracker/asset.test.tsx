import { screen, within } from '@testing-library/react-native';

import { buildAsset, buildPortfolio } from '../../api/fixtures/ledger';
import { buildHolding, buildListing, buildPrice } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const url = '/asset/asset-1';

function createUnlinkedAssetApi() {
  const api = createFundedApi();
  api.state.tracker.holdings = [
    buildHolding(buildAsset(), { price: buildPrice({ origin: 'trade' }) }),
  ];
  api.state.tracker.listings = [buildListing()];
  return api;
}

test("the price chart names the user's trades in its legend", async () => {
  const api = createFundedApi({
    getPrices: () => ({
      currency: 'EUR',
      points: [
        { date: '2025-03-03', close: '100' },
        { date: '2025-06-30', close: '120' },
      ],
      changeRate: '0.2',
      trades: [{ date: '2025-03-03', type: 'buy', quantity: '10', unitPrice: '100' }],
    }),
  });

  await renderApp({ api, url });

  expect(await screen.findByText('Compras')).toBeOnTheScreen();
  expect(screen.queryByText('Ventas')).toBeNull();
});

test('a lot shows its date, its cost in the trade currency and its cost in euros', async () => {
  const lot = {
    purchaseDate: '2025-03-03',
    quantity: '10',
    unitCost: '110',
    rate: { currency: 'USD' },
    costEur: '1000.00',
    portfolioName: 'Principal',
  };
  const api = createFundedApi({
    listOpenLots: jest.fn().mockReturnValue({ items: [lot], nextCursor: null }),
  });
  const app = await renderApp({ api, url });

  await app.user.press(await screen.findByRole('tab', { name: 'Lotes' }));

  const row = within(await screen.findByTestId('lot'));
  for (const text of ['3 mar 2025', '10 × 110,00 USD', '1.000,00 €'])
    expect(row.getByText(text)).toBeOnTheScreen();
});

test('a portfolio outside the tax return has its own lots', async () => {
  const api = createFundedApi();
  api.state.ledger.portfolios.push(
    buildPortfolio({ id: 'portfolio-2', name: 'Hija', includeInTax: false }),
  );
  const app = await renderApp({ api, url: `${url}?portfolioId=portfolio-2` });

  await app.user.press(await screen.findByRole('tab', { name: 'Lotes' }));
  await app.user.press(await screen.findByRole('radio', { name: 'Mi declaración' }));

  expect(api.getRequests('listOpenLots').map(({ query }) => query)).toEqual([
    { portfolioId: 'portfolio-2' },
    {},
  ]);
});

test('the simulator opens with the asset and a portfolio that holds it', async () => {
  const app = await renderApp({ api: createFundedApi(), url });

  await app.user.press(await screen.findByRole('button', { name: 'Simular una venta' }));

  expect(app.getPathname()).toBe('/simulator');
  expect(app.getSearchParams()).toMatchObject({ assetId: 'asset-1', portfolioId: 'portfolio-1' });
});

test('the simulator prefers a real portfolio to a simulated one', async () => {
  const api = createFundedApi();
  api.state.ledger.portfolios.unshift(buildPortfolio({ id: 'portfolio-2', kind: 'simulated' }));
  const app = await renderApp({ api, url });

  await app.user.press(await screen.findByRole('button', { name: 'Simular una venta' }));

  expect(app.getSearchParams()).toMatchObject({ portfolioId: 'portfolio-1' });
});

test('a price alert needs Pro', async () => {
  const app = await renderApp({ api: createFundedApi(), url });

  await app.user.press(await screen.findByRole('button', { name: /Añadir alerta de precio/ }));

  expect(app.getPathname()).toBe('/paywall');
});

describe('prices', () => {
  test('an entered price replaces the last trade price', async () => {
    const app = await renderApp({ api: createUnlinkedAssetApi(), url });

    await app.user.press(await screen.findByRole('button', { name: 'Anotar precio' }));
    await app.user.type(await screen.findByLabelText('Precio por unidad'), '1.234,56');
    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

    expect(await screen.findByText(/^Precio manual del/)).toBeOnTheScreen();
    expect(screen.getByText('1.234,56 €')).toBeOnTheScreen();
  });

  test('an entered price can be deleted', async () => {
    const api = createFundedApi();
    api.state.tracker.manualPrices = [{ date: '2025-06-02', value: '99', currency: 'EUR' }];
    const app = await renderApp({ api, url: '/asset/manual-price?assetId=asset-1' });

    await app.user.press(
      await screen.findByRole('button', { name: 'Eliminar el precio del 2 jun 2025' }),
    );
    await app.user.press(await screen.findByRole('button', { name: 'Eliminar' }));

    expect(api.state.tracker.manualPrices).toEqual([]);
  });

  test('linking a listing changes only the price source', async () => {
    const api = createUnlinkedAssetApi();
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('button', { name: 'Fuente de precios' }));
    await app.user.press(await screen.findByRole('button', { name: /Otra SA/ }));
    await app.user.press(await screen.findByRole('button', { name: 'Vincular' }));

    expect(api.state.ledger.assets).toEqual([buildAsset({ quoteSourceId: 'OTRA.MC' })]);
  });
});
