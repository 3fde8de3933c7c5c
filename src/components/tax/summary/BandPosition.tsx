import type { ReactElement } from 'react';

import type { TaxSummaryResponse } from '@/api/generated';
import { Amount, Column, Percent, Row, Text } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

/** The band that applies and the distance to the next one. */
export function BandPosition({ summary }: { summary: TaxSummaryResponse }): ReactElement | null {
  const { t, format } = useReportLocale();
  const { currentBand, nextBandRate, distanceToNextBandEur } = summary;
  if (currentBand === null) return null;
  return (
    <Row align="flex-end">
      <Column gap="xxs">
        <Text variant="caption">{t('report.currentBand')}</Text>
        <Percent value={currentBand.rate} kind="tax" variant="figureSmall" />
      </Column>
      <Column fill gap="xxs" align="flex-end">
        <Text variant="caption" align="right">
          {nextBandRate === null
            ? t('report.topBand')
            : t('report.toNextBand', { rate: format.formatPercent(nextBandRate) })}
        </Text>
        {nextBandRate !== null && <Amount value={distanceToNextBandEur} variant="figureSmall" />}
      </Column>
    </Row>
  );
}
