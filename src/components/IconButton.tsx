import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, type TextTone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = 'accent',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} tone={variant === 'primary' ? 'inverse' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surfaceTranslucent, boxShadow: shadows.tile },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.card },
  plain: {},
});
