import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useImports } from '@/api/imports';
import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

import { hasFixedRows } from './hasFixedRows';

/** Links to another batch with fixed rows, such as sales whose purchases this import supplied. */
export function OtherBatchNotice({ importId }: { importId: string }): ReactElement | null {
  const { t } = useTranslation('imports');
  const otherBatch = useImports().data?.find(
    (batch) => batch.id !== importId && hasFixedRows(batch),
  );
  if (otherBatch === undefined) return null;

  return (
    <Notice
      kind="warning"
      message={t('result.otherFixed')}
      action={{
        label: t('review.showRows'),
        onPress: () => router.replace({ pathname: '/imports/[id]', params: { id: otherBatch.id } }),
      }}
    />
  );
}
