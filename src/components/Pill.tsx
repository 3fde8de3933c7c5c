import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short read-only fact or status. Use `Chip` for something that can be pressed. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionMedium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="xs">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
