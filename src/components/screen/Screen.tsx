import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useScreenContext } from './ScreenContext';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenScrollProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling content of a `ScreenFrame`, with 12 points between its children. */
export function ScreenScroll({ ref, children }: ScreenScrollProps): ReactElement {
  const { leadingContent, scrollProps, contentPadding } = useScreenContext();
  return (
    <ScrollView ref={ref} {...scrollProps} contentContainerStyle={[styles.content, contentPadding]}>
      {leadingContent}
      {children}
    </ScrollView>
  );
}

export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenScroll>{children}</ScreenScroll>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
