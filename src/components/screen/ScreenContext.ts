import { createContext, use, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScreenContextValue {
  /** The title and banners that scroll with the content. */
  leadingContent: ReactNode;
  scrollProps: Pick<
    ScrollViewProps,
    | 'onScroll'
    | 'scrollEventThrottle'
    | 'keyboardShouldPersistTaps'
    | 'keyboardDismissMode'
    | 'showsVerticalScrollIndicator'
  >;
  contentPadding: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
}

export const ScreenContext = createContext<ScreenContextValue | null>(null);

export function useScreenContext(): ScreenContextValue {
  const context = use(ScreenContext);
  if (!context)
    throw new Error('ScreenScroll and ScreenList must be rendered inside a ScreenFrame.');
  return context;
}
