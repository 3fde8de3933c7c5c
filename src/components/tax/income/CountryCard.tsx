import type { ReactElement } from 'react';

import type { CountryIncomeResponse } from '@/api/generated';
import { ExpandableCard, LabelValue, Percent } from '@/components';
import { useReportLocale } from '@/report/reportLocale';
import { getCountryName } from '@/report/reportText';

import { AmountLine } from '../AmountLine';

export function CountryCard({ income }: { income: CountryIncomeResponse }): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  return (
    <ExpandableCard
      summary={
        <AmountLine
          label={getCountryName(income.country, locale)}
          value={income.grossEur}
          isTotal
        />
      }
    >
      <AmountLine label={t('figures.spanishWithholding')} value={income.spanishWithholdingEur} />
      {income.treatyRate !== null && (
        <>
          <AmountLine
            label={t('figures.foreignWithholding')}
            value={income.foreignWithholdingEur}
          />
          <LabelValue
            label={t('figures.treatyRate')}
            hint={income.isTreatyRateAssumed ? t('income.assumed') : undefined}
          >
            <Percent value={income.treatyRate} variant="bodyMedium" />
          </LabelValue>
          <AmountLine label={t('figures.uncredited')} value={income.uncreditedEur} isOptional />
          <AmountLine
            label={t('figures.foreignTaxCredit')}
            value={income.creditEur}
            kind="estimate"
            isTotal
          />
        </>
      )}
    </ExpandableCard>
  );
}
