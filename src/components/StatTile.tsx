import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing, useIsCompact, type Tone } from '@/theme';

import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** What the tile lies on. */
  background?: 'card' | 'screen';
  onPress?: () => void;
  /** A figure, normally in the `figureMedium` variant. */
  children: ReactNode;
}

export function StatTile({
  label,
  icon,
  tone,
  background = 'card',
  onPress,
  children,
}: StatTileProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card onPress={onPress} style={[styles.tile, styles[background]]}>
      <Row gap="sm">
        {icon && !isCompact && <IconBadge name={icon} tone={tone} size={32} />}
        <Text variant="captionMedium" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Column gap="none">{children}</Column>
    </Card>
  );
}

/** Lays out `StatTile`s in two columns. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="sm" align="stretch">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: spacing.sm },
  card: {
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
    boxShadow: 'none',
  },
  screen: { padding: 14, backgroundColor: colors.surfaceTranslucent, boxShadow: shadows.tile },
  label: { flex: 1 },
});
