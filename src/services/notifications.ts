import * as ExpoNotifications from 'expo-notifications';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Android 13 shows its prompt only once a channel exists, so call `createChannel` first. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channel. Does nothing on iOS. */
  createChannel: (channelName: string) => Promise<void>;
  /** Rejects when the build has no push project or the push service is unreachable. */
  getPushToken: () => Promise<string>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener: (listener: (data: Record<string, unknown>) => void) => () => void;
}

const CHANNEL_ID = 'alerts';

/** Android 13 reports `denied` before its first prompt, so only `canAskAgain` identifies a refusal. */
function readPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  return !granted && canAskAgain ? 'undetermined' : status;
}

export const deviceNotifications: Notifications = {
  getPermission: async () => readPermission(await ExpoNotifications.getPermissionsAsync()),
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).status,
  async createChannel(channelName) {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  },
  getPushToken: async () => (await ExpoNotifications.getExpoPushTokenAsync()).data,
  addTapListener(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (response === null) return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
