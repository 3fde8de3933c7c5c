import type { ReactElement } from 'react';

import { Button, ErrorNotice, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { StorePlan } from '@/services/billing';
import { useIsOffline } from '@/state/connectivity';

import type { Checkout } from './useCheckout';
import { useStorePriceFormat } from './useStorePriceFormat';

interface PaywallFooterProps {
  plan: StorePlan;
  checkout: Checkout;
}

export function PaywallFooter({ plan, checkout }: PaywallFooterProps): ReactElement {
  const { t } = useTranslation('account');
  const formatStorePrice = useStorePriceFormat();
  const isOffline = useIsOffline();
  const hasTrial = plan.trialDays > 0;
  const price = t(`paywall.plans.${plan.id}.price`, { price: formatStorePrice(plan) });
  const priceNote = t(hasTrial ? 'paywall.priceAfterTrial' : 'paywall.priceToday', { price });
  const purchaseLabel = hasTrial
    ? t('paywall.startTrial', { days: plan.trialDays })
    : t('paywall.subscribe');

  return (
    <>
      <ErrorNotice
        error={checkout.error}
        title={checkout.needsActivation ? t('paywall.activationPending') : undefined}
      />
      <Button
        label={checkout.needsActivation ? t('paywall.activate') : purchaseLabel}
        isLoading={checkout.isPurchasing}
        disabled={isOffline || checkout.isRestoring}
        onPress={() => checkout.purchasePlan(plan.id)}
      />
      <Text variant="caption" align="center">
        {isOffline ? t('paywall.needsConnection') : priceNote}
      </Text>
    </>
  );
}
