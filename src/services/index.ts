import { createContext, use } from 'react';

import type { ApiConnection } from './apiConnection';
import type { AppSwitcher } from './appSwitcher';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Clipboard } from './clipboard';
import type { Crypto } from './crypto';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Passkeys } from './passkeys';
import type { Printer } from './printer';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/** Everything the app needs from outside JavaScript. An entry point hands in the implementations. */
export interface Services {
  apiConnection: ApiConnection;
  appSwitcher: AppSwitcher;
  billing: Billing;
  biometrics: Biometrics;
  clipboard: Clipboard;
  crypto: Crypto;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  network: Network;
  notifications: Notifications;
  passkeys: Passkeys;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
