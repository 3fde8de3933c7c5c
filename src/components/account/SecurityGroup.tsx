import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsSignedIn } from '@/state/session';
import { togglePrivacyMode, useSettings } from '@/state/settings';
import { useBiometricLockSetting } from '@/state/useBiometricLockSetting';

export function SecurityGroup(): ReactElement {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const isPrivacyModeOn = useSettings((settings) => settings.isPrivacyModeOn);
  const lock = useBiometricLockSetting();

  return (
    <ListGroup title={t('settings.security')}>
      <SwitchRow
        icon="fingerprint"
        label={t('settings.lock')}
        description={t(lock.isAvailable ? 'settings.lockDescription' : 'settings.lockUnavailable')}
        value={lock.isOn}
        disabled={!lock.isAvailable}
        onChange={(isOn) => void lock.setIsOn(isOn)}
      />
      <SwitchRow
        icon="eye-off-outline"
        label={t('settings.privacyMode')}
        description={t('settings.privacyModeDescription')}
        value={isPrivacyModeOn}
        onChange={togglePrivacyMode}
      />
      {isSignedIn && (
        <ListRow
          icon="key-outline"
          label={t('passkeys.title')}
          onPress={() => router.navigate('/account/passkeys')}
        />
      )}
    </ListGroup>
  );
}
