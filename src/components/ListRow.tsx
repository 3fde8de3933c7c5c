import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, playHaptic, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Chevron, IconBadge, type IconName } from './Icon';
import { Column, Divider } from './Layout';
import { SwitchIndicator, type BooleanControlProps } from './Switch';
import { Text } from './Text';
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
    <Touchable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={value}
      disabled={disabled}
      // The description explains why the switch is disabled, so it keeps its contrast.
      disabledStyle={styles.opaque}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View style={disabled && styles.disabled}>
        <SwitchIndicator value={value} />
      </View>
    </Touchable>
  );
}

/** One card of rows with dividers between them, under an optional small heading. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="labelStrong" tone="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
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
  title: {
    marginTop: spacing.md,
    marginLeft: spacing.sm,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  group: { gap: 0, paddingVertical: spacing.xs },
});
