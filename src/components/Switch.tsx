import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, durationsMs, playHaptic, radii } from '@/theme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

/** The drawing alone, for a row that is itself the switch. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.toggle;
  return (
    <Animated.View
      style={[
        styles.track,
        {
          backgroundColor: value ? colors.accent : colors.inputBorder,
          transitionProperty: 'backgroundColor',
          transitionDuration,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </Animated.View>
  );
}

export interface BooleanControlProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: BooleanControlProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={styles.target}
    >
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 46, height: 28, padding: 2, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.surface },
});
