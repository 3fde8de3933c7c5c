import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/storage/offlineCache';

import { InMemoryApi, TimeoutError } from '../../api';
import { advanceTime, renderApp } from '../../renderApp';
import { CACHE_WRITE_DELAY_MS, renderAppWithPortfolio, runWithoutLogging } from './helpers';

const HEALTH_CHECK_INTERVAL_MS = 5000;

async function renderCachedApp() {
  jest.useFakeTimers({ now: new Date(2026, 2, 2, 9, 30) });
  const app = await renderAppWithPortfolio();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  jest.setSystemTime(new Date(2026, 3, 20));
  return app;
}

async function renderFilledForm(api = new InMemoryApi()) {
  const app = await renderApp({ api, url: '/portfolios/form' });
  await app.user.paste(await screen.findByLabelText('Nombre'), 'Ahorro');
  return app;
}

describe('a cold start', () => {
  it('shows cached data and its date in airplane mode', async () => {
    const app = await renderCachedApp();
    await app.setAirplaneMode(true);

    await app.restartApp();

    expect(screen.getByText('Jubilación')).toBeVisible();
    expect(await screen.findByText(/2 mar 2026, 09:30/)).toBeVisible();
  });

  it('shows cached data and its date when the server is unreachable', async () => {
    const app = await renderCachedApp();
    app.api.isReachable = false;

    await app.restartApp();

    expect(screen.getByText('Jubilación')).toBeVisible();
    expect(await screen.findByText(/2 mar 2026, 09:30/)).toBeVisible();
  });

  it('does not wait for a server that never answers', async () => {
    const app = await renderCachedApp();
    for (const operation of Object.keys(app.api.handlers)) {
      app.api.handlers[operation] = () => new Promise(() => {});
    }

    await app.restartApp();

    expect(screen.getByText('Jubilación')).toBeVisible();
  });

  it('still has the cache on the second offline launch', async () => {
    const app = await renderCachedApp();
    await app.setAirplaneMode(true);
    await app.restartApp();
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await app.restartApp();

    expect(screen.getByText('Jubilación')).toBeVisible();
  });

  it('drops an unreadable cache and fetches again', async () => {
    const app = await renderCachedApp();
    await AsyncStorage.setItem(CACHE_STORAGE_KEY, 'truncated');

    await runWithoutLogging(() => app.restartApp());

    expect(await screen.findByText('Jubilación')).toBeVisible();
  });
});

it('stores the cache encrypted', async () => {
  await renderCachedApp();

  const storedValue = await AsyncStorage.getItem(CACHE_STORAGE_KEY);

  expect(storedValue).not.toContain('Jubilación');
  expect(Buffer.from(storedValue, 'base64').toString()).not.toContain('Jubilación');
});

it('refreshes by itself when the server answers again', async () => {
  const app = await renderCachedApp();
  app.api.isReachable = false;
  await app.restartApp();
  app.api.state.ledger.portfolios[0].name = 'Vivienda';

  app.api.isReachable = true;
  await advanceTime(HEALTH_CHECK_INTERVAL_MS);

  expect(await screen.findByText('Vivienda')).toBeVisible();
  expect(screen.queryByText(/Sin conexión/)).toBeNull();
});

describe('a form', () => {
  it('disables saving with a message while offline', async () => {
    const app = await renderFilledForm();

    await app.setAirplaneMode(true);

    expect(screen.getByText('Para guardar necesitas conexión')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Guardar' })).toBeDisabled();
  });

  it('keeps its input through a loss of connection', async () => {
    const app = await renderFilledForm();
    await app.setAirplaneMode(true);
    await app.setAirplaneMode(false);

    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

    expect(app.api.state.ledger.portfolios).toMatchObject([{ name: 'Ahorro' }]);
  });

  it('repeats its idempotency key after a timeout', async () => {
    const api = new InMemoryApi({ createPortfolio: () => Promise.reject(new TimeoutError()) });
    const app = await renderFilledForm(api);
    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));
    await screen.findByText(/El servidor tarda demasiado/);

    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

    const keys = api
      .getRequests('createPortfolio')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('shows progress during a slow save', async () => {
    const app = await renderFilledForm(
      new InMemoryApi({ createPortfolio: () => new Promise(() => {}) }),
    );
    await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

    await advanceTime(1000);

    expect(screen.getByRole('progressbar', { name: 'Esperando al servidor' })).toBeVisible();
  });
});
