import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { Column, EmptyState, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useSession } from '@/state/session';
import { deleteOfflineCache } from '@/storage/offlineCache';

/** Replaces the app after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('common');

  // Cached data may be the cause. Restoring the session again also applies the lock.
  async function restartApp(): Promise<void> {
    useSession.setState(useSession.getInitialState());
    queryClient.clear();
    await deleteOfflineCache();
    await retry();
  }

  return (
    <Screen kind="plain">
      <Column fill justify="center">
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: () => void restartApp() }}
        />
      </Column>
    </Screen>
  );
}
