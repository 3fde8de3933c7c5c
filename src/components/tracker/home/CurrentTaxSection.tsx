import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTaxReport, useTaxYears } from '@/api/taxReports';
import {
  Amount,
  Card,
  Chevron,
  Column,
  Divider,
  LabelValue,
  Pill,
  PillRow,
  QueryState,
  Row,
  SectionTitle,
  Text,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

/** This year's estimated tax. */
export function CurrentTaxSection(): ReactElement | null {
  const { t } = useTranslation('tracker');
  const taxYears = useTaxYears(undefined);
  const year = taxYears.data?.currentYear;
  if (year === undefined) return taxYears.isError ? <QueryState query={taxYears} isInline /> : null;
  return (
    <>
      <SectionTitle title={t('home.taxTitle', { year })} />
      <TaxEstimateCard year={year} />
    </>
  );
}

function TaxEstimateCard({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('tracker');
  const { formatPercent } = useFormat();
  const query = useTaxReport({ year });
  const report = query.data;
  if (!report) return <QueryState query={query} isInline />;

  const { currentBand, isIncomplete } = report;
  return (
    <Card onPress={() => router.navigate({ pathname: '/tax', params: { year } })}>
      <Row gap="sm">
        <Column fill gap="none">
          <Text variant="label">{t('home.estimatedTax')}</Text>
          <Amount value={report.estimatedTaxEur} kind="estimate" tone="tax" variant="figureLarge" />
        </Column>
        <Chevron />
      </Row>
      {(currentBand !== null || isIncomplete) && (
        <PillRow>
          {currentBand && (
            <Pill tone="tax" label={t('home.taxBand', { rate: formatPercent(currentBand.rate) })} />
          )}
          {isIncomplete && (
            <Pill tone="warning" icon="alert-outline" label={t('home.taxIncomplete')} />
          )}
        </PillRow>
      )}
      <Divider />
      <LabelValue label={t('home.savingsBase')}>
        <Amount value={report.savingsBaseEur} />
      </LabelValue>
    </Card>
  );
}
