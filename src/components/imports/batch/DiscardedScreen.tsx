import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';

export function DiscardedScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeFiles } = useImportTexts();
  return (
    <Screen title={t('result.title')} subtitle={describeFiles(batch)}>
      <EmptyState
        icon="undo-variant"
        title={t(batch.committedAt ? 'statuses.undone' : 'statuses.discarded')}
        message={t('discarded.message')}
        action={{
          label: t('result.importAnother'),
          onPress: () =>
            router.replace({
              pathname: '/imports/new',
              params: { portfolioId: batch.portfolioId },
            }),
        }}
      />
    </Screen>
  );
}
