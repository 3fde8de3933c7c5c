import { screen } from '@testing-library/react-native';

import { buildDividendMonths } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const asset = { assetId: 'asset-1', assetName: 'Ejemplo SA' };
const amounts2025 = { grossEur: '100.00', withholdingEur: '19.00', netEur: '81.00' };
const amounts2024 = { grossEur: '50.00', withholdingEur: '9.50', netEur: '40.50' };
const forecastAmounts = { grossEur: '200.00', withholdingEur: '38.00', netEur: '162.00' };

function buildYear(year: number, amounts: typeof amounts2025) {
  return {
    ...amounts,
    year,
    months: buildDividendMonths(year, 5, amounts),
    assets: [{ ...amounts, ...asset }],
  };
}

function renderDividends() {
  const api = createFundedApi();
  api.state.tracker.dividends = {
    years: [buildYear(2025, amounts2025), buildYear(2024, amounts2024)],
    forecast: {
      ...forecastAmounts,
      months: buildDividendMonths(2026, 5, forecastAmounts),
      payments: [{ ...forecastAmounts, ...asset, date: '2026-05-15' }],
    },
  };
  api.state.tracker.dividendPayments = [{ ...amounts2025, ...asset, date: '2025-05-15' }];
  return renderApp({ api, url: '/dividends' });
}

test('without dividends, the screen offers an import', async () => {
  const app = await renderApp({ url: '/dividends' });

  await app.user.press(await screen.findByRole('button', { name: 'Importar extracto' }));

  expect(app.getPathname()).toBe('/imports/new');
});

test('the latest year opens on its latest month with a payment', async () => {
  await renderDividends();

  expect(await screen.findByText('Cobrado neto en 2025')).toBeOnTheScreen();
  expect(screen.getByText('Mayo 2025')).toBeOnTheScreen();
});

test('another year shows its gross amount and withholding, for the year and the month', async () => {
  const app = await renderDividends();

  await app.user.press(await screen.findByRole('radio', { name: '2024' }));

  expect(screen.getAllByText('Bruto 50,00 € · Retenido 9,50 €')).toHaveLength(2);
});

test("grouping by date lists the year's payments", async () => {
  const app = await renderDividends();

  await app.user.press(await screen.findByRole('radio', { name: 'Por fecha' }));

  expect(await screen.findByText('15 may 2025')).toBeOnTheScreen();
});

test('a forecast payment is marked as an estimate', async () => {
  const app = await renderDividends();

  await app.user.press(await screen.findByRole('button', { name: /Próximos 12 meses/ }));

  expect(await screen.findByRole('button', { name: /15 may 2026/ })).toHaveTextContent(/~162,00 €/);
});

test("a portfolio's tab requests only its own dividends", async () => {
  const app = await renderApp({ api: createFundedApi(), url: '/portfolios/portfolio-1' });

  await app.user.press(await screen.findByRole('tab', { name: 'Dividendos' }));

  expect(app.api.getRequests('getDividends').map(({ query }) => query)).toEqual([
    { portfolioId: 'portfolio-1' },
  ]);
});
