import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { showMessage } from '@/components';
import { pickLanguage } from '@/components/auth/pickLanguage';

import { setAppState } from '../../appState';
import { advanceTime, renderApp } from '../../renderApp';

const LOCK_TITLE = 'Plusvalo está bloqueado';

/** Returns an unlocked app whose next system prompt the user cancels. */
async function renderUnlockedApp() {
  const app = await renderApp({ settings: { isBiometricLockOn: true } });
  await screen.findByRole('tab', { name: 'Carteras' });
  app.services.biometrics.authenticate.mockClear().mockResolvedValue('cancelled');
  return app;
}

async function stayInBackground(milliseconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await setAppState('active');
  await advanceTime(0);
}

function getVisibleTexts() {
  return screen.queryAllByText(/\w/).map((element) => element.props.children);
}

function expectOnlyLockScreen() {
  expect(getVisibleTexts()).toEqual([
    LOCK_TITLE,
    'Usa tu cara, tu huella o el código del teléfono.',
    'Desbloquear',
    'Cerrar sesión',
  ]);
}

describe('when the lock appears', () => {
  it('acceptance check 9: after two minutes in the background', async () => {
    await renderUnlockedApp();

    await stayInBackground(120_000);

    expectOnlyLockScreen();
  });

  it('on launch', async () => {
    const app = await renderUnlockedApp();

    await app.restartApp();

    expectOnlyLockScreen();
  });

  it('after the clock was set back', async () => {
    await renderUnlockedApp();

    await stayInBackground(-5000);

    expectOnlyLockScreen();
  });

  it('not after 59 seconds', async () => {
    await renderUnlockedApp();

    await stayInBackground(59_000);

    expect(screen.getByRole('tab', { name: 'Carteras' })).toBeVisible();
  });

  it('not when the setting is off', async () => {
    await renderApp();

    await stayInBackground(120_000);

    expect(screen.getByRole('tab', { name: 'Carteras' })).toBeVisible();
  });
});

describe('unlocking', () => {
  it('returns to the screen that was open', async () => {
    const app = await renderUnlockedApp();
    await act(async () => void pickLanguage());
    await stayInBackground(60_000);
    app.services.biometrics.authenticate.mockResolvedValue('succeeded');

    await app.user.press(screen.getByRole('button', { name: 'Desbloquear' }));

    expect(await screen.findByRole('radio', { name: 'Galego' })).toBeVisible();
  });

  it('returns to the lock screen after three failures', async () => {
    const { services } = await renderUnlockedApp();
    services.biometrics.authenticate.mockResolvedValue('failed');

    await stayInBackground(60_000);

    expect(await screen.findByText(/No hemos podido comprobar/)).toBeVisible();
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(3);
  });

  it("offers sign-out when the phone's own lock was removed", async () => {
    const app = await renderUnlockedApp();
    app.services.biometrics.authenticate.mockResolvedValue('unavailable');
    await app.restartApp();
    await screen.findByText(/ya no tiene bloqueo de pantalla/);

    await app.user.press(screen.getByRole('button', { name: 'Cerrar sesión' }));

    expect(app.getPathname()).toBe('/welcome');
  });

  it('closes an open sheet at sign-out', async () => {
    const app = await renderUnlockedApp();
    await act(async () => void pickLanguage());
    await stayInBackground(60_000);

    await app.user.press(screen.getByRole('button', { name: 'Cerrar sesión' }));

    expect(app.getPathname()).toBe('/welcome');
  });
});

describe('what the lock hides', () => {
  it('an open sheet', async () => {
    await renderUnlockedApp();
    await act(async () => void pickLanguage());
    await screen.findByRole('radio', { name: 'Galego' });

    await stayInBackground(60_000);

    expectOnlyLockScreen();
    const topLayer =
      Platform.OS === 'ios' ? within(screen.UNSAFE_getByType(FullWindowOverlay)) : screen;
    expect(topLayer.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('an open dialog', async () => {
    await renderUnlockedApp();
    await act(async () => void showMessage({ title: 'Eliminar Iberdrola' }));

    await stayInBackground(60_000);

    expectOnlyLockScreen();
  });

  it('the screen of a link that launched the app', async () => {
    const app = await renderUnlockedApp();

    await app.restartApp('/settings');

    expectOnlyLockScreen();
  });

  it('the screen of a link that arrives while locked', async () => {
    const app = await renderUnlockedApp();
    await stayInBackground(60_000);

    await act(async () => router.navigate('/settings'));

    expect(app.getPathname()).toBe('/settings');
    expectOnlyLockScreen();
  });

  it('the snapshot in the app switcher', async () => {
    const { services } = await renderUnlockedApp();

    await setAppState('inactive');

    expect(getVisibleTexts()).toEqual([]);
    expect(services.appSwitcher.hideSnapshot).toHaveBeenCalled();
    expect(services.appSwitcher.showSnapshot).not.toHaveBeenCalled();
  });
});
