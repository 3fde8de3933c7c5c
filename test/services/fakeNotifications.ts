import type { NotificationPermission } from '@/services/notifications';

type TapListener = (data: Record<string, unknown>) => void;

export function createFakeNotifications() {
  const tapListeners = new Set<TapListener>();
  return {
    getPermission: jest.fn(async (): Promise<NotificationPermission> => 'undetermined'),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    createChannel: jest.fn(async () => {}),
    getPushToken: jest.fn(async () => 'ExponentPushToken[test]'),
    addTapListener(listener: TapListener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: (data: Record<string, unknown>) => tapListeners.forEach((listener) => listener(data)),
  };
}
