import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, spacing, type Tone } from '@/theme';

import { Chevron, IconBadge, type IconName } from './Icon';
import { Column } from './Layout';
import { SwitchIndicator } from './Switch';
import { Text } from './Text';
import { Toggle, type BooleanControlProps } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** The icon's tone. */
  tone?: Tone;
  /** Shown instead of `icon`, such as an `AssetMonogram`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  tone,
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconBadge name={icon} tone={isDestructive ? 'negative' : tone} /> : leading}
      <Column fill gap="xxs">
        <Text variant="bodyMedium" tone={isDestructive ? 'negative' : 'primary'}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Read-only content at the right, such as an `Amount` or a `Pill`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Pass false for an action that takes effect at once. */
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron = true,
  isSelected,
  disabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text variant="description" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {hasChevron && <Chevron />}
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...contentProps
}: RowContentProps & BooleanControlProps): ReactElement {
  return (
    <Toggle
      role="switch"
      label={contentProps.label}
      accessibilityHint={contentProps.description}
      value={value}
      onChange={onChange}
      disabled={disabled}
      // The description explains why the switch is disabled, so it keeps its contrast.
      disabledStyle={styles.opaque}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View style={disabled && styles.disabled}>
        <SwitchIndicator value={value} />
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  value: { maxWidth: '42%' },
  opaque: { opacity: 1 },
  disabled: { opacity: opacities.disabled },
});
