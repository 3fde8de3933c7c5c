import { TextInput } from 'react-native';

import type { Services } from '@/services';
import type { AuthenticationResult } from '@/services/biometrics';
import type { DatePickerProps } from '@/services/datePicker';
import type { PickedDocument } from '@/services/documentPicker';

import type { InMemoryApi } from '../api';
import { createFakeBilling } from './fakeBilling';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePasskeys } from './fakePasskeys';
import { nodeCrypto } from './nodeCrypto';

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2025-03-01')`. */
function FakeDatePicker({ value, onChange, onDismiss }: DatePickerProps) {
  function selectDate(isoDate: string) {
    onChange(isoDate);
    onDismiss();
  }
  return <TextInput testID="date-picker" value={value} onChangeText={selectDate} />;
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

export function createTestServices(api: InMemoryApi) {
  return {
    apiConnection: {
      baseUrl: 'https://api.plusvalo.test',
      adapter: api.adapter,
      // The socket never opens unless a test calls the listeners that it was given.
      openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    },
    appSwitcher: { hideSnapshot: jest.fn(async () => {}), showSnapshot: jest.fn(async () => {}) },
    billing: createFakeBilling(),
    biometrics: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async (): Promise<AuthenticationResult> => 'succeeded'),
    },
    clipboard: { copyText: jest.fn(async () => {}) },
    crypto: nodeCrypto,
    DatePicker: FakeDatePicker,
    documentPicker: { pickDocuments: jest.fn(async (): Promise<PickedDocument[]> => []) },
    fileStorage: {
      writeTextFile: jest.fn(async (fileName: string) => `file:///exports/${fileName}`),
      deleteAllFiles: jest.fn(async () => {}),
    },
    network: createFakeNetwork(api),
    notifications: createFakeNotifications(),
    passkeys: createFakePasskeys(),
    printer: { printToPdf: jest.fn(async (fileName: string) => `file:///exports/${fileName}`) },
    secureStorage: createFakeSecureStorage(),
    sharing: { shareFile: jest.fn(async () => {}) },
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
