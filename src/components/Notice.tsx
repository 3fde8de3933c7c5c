import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tones, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const noticeKinds = {
  info: { tone: 'accent', icon: 'information-outline' },
  success: { tone: 'positive', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  error: { tone: 'negative', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  /** `warning` means that the user needs to act. */
  kind?: keyof typeof noticeKinds;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Notice({
  kind = 'info',
  title,
  message,
  icon,
  action,
  children,
}: NoticeProps): ReactElement {
  const { tone, icon: defaultIcon } = noticeKinds[kind];
  return (
    <Card tone={tone} style={[styles.card, { borderColor: `${tones[tone].fill}33` }]}>
      <Row align="flex-start">
        <Icon name={icon ?? defaultIcon} size={20} tone={tone} />
        <Column fill gap="sm">
          <Column accessible gap="xxs" role={kind === 'error' ? 'alert' : undefined}>
            {title ? (
              <Text variant="bodyStrong" tone={tone}>
                {title}
              </Text>
            ) : null}
            <Text variant="description" tone="primary">
              {message}
            </Text>
          </Column>
          {children}
          {action && <Button {...action} variant="secondary" size="small" style={styles.action} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderWidth: 1, boxShadow: 'none' },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
