import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import { ServicesContext } from '@/services';
import { useConnectivity } from '@/state/connectivity';
import { useLock } from '@/state/lock';
import { useRequestProgress } from '@/state/requestProgress';
import { useSession } from '@/state/session';
import { type Settings, useSettings } from '@/state/settings';
import { saveCredentials } from '@/storage/credentials';

import { InMemoryApi } from './api';
import { setAppState } from './appState';
import { createTestServices, type TestServices } from './services';

export const SESSION_TOKEN = 'session-token';

interface RenderOptions {
  url?: string;
  api?: InMemoryApi;
  /** Pass services created for the same `api` to configure them before the launch. */
  services?: TestServices;
  isSignedIn?: boolean;
  /** The language defaults to Spanish. */
  settings?: Partial<Settings>;
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Discards what a new process would not have. Storage is kept. */
async function resetMemory() {
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  useConnectivity.setState(useConnectivity.getInitialState());
  useLock.setState(useLock.getInitialState());
  useRequestProgress.setState(useRequestProgress.getInitialState());
  useSession.setState(useSession.getInitialState());
  await setAppState('active');
}

async function launchApp(api: InMemoryApi, services: TestServices, initialUrl: string) {
  await resetMemory();
  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  const user = userEvent.setup();

  return {
    api,
    services,
    getPathname,
    getSearchParams,
    user,
    async pressControl(name: string | RegExp, role = 'button') {
      await user.press(await screen.findByRole(role, { name }));
      await advanceTime(0);
    },
    setAirplaneMode: (isOn: boolean) => act(async () => services.network.setAirplaneMode(isOn)),
    /** A cold start on the same phone. */
    async restartApp(url = '/') {
      screen.unmount();
      await launchApp(api, services, url);
    },
  };
}

/** Launches the real routes on a phone with empty storage, signed in to the in-memory API. */
export async function renderApp({
  url = '/',
  api = new InMemoryApi(),
  services = createTestServices(api),
  isSignedIn = true,
  settings,
}: RenderOptions = {}) {
  await AsyncStorage.clear();
  useSettings.setState({
    ...useSettings.getInitialState(),
    language: 'es',
    hasStoredSession: isSignedIn,
    ...settings,
  });
  if (isSignedIn) {
    const cacheKey = await services.crypto.generateKey();
    await saveCredentials(services.secureStorage, { token: SESSION_TOKEN, cacheKey });
  }
  return launchApp(api, services, url);
}
