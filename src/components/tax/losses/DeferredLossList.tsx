import type { ReactElement } from 'react';

import { useDeferredLosses } from '@/api/taxReports';
import { EmptyState, Notice, QueryState, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';

import { ReportFrame } from '../ReportFrame';
import type { ReportProps } from '../ReportLoader';
import { DeferredLossCard } from './DeferredLossCard';

export function DeferredLossList({ report, scope }: ReportProps): ReactElement {
  const { t } = useTranslation('tax');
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
