import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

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
      period: query?.range === '1M' ? { ...period, gainEur: '12.00', returnRate: '0.01' } : period,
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
  const app = await renderApp({ api, url: '/portfolios/portfolio-1' });
  await app.user.press(await screen.findByRole('tab', { name: 'Rentabilidad' }));
  await screen.findByRole('adjustable');
  return app;
}

test("choosing a range shows that range's gain", async () => {
  const app = await openPerformance();

  await app.user.press(screen.getByRole('radio', { name: '1M' }));

  expect(await screen.findByText('+12,00 € (+1 %) en un mes')).toBeOnTheScreen();
});

test("moving along the chart shows the selected day's value and return", async () => {
  await openPerformance();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('400,00 €')).toBeOnTheScreen();
  expect(screen.getByText('−20 % 31 mar 2025')).toBeOnTheScreen();
});

test('privacy mode hides the amounts on the axis and from screen readers', async () => {
  const app = await openPerformance();

  await app.user.press(screen.getByRole('button', { name: 'Ocultar importes' }));

  expect(screen.queryAllByText(/€/)).toHaveLength(0);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /2025: ••••$/ });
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

test('the previous gain keeps its own caption while another range loads', async () => {
  const app = await openPerformance();
  app.api.handlers.getPerformance = () => new Promise(() => {});

  await app.user.press(screen.getByRole('radio', { name: '1M' }));

  expect(screen.getByText('+250,00 € (+20 %) en un año')).toBeOnTheScreen();
});

test('a portfolio without deposits explains what counts as money added', async () => {
  await openPerformance();

  expect(screen.getByText(/las compras cuentan como aportaciones/)).toBeOnTheScreen();
});
