import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAssetOverview } from '@/api/marketData';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { ManualPriceForm } from '@/components/tracker/asset/ManualPriceForm';
import { useTranslation } from '@/i18n';

export default function ManualPriceScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  const overview = useAssetOverview(assetId);
  if (!overview.data)
    return <PendingFormScreen title={t('menu.enterPrice.label')} query={overview} />;
  return <ManualPriceForm overview={overview.data} />;
}
