import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useImports } from '@/api/imports';
import { EmptyState, QueryState, ScreenFrame, ScreenList } from '@/components';
import { ImportHistoryCard } from '@/components/imports/batch/ImportHistoryCard';
import { useTranslation } from '@/i18n';

export default function ImportHistoryScreen(): ReactElement {
  const { t } = useTranslation(['imports', 'ledger']);
  const batches = useImports();

  return (
    <ScreenFrame title={t('history.title')}>
      <ScreenList
        data={batches.data}
        keyExtractor={(batch) => batch.id}
        renderItem={({ item }) => <ImportHistoryCard batch={item} />}
        header={<QueryState query={batches} />}
        empty={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('ledger:transactionList.import'),
              onPress: () => router.dismissTo('/imports/new'),
            }}
          />
        }
        pagination={batches}
      />
    </ScreenFrame>
  );
}
