import { screen, within } from '@testing-library/react-native';

import { HttpError, InMemoryApi } from '../../api';
import { buildAlert, buildAlertRule } from '../../api/fixtures/alerts';
import { buildAsset } from '../../api/fixtures/ledger';
import { buildHolding, buildPrice } from '../../api/fixtures/tracker';
import { completePurchase } from '../../purchase';
import { renderApp } from '../../renderApp';

const LOSS_NOTICE = buildAlert({
  id: 'alert-2',
  kind: 'window_opened',
  subjectName: 'Otra SA',
  lossEur: '200.00',
  blockUntil: '2027-02-15',
});

function createApi(plan: 'free' | 'pro' = 'pro') {
  const api = new InMemoryApi();
  api.state.auth.account.plan = plan;
  api.state.ledger.assets.push(buildAsset());
  api.state.alerts.feed.push(buildAlert(), { ...LOSS_NOTICE });
  api.state.alerts.rules.push(buildAlertRule());
  return api;
}

async function renderRules(api = createApi()) {
  const app = await renderApp({ api, url: '/alerts' });
  await app.pressControl('Mis alertas', 'radio');
  return app;
}

describe('Alert feed', () => {
  it('shows the unread count on the tab', async () => {
    await renderApp({ api: createApi(), url: '/settings' });

    expect(
      await within(screen.getByRole('tab', { name: /Alertas/ })).findByText('2'),
    ).toBeVisible();
  });

  it('states the last day of a window', async () => {
    await renderApp({ api: createApi('free'), url: '/alerts' });

    expect(await screen.findByText(/hasta el 15.feb.+2027, incluido.+200,00/)).toBeVisible();
  });

  it.each([
    ['portfolio_drop', 'El valor bajó 200,00 € (−50 %) en la sesión del 15 dic 2026.'],
    ['unusual_move', /^Varió un −50 % el 15 dic 2026/],
    ['possible_split', /^El precio varió un −50 % el 15 dic 2026/],
    ['missing_price', /^Su último precio es del 15 dic 2026/],
    ['window_breached', /aplaza 200,00 € de la pérdida de tu venta del 15 dic 2026/],
    ['window_cleared', /^Desde el 15 dic 2026 puedes recomprar/],
  ] as const)('describes an alert of kind %s', async (kind, expected) => {
    const api = createApi();
    api.state.alerts.feed = [buildAlert({ kind, changeRate: '-0.5', lossEur: '200.00' })];

    await renderApp({ api, url: '/alerts' });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('hides prices and losses in privacy mode', async () => {
    await renderApp({ api: createApi(), url: '/alerts', settings: { isPrivacyModeOn: true } });

    expect(await screen.findByText(/Cotizó a ••••/)).toBeVisible();
    expect(screen.queryByText(/€/)).toBeNull();
  });

  it('opens the asset of an alert and marks only that alert as read', async () => {
    const app = await renderApp({ api: createApi(), url: '/alerts' });

    await app.pressControl(/Ejemplo SA/);

    expect(app.getPathname()).toBe('/asset/asset-1');
    expect(app.api.state.alerts.feed.map(({ isRead }) => isRead)).toEqual([true, false]);
  });

  it("opens the loss sales of the notice's portfolio", async () => {
    const api = createApi();
    api.state.alerts.feed = [{ ...LOSS_NOTICE, portfolioId: 'portfolio-2' }];
    const app = await renderApp({ api, url: '/alerts' });

    await app.pressControl(/Otra SA/);

    expect(app.getPathname()).toBe('/loss-sales');
    expect(app.getSearchParams()).toEqual({ portfolioId: 'portfolio-2' });
  });

  it('marks all alerts as read', async () => {
    const app = await renderApp({ api: createApi(), url: '/alerts' });
    expect(await screen.findAllByText('Nuevo')).toHaveLength(2);

    await app.pressControl('Marcar como leídos');

    expect(screen.queryByText('Nuevo')).toBeNull();
  });
});

describe('Alert rules', () => {
  it('pauses a rule', async () => {
    const app = await renderRules();

    await app.pressControl(/Ejemplo SA/, 'switch');

    expect(screen.getByText(/En pausa/)).toBeVisible();
  });

  it('shows a failed pause and keeps the switch on', async () => {
    const app = await renderRules();
    app.api.handlers.setAlertRuleActive = () => {
      throw new HttpError(500, 'internal_error');
    };

    await app.pressControl(/Ejemplo SA/, 'switch');

    expect(screen.getByText(/El servidor ha fallado/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Ejemplo SA/ })).toBeChecked();
  });

  it('pauses the anomaly feed', async () => {
    const app = await renderRules();

    await app.pressControl('Anomalías', 'switch');

    expect(screen.getByRole('switch', { name: 'Anomalías' })).not.toBeChecked();
  });

  it('lists an edited rule with its new condition', async () => {
    const app = await renderRules();
    await app.pressControl(/Ejemplo SA/);
    await app.pressControl('Editar');

    await app.pressControl('Baja', 'radio');
    await app.pressControl('Guardar');

    expect(screen.getByText(/Si baja a 120,00/)).toBeVisible();
  });

  it('deletes a rule after confirmation', async () => {
    const app = await renderRules();
    await app.pressControl(/Ejemplo SA/);
    await app.pressControl('Eliminar');

    await app.user.press(
      within(screen.getByTestId('dialog')).getByRole('button', { name: 'Eliminar' }),
    );

    expect(await screen.findByText('Aún no tienes alertas')).toBeVisible();
  });

  it('keeps rules visible after a lapse, and opens the Paywall to resume one', async () => {
    const app = await renderRules(createApi('free'));
    expect(screen.getByText(/siguen guardadas/)).toBeVisible();

    await app.pressControl(/Ejemplo SA/, 'switch');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('Alert form', () => {
  it('opens for a free user after the purchase', async () => {
    const app = await renderApp({ api: createApi('free'), url: '/alerts' });

    await app.pressControl('Nueva alerta');
    await completePurchase();

    expect(await screen.findByLabelText('Precio de aviso')).toBeVisible();
  });

  it("saves a price rule for the link's asset and then asks for notification permission", async () => {
    const app = await renderApp({ api: createApi(), url: '/alert-rules/form?assetId=asset-1' });

    await app.user.type(await screen.findByLabelText('Precio de aviso'), '130,5');
    await app.pressControl('Guardar');

    expect(app.api.getRequests('createAlertRule')[0].body).toEqual({
      kind: 'price_above',
      assetId: 'asset-1',
      threshold: '130.5',
      isActive: true,
    });
    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['EUR', 1],
    ['USD', 0],
  ])(
    'given a price of 120 %s, shows %d notices that 110 EUR is reached',
    async (currency, expectedCount) => {
      const api = createApi();
      api.state.tracker.holdings = [
        buildHolding(buildAsset(), { price: buildPrice({ currency }) }),
      ];
      const app = await renderApp({ api, url: '/alert-rules/form?assetId=asset-1' });
      await screen.findByText(/Último precio: 120,00/);

      await app.user.type(screen.getByLabelText('Precio de aviso'), '110');

      expect(screen.queryAllByText(/ya cumple esta condición/)).toHaveLength(expectedCount);
    },
  );

  it('saves a portfolio drop as a fraction', async () => {
    const app = await renderApp({ api: createApi(), url: '/alert-rules/form' });

    await app.pressControl('De cartera', 'radio');
    await app.pressControl('Guardar');

    expect(app.api.getRequests('createAlertRule')[0].body).toEqual({
      kind: 'portfolio_drop',
      portfolioId: null,
      threshold: '0.03',
      isActive: true,
    });
  });

  it('refuses a drop of 100% or more', async () => {
    const app = await renderApp({ api: createApi(), url: '/alert-rules/form' });
    await app.pressControl('De cartera', 'radio');

    await app.user.type(screen.getByLabelText('Caída en un día'), '00');
    await app.pressControl('Guardar');

    expect(screen.getByText('Escribe un porcentaje menor que 100.')).toBeVisible();
  });

  it('sends no price rule without an asset', async () => {
    const app = await renderApp({ api: createApi(), url: '/alert-rules/form' });

    await app.user.type(await screen.findByLabelText('Precio de aviso'), '130');
    await app.pressControl('Guardar');

    expect(app.api.getRequests('createAlertRule')).toEqual([]);
  });
});
