import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components';
import { colors, radii, spacing } from '@/theme';

/** A titled inset for the supporting lines of a card. */
export function DetailGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.group}>
      <Text role="heading" variant="labelStrong" tone="secondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
});
