import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useUnreadAlertCount } from '@/api/alerts';
import { TabBar } from '@/components/TabBar';
import { useTranslation } from '@/i18n';

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('common');
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('tabs.portfolios') }} />
      <Tabs.Screen name="tax" options={{ title: t('tabs.tax') }} />
      <Tabs.Screen name="dividends" options={{ title: t('tabs.dividends') }} />
      <Tabs.Screen
        name="alerts"
        options={{ title: t('tabs.alerts'), tabBarBadge: unreadAlertCount }}
      />
      <Tabs.Screen name="settings" options={{ title: t('tabs.settings') }} />
    </Tabs>
  );
}
