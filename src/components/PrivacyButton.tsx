import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { togglePrivacyMode, useSettings } from '@/state/settings';
import { playHaptic } from '@/theme';

import { IconButton } from './IconButton';

export function PrivacyButton(): ReactElement {
  const { t } = useTranslation('ui');
  const isPrivacyModeOn = useSettings((settings) => settings.isPrivacyModeOn);
  return (
    <IconButton
      icon={isPrivacyModeOn ? 'eye-off-outline' : 'eye-outline'}
      label={t(isPrivacyModeOn ? 'privacy.showAmounts' : 'privacy.hideAmounts')}
      onPress={() => {
        playHaptic('selection');
        togglePrivacyMode();
      }}
    />
  );
}
