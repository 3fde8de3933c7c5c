import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  count?: number;
  action?: ButtonAction & { icon?: IconName };
}

export function SectionTitle({ title, count, action }: SectionTitleProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Row fill gap="sm" align="baseline">
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {count !== undefined && <Text tone="secondary">{count}</Text>}
      </Row>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={18} tone="accent" />}
          <Text variant="labelStrong" tone="accent" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  text: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    maxWidth: '50%',
  },
});
