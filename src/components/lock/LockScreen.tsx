import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { BrandMark, Button, Column, Notice, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useSessionActions } from '@/state/useSessionActions';

import { useUnlock } from './useUnlock';

/** Keeps the keyboard and Android's back button from reaching the screen behind the lock. */
function blockHardwareInput(): (() => void) | undefined {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useSessionActions();
  const { requestUnlock, isPrompting, lastResult } = useUnlock();
  useEffect(() => blockHardwareInput(), []);

  return (
    <Screen kind="plain">
      <Column fill align="center" justify="center" gap="xxl">
        <BrandMark />
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
            {t('lock.title')}
          </Text>
          <Text variant="description" align="center">
            {t('lock.description')}
          </Text>
        </Column>
      </Column>
      {(lastResult === 'failed' || lastResult === 'unavailable') && (
        <Notice kind="error" message={t(`lock.${lastResult}`)} />
      )}
      <Column gap="xs">
        <Button
          label={t('lock.unlock')}
          icon="lock-open-outline"
          isLoading={isPrompting}
          onPress={requestUnlock}
        />
        <Button label={t('lock.signOut')} variant="text" onPress={() => void signOut()} />
      </Column>
    </Screen>
  );
}
