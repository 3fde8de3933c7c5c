import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Column, Divider } from './Layout';
import { Text } from './Text';

/** One card of rows with dividers between them, under an optional small heading. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="labelStrong" tone="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.md,
    marginLeft: spacing.sm,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  group: { gap: 0, paddingVertical: spacing.xs },
});
