import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { usePushSetting } from '@/state/usePushSetting';

/** Offers notifications until the user has answered the system's prompt. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { isUndetermined, setIsOn } = usePushSetting();
  if (!isUndetermined) return null;
  return (
    <Notice
      icon="bell-ring-outline"
      message={t('push.offerMessage')}
      action={{ label: t('push.enable'), onPress: () => void setIsOn(true) }}
    />
  );
}
