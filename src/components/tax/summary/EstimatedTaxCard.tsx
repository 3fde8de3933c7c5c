import type { ReactElement } from 'react';

import type { TaxBandResponse, TaxReportResponse } from '@/api/generated';
import { Amount, Column, ExpandableCard, Pill, Row, Text } from '@/components';
import { isNonZero } from '@/report/amounts';
import { useReportLocale } from '@/report/reportLocale';
import { describeBandRange } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { BandBar } from './BandBar';
import { BandPosition } from './BandPosition';

export function EstimatedTaxCard({ report }: { report: TaxReportResponse }): ReactElement {
  const { t } = useReportLocale();
  const { year, isIncomplete, isProvisional, estimatedTaxEur, bands } = report;
  return (
    <ExpandableCard
      testID="estimated-tax"
      summary={
        <Column gap="xxs">
          <Row wrap gap="sm">
            <Text variant="label">
              {t(isIncomplete ? 'report.partialTax' : 'report.estimatedTax', { year })}
            </Text>
            {isIncomplete && <Pill tone="negative" label={t('status.incomplete')} />}
            {!isIncomplete && isProvisional && (
              <Pill tone="warning" label={t('status.provisional')} />
            )}
          </Row>
          <Amount
            value={estimatedTaxEur}
            kind="estimate"
            tone={isIncomplete ? 'secondary' : 'tax'}
            variant="figureLarge"
          />
        </Column>
      }
      summaryFooter={
        <Column>
          <BandBar report={report} />
          <BandPosition summary={report} />
        </Column>
      }
    >
      {bands
        .filter(({ baseEur }) => isNonZero(baseEur))
        .map((band) => (
          <BandLine key={band.lowerEur} band={band} />
        ))}
      <AmountLine label={t('figures.estimatedTax')} value={estimatedTaxEur} kind="tax" isTotal />
      <Text variant="caption">{t('report.bandsHelp')}</Text>
    </ExpandableCard>
  );
}

function BandLine({ band }: { band: TaxBandResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  return (
    <AmountLine
      label={t('report.bandLine', {
        rate: format.formatPercent(band.rate),
        base: format.formatMoney(band.baseEur),
      })}
      hint={describeBandRange(band, locale)}
      value={band.taxEur}
    />
  );
}
