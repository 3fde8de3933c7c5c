import { screen } from '@testing-library/react-native';

import { HttpError, InMemoryApi, TimeoutError } from '../../api';
import { completePurchase } from '../../purchase';
import { renderApp } from '../../renderApp';
import { createTestServices } from '../../services';
import { buildReceipt, storePlans } from '../../services/fakeBilling';

function renderPaywall(plans = storePlans) {
  const api = new InMemoryApi();
  const services = createTestServices(api);
  services.billing.loadPlans.mockResolvedValue(plans);
  return renderApp({ api, services, url: '/paywall' });
}

describe('Paywall', () => {
  it('states the trial, the price, how to cancel and that ECB rates are free', async () => {
    await renderPaywall();

    expect(await screen.findByText('7 días de prueba gratis')).toBeVisible();
    expect(screen.getByText(/Después, 39,99\s€ al año/)).toBeVisible();
    expect(screen.getByText(/apartado Suscripciones/)).toBeVisible();
    expect(screen.getByText(/gratis en ecb\.europa\.eu/)).toBeVisible();
  });

  it('shows the discount of 39.99 on twelve payments of 4.99', async () => {
    await renderPaywall();

    expect(await screen.findByText(/Ahorra 33\s%/)).toBeVisible();
  });

  it('shows store prices in privacy mode', async () => {
    await renderApp({ url: '/paywall', settings: { isPrivacyModeOn: true } });

    expect(await screen.findByText(/^4,99\s€$/)).toBeVisible();
  });

  it('promises no trial when the store offers none', async () => {
    await renderPaywall(storePlans.map((plan) => ({ ...plan, trialDays: 0 })));

    expect(await screen.findByRole('button', { name: 'Suscribirme' })).toBeVisible();
    expect(screen.queryByText(/prueba/)).toBeNull();
  });

  it('says that purchases are unavailable in a build without billing', async () => {
    await renderPaywall([]);

    expect(await screen.findByText(/Las compras no están disponibles/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Probar/ })).toBeNull();
  });

  it('disables the purchase while offline', async () => {
    const app = await renderPaywall();
    const button = await screen.findByRole('button', { name: 'Probar 7 días gratis' });

    await app.setAirplaneMode(true);

    expect(button).toBeDisabled();
    expect(screen.getByText('Para suscribirte necesitas conexión')).toBeVisible();
  });
});

describe('Purchase', () => {
  it("sends the selected plan's receipt and closes the Paywall", async () => {
    const app = await renderPaywall();
    await app.user.press(await screen.findByRole('radio', { name: /Mensual/ }));

    await completePurchase();

    expect(app.api.getRequests('submitReceipt')).toMatchObject([{ body: buildReceipt('monthly') }]);
    expect(app.getPathname()).toBe('/');
  });

  it('stays on the Paywall without an error when the user cancels', async () => {
    const app = await renderPaywall();
    app.services.billing.purchase.mockResolvedValue(null);

    await completePurchase();

    expect(app.getPathname()).toBe('/paywall');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a store failure', async () => {
    const app = await renderPaywall();
    app.services.billing.purchase.mockRejectedValue(new Error('SERVICE_DISCONNECTED'));

    await completePurchase();

    expect(await screen.findByText(/No hemos podido conectar con la tienda/)).toBeVisible();
  });

  it('sends the receipt again after a timeout without a second purchase', async () => {
    const app = await renderPaywall();
    app.api.handlers.submitReceipt = jest
      .fn(app.api.handlers.submitReceipt)
      .mockImplementationOnce(() => Promise.reject(new TimeoutError()));
    await completePurchase();

    await app.user.press(await screen.findByRole('button', { name: 'Activar mi compra' }));

    expect(await screen.findByText('Plusvalo Pro activado')).toBeOnTheScreen();
    expect(app.services.billing.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('Restore', () => {
  async function restorePurchases(app: Awaited<ReturnType<typeof renderApp>>) {
    await app.user.press(await screen.findByRole('button', { name: 'Restaurar compras' }));
  }

  it('activates Pro when one of several receipts is valid', async () => {
    const app = await renderPaywall();
    const receipts = [buildReceipt('monthly'), buildReceipt('annual')];
    app.services.billing.restore.mockResolvedValue(receipts);
    app.api.handlers.submitReceipt = jest
      .fn(app.api.handlers.submitReceipt)
      .mockImplementationOnce(() => Promise.reject(new HttpError(422, 'invalid_receipt')));

    await restorePurchases(app);

    expect(await screen.findByText('Plusvalo Pro activado')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await restorePurchases(await renderPaywall());

    expect(await screen.findByText(/ninguna suscripción activa/)).toBeVisible();
  });

  it('says when the purchase belongs to another account', async () => {
    const app = await renderPaywall();
    app.services.billing.restore.mockResolvedValue([buildReceipt('annual')]);
    app.api.handlers.submitReceipt = () =>
      Promise.reject(new HttpError(409, 'purchase_already_linked'));

    await restorePurchases(app);

    expect(await screen.findByText(/pertenece a otra cuenta/)).toBeVisible();
  });
});
