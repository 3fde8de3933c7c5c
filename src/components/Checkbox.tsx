import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Toggle, type BooleanControlProps } from './Toggle';

interface CheckboxProps extends BooleanControlProps {
  /** Shown beside the box as part of the same target. */
  children?: ReactNode;
}

export function Checkbox({ children, ...props }: CheckboxProps): ReactElement {
  return (
    <Toggle {...props} role="checkbox" style={styles.target}>
      <View style={[styles.box, props.value && styles.checkedBox]}>
        {props.value && <Icon name="check-bold" size={16} tone="inverse" />}
      </View>
      {children !== undefined && (
        <Column fill gap="xs">
          {children}
        </Column>
      )}
    </Toggle>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
