import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useFormat } from '@/format';
import { colors, playHaptic, spacing, tones, type Tone } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';
import { ChartScrubber } from './ChartScrubber';

interface MonthlyBar {
  /** An ISO month or a date in it. */
  month: string;
  amountEur: string;
}

interface MonthlyBarChartProps {
  /** The accessible name. */
  label: string;
  bars: readonly MonthlyBar[];
  tone: Tone;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const PLOT_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;
const BAR_GAP = 6;

export function MonthlyBarChart({
  label,
  bars,
  tone,
  selectedIndex,
  onSelect,
}: MonthlyBarChartProps): ReactElement {
  const { formatDate, formatMoney } = useFormat();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const amounts = bars.map((bar) => Number(bar.amountEur));
  const maxAmount = Math.max(...amounts);
  const selectedBar = bars[selectedIndex];

  function selectBar(index: number): void {
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  return (
    <ChartScrubber
      label={label}
      valueText={`${formatDate(selectedBar?.month, 'monthYear')}: ${formatMoney(selectedBar?.amountEur)}`}
      index={selectedIndex}
      itemCount={bars.length}
      getIndexAt={(x) => Math.min(bars.length - 1, Math.max(0, Math.floor(x / slotWidth)))}
      onSelect={selectBar}
      onWidthChange={setWidth}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        {amounts.map((amount, index) => {
          const height =
            MIN_BAR_HEIGHT +
            (amount > 0 ? (amount / maxAmount) * (PLOT_HEIGHT - MIN_BAR_HEIGHT) : 0);
          return (
            <Rect
              key={index}
              x={index * slotWidth + BAR_GAP / 2}
              y={PLOT_HEIGHT - height}
              width={Math.max(0, slotWidth - BAR_GAP)}
              height={height}
              rx={Math.min(6, height / 2)}
              fill={amount > 0 ? tones[tone].fill : colors.inputBorder}
              opacity={index === selectedIndex ? 1 : 0.4}
            />
          );
        })}
      </Svg>
      <Row gap="none" style={styles.labels}>
        {bars.map(({ month }, index) => (
          <Text
            key={month}
            variant={index === selectedIndex ? 'captionMedium' : 'caption'}
            tone={index === selectedIndex ? 'primary' : 'secondary'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {formatDate(month, 'month').charAt(0).toUpperCase()}
          </Text>
        ))}
      </Row>
    </ChartScrubber>
  );
}

const styles = StyleSheet.create({
  labels: { marginTop: spacing.sm },
  label: { flex: 1 },
});
