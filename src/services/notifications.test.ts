import { getPermissionsAsync } from 'expo-notifications';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

it.each([
  ['Android 13 has not asked', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['iOS has not asked', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['the user has refused', 'denied', { status: 'denied', canAskAgain: false }],
  ['the user has agreed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('when %s, the permission is %s', async (_name, expected, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expected);
});
