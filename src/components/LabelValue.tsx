import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chevron } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LabelValueProps {
  label: string;
  hint?: string;
  /** Emphasises the line that ends a calculation. */
  isTotal?: boolean;
  onPress?: () => void;
  /** Text, or a figure such as an `Amount`. */
  children: ReactNode;
}

export function LabelValue({
  label,
  hint,
  isTotal,
  onPress,
  children,
}: LabelValueProps): ReactElement {
  const isText = typeof children === 'string' || typeof children === 'number';
  const content = (
    <>
      <Column fill gap="none">
        <Text variant={isTotal ? 'bodyStrong' : 'description'}>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      <View style={styles.value}>
        {isText ? (
          <Text variant={isTotal ? 'bodyStrong' : 'bodyMedium'} align="right">
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.line}>
      {content}
      <Chevron />
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { maxWidth: '60%', alignItems: 'flex-end' },
});
