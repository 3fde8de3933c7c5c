import type { ReactElement } from 'react';

import type { TaxBandResponse, TaxReportResponse } from '@/api/generated';
import { Column, Percent, ProgressBar, Row } from '@/components';
import { useFormat } from '@/format';

/** The top band has no upper limit, so any base inside it fills its segment. */
function getFilledFraction({ baseEur, lowerEur, upperEur }: TaxBandResponse): number {
  if (upperEur === null) return Math.sign(Number(baseEur));
  return Number(baseEur) / (Number(upperEur) - Number(lowerEur));
}

/** One segment for each band, filled as far as the savings base reaches. */
export function BandBar({ report }: { report: TaxReportResponse }): ReactElement {
  const { formatPercent } = useFormat();
  return (
    <Row gap="xs" aria-hidden>
      {report.bands.map((band) => {
        const isCurrent = band.lowerEur === report.currentBand?.lowerEur;
        return (
          <Column key={band.lowerEur} fill gap="xs">
            <ProgressBar
              label={formatPercent(band.rate)}
              fraction={getFilledFraction(band)}
              tone={report.isIncomplete ? 'neutral' : 'tax'}
            />
            <Percent
              value={band.rate}
              variant={isCurrent ? 'captionMedium' : 'caption'}
              tone={isCurrent ? 'tax' : 'secondary'}
              align="center"
            />
          </Column>
        );
      })}
    </Row>
  );
}
