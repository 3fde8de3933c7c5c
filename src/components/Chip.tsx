import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { ChoiceTrack, type ChoiceGroupProps } from './ChoiceTrack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` opens something, and `radio` is one of a group. */
  role?: 'button' | 'radio';
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'inverse' : 'accent';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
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

/** One choice among any number, such as years or filters. */
export function ChipTrack<const Value extends string | number | null>(
  props: ChoiceGroupProps<Value>,
): ReactElement {
  return (
    <ChoiceTrack
      {...props}
      role="radiogroup"
      renderItem={(item) => <Chip {...item} role="radio" />}
      style={styles.track}
    />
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
  track: { gap: 6 },
});
