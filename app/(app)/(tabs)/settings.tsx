import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen, SwitchRow } from '@/components';
import { AccountGroup } from '@/components/account/AccountGroup';
import { LegalLinks } from '@/components/account/LegalLinks';
import { SecurityGroup } from '@/components/account/SecurityGroup';
import { SignOutRow } from '@/components/account/SignOutRow';
import { pickLanguage } from '@/components/auth/pickLanguage';
import { languageNames, useTranslation } from '@/i18n';
import { useIsSignedIn } from '@/state/session';
import { useSettings } from '@/state/settings';
import { usePushSetting } from '@/state/usePushSetting';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const language = useSettings((settings) => settings.language);
  const isSignedIn = useIsSignedIn();
  const push = usePushSetting();

  return (
    <Screen kind="tab" title={t('common:tabs.settings')}>
      <AccountGroup />
      <ListGroup title={t('settings.preferences')}>
        <ListRow
          icon="translate"
          label={t('common:language')}
          value={languageNames[language]}
          onPress={() => void pickLanguage()}
        />
        <ListRow
          icon="currency-eur"
          label={t('settings.baseCurrency')}
          description={t('settings.baseCurrencyDescription')}
          value="EUR"
        />
        <SwitchRow
          icon="bell-outline"
          label={t('settings.notifications')}
          description={t(
            push.isBlocked ? 'settings.notificationsBlocked' : 'settings.notificationsDescription',
          )}
          value={push.isOn}
          onChange={(isOn) => void push.setIsOn(isOn)}
        />
      </ListGroup>
      <SecurityGroup />
      <ListGroup title={t('settings.accountAndData')}>
        {isSignedIn && (
          <ListRow
            icon="tray-arrow-down"
            label={t('export.title')}
            onPress={() => router.navigate('/account/export')}
          />
        )}
        <SignOutRow />
        {isSignedIn && (
          <ListRow
            icon="trash-can-outline"
            label={t('deletion.title')}
            isDestructive
            onPress={() => router.navigate('/account/delete')}
          />
        )}
      </ListGroup>
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon="information-outline"
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
        <ListRow
          icon="scale-balance"
          label={t('settings.legalNotice')}
          description={t('common:noAdviserStatement')}
        />
      </ListGroup>
      <LegalLinks />
    </Screen>
  );
}
