import { useMemo, useState, type ReactElement } from 'react';

import type { AssetOverviewResponse, PriceChartResponse } from '@/api/generated';
import { usePrices } from '@/api/marketData';
import { Card, Column, getPercentTone, Price, Row, Text } from '@/components';
import { ChartLegend, getTimestamp, LineChart, type LineChartData } from '@/components/charts';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ChangeLine } from '../ChangeLine';
import { DEFAULT_CHART_RANGE, RangeChart } from '../RangeChart';
import { useDayCaption } from '../useDayCaption';

/** The screen's header may cut a longer name, so the card repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 24;

const markersByTradeType = {
  buy: { direction: 'up', tone: 'info' },
  sell: { direction: 'down', tone: 'warning' },
} as const;

function buildChartData({ points, trades, changeRate }: PriceChartResponse): LineChartData {
  return {
    series: {
      points: points.map(({ date, close }) => ({ x: getTimestamp(date), y: Number(close) })),
      tone: getPercentTone(changeRate),
    },
    markers: trades.map(({ date, type, unitPrice }) => ({
      x: getTimestamp(date),
      y: Number(unitPrice),
      ...markersByTradeType[type],
    })),
  };
}

/** The latest price, or the one under the finger, above the price chart. */
export function PriceCard({ overview }: { overview: AssetOverviewResponse }): ReactElement {
  const { t } = useTranslation('tracker');
  const { asset, price, dayChangeRate } = overview;
  const [range, setRange] = useState(DEFAULT_CHART_RANGE);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const prices = usePrices(asset.id, range);
  const point = selectedIndex === null ? undefined : prices.data?.points[selectedIndex];
  const shownPrice = point
    ? { date: point.date, value: point.close, currency: prices.data?.currency }
    : price;
  const dayCaption = useDayCaption(shownPrice?.date);

  return (
    <Card>
      {asset.name.length > MAX_HEADER_NAME_LENGTH && <Text variant="label">{asset.name}</Text>}
      <Column accessible gap="none">
        <Price value={shownPrice?.value} currency={shownPrice?.currency} variant="figureLarge" />
        <ChangeLine
          rate={point ? null : dayChangeRate}
          caption={shownPrice ? dayCaption : t('price.missing')}
        />
      </Column>
      {price && (
        <RangeChart query={prices} range={range} onRangeChange={setRange}>
          {(chart, dataRange) => (
            <PriceChart
              chart={chart}
              rangeCaption={price.isStale ? null : t(`ranges.long.${dataRange}`)}
              selectedIndex={point ? selectedIndex : null}
              onSelect={setSelectedIndex}
            />
          )}
        </RangeChart>
      )}
    </Card>
  );
}

interface PriceChartProps {
  chart: PriceChartResponse;
  /** Null hides the change over the range, which a stale price would misstate. */
  rangeCaption: string | null;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

function PriceChart({ chart, rangeCaption, ...selectionProps }: PriceChartProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatDate, formatPrice } = useFormat();
  const data = useMemo(() => buildChartData(chart), [chart]);
  if (chart.points.length < 2) return <Text variant="description">{t('price.noHistory')}</Text>;

  const tradeTypes = [...new Set(chart.trades.map(({ type }) => type))].sort();
  return (
    <>
      <LineChart
        {...selectionProps}
        label={t('price.chartLabel')}
        data={data}
        formatX={formatDate}
        formatY={(value) =>
          formatPrice(value, {
            currency: chart.currency,
            minimumFractionDigits: Number.isInteger(value) ? 0 : 2,
          })
        }
      />
      <Row wrap gap="sm" justify="space-between">
        {chart.changeRate !== null && rangeCaption !== null && (
          <ChangeLine rate={chart.changeRate} caption={rangeCaption} />
        )}
        <ChartLegend
          items={tradeTypes.map((type) => ({
            label: t(`price.trades.${type}`),
            tone: markersByTradeType[type].tone,
            symbol: markersByTradeType[type].direction,
          }))}
        />
      </Row>
    </>
  );
}
