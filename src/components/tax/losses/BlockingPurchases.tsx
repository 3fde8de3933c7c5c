import type { ReactElement } from 'react';

import type { PurchaseReference } from '@/api/generated';
import { LabelValue } from '@/components';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity } from '@/report/reportText';

import { DetailGroup } from '../DetailGroup';
import { openTransaction } from '../navigation';
import { TruncatedList } from '../TruncatedList';

export function BlockingPurchases({
  purchases,
}: {
  purchases: PurchaseReference[];
}): ReactElement | null {
  const locale = useReportLocale();
  const { t, format } = locale;
  if (purchases.length === 0) return null;
  return (
    <DetailGroup title={t('deferred.blockedBy')}>
      <TruncatedList
        items={purchases}
        renderItem={(purchase) => (
          <LabelValue
            label={format.formatDate(purchase.purchaseDate)}
            onPress={() => openTransaction(purchase)}
          >
            {describeQuantity(purchase.quantity, locale)}
          </LabelValue>
        )}
      />
    </DetailGroup>
  );
}
