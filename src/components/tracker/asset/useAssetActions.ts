import { router } from 'expo-router';

import type { MenuAction } from '@/components';
import { useOpenRuleForm } from '@/components/alerts/useOpenRuleForm';
import { useTranslation } from '@/i18n';

type AssetActions = Record<
  'addPriceAlert' | 'enterPrice' | 'linkPriceSource' | 'editAsset',
  MenuAction
>;

export function useAssetActions(assetId: string): AssetActions {
  const { t } = useTranslation('tracker');
  const openRuleForm = useOpenRuleForm();
  const params = { assetId };

  return {
    addPriceAlert: {
      icon: 'bell-plus-outline',
      ...t('menu.addPriceAlert', { returnObjects: true }),
      onPress: () => openRuleForm(params),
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
