import { router } from 'expo-router';

import { useWriteGuard } from '@/api/useWriteGuard';
import type { MenuAction } from '@/components';
import { useProGate } from '@/components/account/useProGate';
import { useTranslation } from '@/i18n';

type AssetActions = Record<
  'addPriceAlert' | 'enterPrice' | 'linkPriceSource' | 'editAsset',
  MenuAction
>;

export function useAssetActions(assetId: string): AssetActions {
  const { t } = useTranslation('tracker');
  const { checkCanWrite } = useWriteGuard();
  const { runProAction } = useProGate();
  const params = { assetId };

  return {
    addPriceAlert: {
      icon: 'bell-plus-outline',
      ...t('menu.addPriceAlert', { returnObjects: true }),
      onPress() {
        if (checkCanWrite())
          void runProAction('alerts', () => router.push({ pathname: '/alert-rules/form', params }));
      },
    },
    enterPrice: {
      icon: 'tag-edit-outline',
      ...t('menu.enterPrice', { returnObjects: true }),
      onPress: () => router.push({ pathname: '/asset/manual-price', params }),
    },
    linkPriceSource: {
      icon: 'link-variant',
      ...t('menu.priceSource', { returnObjects: true }),
      onPress: () => router.push({ pathname: '/asset/price-source', params }),
    },
    editAsset: {
      icon: 'pencil-outline',
      ...t('menu.editAsset', { returnObjects: true }),
      onPress: () => router.push({ pathname: '/asset/form', params }),
    },
  };
}
