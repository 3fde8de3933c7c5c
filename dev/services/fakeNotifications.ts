import type { NotificationPermission, Notifications } from '@/services/notifications';

let permission: NotificationPermission = 'undetermined';

/** Grants permission and returns a token that the development server only logs to. */
export const fakeNotifications: Notifications = {
  getPermission: async () => permission,
  async requestPermission() {
    permission = 'granted';
    return permission;
  },
  createChannel: async () => undefined,
  getPushToken: async () => 'ExponentPushToken[development]',
  addTapListener: () => () => undefined,
};
