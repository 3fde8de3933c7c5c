import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListingSearch } from '@/api/assets';
import type { ListingResponse } from '@/api/generated';
import {
  Card,
  EmptyState,
  Notice,
  QueryState,
  ScreenFrame,
  ScreenList,
  SearchField,
  useDebouncedValue,
} from '@/components';
import { AssetListRow } from '@/components/ledger/AssetListRow';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

interface ListingSearchProps {
  title: string;
  initialText?: string;
  header?: ReactNode;
  /** Shown instead of results while the search field is empty. */
  idleContent?: ReactElement;
  filterListing?: (listing: ListingResponse) => boolean;
  disabled: boolean;
  onSelect: (listing: ListingResponse) => void;
}

/** A screen that searches the user's assets and the market by name, ticker or ISIN. */
export function ListingSearch({
  title,
  initialText = '',
  header,
  idleContent,
  filterListing = () => true,
  disabled,
  onSelect,
}: ListingSearchProps): ReactElement {
  const { t } = useTranslation('tracker');
  const [searchText, setSearchText] = useState(initialText);
  const query = useDebouncedValue(searchText.trim());
  const search = useListingSearch(query);
  const providerStatus = search.data?.providerStatus ?? 'available';

  return (
    <ScreenFrame
      title={title}
      toolbar={
        <View style={styles.searchField}>
          <SearchField
            label={t('search.placeholder')}
            value={searchText}
            onChange={setSearchText}
            autoFocus={initialText === ''}
          />
        </View>
      }
    >
      {query === '' && idleContent ? (
        idleContent
      ) : (
        <ScreenList
          data={search.data?.items.filter(filterListing)}
          keyExtractor={({ assetId, quoteSourceId }) => `${assetId}:${quoteSourceId}`}
          renderItem={({ item }) => (
            <ListingCard asset={item} disabled={disabled} onPress={() => onSelect(item)} />
          )}
          header={
            <>
              {header}
              {query !== '' && <QueryState query={search} />}
              {providerStatus !== 'available' && (
                <Notice message={t(`search.providerStatus.${providerStatus}`)} />
              )}
            </>
          }
          empty={
            <EmptyState
              icon="magnify"
              title={t('search.noResultsTitle')}
              message={t('search.noResultsMessage')}
            />
          }
        />
      )}
    </ScreenFrame>
  );
}

export function ListingCard(props: ComponentProps<typeof AssetListRow>): ReactElement {
  return (
    <Card style={styles.card}>
      <AssetListRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingBottom: spacing.sm },
  card: { paddingVertical: spacing.xxs },
});
