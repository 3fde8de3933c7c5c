import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { tones, type Tone } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

const symbolPaths = {
  line: 'M1 6h12',
  dashes: 'M1 6h4M9 6h4',
  up: 'M7 2.5l4 7H3Z',
  down: 'M7 9.5l4-7H3Z',
};

export interface LegendItem {
  label: string;
  tone: Tone;
  symbol: keyof typeof symbolPaths;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row wrap>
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
    </Row>
  );
}
