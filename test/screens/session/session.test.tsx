import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { signOut } from '@/state/sessionActions';
import { CACHE_STORAGE_KEY } from '@/storage/offlineCache';

import { HttpError, InMemoryApi } from '../../api';
import { advanceTime, renderApp, SESSION_TOKEN } from '../../renderApp';
import { signInWithCode } from '../../signIn';
import { CACHE_WRITE_DELAY_MS, renderAppWithPortfolio, runWithoutLogging } from './helpers';

function rejectToken() {
  throw new HttpError(401, 'unauthorized');
}

describe('signing out', () => {
  it('erases the token, the files and the cache, also a write that was still queued', async () => {
    const { services } = await renderAppWithPortfolio();

    await act(() => signOut(services));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
    expect(services.secureStorage.items.size).toBe(0);
    expect(services.fileStorage.deleteAllFiles).toHaveBeenCalled();
  });

  it('revokes the session on the server', async () => {
    const { api, services } = await renderAppWithPortfolio();

    await act(() => signOut(services));

    expect(api.getRequests('revokeSession')[0].headers.Authorization).toBe(
      `Bearer ${SESSION_TOKEN}`,
    );
  });

  it('works offline', async () => {
    const app = await renderAppWithPortfolio();
    await app.setAirplaneMode(true);

    await act(() => signOut(app.services));

    expect(app.getPathname()).toBe('/welcome');
  });
});

it("never shows a user the previous user's data, even if its cache was left on the phone", async () => {
  const app = await renderAppWithPortfolio();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  const previousCache = await AsyncStorage.getItem(CACHE_STORAGE_KEY);
  await act(() => signOut(app.services));
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, previousCache);
  app.api.handlers.listPortfolios = () => new Promise(() => {});

  await runWithoutLogging(() => signInWithCode(app.user, 'eva@example.com'));

  expect(screen.queryByText('Jubilación')).toBeNull();
});

describe('a 401', () => {
  it('returns to Sign-in with an explanation and erases the session', async () => {
    const app = await renderAppWithPortfolio();
    app.api.handlers.listPortfolios = rejectToken;

    await app.restartApp();

    expect(await screen.findByText(/Tu sesión ha terminado/)).toBeVisible();
    expect(app.getPathname()).toBe('/sign-in');
    expect(app.services.secureStorage.items.size).toBe(0);
  });

  it('closes a form without asking to discard it', async () => {
    const api = new InMemoryApi({ createPortfolio: rejectToken });
    const app = await renderApp({ api, url: '/portfolios/form' });
    await app.user.paste(await screen.findByLabelText('Nombre'), 'Ahorro');

    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

    expect(await screen.findByText(/Tu sesión ha terminado/)).toBeVisible();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});

it('ignores a keychain entry that outlived an uninstall', async () => {
  const app = await renderApp({ settings: { hasStoredSession: false } });

  expect(app.services.secureStorage.items.size).toBe(1);
  expect(app.getPathname()).toBe('/welcome');
});
