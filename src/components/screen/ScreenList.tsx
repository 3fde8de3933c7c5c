import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Column } from '../Layout';
import { useScreenContext } from './ScreenContext';

/** The part of a TanStack infinite query result that loads further pages. */
interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface ScreenListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'getItemType' | 'extraData' | 'testID'
> {
  keyExtractor: (item: Item, index: number) => string;
  /** Scrolls with the rows, above them, with 12 points between its children. */
  header?: ReactNode;
  /** Scrolls with the rows, below them. */
  footer?: ReactNode;
  /** Shown when `data` is an empty array, and not while it is undefined. */
  empty?: ReactNode;
  pagination?: Pagination;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualised content of a `ScreenFrame`. Rows are recycled, so they must hold no state. */
export function ScreenList<Item>({
  header,
  footer,
  empty,
  pagination,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { t } = useTranslation('ui');
  const { leadingContent, scrollProps, contentPadding } = useScreenContext();

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetching) pagination.fetchNextPage();
  }

  return (
    <FlashList
      {...scrollProps}
      {...listProps}
      contentContainerStyle={contentPadding}
      // When enabled, the list follows its first visible row after a change of sort order.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Column>
          {leadingContent}
          {header}
          {listProps.data?.length === 0 && empty}
          {/* Adds the column's gap before the first row, unless the header is empty. */}
          <View />
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {pagination?.hasNextPage && (
            <Button
              label={t('actions.loadMore')}
              variant="text"
              isLoading={pagination.isFetchingNextPage}
              onPress={loadNextPage}
            />
          )}
          {footer}
        </Column>
      }
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: 6 },
  footer: { marginTop: spacing.md },
});
