import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The virtualised list of a full-size `SheetFrame`, clear of the keyboard and the home bar. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...props}
    />
  );
}
