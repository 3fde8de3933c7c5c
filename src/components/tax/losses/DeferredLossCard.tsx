import type { ReactElement } from 'react';

import type { DeferredLossResponse, LossReleaseResponse } from '@/api/generated';
import { Card } from '@/components';
import { negateAmount } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, joinCaption } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { DetailGroup } from '../DetailGroup';
import { openTransaction } from '../navigation';
import { SaleHeader } from '../sales/SaleHeader';
import { TruncatedList } from '../TruncatedList';
import { BlockingPurchases } from './BlockingPurchases';

export function DeferredLossCard({ loss }: { loss: DeferredLossResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  return (
    <Card>
      <SaleHeader
        sale={loss}
        caption={joinCaption(
          t('deferred.sale', { date: format.formatDate(loss.saleDate) }),
          describeQuantity(loss.deferredQuantity, locale),
        )}
      />
      <AmountLine label={t('figures.deferredLoss')} value={loss.deferredLossEur} />
      <AmountLine
        label={t('deferred.releasedEarlier')}
        value={negateAmount(loss.releasedEarlierEur)}
        isOptional
      />
      <AmountLine
        label={t('deferred.releasedThisYear')}
        value={negateAmount(loss.releasedLossEur)}
        isOptional
      />
      <AmountLine label={t('deferred.pending')} value={loss.pendingLossEur} isTotal />
      <BlockingPurchases key={loss.transactionId} purchases={loss.blockingPurchases} />
      {loss.releases.length > 0 && (
        <DetailGroup title={t('deferred.releasedBy')}>
          <TruncatedList
            key={loss.transactionId}
            items={loss.releases}
            renderItem={(release) => <ReleaseLine release={release} />}
          />
        </DetailGroup>
      )}
    </Card>
  );
}

function ReleaseLine({ release }: { release: LossReleaseResponse }): ReactElement {
  const locale = useReportLocale();
  return (
    <AmountLine
      label={locale.format.formatDate(release.saleDate)}
      hint={describeQuantity(release.quantity, locale)}
      value={release.lossEur}
      onPress={() => openTransaction(release)}
    />
  );
}
