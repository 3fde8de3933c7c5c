import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAsset } from '@/api/assets';
import { EditAssetForm } from '@/components/ledger/EditAssetForm';
import { NewAssetForm } from '@/components/ledger/NewAssetForm';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { useTranslation } from '@/i18n';

export default function AssetFormScreen(): ReactElement {
  const { t } = useTranslation('ledger');
  const { assetId = '' } = useLocalSearchParams<{ assetId?: string }>();
  const asset = useAsset(assetId);

  if (assetId === '') return <NewAssetForm />;
  if (!asset.data) return <PendingFormScreen title={t('assetForm.editTitle')} query={asset} />;
  return <EditAssetForm asset={asset.data} />;
}
