import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Icon } from './Icon';

interface HorizontalScrollProps {
  ref: Ref<ScrollView>;
  children: ReactNode;
}

/** Extends to the screen's edges, and shows a chevron while content lies beyond the right one. */
export function HorizontalScroll({ ref, children }: HorizontalScrollProps): ReactElement {
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenContent = contentWidth - viewportWidth - scrollOffset > sizes.screenMargin;

  return (
    <View style={styles.container}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasHiddenContent && (
        <View style={styles.indicator} testID="overflow-indicator">
          <Icon name="chevron-right" size={18} tone="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: -sizes.screenMargin },
  content: { flexGrow: 1 },
  indicator: {
    position: 'absolute',
    right: 0,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
