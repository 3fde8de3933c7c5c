import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { NotificationPermission } from '@/services/notifications';
import { unlockApp } from '@/state/lock';

import { InMemoryApi } from '../../api';
import { buildAlert } from '../../api/fixtures/alerts';
import { SIGN_IN_CODE } from '../../api/handlers/auth';
import { setAppState } from '../../appState';
import { advanceTime, renderApp } from '../../renderApp';
import { createTestServices } from '../../services';
import { requestSignInCode } from '../../signIn';

const PUSH_TOKEN = 'ExponentPushToken[test]';
const PRICE_PUSH_DATA = { alertId: 'alert-1', kind: 'price_above', assetId: 'asset-1' };

function createDevice(permission: NotificationPermission = 'granted') {
  const api = new InMemoryApi();
  api.state.alerts.feed.push(buildAlert());
  const services = createTestServices(api);
  services.notifications.getPermission.mockResolvedValue(permission);

  async function tapNotification(data: Record<string, unknown>) {
    await act(async () => services.notifications.emitTap(data));
    await advanceTime(0);
  }

  return { api, services, tapNotification };
}

async function submitSignInCode({ user }: Awaited<ReturnType<typeof renderApp>>) {
  await requestSignInCode(user, 'eva@example.com');
  fireEvent.changeText(await screen.findByLabelText('Código'), SIGN_IN_CODE);
  await advanceTime(1000);
}

describe('Notification permission', () => {
  it('is requested only when the user accepts the offer', async () => {
    const app = await renderApp({ ...createDevice('undetermined'), url: '/alerts' });
    const offerButton = await screen.findByRole('button', { name: 'Activar notificaciones' });
    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();

    await app.user.press(offerButton);
    await advanceTime(0);

    expect(app.api.state.alerts.pushToken).toBe(PUSH_TOKEN);
  });

  it('is not needed for the list', async () => {
    const app = await renderApp({ ...createDevice('denied'), url: '/alerts' });

    expect(await screen.findByText('Ejemplo SA')).toBeVisible();
    expect(app.api.state.alerts.pushToken).toBeNull();
  });

  it('is noticed after a change in the system settings', async () => {
    const app = await renderApp({ ...createDevice('denied'), url: '/alerts' });
    await setAppState('background');
    app.services.notifications.getPermission.mockResolvedValue('granted');

    await setAppState('active');
    await advanceTime(0);

    expect(app.api.state.alerts.pushToken).toBe(PUSH_TOKEN);
  });
});

describe('Notification setting', () => {
  it('removes the token when turned off', async () => {
    const app = await renderApp({ ...createDevice(), url: '/settings' });
    const setting = await screen.findByRole('switch', { name: /Notificaciones/, checked: true });
    expect(app.api.state.alerts.pushToken).toBe(PUSH_TOKEN);

    await app.user.press(setting);
    await advanceTime(0);

    expect(app.api.state.alerts.pushToken).toBeNull();
  });

  it('offers the system settings after an earlier refusal', async () => {
    const app = await renderApp({ ...createDevice('denied'), url: '/settings' });
    app.services.notifications.requestPermission.mockResolvedValue('denied');

    await app.user.press(await screen.findByRole('switch', { name: /Notificaciones/ }));

    expect(await screen.findByRole('button', { name: 'Abrir ajustes' })).toBeVisible();
  });
});

describe('Notification tap', () => {
  it.each([
    ['/asset/asset-1', PRICE_PUSH_DATA],
    ['/portfolios/portfolio-1', { kind: 'portfolio_drop', portfolioId: 'portfolio-1' }],
    ['/loss-sales', { kind: 'window_cleared', assetId: 'asset-1' }],
    ['/alerts', {}],
  ])('opens %s', async (expectedPath, data) => {
    const device = createDevice();
    const app = await renderApp({ ...device, url: '/settings' });

    await device.tapNotification(data);

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('waits for the unlock, then opens the alert and marks it as read', async () => {
    const device = createDevice();
    device.services.biometrics.authenticate.mockReturnValue(new Promise(() => {}));
    const app = await renderApp({
      ...device,
      url: '/alerts',
      settings: { isBiometricLockOn: true },
    });
    await device.tapNotification(PRICE_PUSH_DATA);
    expect(app.api.state.alerts.feed[0].isRead).toBe(false);

    await act(async () => unlockApp());
    await advanceTime(0);

    expect(app.getPathname()).toBe('/asset/asset-1');
    expect(app.api.state.alerts.feed[0].isRead).toBe(true);
  });

  it('waits for sign-in', async () => {
    const device = createDevice();
    const app = await renderApp({ ...device, isSignedIn: false });
    await device.tapNotification(PRICE_PUSH_DATA);

    await submitSignInCode(app);

    expect(app.getPathname()).toBe('/asset/asset-1');
  });
});

describe('A plusvalo:// link', () => {
  it('opens its screen after sign-in', async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('plusvalo://summary');
    const app = await renderApp({ isSignedIn: false, url: '/summary' });

    await submitSignInCode(app);

    expect(app.getPathname()).toBe('/summary');
  });
});
