import { create } from 'zustand';

import { i18n } from '@/i18n';
import type { NotificationPermission, Notifications } from '@/services/notifications';

/** The system's notification permission, which is null until it has been read. */
export const usePushPermission = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

export async function refreshPushPermission(notifications: Notifications): Promise<void> {
  usePushPermission.setState({ permission: await notifications.getPermission() });
}

export function createAlertChannel(notifications: Notifications): Promise<void> {
  return notifications.createChannel(i18n.t('tabs.alerts', { ns: 'common' }));
}

export async function requestPushPermission(
  notifications: Notifications,
): Promise<NotificationPermission> {
  await createAlertChannel(notifications);
  const permission = await notifications.requestPermission();
  usePushPermission.setState({ permission });
  return permission;
}
