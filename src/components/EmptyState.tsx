import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Names the action that fills the screen. */
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Column align="center" gap="sm">
        <IconBadge name={icon} tone={tone} size={64} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="description" align="center">
          {message}
        </Text>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="xs">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  title: { marginTop: spacing.sm },
});
