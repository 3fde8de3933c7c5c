import { screen, within } from '@testing-library/react-native';

import type { HoldingResponse } from '@/api/generated';

import { buildAsset, buildPortfolio } from '../../api/fixtures/ledger';
import { buildHolding, buildPrice } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const url = '/portfolios/portfolio-1';

describe('holdings', () => {
  function renderHolding(fields: Partial<HoldingResponse>) {
    const api = createFundedApi();
    api.state.tracker.holdings = [buildHolding(buildAsset(), fields)];
    return renderApp({ api, url });
  }

  test('a row shows quantity, price, value, unrealised gain, average cost and weight', async () => {
    await renderApp({ api: createFundedApi(), url });

    const row = within(await screen.findByTestId('holding'));

    for (const text of [
      '10 × 120,00 €',
      '1.200 €',
      '+200 €',
      '+20 %',
      'Coste medio 100,00 €',
      'Peso 100 %',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a holding valued at its last trade shows the date of that price', async () => {
    await renderHolding({
      price: buildPrice({ origin: 'trade', date: '2025-03-03', isStale: true }),
    });

    expect(await screen.findByText('Precio de operación del 3 mar 2025')).toBeOnTheScreen();
  });

  test('a holding without a price shows its quantity and a dash for its value', async () => {
    await renderHolding({ price: null, valueEur: null, unrealisedGainEur: null });

    expect(await screen.findByTestId('holding')).toHaveTextContent(/Cantidad: 10—.*Sin precio/);
  });

  test('a tiny holding has neither a value nor a weight of zero', async () => {
    await renderHolding({ valueEur: '0.11', weight: '0.00002' });

    expect(await screen.findByTestId('holding')).toHaveTextContent(/0,11 €.*Peso <0,1 %/);
  });

  test('cash is listed under the holdings', async () => {
    const api = createFundedApi();
    api.state.tracker.valuation.cashEur = '300.25';

    await renderApp({ api, url });

    expect(await screen.findByText('300,25 €')).toBeOnTheScreen();
  });

  test.each([
    ['Por ganancia', ['Zeta', 'Álamo', 'Beta']],
    ['Por nombre', ['Álamo', 'Beta', 'Zeta']],
  ])('sorting "%s" gives %j', async (option, expected) => {
    const api = createFundedApi();
    api.state.tracker.holdings = Object.entries({ Beta: null, Zeta: '5', Álamo: '-900' }).map(
      ([name, unrealisedGainEur]) =>
        buildHolding(buildAsset({ id: name, name }), { unrealisedGainEur }),
    );
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('button', { name: 'Por valor' }));
    await app.user.press(await screen.findByRole('radio', { name: option }));

    const names = await screen.findAllByText(/^(Álamo|Beta|Zeta)$/);
    expect(names.map(({ props }) => props.children)).toEqual(expected);
  });

  test('sorting by day change shows that change instead of the unrealised gain', async () => {
    const app = await renderHolding({ dayChangeEur: '-50.00', dayChangeRate: '-0.04' });

    await app.user.press(await screen.findByRole('button', { name: 'Por valor' }));
    await app.user.press(await screen.findByRole('radio', { name: 'Por variación diaria' }));

    expect(await screen.findByText('−4 % · 30 jun 2025')).toBeOnTheScreen();
    expect(screen.queryByText('+20 %')).toBeNull();
  });

  test('a long list mounts only the rows near the viewport', async () => {
    const api = createFundedApi();
    api.state.tracker.holdings = Array.from({ length: 500 }, (_, index) =>
      buildHolding(buildAsset({ id: `asset-${index}` })),
    );

    await renderApp({ api, url });

    expect((await screen.findAllByTestId('holding')).length).toBeLessThan(50);
  });
});

test('a simulated portfolio says so in its header', async () => {
  const api = createFundedApi();
  api.state.ledger.portfolios = [buildPortfolio({ kind: 'simulated' })];

  await renderApp({ api, url });

  expect(await screen.findByText('Simulada · fuera del total')).toBeOnTheScreen();
});

describe('action menu', () => {
  test.each([
    [/Añadir operación/, '/transactions/form'],
    [/Importar extracto/, '/imports/new'],
    [/Editar cartera/, '/portfolios/form'],
  ])('%s opens %s for this portfolio', async (name, expected) => {
    const app = await renderApp({ api: createFundedApi(), url });

    await app.user.press(await screen.findByRole('button', { name: 'Más acciones' }));
    await app.user.press(await screen.findByRole('button', { name }));

    expect([app.getPathname(), app.getSearchParams()]).toMatchObject([
      expected,
      { portfolioId: 'portfolio-1' },
    ]);
  });

  test('a read-only portfolio offers no way to add transactions', async () => {
    const api = createFundedApi();
    api.state.ledger.portfolios = [buildPortfolio({ isReadOnly: true })];
    const app = await renderApp({ api, url });

    await app.user.press(await screen.findByRole('button', { name: 'Más acciones' }));

    await screen.findByText('Historial de importaciones');
    expect(screen.queryByText('Añadir operación')).toBeNull();
  });
});
