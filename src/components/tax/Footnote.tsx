import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

/** A caption between cards, aligned with the section titles. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.sm },
});
