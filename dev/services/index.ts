import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createDeviceServices } from '@/services/deviceServices';

import { browserAppSwitcher, browserBiometrics } from './browserBiometrics';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStorage, browserPrinter, browserSharing } from './browserFiles';
import { browserSecureStorage } from './browserSecureStorage';
import { fakeBilling } from './fakeBilling';
import { fakeNotifications } from './fakeNotifications';
import { browserPasskeys, unsupportedPasskeys } from './passkeys';

declare global {
  interface Window {
    /** Set by browser tests, whose API listens on a port chosen after the bundle was built. */
    apiUrl?: string;
  }
}

const isBrowser = Platform.OS === 'web';

/** The development API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  return (
    window.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${host ?? 'localhost'}:${port}`
  );
}

/** Expo Go lacks the native modules for push and passkeys. */
const expoGoServices: Partial<Services> = {
  notifications: fakeNotifications,
  passkeys: unsupportedPasskeys,
};

const browserServices: Partial<Services> = {
  appSwitcher: browserAppSwitcher,
  biometrics: browserBiometrics,
  DatePicker: BrowserDatePicker,
  documentPicker: browserDocumentPicker,
  fileStorage: browserFileStorage,
  notifications: fakeNotifications,
  passkeys: browserPasskeys,
  printer: browserPrinter,
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
};

export function createDevelopmentServices(): Services {
  return {
    ...createDeviceServices(getApiUrl()),
    billing: fakeBilling,
    ...(isRunningInExpoGo() && expoGoServices),
    ...(isBrowser && browserServices),
  };
}
