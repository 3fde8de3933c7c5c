import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors, playHaptic, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Keeps the previous chip visible beside the selected one. */
const SELECTED_CHIP_INSET = 120;

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` opens something, `checkbox` toggles a filter, `radio` is one of a group. */
  role?: 'button' | 'checkbox' | 'radio';
  trailingIcon?: IconName;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
  onLayout,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'inverse' : 'accent';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice among any number, such as years or filters. Scrolls to the screen's edges. */
export function ChipTrack<const Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  function scrollToChip(chipValue: Value, animated: boolean): void {
    const chipOffset = chipOffsets.current.get(chipValue) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, chipOffset - SELECTED_CHIP_INSET), animated });
  }

  function selectChip(chipValue: Value): void {
    if (chipValue === value) return;
    playHaptic('selection');
    scrollToChip(chipValue, true);
    onChange(chipValue);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectChip(option.value)}
            onLayout={(event) => {
              chipOffsets.current.set(option.value, event.nativeEvent.layout.x);
              if (option.value === value) scrollToChip(value, false);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 56,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  track: { flexDirection: 'row', gap: 6, paddingHorizontal: sizes.screenMargin },
});
