import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PortfolioResponse } from '@/api/generated';
import { IconButton, showActionMenu } from '@/components';
import { useTranslation } from '@/i18n';

import { useEntryActions } from '../useEntryActions';

export function PortfolioMenuButton({ portfolio }: { portfolio: PortfolioResponse }): ReactElement {
  const { t } = useTranslation(['tracker', 'ui']);
  const { addTransaction, importStatement, openImportHistory } = useEntryActions(portfolio.id);

  function openMenu(): void {
    showActionMenu({
      title: portfolio.name,
      actions: [
        ...(portfolio.isReadOnly ? [] : [addTransaction, importStatement]),
        openImportHistory,
        {
          icon: 'pencil-outline',
          ...t('menu.editPortfolio', { returnObjects: true }),
          onPress: () =>
            router.push({ pathname: '/portfolios/form', params: { portfolioId: portfolio.id } }),
        },
      ],
    });
  }

  return <IconButton icon="dots-horizontal" label={t('ui:actions.more')} onPress={openMenu} />;
}
