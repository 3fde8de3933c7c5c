import * as Linking from 'expo-linking';

import { useWriteGuard } from '@/api/useWriteGuard';
import { confirmAction } from '@/components/overlays/dialog';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { requestPushPermission, usePushPermission } from './pushPermission';
import { useIsSignedIn } from './session';
import { useSettings } from './settings';

export interface PushSetting {
  isOn: boolean;
  /** Whether the user has denied the system's permission. */
  isBlocked: boolean;
  /** Whether the system has yet to ask a signed-in user for permission. */
  isUndetermined: boolean;
  setIsOn: (isOn: boolean) => Promise<void>;
}

export function usePushSetting(): PushSetting {
  const { t } = useTranslation('alerts');
  const { notifications } = useServices();
  const { checkCanWrite } = useWriteGuard();
  const { permission } = usePushPermission();
  const isPushMuted = useSettings((settings) => settings.isPushMuted);
  const isSignedIn = useIsSignedIn();
  const isBlocked = permission === 'denied';

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('push.blockedTitle'),
      message: t('push.blockedMessage'),
      confirmLabel: t('push.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  async function setIsOn(isOn: boolean): Promise<void> {
    if (!checkCanWrite()) return;
    useSettings.setState({ isPushMuted: !isOn });
    if (!isOn) return;
    const newPermission = await requestPushPermission(notifications);
    // After an earlier refusal, the system may answer without showing its prompt.
    if (isBlocked && newPermission === 'denied') await offerSystemSettings();
  }

  return {
    isOn: isSignedIn && permission === 'granted' && !isPushMuted,
    isBlocked,
    isUndetermined: isSignedIn && permission === 'undetermined',
    setIsOn,
  };
}
