import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, tones, type Tone } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

const symbolPaths = {
  line: 'M1 6h12',
  dashes: 'M1 6h4M9 6h4',
  up: 'M7 2.5l4 7H3Z',
  down: 'M7 9.5l4-7H3Z',
};

interface LegendItem {
  label: string;
  tone: Tone;
  symbol: keyof typeof symbolPaths;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, tone, symbol }) => (
        <Row key={label} gap="xs">
          <Svg width={14} height={12}>
            <Path
              d={symbolPaths[symbol]}
              fill={tones[tone].fill}
              stroke={tones[tone].fill}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
