import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildWashWindow } from '../../api/fixtures/tax';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

const BREACHED_FIELDS = {
  status: 'breached',
  isActive: false,
  assetBlockUntil: null,
  deferredLossEur: '200.00',
  lossAtStakeEur: '0.00',
  blockingPurchases: [{ purchaseDate: '2025-06-20', quantity: '10' }],
};
const CLEARED_FIELDS = { status: 'cleared', isActive: false, daysLeft: null };

/** The window belongs to the next transaction that the API creates. */
function createApiWithWindow(windowFields) {
  const api = createTaxApi();
  api.state.tax.washWindows.push(
    buildWashWindow({ transactionId: 'transaction-2', ...windowFields }),
  );
  return api;
}

async function renderWindowCard(windowFields) {
  await renderTaxApp({ url: '/loss-sales', api: createApiWithWindow(windowFields) });
  return screen.findByTestId('loss-sale');
}

async function saveSale(api) {
  const app = await renderTaxApp({ api, url: '/transactions/form?assetId=asset-1' });
  await app.pressControl('Venta', 'radio');
  await app.fillField('Cantidad', '10');
  await app.fillField('Precio por unidad', '80');
  await app.pressControl('Guardar');
  return app;
}

test('acceptance check 4: a loss sale on 10 May shows 10 July, the days left and the loss at stake', async () => {
  expect(await renderWindowCard()).toHaveTextContent(
    /10 may 2025No compres hasta el10 jul 2025.*Quedan 20 días.*en juego200,00 €/,
  );
});

test('acceptance check 4: a purchase on 20 June shows the window as breached', async () => {
  expect(await renderWindowCard(BREACHED_FIELDS)).toHaveTextContent(
    /Con recompra.*Pérdida aplazada200,00 €.*20 jun 2025/,
  );
});

test('a partly breached window still shows its date', async () => {
  const card = await renderWindowCard({
    status: 'breached',
    deferredLossEur: '80.00',
    lossAtStakeEur: '120.00',
  });

  expect(card).toHaveTextContent(/No compres hasta el10 jul 2025.*Con recompra.*en juego120,00 €/);
});

test('a window includes its last day and names the day after it', async () => {
  const card = await renderWindowCard({ blockUntil: '2026-02-28', assetBlockUntil: '2026-02-28' });

  expect(card).toHaveTextContent(/28 feb 2026incluidoDesde el 1 mar 2026, comprar ya no aplaza/);
});

test.each([
  [{ assetBlockUntil: '2025-07-20' }, /alarga el plazo hasta el 20 jul 2025, incluido/],
  [{ isWindowLengthUnconfirmed: true }, /de dos meses o de un año/],
])('a window with %j warns instead of naming a safe day', async (fields, expectedWarning) => {
  const card = await renderWindowCard(fields);

  expect(card).toHaveTextContent(expectedWarning);
  expect(card).not.toHaveTextContent(/comprar ya no aplaza/);
});

test('a cleared window is in a section below the open ones', async () => {
  const api = createApiWithWindow();
  api.state.tax.washWindows.push(buildWashWindow(CLEARED_FIELDS));
  await renderTaxApp({ url: '/loss-sales', api });

  const texts = await screen.findAllByText(/^Plazos abiertos|^No compres|cumplidos?$/);

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Plazos abiertos',
    'No compres hasta el',
    'Con recompra o cumplidos',
    'Plazo cumplido',
  ]);
});

test("a window names the savings plan's next instalment", async () => {
  expect(await renderWindowCard({ nextInstalmentDate: '2025-07-01' })).toHaveTextContent(
    /aportación periódica, prevista para el 1 jul 2025/,
  );
});

describe('saving a sale', () => {
  it("states the asset's latest date at once", async () => {
    await saveSale(createApiWithWindow({ assetBlockUntil: '2025-07-20' }));

    expect(await screen.findByTestId('dialog')).toHaveTextContent(
      /Ejemplo SA: no compres hasta el 20 de julio de 2025, incluido/,
    );
  });

  it('says when an earlier purchase already defers the loss', async () => {
    await saveSale(createApiWithWindow(BREACHED_FIELDS));

    expect(await screen.findByTestId('dialog')).toHaveTextContent(/se aplazan 200,00 €/);
  });

  it('shows no dialog for a window that has ended', async () => {
    await saveSale(createApiWithWindow(CLEARED_FIELDS));

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('asks the one-year question first and states the date that follows from the answer', async () => {
    const api = createTaxApi();
    api.handlers.listWashWindows = (_request, { ledger }) => {
      const fields = ledger.assets[0].hasOneYearWindow
        ? { assetBlockUntil: '2026-05-10' }
        : { isWindowLengthUnconfirmed: true };
      return { items: [buildWashWindow(fields)], nextCursor: null };
    };
    const app = await saveSale(api);

    await app.pressControl('Solo fuera, o no cotiza');

    expect(await screen.findByText(/no compres hasta el 10 de mayo de 2026/)).toBeOnTheScreen();
  });

  it('warns of a longer period when the one-year question is postponed', async () => {
    const app = await saveSale(createApiWithWindow({ isWindowLengthUnconfirmed: true }));

    await app.pressControl('Responder más tarde');

    expect(await screen.findByText(/el plazo puede ser de un año/)).toBeOnTheScreen();
  });

  it('says when the date could not be checked', async () => {
    const api = createTaxApi();
    api.handlers.listWashWindows = () => {
      throw new HttpError(500, 'internal_error');
    };

    await saveSale(api);

    expect(await screen.findByText(/Guardado, pero no se pudo comprobar/)).toBeOnTheScreen();
  });
});
