import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTextColor, radii, sizes, spacing, tones, type TextTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const buttonVariants = {
  primary: { tone: 'inverse', surface: { backgroundColor: colors.accent } },
  secondary: {
    tone: 'accent',
    surface: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
  },
  destructive: { tone: 'inverse', surface: { backgroundColor: tones.negative.text } },
  text: { tone: 'accent', surface: {} },
  destructiveText: { tone: 'negative', surface: {} },
} satisfies Record<string, { tone: TextTone; surface: ViewStyle }>;

export type ButtonVariant = keyof typeof buttonVariants;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { tone, surface } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], surface, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getTextColor(tone)} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 18 : 20} tone={tone} />}
      <Text
        variant={size === 'small' ? 'labelStrong' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
