import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HttpError } from '../../api';
import { buildAsset, buildPortfolio } from '../../api/fixtures/ledger';
import { buildHolding, buildNewsItem, buildPrice } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const url = '/asset/asset-1';

const listing = {
  assetId: null,
  quoteSourceId: 'OTRA.MC',
  type: 'share',
  name: 'Otra SA',
  ticker: 'OTRA',
  isin: null,
  currency: 'EUR',
} as const;

function createUnpricedApi() {
  const api = createFundedApi();
  api.state.tracker.holdings = [
    buildHolding(buildAsset(), { price: buildPrice({ origin: 'trade' }) }),
  ];
  api.state.tracker.listings = [listing];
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

test('a price alert needs Pro', async () => {
  const app = await renderApp({ api: createFundedApi(), url });

  await app.user.press(await screen.findByRole('button', { name: /Añadir alerta de precio/ }));

  expect(app.getPathname()).toBe('/paywall');
});

describe('prices', () => {
  test('an entered price replaces the last trade price', async () => {
    const app = await renderApp({ api: createUnpricedApi(), url });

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
    const api = createUnpricedApi();
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('button', { name: 'Fuente de precios' }));
    await app.user.press(await screen.findByRole('button', { name: /Otra SA/ }));
    await app.user.press(await screen.findByRole('button', { name: 'Vincular' }));

    expect(api.state.ledger.assets).toEqual([buildAsset({ quoteSourceId: 'OTRA.MC' })]);
  });
});

describe('search and following', () => {
  test('a listing found in the market can be followed', async () => {
    const app = await renderApp({ api: createUnpricedApi(), url: '/following' });
    await screen.findByText('Aún no sigues ningún activo');

    await app.user.press(screen.getByText('Buscar activos'));
    await app.user.type(await screen.findByLabelText('Nombre, ticker o ISIN'), 'otra');
    await app.user.press(await screen.findByRole('button', { name: /Otra SA/ }));
    await app.user.press(await screen.findByRole('button', { name: 'Seguir' }));
    await app.user.press(screen.getByRole('button', { name: 'Atrás' }));
    await app.user.press(screen.getByRole('button', { name: 'Atrás' }));

    expect(app.getPathname()).toBe('/following');
    expect(await screen.findByText('Otra SA')).toBeOnTheScreen();
  });

  test('a failed unfollow leaves the asset followed', async () => {
    const api = createFundedApi({
      unfollowAsset: () => Promise.reject(new HttpError(500, 'internal_error')),
    });
    api.state.tracker.followedAssetIds.add('asset-1');
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('button', { name: 'Dejar de seguir' }));

    expect(await screen.findByRole('status')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Dejar de seguir' })).toBeOnTheScreen();
  });

  test('the search says when the market provider is not responding', async () => {
    const api = createFundedApi({
      searchListings: () => ({ items: [], providerStatus: 'unavailable' }),
    });
    const app = await renderApp({ api, url: '/search' });

    await app.user.type(await screen.findByLabelText('Nombre, ticker o ISIN'), 'otra');

    expect(await screen.findByText(/El buscador del mercado no responde/)).toBeOnTheScreen();
  });
});

describe('news', () => {
  test('an asset shows only its own news', async () => {
    const api = createFundedApi();
    api.state.tracker.news = [
      buildNewsItem(),
      buildNewsItem({ id: 'news-2', assetId: 'asset-2', title: 'Otra noticia' }),
    ];
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('tab', { name: 'Noticias' }));

    expect(await screen.findByText('Ejemplo presenta resultados')).toBeOnTheScreen();
    expect(screen.queryByText('Otra noticia')).toBeNull();
  });

  test('an item of the feed opens its article', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const api = createFundedApi();
    api.state.tracker.news = [buildNewsItem()];
    const app = await renderApp({ api, url: '/news' });

    await app.user.press(await screen.findByText('Ejemplo presenta resultados'));

    expect(openUrl).toHaveBeenCalledWith('https://news.example/results');
  });
});
