import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, screenGradient, sizes, spacing } from '@/theme';

import { Column } from '../Layout';
import { ScreenContext } from './ScreenContext';
import { LargeHeader, NavigationHeader, type HeaderProps } from './ScreenHeaders';
import { StatusBanner } from './StatusBanner';

/**
 * `tab`: a large title that scrolls, and room for the tab bar. `sub`: a fixed header with a back
 * button. `form`: the same with a close button. `plain`: no header and no banner.
 */
type ScreenKind = 'tab' | 'sub' | 'form' | 'plain';

export interface ScreenFrameProps extends HeaderProps {
  kind?: ScreenKind;
  /** Replaces the title row of a `tab` screen. */
  customHeader?: ReactNode;
  /** Pinned below the header of a `sub` screen. */
  toolbar?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

const HEADER_FADE_DISTANCE = 24;

const sharedScrollProps = {
  scrollEventThrottle: 32,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  showsVerticalScrollIndicator: false,
} as const;

export function ScreenFrame({
  kind = 'sub',
  customHeader,
  toolbar,
  footer,
  onBack,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, scrollOffset.get() / HEADER_FADE_DISTANCE)),
  }));
  const hasFixedHeader = kind === 'sub' || kind === 'form';
  const bottomInset =
    insets.bottom + (kind === 'tab' ? sizes.tabBarHeight + sizes.tabBarOffset : 0);

  const context = {
    leadingContent: kind !== 'plain' && (
      <>
        {kind === 'tab' && (customHeader ?? <LargeHeader {...headerProps} />)}
        <StatusBanner />
      </>
    ),
    contentPadding: {
      paddingTop: hasFixedHeader ? spacing.md : insets.top + spacing.lg,
      paddingBottom: (footer ? 0 : bottomInset) + spacing.xxl,
      paddingHorizontal: sizes.screenMargin,
    },
    scrollProps: {
      ...sharedScrollProps,
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        scrollOffset.set(event.nativeEvent.contentOffset.y),
    },
  };

  return (
    <LinearGradient {...screenGradient} style={styles.fill}>
      {/* The keyboard covers the bottom inset, so that inset is not added to the keyboard's height. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.fill}
      >
        {hasFixedHeader && (
          <>
            <NavigationHeader
              {...headerProps}
              backAction={kind === 'form' ? 'close' : 'back'}
              onBack={onBack}
            />
            {toolbar ? <Column style={styles.toolbar}>{toolbar}</Column> : null}
            <Animated.View style={[styles.headerBorder, fadeStyle]} />
          </>
        )}
        <ScreenContext value={context}>{children}</ScreenContext>
        {footer ? (
          <Column gap="sm" style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
      {!hasFixedHeader && (
        <Animated.View style={[styles.statusBarBackground, { height: insets.top }, fadeStyle]} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: sizes.screenMargin },
  headerBorder: {
    marginTop: -StyleSheet.hairlineWidth,
    height: StyleSheet.hairlineWidth,
    opacity: 0,
    backgroundColor: colors.inputBorder,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});
