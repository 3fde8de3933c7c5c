import type { ReactElement } from 'react';

import { useUpdateAsset } from '@/api/assets';
import type { AssetResponse, ListingResponse } from '@/api/generated';
import { confirmAction, navigateBack, Notice, showToast, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';

import { ListingSearch } from '../ListingSearch';

/** Links `asset` to the market listing that supplies its prices and news. */
export function PriceSourceSearch({ asset }: { asset: AssetResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const updateAsset = useUpdateAsset();
  const showError = useErrorToast();
  const { id: assetId, type, name, currency } = asset;

  function saveSource(quoteSourceId: string | null): void {
    updateAsset.mutate(
      { assetId, body: { type, name, currency, quoteSourceId } },
      {
        onError: showError,
        onSuccess() {
          showToast(t('priceSource.saved'));
          navigateBack();
        },
      },
    );
  }

  async function confirmSource(listing: ListingResponse): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('priceSource.confirmTitle'),
      message: t('priceSource.confirmMessage', {
        name,
        listingName: listing.name,
        currency: listing.currency,
      }),
      confirmLabel: t('priceSource.link'),
    });
    if (isConfirmed) saveSource(listing.quoteSourceId);
  }

  return (
    <ListingSearch
      title={t('menu.priceSource.label')}
      initialText={asset.isin ?? asset.ticker ?? name}
      filterListing={({ quoteSourceId }) => quoteSourceId !== null}
      disabled={updateAsset.isPending}
      onSelect={(listing) => void confirmSource(listing)}
      header={
        asset.quoteSourceId === null ? (
          <Notice message={t('priceSource.unlinkedMessage', { name })} />
        ) : (
          <Notice
            icon="link-variant"
            message={t('priceSource.linkedMessage', { name })}
            action={{ label: t('priceSource.unlink'), onPress: () => saveSource(null) }}
          />
        )
      }
    />
  );
}
