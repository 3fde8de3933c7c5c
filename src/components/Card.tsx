import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing, tones, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  /** Tints the card; white when absent. */
  tone?: Tone;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ tone, onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    tone && { backgroundColor: tones[tone].tint, boxShadow: shadows.tile },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
