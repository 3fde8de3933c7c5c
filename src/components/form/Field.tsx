import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translated message, shown in place of `hint`. */
  error?: string;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="captionMedium" tone="negative">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export function getInputBoxStyle(
  isActive: boolean,
  error: string | undefined,
): StyleProp<ViewStyle> {
  return [styles.box, isActive && styles.activeBox, Boolean(error) && styles.invalidBox];
}

interface PickerInputProps extends FieldProps {
  /** The text of the current choice. */
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  isOpen?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerInput({
  value,
  placeholder,
  leading,
  icon = 'chevron-down',
  isOpen,
  disabled,
  onPress,
  ...fieldProps
}: PickerInputProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={value ? `${fieldProps.label}: ${value}` : fieldProps.label}
        aria-expanded={isOpen}
        accessibilityHint={fieldProps.error}
        disabled={disabled}
        onPress={() => onPress()}
        style={getInputBoxStyle(isOpen ?? false, fieldProps.error)}
      >
        {leading}
        <Text tone={value ? 'primary' : 'secondary'} numberOfLines={2} style={styles.pickerValue}>
          {value || placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent, boxShadow: `0px 0px 0px 3px ${tones.accent.tint}` },
  invalidBox: { borderColor: tones.negative.fill },
  pickerValue: { flex: 1, marginVertical: spacing.sm, fontSize: 16 },
});
