import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, renderApp } from '../../renderApp';
import { signInWithCode } from '../../signIn';

async function renderDemo({ isOffline = false } = {}) {
  const app = await renderApp({ isSignedIn: false });
  await app.setAirplaneMode(isOffline);
  await app.user.press(screen.getByRole('button', { name: 'Probar la demo' }));
  await screen.findByText('Largo plazo');
  return app;
}

it('opens in airplane mode, under its banner', async () => {
  await renderDemo({ isOffline: true });

  expect(screen.getByText('Demo – no se guarda nada')).toBeVisible();
  expect(screen.getByText(/Precios ilustrativos/)).toBeVisible();
});

it('uses neither the API nor storage', async () => {
  const { api, services } = await renderDemo();

  await advanceTime(10_000);

  expect(api.requestCount).toBe(0);
  expect(services.apiConnection.openSocket).not.toHaveBeenCalled();
  expect(services.secureStorage.items.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

it('offers sign-up on an attempt to edit', async () => {
  const app = await renderDemo();
  await act(async () => router.push('/portfolios/form?portfolioId=shares'));

  await app.user.press(await screen.findByRole('button', { name: 'Guardar' }));
  await app.user.press(await screen.findByRole('button', { name: 'Crear cuenta' }));

  expect(app.getPathname()).toBe('/sign-in');
});

it('leaves nothing for the user who signs in next', async () => {
  const app = await renderDemo();
  app.api.handlers.listPortfolios = () => new Promise(() => {});

  await app.user.press(screen.getByRole('button', { name: 'Salir' }));
  await signInWithCode(app.user, 'eva@example.com');

  expect(screen.queryByText('Largo plazo')).toBeNull();
});

it('ends with the process', async () => {
  const app = await renderDemo();

  await app.restartApp();

  expect(app.getPathname()).toBe('/welcome');
});
