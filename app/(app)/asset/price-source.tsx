import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAssetOverview } from '@/api/marketData';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { PriceSourceSearch } from '@/components/tracker/asset/PriceSourceSearch';
import { useTranslation } from '@/i18n';

export default function PriceSourceScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  const overview = useAssetOverview(assetId);
  if (!overview.data)
    return <PendingFormScreen title={t('menu.priceSource.label')} query={overview} />;
  return <PriceSourceSearch asset={overview.data.asset} />;
}
