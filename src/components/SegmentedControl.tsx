import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, durationsMs, playHaptic, radii, shadows, spacing } from '@/theme';

import type { ChoiceGroupProps } from './ChoiceTrack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to five short labels. Use `ChipTrack` for more or longer ones. */
export function SegmentedControl<const Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectSegment(segmentValue: Value): void {
    if (segmentValue === value) return;
    playHaptic('selection');
    onChange(segmentValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {selectedIndex >= 0 && (
        <SelectionIndicator index={selectedIndex} segmentCount={options.length} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => selectSegment(option.value)}
          style={styles.segment}
        >
          <Text
            variant={index === selectedIndex ? 'labelStrong' : 'label'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function SelectionIndicator({
  index,
  segmentCount,
}: {
  index: number;
  segmentCount: number;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.indicatorSlot,
        {
          width: `${100 / segmentCount}%`,
          left: `${(100 * index) / segmentCount}%`,
          transitionProperty: 'left',
          transitionDuration: isMotionReduced ? 0 : durationsMs.slide,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    >
      <View style={styles.indicator} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.track },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicator: {
    flex: 1,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
