import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BrandMark, Button, Chip, Column, Icon, Row, Screen, Text } from '@/components';
import { pickLanguage } from '@/components/auth/pickLanguage';
import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { languageNames, useTranslation } from '@/i18n';
import { startDemo } from '@/state/sessionActions';
import { useSettings } from '@/state/settings';
import { useIsCompact } from '@/theme';

const BENEFITS = [
  { key: 'import', icon: 'file-upload-outline', tone: 'info' },
  { key: 'tax', icon: 'file-percent-outline', tone: 'tax' },
  { key: 'twoMonthRule', icon: 'calendar-clock-outline', tone: 'warning' },
] as const;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const language = useSettings((settings) => settings.language);
  const isCompact = useIsCompact();

  return (
    <Screen kind="plain">
      <Row justify="space-between" wrap>
        <Row gap="sm">
          <BrandMark size={32} />
          <Text variant="wordmark">Plusvalo</Text>
        </Row>
        <Chip
          label={languageNames[language]}
          trailingIcon="web"
          onPress={() => void pickLanguage()}
        />
      </Row>
      <WelcomeIllustration />
      <Column gap={isCompact ? 'lg' : 'xxl'}>
        <Column gap={isCompact ? 'sm' : 'md'}>
          <Text role="heading" variant={isCompact ? 'title' : 'largeTitle'}>
            {t('welcome.title')}
          </Text>
          {BENEFITS.map(({ key, icon, tone }) => (
            <Row key={key} gap="sm">
              <Icon name={icon} tone={tone} size={20} />
              <Column fill>
                <Text variant={isCompact ? 'description' : 'body'} tone="secondary">
                  {t(`welcome.benefits.${key}`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
        <Column gap="sm">
          <Button label={t('welcome.signIn')} onPress={() => router.navigate('/sign-in')} />
          <Button
            label={t('welcome.tryDemo')}
            variant="secondary"
            onPress={startDemo}
            testID="try-demo"
          />
        </Column>
      </Column>
      <Text variant="caption" align="center">
        {t('common:noAdviserStatement')}
      </Text>
    </Screen>
  );
}
