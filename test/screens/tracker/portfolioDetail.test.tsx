import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildAsset, buildPortfolio } from '../../api/fixtures/ledger';
import { buildHolding, buildPrice } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const url = '/portfolios/portfolio-1';

describe('holdings', () => {
  test('a row shows quantity, price, value, unrealised gain, average cost and weight', async () => {
    await renderApp({ api: createFundedApi(), url });

    const row = within(await screen.findByTestId('holding'));

    for (const text of [
      '10 × 120,00 €',
      '1.200 €',
      '+200 €',
      '+20 %',
      'Medio 100,00 €',
      'Peso 100 %',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a holding valued at its last trade shows the date of that price', async () => {
    const api = createFundedApi();
    const price = buildPrice({ origin: 'trade', date: '2025-03-03', isStale: true });
    api.state.tracker.holdings = [buildHolding(buildAsset(), { price })];

    await renderApp({ api, url });

    expect(await screen.findByText('Precio de operación del 3 mar 2025')).toBeOnTheScreen();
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

  test('a long list mounts only the rows near the viewport', async () => {
    const api = createFundedApi();
    api.state.tracker.holdings = Array.from({ length: 500 }, (_, index) =>
      buildHolding(buildAsset({ id: `asset-${index}` })),
    );

    await renderApp({ api, url });

    expect((await screen.findAllByTestId('holding')).length).toBeLessThan(50);
  });
});

describe('performance', () => {
  const period = {
    startValueEur: '500.00',
    netContributionsEur: '450.00',
    gainEur: '250.00',
    endValueEur: '1200.00',
    returnRate: '0.2',
  };

  async function openPerformance() {
    const api = createFundedApi({
      getPerformance: ({ query }) => ({
        points: [
          {
            date: '2025-01-01',
            valueEur: '500.00',
            netContributionsEur: '500.00',
            returnRate: '0',
          },
          {
            date: '2025-03-31',
            valueEur: '400.00',
            netContributionsEur: '500.00',
            returnRate: '-0.2',
          },
          {
            date: '2025-06-30',
            valueEur: '1200.00',
            netContributionsEur: '950.00',
            returnRate: '0.2',
          },
        ],
        period:
          query?.range === '1M' ? { ...period, gainEur: '12.00', returnRate: '0.01' } : period,
        benchmarks: [{ name: 'IBEX 35', returnRate: '0.08', returnRates: ['0', '0.03', '0.08'] }],
      }),
      listPeriods: () => ({
        years: [{ ...period, year: 2025, months: [{ ...period, month: 4 }] }],
      }),
      listHoldings: () => ({
        items: [],
        nextCursor: null,
        cashEur: '300.00',
        allocation: [
          { type: 'fund', valueEur: '900.00', weight: '0.75' },
          { type: 'cash', valueEur: '300.00', weight: '0.25' },
        ],
      }),
    });
    const app = await renderApp({ api, url });
    await app.user.press(await screen.findByRole('tab', { name: 'Rentabilidad' }));
    await screen.findByRole('slider');
    return app;
  }

  test("choosing a range shows that range's gain", async () => {
    const app = await openPerformance();

    await app.user.press(screen.getByRole('radio', { name: '1M' }));

    expect(await screen.findByText('+12,00 € (+1 %) en un mes')).toBeOnTheScreen();
  });

  test("moving along the chart shows the selected day's value and return", async () => {
    await openPerformance();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText('400,00 €')).toBeOnTheScreen();
    expect(screen.getByText('−20 % 31 mar 2025')).toBeOnTheScreen();
  });

  test('privacy mode hides the amounts on the axis and from screen readers', async () => {
    const app = await openPerformance();

    await app.user.press(screen.getByRole('button', { name: 'Ocultar importes' }));

    expect(screen.queryAllByText(/€/)).toHaveLength(0);
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '30 jun 2025: ••••' });
  });

  test('an index is compared with the time-weighted return', async () => {
    const app = await openPerformance();

    await app.user.press(screen.getByRole('radio', { name: 'IBEX 35' }));

    expect(screen.getByText('Tu cartera +20 %')).toBeOnTheScreen();
    expect(screen.getByText('IBEX 35 +8 %')).toBeOnTheScreen();
  });

  test('the allocation gives the weight of each asset type', async () => {
    await openPerformance();

    for (const text of ['Fondos', '75 %', 'Efectivo', '25 %'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a year expands to its money added, its gain and its months', async () => {
    const app = await openPerformance();

    await app.user.press(await screen.findByRole('button', { name: /^2025/ }));

    for (const text of ['+450,00 €', 'abr', '450 €'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });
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
