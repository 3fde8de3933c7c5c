import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useImportAssets } from '@/api/imports';
import { AssetMatchForm } from '@/components/imports/matching/AssetMatchForm';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { useTranslation } from '@/i18n';

export default function ImportAssetScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { id, referenceId } = useLocalSearchParams<{ id: string; referenceId: string }>();
  const query = useImportAssets(id);
  if (query.data === undefined) {
    return <PendingFormScreen title={t('assets.title')} query={query} />;
  }

  const reference = query.data.find((item) => item.id === referenceId);
  return reference ? (
    <AssetMatchForm importId={id} reference={reference} />
  ) : (
    <Redirect href={{ pathname: '/imports/[id]', params: { id } }} />
  );
}
