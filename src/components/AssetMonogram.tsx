import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryPalettes, tones, type Category } from '@/theme';

import { Text } from './Text';

interface AssetMonogramProps {
  name: string;
  /** Selects the colour; slate when absent. */
  type?: Category | null;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', second = ''] = name.replace(/[\s.,&'()-]/g, '');
  return first.toUpperCase() + second.toLowerCase();
}

export function AssetMonogram({ name, type, size = 44 }: AssetMonogramProps): ReactElement {
  const palette = type ? categoryPalettes[type] : tones.accent;
  const shape = { width: size, height: size, borderRadius: size * 0.35 };
  return (
    <View aria-hidden style={[styles.monogram, shape, { backgroundColor: palette.tint }]}>
      <Text
        variant={size < 40 ? 'labelStrong' : 'subheading'}
        allowFontScaling={false}
        style={{ color: palette.text }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center' },
});
