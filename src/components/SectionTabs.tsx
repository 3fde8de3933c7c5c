import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { ChoiceTrack, type ChoiceGroupProps, type ChoiceItemProps } from './ChoiceTrack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between the sections of one screen. Meant for the `toolbar` of a `ScreenFrame`. */
export function SectionTabs<const Value extends string>(
  props: ChoiceGroupProps<Value>,
): ReactElement {
  return (
    <ChoiceTrack
      {...props}
      role="tablist"
      renderItem={(item) => <SectionTab {...item} />}
      style={styles.track}
    />
  );
}

function SectionTab({ label, isSelected, onPress }: ChoiceItemProps): ReactElement {
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Text variant="labelStrong" tone={isSelected ? 'primary' : 'secondary'}>
        {label}
      </Text>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

const TAB_PADDING = spacing.sm;

const styles = StyleSheet.create({
  track: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.inputBorder,
  },
  tab: { justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: TAB_PADDING,
    right: TAB_PADDING,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
