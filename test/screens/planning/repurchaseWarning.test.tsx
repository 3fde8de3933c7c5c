import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildPurchaseCheck } from '../../api/fixtures/planning';
import { createTaxApi, renderTaxApp } from '../tax/renderTaxApp';

const WARNING_TITLE = 'Esta compra aplaza una pérdida';

const deferringCheck = buildPurchaseCheck({
  deferredLossEur: '200.00',
  firstSafeDate: '2025-07-11',
  years: [{ year: 2025, taxChangeEur: '38.00', carryForwardChangeEur: '0.00' }],
});

async function enterPurchase(checkPurchase, url = '/transactions/form?assetId=asset-1') {
  const api = createTaxApi();
  api.handlers.checkPurchase = checkPurchase;
  const app = await renderTaxApp({ api, url });
  await app.fillField('Cantidad', '10');
  return app;
}

test('the form states the deferred loss, the change in tax and the first safe day', async () => {
  await enterPurchase(() => deferringCheck);

  expect(await screen.findByText(/a partir del 11 de julio de 2025/)).toBeOnTheScreen();
  expect(screen.getByText('200,00 €')).toBeOnTheScreen();
  expect(screen.getByText('+38,00 €')).toBeOnTheScreen();
});

test('the form states a release that the purchase would cancel', async () => {
  await enterPurchase(() =>
    buildPurchaseCheck({ cancelledReleaseEur: '60.00', firstSafeDate: '2025-07-11' }),
  );

  expect(await screen.findByText('Pérdida que deja de liberarse')).toBeOnTheScreen();
  expect(screen.getByText('60,00 €')).toBeOnTheScreen();
});

test('the warning does not block saving', async () => {
  const app = await enterPurchase(() => deferringCheck);
  await app.fillField('Precio por unidad', '80');
  await screen.findByText(WARNING_TITLE);

  await app.pressControl('Guardar');

  expect(app.api.getRequests('createTransaction')).toHaveLength(1);
});

test('the warning disappears when the quantity is cleared', async () => {
  const app = await enterPurchase(() => deferringCheck);
  await screen.findByText(WARNING_TITLE);

  await app.fillField('Cantidad', '');

  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
});

test('a purchase that affects no sale has no warning', async () => {
  const app = await enterPurchase(() => buildPurchaseCheck());

  expect(app.api.getRequests('checkPurchase')).toHaveLength(1);
  expect(screen.queryByText(WARNING_TITLE)).toBeNull();
});

test('an edited purchase is checked in place of the stored one', async () => {
  const app = await enterPurchase(
    () => deferringCheck,
    '/transactions/form?transactionId=transaction-1',
  );

  expect(app.api.getRequests('checkPurchase').at(-1).body).toMatchObject({
    transactionId: 'transaction-1',
  });
});

test('a failed check is stated, so that it is not read as a safe purchase', async () => {
  await enterPurchase(() => {
    throw new HttpError(500, 'internal_error');
  });

  expect(await screen.findByText(/No se ha podido comprobar/)).toBeOnTheScreen();
});
