import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTextColor, tones, type TextTone, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone | 'outline';
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'secondary' }: IconProps): ReactElement {
  const color = tone === 'outline' ? colors.outline : getTextColor(tone);
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-right" size={20} tone="outline" />;
}

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBadge({ name, size = 36, tone = 'accent' }: IconBadgeProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
