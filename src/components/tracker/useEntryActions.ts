import { router } from 'expo-router';

import type { MenuAction } from '@/components';
import { useTranslation } from '@/i18n';

type EntryActions = Record<'importStatement' | 'addTransaction' | 'openImportHistory', MenuAction>;

/** The menu actions that bring transactions in, with their forms prefilled from the arguments. */
export function useEntryActions(portfolioId?: string, assetId?: string): EntryActions {
  const { t } = useTranslation('tracker');
  return {
    importStatement: {
      icon: 'file-upload-outline',
      ...t('menu.importStatement', { returnObjects: true }),
      onPress: () => router.push({ pathname: '/imports/new', params: { portfolioId } }),
    },
    addTransaction: {
      icon: 'plus',
      ...t('menu.addTransaction', { returnObjects: true }),
      onPress: () =>
        router.push({ pathname: '/transactions/form', params: { portfolioId, assetId } }),
    },
    openImportHistory: {
      icon: 'history',
      ...t('menu.importHistory', { returnObjects: true }),
      onPress: () => router.push('/imports'),
    },
  };
}
