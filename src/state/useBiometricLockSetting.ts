import { useQuery } from '@tanstack/react-query';

import { offerSignUp } from '@/demo/offerSignUp';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { useIsDemo } from './session';
import { useSettings } from './settings';

export interface BiometricLockSetting {
  isOn: boolean;
  /** False when the toggle is disabled. A lock that is on can always be turned off. */
  isAvailable: boolean;
  /** Changes the setting once the user has authenticated. */
  setIsOn: (isOn: boolean) => Promise<void>;
}

export function useBiometricLockSetting(): BiometricLockSetting {
  const { t } = useTranslation('auth');
  const { biometrics } = useServices();
  const isDemo = useIsDemo();
  const isOn = useSettings((settings) => settings.isBiometricLockOn);
  // Always stale, so it is read again when the user returns from enrolling a fingerprint.
  const { data: hasBiometrics = true } = useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => biometrics.isAvailable(),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  async function setIsOn(isBiometricLockOn: boolean): Promise<void> {
    if (isDemo) {
      offerSignUp();
    } else if ((await biometrics.authenticate(t('lock.confirmPrompt'))) === 'succeeded') {
      useSettings.setState({ isBiometricLockOn });
    }
  }

  return { isOn, isAvailable: isOn || hasBiometrics, setIsOn };
}
