import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/state/connectivity';
import { useRequestProgress } from '@/state/requestProgress';
import { colors } from '@/theme';

const CYCLE_DURATION_MS = 1200;
const BAR_WIDTH = 120;

/** An indeterminate bar under the status bar, shown while any request is slow. */
export function RequestProgress(): ReactElement | null {
  const hasSlowRequest = useRequestProgress(({ slowRequestCount }) => slowRequestCount > 0);
  const isOffline = useIsOffline();
  return hasSlowRequest && !isOffline ? <IndeterminateBar /> : null;
}

function IndeterminateBar(): ReactElement {
  const { t } = useTranslation('common');
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (width + BAR_WIDTH) - BAR_WIDTH }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('waitingForServer')}
      style={[styles.track, { top }]}
    >
      <Animated.View style={[styles.bar, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    overflow: 'hidden',
    backgroundColor: colors.accentLight,
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, height: 3, backgroundColor: colors.accentPressed },
});
