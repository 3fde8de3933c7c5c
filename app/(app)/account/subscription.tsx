import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSubscription } from '@/api/billing';
import type { SubscriptionResponse } from '@/api/generated';
import {
  BrandMark,
  Button,
  Card,
  Column,
  QueryState,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '@/components';
import { ProBenefits } from '@/components/account/ProBenefits';
import { openStoreSubscriptions, stores } from '@/components/account/stores';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

type Status = 'free' | 'lapsed' | 'active' | 'renewing' | 'cancelled';

function getStatus({ plan, planExpiresAt, isAutoRenewing }: SubscriptionResponse): Status {
  if (plan === 'free') return planExpiresAt === null ? 'free' : 'lapsed';
  if (isAutoRenewing === null) return 'active';
  return isAutoRenewing ? 'renewing' : 'cancelled';
}

function PlanCard({ subscription }: { subscription: SubscriptionResponse }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormat();
  const { plan, store } = subscription;
  const date = formatDate(subscription.planExpiresAt, 'long');

  return (
    <Card>
      <Row>
        <BrandMark size={48} />
        <Column fill gap="xxs">
          <Text variant="label">{t('subscription.currentPlan')}</Text>
          <Text variant="heading">{t(`subscription.planNames.${plan}`)}</Text>
        </Column>
      </Row>
      <Text variant="description">
        {t(`subscription.statuses.${getStatus(subscription)}`, { date })}
      </Text>
      {plan === 'free' && (
        <Button label={t('subscription.seePlans')} onPress={() => router.navigate('/paywall')} />
      )}
      {plan !== 'free' && store !== null && (
        <Button
          label={t('subscription.manage', { store: stores[store].name })}
          icon="open-in-new"
          variant="secondary"
          onPress={() => openStoreSubscriptions(store)}
        />
      )}
    </Card>
  );
}

export default function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = useSubscription();
  return (
    <Screen title={t('subscription.title')}>
      <QueryState query={query}>
        {(subscription) => <PlanCard subscription={subscription} />}
      </QueryState>
      <SectionTitle title={t('subscription.benefits')} />
      <ProBenefits />
      <Text variant="caption" align="center">
        {t('subscription.lapseNote')}
      </Text>
    </Screen>
  );
}
