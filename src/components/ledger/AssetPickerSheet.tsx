import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useAssets, useCreateAsset, useListingSearch } from '@/api/assets';
import type { AssetResponse, ListingResponse } from '@/api/generated';
import {
  ErrorNotice,
  ListRow,
  LoadingState,
  QueryState,
  SearchField,
  SheetFrame,
  SheetList,
  Text,
  useDebouncedValue,
} from '@/components';
import { useTranslation } from '@/i18n';

import { AssetListRow } from './AssetListRow';
import { assetPickerChannel } from './pickAsset';

export function AssetPickerSheet(): ReactElement {
  const { t } = useTranslation('ledger');
  const { request, closeSheet } = assetPickerChannel.useSheetRequest();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const assets = useAssets(query);
  const listings = useListingSearch(request?.isLimitedToOwnAssets ? '' : query);
  const createAsset = useCreateAsset();
  if (!request) return <Redirect href="/" />;

  const ownAssets = assets.data?.filter(({ id }) => id !== request.excludedAssetId) ?? [];
  const newListings = listings.data?.items.filter(({ assetId }) => !assetId) ?? [];
  const options = [...ownAssets, ...newListings].filter(
    ({ type }) => request.type === undefined || type === request.type,
  );

  function selectOption(option: AssetResponse | ListingResponse): void {
    if ('id' in option) closeSheet({ asset: option });
    else createAsset.mutate(option, { onSuccess: (asset) => closeSheet({ asset }) });
  }

  return (
    <SheetFrame title={request.title} size="full">
      <SearchField label={t('assetPicker.search')} value={searchText} onChange={setSearchText} />
      <ErrorNotice error={createAsset.error} />
      <SheetList
        data={options}
        keyExtractor={(option) => ('id' in option ? option.id : String(option.quoteSourceId))}
        renderItem={({ item }) => (
          <AssetListRow
            asset={item}
            disabled={createAsset.isPending}
            onPress={() => selectOption(item)}
          />
        )}
        onEndReached={() => assets.hasNextPage && !assets.isFetching && assets.fetchNextPage()}
        ListEmptyComponent={
          <QueryState query={assets}>
            {() =>
              listings.isLoading ? (
                <LoadingState />
              ) : (
                <Text variant="description">
                  {t(query ? 'assetPicker.noResults' : 'assetPicker.empty')}
                </Text>
              )
            }
          </QueryState>
        }
        ListFooterComponent={
          request.isLimitedToOwnAssets ? null : (
            <ListRow
              icon="plus"
              label={t('assetPicker.create')}
              onPress={() => closeSheet({ searchText: searchText.trim() })}
            />
          )
        }
      />
    </SheetFrame>
  );
}
