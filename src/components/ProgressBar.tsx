import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: ProgressBarProps): ReactElement {
  const percentage = fraction > 0 ? Math.min(fraction, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.full },
});
