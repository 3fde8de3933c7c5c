import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useAlerts, useMarkAlertsRead, useUnreadAlertCount } from '@/api/alerts';
import type { AlertResponse } from '@/api/generated';
import { EmptyState, ListGroup, ListRow, QueryState, ScreenList, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsSignedIn } from '@/state/session';

import { AlertRow } from './AlertRow';
import { getAlertHref } from './getAlertHref';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useAlertWrite } from './useAlertWrite';

interface AlertFeedProps {
  header: ReactNode;
  onCreateRule: () => void;
}

export function AlertFeed({ header, onCreateRule }: AlertFeedProps): ReactElement {
  const { t } = useTranslation('alerts');
  const alerts = useAlerts();
  const hasUnreadAlerts = useUnreadAlertCount() > 0;
  const markAlertsRead = useMarkAlertsRead();
  const isSignedIn = useIsSignedIn();
  const { runWrite } = useAlertWrite();
  const markAllAction = {
    label: t('feed.markAllRead'),
    onPress: () => runWrite(() => markAlertsRead.mutateAsync({})),
  };

  function openAlert(alert: AlertResponse): void {
    if (!alert.isRead && isSignedIn) markAlertsRead.mutate({ alertId: alert.id });
    router.navigate(getAlertHref(alert));
  }

  return (
    <ScreenList
      data={alerts.data}
      pagination={alerts}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item }) => <AlertRow alert={item} onPress={() => openAlert(item)} />}
      header={
        <>
          {header}
          <ListGroup>
            <ListRow
              icon="calendar-clock-outline"
              tone="tax"
              label={t('feed.lossSales')}
              description={t('feed.lossSalesHint')}
              onPress={() => router.push('/loss-sales')}
            />
          </ListGroup>
          <QueryState query={alerts} />
          {Boolean(alerts.data?.length) && (
            <>
              <PushPermissionNotice />
              <SectionTitle
                title={t('feed.title')}
                action={hasUnreadAlerts ? markAllAction : undefined}
              />
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('feed.emptyTitle')}
          message={t('feed.emptyMessage')}
          action={{ label: t('rules.create'), onPress: onCreateRule }}
        />
      }
    />
  );
}
