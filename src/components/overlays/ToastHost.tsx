import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, durationsMs, radii, shadows, sizes, spacing, tones } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { dismissToast, useToastStore } from './toast';

const toastKinds = {
  success: { icon: 'check-circle', backgroundColor: colors.surfaceInverse, durationMs: 2500 },
  info: { icon: 'information', backgroundColor: colors.surfaceInverse, durationMs: 4000 },
  error: { icon: 'alert-circle', backgroundColor: tones.negative.text, durationMs: 6000 },
} as const;

/** Renders the message of `showToast`. Mounted once, in the root layout. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(dismissToast, toastKinds[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { icon, backgroundColor } = toastKinds[toast.kind];
  const content = (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Animated.View
        accessible
        role="status"
        entering={FadeInUp.duration(durationsMs.fade)}
        style={[styles.toast, { backgroundColor }]}
      >
        <Icon name={icon} size={20} tone="inverse" />
        <Text variant="bodyMedium" tone="inverse" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
  // On iOS a form sheet covers the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
