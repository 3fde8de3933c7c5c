import { screen, within } from '@testing-library/react-native';

import { HttpError, InMemoryApi, TimeoutError } from '../../api';
import { buildAsset, buildPortfolio, buildTrade } from '../../api/fixtures/ledger';
import { renderApp } from '../../renderApp';

const EDIT_URL = '/transactions/form?transactionId=transaction-1';

async function renderForm({
  url = '/transactions/form?assetId=asset-1',
  trade = buildTrade(),
  handlers = {},
} = {}) {
  const api = new InMemoryApi(handlers);
  api.state.ledger.portfolios.push(buildPortfolio());
  api.state.ledger.assets.push(
    buildAsset(),
    buildAsset({ id: 'asset-2', name: 'Dollar Inc', currency: 'USD' }),
    buildAsset({ id: 'asset-3', name: 'Fondo Europa', type: 'fund' }),
    buildAsset({ id: 'asset-4', name: 'Fondo Mundo', type: 'fund' }),
  );
  api.state.ledger.transactions.push(trade);
  const app = await renderApp({ api, url });

  async function fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await app.user.paste(await screen.findByLabelText(label), text);
    }
  }

  return { ...app, fillFields };
}

test('a purchase typed with Spanish separators is sent as exact decimals', async () => {
  const app = await renderForm();

  await app.fillFields({ Cantidad: '2,5', 'Precio por unidad': '1.234,56' });
  await app.pressControl('Guardar');

  expect(app.api.getRequests('createTransaction')[0].body).toMatchObject({
    type: 'buy',
    assetId: 'asset-1',
    quantity: '2.5',
    unitPrice: '1234.56',
    currency: 'EUR',
  });
});

test('a missing quantity is marked and nothing is sent', async () => {
  const app = await renderForm();

  await app.fillFields({ 'Precio por unidad': '10' });
  await app.pressControl('Guardar');

  expect(await screen.findAllByRole('alert')).toHaveLength(1);
  expect(app.api.getRequests('createTransaction')).toEqual([]);
});

test('a sale above holdings shows the refusal and keeps the input', async () => {
  const app = await renderForm();
  app.api.handlers.createTransaction = () => {
    throw new HttpError(409, 'quantity_exceeds_holdings', {
      assetName: 'Ejemplo SA',
      date: '2025-06-02',
    });
  };

  await app.pressControl('Venta', 'radio');
  await app.fillFields({ Cantidad: '11', 'Precio por unidad': '10' });
  await app.pressControl('Guardar');

  expect(await screen.findByText(/La cantidad supera lo que tienes.*Ejemplo SA/)).toBeVisible();
  expect(screen.getByLabelText('Cantidad')).toHaveDisplayValue('11');
});

test('a save repeated after a timeout carries the same idempotency key', async () => {
  const app = await renderForm();
  app.api.handlers.createTransaction = () => {
    throw new TimeoutError();
  };

  await app.fillFields({ Cantidad: '1', 'Precio por unidad': '10' });
  await app.pressControl('Guardar');
  await app.pressControl('Guardar');

  const keys = app.api
    .getRequests('createTransaction')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('going offline disables saving and keeps the input', async () => {
  const app = await renderForm();
  await app.fillFields({ Cantidad: '7' });

  await app.setAirplaneMode(true);

  expect(screen.getByText('Para guardar necesitas conexión')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
  expect(screen.getByLabelText('Cantidad')).toHaveDisplayValue('7');
});

test('choosing an asset selects its currency', async () => {
  const app = await renderForm({ url: '/transactions/form' });

  await app.pressControl('Activo');
  await app.pressControl(/Dollar Inc/);

  expect(await screen.findByRole('button', { name: 'Divisa: USD' })).toBeVisible();
});

test('an asset added from the picker is selected in the form', async () => {
  const app = await renderForm({ url: '/transactions/form' });

  await app.pressControl('Activo');
  await app.pressControl('Añadir un activo a mano');
  await app.fillFields({ Nombre: 'Nueva SL' });
  await app.pressControl('Guardar');

  expect(await screen.findByRole('button', { name: 'Activo: Nueva SL' })).toBeVisible();
});

test('a fund transfer is sent as one transaction between two funds', async () => {
  const app = await renderForm({ url: '/transactions/form?assetId=asset-3' });

  await app.pressControl('Traspaso de fondos', 'radio');
  await app.pressControl('Fondo de destino');
  await app.pressControl(/Fondo Mundo/);
  await app.fillFields({ 'Participaciones que salen': '10', 'Participaciones que entran': '4,5' });
  await app.pressControl('Guardar');

  expect(app.api.getRequests('createTransaction').map(({ body }) => body)).toMatchObject([
    {
      type: 'fund_transfer',
      assetId: 'asset-3',
      quantity: '10',
      targetAssetId: 'asset-4',
      targetQuantity: '4.5',
    },
  ]);
});

test('a split is chosen from the other types and sent as two integers', async () => {
  const app = await renderForm();

  await app.pressControl('Otra');
  await app.pressControl(/Split o contrasplit/, 'radio');
  await app.fillFields({
    'Por cada (acciones antiguas)': '1',
    'Pasas a tener (acciones nuevas)': '4',
  });
  await app.pressControl('Guardar');

  expect(app.api.getRequests('createTransaction')[0].body).toMatchObject({
    type: 'split',
    oldUnits: 1,
    newUnits: 4,
  });
});

test("editing the quantity discards the broker's total, which would override it", async () => {
  const app = await renderForm({ url: EDIT_URL, trade: buildTrade({ grossAmount: '1000.02' }) });

  await app.fillFields({ Cantidad: '20' });
  await app.pressControl('Guardar');

  expect(app.api.getRequests('updateTransaction')[0].body).not.toHaveProperty('grossAmount');
});

test('changing the currency discards the manual rate', async () => {
  const app = await renderForm({
    url: EDIT_URL,
    trade: buildTrade({ currency: 'USD', eurRate: '1.1' }),
  });

  await app.pressControl('Divisa: USD');
  await app.pressControl(/GBP/, 'radio');
  await app.pressControl('Guardar');

  expect(app.api.getRequests('updateTransaction')[0].body).not.toHaveProperty('eurRate');
});

test('a transaction is deleted after a confirmation', async () => {
  const app = await renderForm({ url: EDIT_URL });

  await app.pressControl('Eliminar operación');
  await app.user.press(
    within(screen.getByTestId('dialog')).getByRole('button', { name: 'Eliminar' }),
  );

  expect(await screen.findByText('Operación eliminada')).toBeOnTheScreen();
  expect(app.api.state.ledger.transactions).toEqual([]);
});

test('the total of a purchase follows the typed figures', async () => {
  const app = await renderForm();

  await app.fillFields({
    Cantidad: '5',
    'Precio por unidad': '12,5',
    'Comisiones (opcional)': '1',
  });

  expect(screen.getByText('63,50 €')).toBeVisible();
});

test('an empty exchange rate shows the ECB rate that will apply', async () => {
  const app = await renderForm({ url: '/transactions/form?assetId=asset-2' });

  await app.pressControl(/Más detalles/);

  expect(await screen.findByPlaceholderText('1,0465')).toBeVisible();
});

test('the form asks for an exchange rate that the ECB lacks', async () => {
  const getFxRate = () => {
    throw new HttpError(404, 'not_found');
  };

  await renderForm({ url: '/transactions/form?assetId=asset-2', handlers: { getFxRate } });

  expect(await screen.findByText(/El BCE no tiene cambio/)).toBeVisible();
});

test('a withholding typed for a dividend stays visible after the type changes to a sale', async () => {
  const app = await renderForm();
  await app.pressControl('Dividendo', 'radio');
  await app.fillFields({ 'Retención en España (opcional)': '19' });

  await app.pressControl('Venta', 'radio');

  expect(screen.getByLabelText('Retención en España')).toHaveDisplayValue('19');
});

test('a change of broker with one portfolio says that it needs another', async () => {
  const app = await renderForm();

  await app.pressControl('Otra');
  await app.pressControl(/Cambio de bróker/, 'radio');

  expect(await screen.findByText(/Solo tienes una cartera/)).toBeVisible();
});

test('an ISIN that the search did not find fills the ISIN of the new asset', async () => {
  const app = await renderForm({ url: '/transactions/form' });
  await app.pressControl('Activo');
  await app.fillFields({ 'Nombre, ticker o ISIN': 'ie00b03hd191' });

  await app.pressControl('Añadir un activo a mano');

  expect(await screen.findByLabelText('ISIN (opcional)')).toHaveDisplayValue('IE00B03HD191');
});
