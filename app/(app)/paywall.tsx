import { type ReactElement, useState } from 'react';

import { useStorePlans } from '@/api/billing';
import {
  BrandMark,
  Button,
  Column,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  showToast,
  Text,
} from '@/components';
import { LegalLinks } from '@/components/account/LegalLinks';
import { usePaywallRequest } from '@/components/account/paywallChannel';
import { PaywallFooter } from '@/components/account/PaywallFooter';
import { PaywallTerms } from '@/components/account/PaywallTerms';
import { PlanPicker } from '@/components/account/PlanPicker';
import { ProBenefits } from '@/components/account/ProBenefits';
import { useCheckout } from '@/components/account/useCheckout';
import { useIsPro } from '@/components/account/proGate';
import { useTranslation } from '@/i18n';
import type { PlanId } from '@/services/billing';
import { useIsOffline } from '@/state/connectivity';
import { useIsDemo } from '@/state/session';
import { useIsCompact } from '@/theme';

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { request: feature, closeSheet } = usePaywallRequest();
  const isPro = useIsPro();
  const isDemo = useIsDemo();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const plansQuery = useStorePlans();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const checkout = useCheckout(() => {
    showToast(t('paywall.activated'), 'success');
    closeSheet('purchased');
  });
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === planId) ?? plans.at(0);

  if (isPro && !isDemo) {
    return (
      <Screen kind="form" title={t('paywall.title')}>
        <EmptyState
          icon="check-decagram-outline"
          tone="positive"
          title={t('paywall.alreadyPro')}
          message={t('paywall.alreadyProMessage')}
          action={{ label: t('paywall.continue'), onPress: () => closeSheet('purchased') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      kind="form"
      title={t('paywall.title')}
      footer={plan && <PaywallFooter plan={plan} checkout={checkout} />}
    >
      <Column gap="xl">
        <Column align="center">
          {!isCompact && <BrandMark size={64} />}
          <Text role="heading" variant="title" align="center">
            {t(`paywall.headlines.${feature ?? 'general'}`)}
          </Text>
        </Column>
        <ProBenefits firstFeature={feature} />
      </Column>
      <QueryState query={plansQuery} />
      {plansQuery.data?.length === 0 && (
        <Notice title={t('paywall.unavailable')} message={t('paywall.unavailableMessage')} />
      )}
      {plan && (
        <>
          <PlanPicker plans={plans} value={plan.id} onChange={setPlanId} />
          <Text variant="caption" align="center">
            {t('paywall.ecbNotice')}
          </Text>
          <PaywallTerms plan={plan} />
          <Button
            label={t('paywall.restore')}
            variant="text"
            isLoading={checkout.isRestoring}
            disabled={isOffline || checkout.isPurchasing}
            onPress={checkout.restorePurchases}
          />
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}
