import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, durationsMs, radii } from '@/theme';

import { Toggle, type BooleanControlProps } from './Toggle';

const THUMB_TRAVEL = 18;

/** The drawing alone, for a row that is itself the switch. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const transition = {
    transitionProperty: 'all',
    transitionDuration: useReducedMotion() ? 0 : durationsMs.toggle,
  } as const;
  return (
    <Animated.View style={[styles.track, value && styles.checkedTrack, transition]}>
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, transition]} />
    </Animated.View>
  );
}

export function Switch(props: BooleanControlProps): ReactElement {
  return (
    <Toggle {...props} role="switch" style={styles.target}>
      <SwitchIndicator value={props.value} />
    </Toggle>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 46,
    height: 28,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    transform: [{ translateX: 0 }, { scale: 0.6 }],
  },
  checkedThumb: {
    backgroundColor: colors.surface,
    transform: [{ translateX: THUMB_TRAVEL }, { scale: 1 }],
  },
});
