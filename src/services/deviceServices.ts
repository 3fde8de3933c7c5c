import type { Services } from '.';
import { deviceAppSwitcher } from './appSwitcher';
import { unavailableBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { deviceClipboard } from './clipboard';
import { createApiConnection } from './apiConnection';
import { deviceCrypto } from './crypto';
import { DeviceDatePicker } from './datePicker';
import { deviceDocumentPicker } from './documentPicker';
import { deviceFileStorage } from './fileStorage';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { devicePasskeys } from './passkeys';
import { devicePrinter } from './printer';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiConnection: createApiConnection(apiUrl),
    appSwitcher: deviceAppSwitcher,
    billing: unavailableBilling,
    biometrics: deviceBiometrics,
    clipboard: deviceClipboard,
    crypto: deviceCrypto,
    DatePicker: DeviceDatePicker,
    documentPicker: deviceDocumentPicker,
    fileStorage: deviceFileStorage,
    network: deviceNetwork,
    notifications: deviceNotifications,
    passkeys: devicePasskeys,
    printer: devicePrinter,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
  };
}
