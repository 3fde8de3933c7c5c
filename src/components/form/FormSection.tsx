import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useIsCompact } from '@/theme';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** A card of related fields. */
export function FormSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.section}>
      {title ? (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

/** Two short fields side by side; stacked on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useIsCompact();
  if (isCompact) return <>{children}</>;
  return (
    <Row align="flex-start">
      {Children.map(children, (field) => field && <Column fill>{field}</Column>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
});
