import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, playHaptic, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Touchable } from './Touchable';

interface ExpandableCardProps {
  /** Always visible and part of the toggle button, so it must hold no other control. */
  summary: ReactNode;
  /** Part of the toggle button, below the summary and its chevron at the card's full width. */
  summaryFooter?: ReactNode;
  /** Pass with `onToggle` in a virtualised list, where recycled rows would share local state. */
  isExpanded?: boolean;
  onToggle?: () => void;
  testID?: string;
  children: ReactNode;
}

export function ExpandableCard({
  summary,
  summaryFooter,
  isExpanded,
  onToggle,
  testID,
  children,
}: ExpandableCardProps): ReactElement {
  const [isLocallyExpanded, setIsLocallyExpanded] = useState(false);
  const isOpen = isExpanded ?? isLocallyExpanded;
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isOpen ? '180deg' : '0deg', { duration: durationsMs.expand }) },
    ],
  }));

  function toggleDetails(): void {
    playHaptic('selection');
    setIsLocallyExpanded(!isOpen);
    onToggle?.();
  }

  return (
    <Card style={styles.card} testID={testID}>
      <Touchable aria-expanded={isOpen} onPress={toggleDetails} style={styles.summary}>
        <Row gap="sm" align="flex-start">
          <Column fill gap="sm">
            {summary}
          </Column>
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" tone="outline" />
          </Animated.View>
        </Row>
        {summaryFooter}
      </Touchable>
      {isOpen && (
        <Column style={styles.details}>
          <Divider />
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: spacing.sm, padding: spacing.lg },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
