import type { ReactElement } from 'react';

import type { DeferredLossResponse, LossReleaseResponse } from '@/api/generated';
import { useDeferredLosses } from '@/api/taxReports';
import { AssetMonogram, Card, EmptyState, Notice, QueryState, ScreenList } from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { negateAmount } from '@/report/amounts';
import { describeQuantity, joinCaption, useReportLocale } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { DetailGroup } from '../DetailGroup';
import { openTransaction } from '../navigation';
import { ReportFrame } from '../ReportFrame';
import type { ReportProps } from '../ReportLoader';
import { TruncatedList } from '../TruncatedList';
import { BlockingPurchases } from './BlockingPurchases';

export function DeferredLossList({ report, scope }: ReportProps): ReactElement {
  const { t } = useReportLocale();
  const query = useDeferredLosses(scope);
  return (
    <ReportFrame title={t('deferred.title')} report={report}>
      <ScreenList
        data={query.data}
        pagination={query}
        keyExtractor={(loss) => loss.transactionId}
        renderItem={({ item }) => <DeferredLossCard loss={item} />}
        header={
          <QueryState query={query}>
            {(losses) => losses.length > 0 && <Notice message={t('deferred.help')} />}
          </QueryState>
        }
        empty={
          <EmptyState
            icon="timer-sand"
            title={t('deferred.emptyTitle')}
            message={t('deferred.help')}
          />
        }
      />
    </ReportFrame>
  );
}

function DeferredLossCard({ loss }: { loss: DeferredLossResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  return (
    <Card>
      <EntityRow
        leading={<AssetMonogram name={loss.assetName} type={loss.assetType} />}
        title={loss.assetName}
        subtitle={joinCaption(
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
