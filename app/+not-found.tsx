import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, EmptyState, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useSession } from '@/state/session';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('common');
  const startPath = useSession(({ status }) => (status === 'signedOut' ? '/welcome' : '/'));
  return (
    <Screen kind="plain">
      <Column fill justify="center">
        <EmptyState
          icon="link-variant-off"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo(startPath) }}
        />
      </Column>
    </Screen>
  );
}
