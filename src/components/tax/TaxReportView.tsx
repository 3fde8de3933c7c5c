import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useTaxYears } from '@/api/taxReports';
import { ChipTrack, QueryState, ScreenScroll } from '@/components';
import { useTranslation } from '@/i18n';

import { useReportParams } from './navigation';
import { YearReport } from './summary/YearReport';

interface TaxReportViewProps {
  /** Selects that portfolio's whole tax scope. When absent, the portfolios included in tax. */
  portfolioId?: string;
  header?: ReactNode;
}

/** The content of a `ScreenFrame`: the year selector and the report of the route's `year`. */
export function TaxReportView({ portfolioId, header }: TaxReportViewProps): ReactElement {
  const { t } = useTranslation('tax');
  const query = useTaxYears(portfolioId);
  const params = useReportParams();

  return (
    <ScreenScroll>
      {header}
      <QueryState query={query}>
        {({ years, defaultYear }) => {
          const year = years.find((value) => value === params.year) ?? defaultYear;
          return (
            <>
              <ChipTrack
                label={t('report.year')}
                options={years.map((value) => ({ value, label: String(value) }))}
                value={year}
                onChange={(value) => router.setParams({ year: value })}
              />
              {/* The key collapses every card when the year changes. */}
              <YearReport key={year} scope={{ year, portfolioId }} />
            </>
          );
        }}
      </QueryState>
    </ScreenScroll>
  );
}
