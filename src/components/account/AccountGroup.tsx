import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/api/auth';
import { ListGroup, ListRow, Pill } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsDemo } from '@/state/session';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation('account');
  const { data: account } = useAccount();
  const isDemo = useIsDemo();
  const plan = isDemo ? 'free' : account?.plan;
  const isFree = plan === 'free';

  return (
    <ListGroup>
      {account && !isDemo && (
        <ListRow icon="account-outline" label={t('settings.account')} description={account.email} />
      )}
      <ListRow
        icon="star-four-points-outline"
        tone="tax"
        label={t('subscription.title')}
        description={isFree ? t('settings.discoverPro') : undefined}
        trailing={
          plan && <Pill label={t(`plans.${plan}`)} tone={isFree ? 'neutral' : 'positive'} />
        }
        onPress={() => router.navigate(isDemo ? '/paywall' : '/account/subscription')}
      />
    </ListGroup>
  );
}
