import type { ReactElement } from 'react';

import type { AssetOverviewResponse } from '@/api/generated';
import { useSetFollowed } from '@/api/marketData';
import { IconButton, showActionMenu, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';
import { playHaptic } from '@/theme';

import { useEntryActions } from '../useEntryActions';
import { useAssetActions } from './useAssetActions';

interface AssetHeaderActionsProps {
  overview: AssetOverviewResponse;
  portfolioId: string | undefined;
}

export function AssetHeaderActions({
  overview,
  portfolioId,
}: AssetHeaderActionsProps): ReactElement {
  const { t } = useTranslation(['tracker', 'ui']);
  const { asset } = overview;
  const showError = useErrorToast();
  const setFollowed = useSetFollowed(asset.id);
  const { addTransaction } = useEntryActions(portfolioId, asset.id);
  const assetActions = useAssetActions(asset.id);
  const isFollowed = setFollowed.isPending ? setFollowed.variables : overview.isFollowed;

  function toggleFollow(): void {
    if (setFollowed.isPending) return;
    playHaptic('selection');
    setFollowed.mutate(!isFollowed, { onError: showError });
  }

  return (
    <>
      <IconButton
        icon={isFollowed ? 'star' : 'star-outline'}
        label={t(isFollowed ? 'following.unfollow' : 'following.follow')}
        onPress={toggleFollow}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('ui:actions.more')}
        onPress={() =>
          showActionMenu({
            title: asset.name,
            actions: [addTransaction, ...Object.values(assetActions)],
          })
        }
      />
    </>
  );
}
