import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { useTranslation } from '@/i18n';
import type { StorePlan } from '@/services/billing';

import { deviceStore, stores } from './stores';
import { useStorePriceFormat } from './useStorePriceFormat';

export function PaywallTerms({ plan }: { plan: StorePlan }): ReactElement {
  const { t } = useTranslation('account');
  const formatStorePrice = useStorePriceFormat();
  const price = t(`paywall.plans.${plan.id}.price`, { price: formatStorePrice(plan) });
  return (
    <ListGroup title={t('paywall.terms.title')}>
      {plan.trialDays > 0 && (
        <ListRow
          icon="lock-open-variant-outline"
          label={t('paywall.terms.trial', { days: plan.trialDays })}
          description={t('paywall.terms.trialDescription')}
        />
      )}
      <ListRow
        icon="autorenew"
        label={t('paywall.terms.renewal')}
        description={t('paywall.terms.renewalDescription', { price })}
      />
      <ListRow
        icon="close-circle-outline"
        label={t('paywall.terms.cancel')}
        description={t('paywall.terms.cancelDescription', { store: stores[deviceStore].name })}
      />
    </ListGroup>
  );
}
