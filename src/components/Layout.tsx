import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, spacing, type Spacing } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
