import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { renderApp } from '../../renderApp';
import { createTestServices } from '../../services';

describe('Settings', () => {
  it('shows the account, the fixed currency and the no-adviser statement', async () => {
    await renderApp({ url: '/settings' });

    expect(await screen.findByText('ana@plusvalo.test')).toBeVisible();
    expect(screen.getByText('EUR')).toBeVisible();
    expect(screen.getByText(/no es un bróker ni un asesor/)).toBeVisible();
  });

  it('changes the language', async () => {
    const app = await renderApp({ url: '/settings' });

    await app.user.press(screen.getByRole('button', { name: /Idioma/ }));
    await app.user.press(await screen.findByRole('radio', { name: 'English' }));

    expect(await screen.findByText('Base currency')).toBeVisible();
  });

  it.each(['Bloqueo biométrico', 'Modo privado', 'Notificaciones'])('turns on %s', async (name) => {
    const app = await renderApp({ url: '/settings' });

    await app.user.press(screen.getByRole('switch', { name, checked: false }));

    expect(await screen.findByRole('switch', { name, checked: true })).toBeVisible();
  });

  it('disables the lock with an explanation where biometrics are unavailable', async () => {
    const api = new InMemoryApi();
    const services = createTestServices(api);
    services.biometrics.isAvailable.mockResolvedValue(false);

    await renderApp({ api, services, url: '/settings' });

    expect(await screen.findByText(/no tiene huella ni reconocimiento facial/)).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Bloqueo biométrico' })).toBeDisabled();
  });

  it.each([
    ['En este teléfono', 0],
    ['En todos mis dispositivos', 1],
  ])('signs out: %s', async (name, expectedRevocationCount) => {
    const api = new InMemoryApi({ revokeAllSessions: () => undefined });
    const app = await renderApp({ api, url: '/settings' });

    await app.user.press(screen.getByRole('button', { name: 'Cerrar sesión' }));
    await app.user.press(await screen.findByRole('button', { name }));

    expect(await screen.findByRole('button', { name: 'Probar la demo' })).toBeVisible();
    expect(api.getRequests('revokeAllSessions')).toHaveLength(expectedRevocationCount);
  });
});

describe('Subscription', () => {
  it.each([
    ['trial', true, /Próximo cobro el 3 de marzo de 2027/],
    ['pro', false, /No se renovará. Tienes Pro hasta el 3 de marzo de 2027/],
    ['free', false, /terminó el 3 de marzo de 2027/],
  ] as const)('describes plan=%s, isAutoRenewing=%s', async (plan, isAutoRenewing, expected) => {
    const planExpiresAt = '2027-03-03T12:00:00Z';
    const api = new InMemoryApi({
      getSubscription: () => ({ plan, planExpiresAt, isAutoRenewing, store: 'google_play' }),
    });

    await renderApp({ api, url: '/account/subscription' });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it.each([
    ['google_play', 1],
    [null, 0],
  ] as const)('with store=%s, has %d links to manage it', async (store, expectedLinkCount) => {
    const api = new InMemoryApi();
    api.state.auth.account.plan = 'pro';
    api.state.account.subscription.store = store;

    await renderApp({ api, url: '/account/subscription' });
    await screen.findByText('Tu plan');

    expect(screen.queryAllByRole('button', { name: /Gestionar/ })).toHaveLength(expectedLinkCount);
  });
});
