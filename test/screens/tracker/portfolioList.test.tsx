import { screen, within } from '@testing-library/react-native';

import { getTextColor } from '@/theme';

import { HttpError } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { buildReport, buildTaxYear } from '../../api/fixtures/tax';
import { completePurchase } from '../../purchase';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

test('acceptance check 1: a user with no data sees the empty list with an import button', async () => {
  const app = await renderApp();

  await app.user.press(await screen.findByRole('button', { name: 'Importa tu primer extracto' }));

  expect(app.getPathname()).toBe('/imports/new');
});

test('acceptance check 8: a free user with one portfolio who taps New portfolio gets the Paywall', async () => {
  const app = await renderApp({ api: createFundedApi() });

  await app.user.press(await screen.findByRole('button', { name: 'Nueva cartera' }));

  expect(app.getPathname()).toBe('/paywall');
});

test('the portfolio form opens after the purchase', async () => {
  const app = await renderApp({ api: createFundedApi() });
  await app.user.press(await screen.findByRole('button', { name: 'Nueva cartera' }));

  await completePurchase();

  expect(await screen.findByLabelText('Nombre')).toBeOnTheScreen();
});

test('the first portfolio needs no subscription', async () => {
  const app = await renderApp();

  await app.user.press(await screen.findByRole('button', { name: 'Empezar a mano' }));

  expect(app.getPathname()).toBe('/portfolios/form');
});

test('the header shows the total and dates a day change that is not from today', async () => {
  await renderApp({ api: createFundedApi() });

  expect(await screen.findByText('1.200,00 €')).toBeOnTheScreen();
  expect(screen.getByText('−50,00 € (−4 %) 30 jun 2025')).toBeOnTheScreen();
});

test('a card shows the value, day change and XIRR of its portfolio', async () => {
  await renderApp({ api: createFundedApi() });

  const card = within(await screen.findByRole('button', { name: /Principal/ }));

  for (const text of ['1.200 €', '−50,00 €', 'TIR +7,25 %'])
    expect(card.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['0.00004', '0 %', 'neutral'],
  ['0.0001', '+0,01 %', 'positive'],
] as const)('a day change of %s shows as %s in the %s tone', async (rate, text, expectedTone) => {
  const api = createFundedApi();
  api.state.tracker.valuation.dayChangeRate = rate;

  await renderApp({ api });

  const expectedStyle = { color: getTextColor(expectedTone) };
  expect(await screen.findByText(`(${text})`)).toHaveStyle(expectedStyle);
  expect(screen.getByText(`${text} · 30 jun 2025`)).toHaveStyle(expectedStyle);
});

test('an unavailable XIRR shows as a dash', async () => {
  const api = createFundedApi();
  api.state.tracker.valuation.xirr = null;

  await renderApp({ api });

  expect(await screen.findByText('TIR —')).toBeOnTheScreen();
});

test('a simulated portfolio is marked as outside the total', async () => {
  const api = createFundedApi();
  api.state.ledger.portfolios.push(buildPortfolio({ id: 'portfolio-2', kind: 'simulated' }));

  await renderApp({ api });

  expect(await screen.findByText('Simulada · fuera del total')).toBeOnTheScreen();
});

test.each([
  [{ missingRateCurrencies: ['ARS'] }, /Falta el tipo de cambio de ARS/],
  [{ unvaluedHoldingCount: 2 }, /2 posiciones no tienen precio/],
  [{ stalePriceCount: 1 }, /1 posición usa un precio antiguo/],
])('a total with %j has a notice', async (fields, expected) => {
  const api = createFundedApi();
  Object.assign(api.state.tracker.valuation, fields);

  await renderApp({ api });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the card of a portfolio with an old price is marked', async () => {
  const api = createFundedApi();
  api.state.tracker.valuation.stalePriceCount = 1;

  await renderApp({ api });

  expect(await screen.findByRole('button', { name: /Principal/ })).toHaveTextContent(
    /Revisa precios/,
  );
});

test("the card of a joint account states the user's fraction", async () => {
  const api = createFundedApi();
  api.state.ledger.portfolios = [buildPortfolio({ ownershipFraction: '0.5' })];

  await renderApp({ api });

  expect(await screen.findByText('Tu parte: 50 %')).toBeOnTheScreen();
});

test('a tax estimate that fails to load can be retried', async () => {
  const api = createFundedApi();
  jest
    .spyOn(api.handlers, 'getTaxReport')
    .mockRejectedValueOnce(new HttpError(500, 'internal_error'));
  const app = await renderApp({ api });

  await app.user.press(await screen.findByRole('button', { name: 'Reintentar' }));

  expect(await screen.findByText('Impuesto estimado hasta hoy')).toBeOnTheScreen();
});

test("the tax card shows this year's estimate and opens this year's report", async () => {
  const api = createFundedApi();
  api.state.tax.taxYears = [
    { ...buildTaxYear(), report: buildReport({ year: 2026, estimatedTaxEur: '1980.00' }) },
  ];
  const app = await renderApp({ api });

  await app.user.press(await screen.findByText('~1.980,00 €'));

  expect(await screen.findByRole('radio', { name: '2026' })).toBeChecked();
});

test.each([
  [/Independencia financiera/, '/fire'],
  [/Resumen con IA/, '/summary'],
  [/Noticias/, '/news'],
  [/Seguimiento/, '/following'],
])('%s opens %s', async (name, expected) => {
  const app = await renderApp({ api: createFundedApi() });

  await app.user.press(await screen.findByRole('button', { name }));

  expect(app.getPathname()).toBe(expected);
});

test('one tap hides every amount and keeps the percentages', async () => {
  const app = await renderApp({ api: createFundedApi() });
  await screen.findByText('1.200,00 €');

  await app.user.press(screen.getByRole('button', { name: 'Ocultar importes' }));

  expect(screen.queryAllByText(/€/)).toHaveLength(0);
  expect(screen.getByText('+7,25 %')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const api = createFundedApi();
  jest
    .spyOn(api.handlers, 'listPortfolios')
    .mockRejectedValueOnce(new HttpError(500, 'internal_error'));
  const app = await renderApp({ api });

  await app.user.press(await screen.findByRole('button', { name: 'Reintentar' }));

  expect(await screen.findByText('1.200,00 €')).toBeOnTheScreen();
});
