import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { buildPortfolio, buildTrade } from '../../api/fixtures/ledger';
import { advanceTime, renderApp } from '../../renderApp';

const PURCHASE = buildTrade();
const SALE = buildTrade({ id: 'transaction-2', type: 'sell', assetName: 'Otra SA' });

function renderList(transactions) {
  const api = new InMemoryApi();
  api.state.ledger.portfolios.push(buildPortfolio());
  api.state.ledger.transactions = transactions;
  return renderApp({ api, url: '/portfolios/portfolio-1?tab=transactions' });
}

test('a row shows its fees in their own currency', async () => {
  await renderList([buildTrade({ currency: 'USD', fees: '2', feeCurrency: 'EUR' })]);

  expect(await screen.findByText('10 × 100,00 USD')).toBeVisible();
  expect(screen.getByText('Comisiones: 2,00 €')).toBeVisible();
});

test('a filter keeps only its types', async () => {
  const { user } = await renderList([PURCHASE, SALE]);

  await user.press(await screen.findByRole('radio', { name: 'Ventas' }));
  await advanceTime(0);

  expect(screen.getByText('Otra SA')).toBeVisible();
  expect(screen.queryByText('Ejemplo SA')).toBeNull();
});

test('a search with no match says so', async () => {
  const { user } = await renderList([PURCHASE]);

  await user.paste(await screen.findByLabelText('Buscar por activo'), 'zzz');

  expect(await screen.findByText('Sin resultados')).toBeVisible();
});

test('a row opens its transaction', async () => {
  const app = await renderList([PURCHASE, SALE]);

  await app.user.press(await screen.findByRole('button', { name: /Otra SA/ }));

  expect(app.getSearchParams()).toMatchObject({ transactionId: 'transaction-2' });
});

test('an empty list offers an import into its portfolio', async () => {
  const app = await renderList([]);

  await app.user.press(await screen.findByRole('button', { name: 'Importar un extracto' }));

  expect(app.getPathname()).toBe('/imports/new');
  expect(app.getSearchParams()).toMatchObject({ portfolioId: 'portfolio-1' });
});
