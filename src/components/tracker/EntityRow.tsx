import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components';
import { useIsCompact } from '@/theme';

interface EntityRowProps {
  /** Decoration. It is omitted on a narrow screen, where the title needs its width. */
  leading?: ReactNode;
  title: string;
  subtitle: string;
  /** The figures at the right. */
  children?: ReactNode;
}

/** The first line of a card for a portfolio, holding, lot or payment. */
export function EntityRow({ leading, title, subtitle, children }: EntityRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row>
      {!isCompact && leading}
      <Column fill gap="xxs">
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </Column>
      <Column gap="xxs" align="flex-end" style={styles.figures}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '50%' },
});
