import type { ReactElement } from 'react';

import { useAssets, useCreateAsset } from '@/api/assets';
import type { ListingResponse } from '@/api/generated';
import { EmptyState, QueryState, ScreenList, SectionTitle, useErrorToast } from '@/components';
import { ListingCard, ListingSearch } from '@/components/tracker/ListingSearch';
import { openAsset } from '@/components/tracker/openAsset';
import { useTranslation } from '@/i18n';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  const createAsset = useCreateAsset();
  const showError = useErrorToast();

  function openListing({ assetId, ...assetInput }: ListingResponse): void {
    if (assetId) openAsset(assetId);
    else
      createAsset.mutate(assetInput, { onSuccess: ({ id }) => openAsset(id), onError: showError });
  }

  return (
    <ListingSearch
      title={t('search.title')}
      idleContent={<OwnAssetList />}
      disabled={createAsset.isPending}
      onSelect={openListing}
    />
  );
}

function OwnAssetList(): ReactElement {
  const { t } = useTranslation('tracker');
  const assets = useAssets();
  return (
    <ScreenList
      data={assets.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListingCard asset={item} onPress={() => openAsset(item.id)} />}
      pagination={assets}
      header={
        <QueryState query={assets}>
          {(items) => items.length > 0 && <SectionTitle title={t('search.ownAssets')} />}
        </QueryState>
      }
      empty={
        <EmptyState icon="earth" title={t('search.idleTitle')} message={t('search.idleMessage')} />
      }
    />
  );
}
