import { type ReactElement, type ReactNode, useState } from 'react';

import { useTaxYears } from '@/api/taxReports';
import { ChipTrack, QueryState, ScreenScroll } from '@/components';
import { useTranslation } from '@/i18n';

import { YearReport } from './summary/YearReport';

interface TaxReportViewProps {
  /** Selects that portfolio's whole tax scope. When absent, the portfolios included in tax. */
  portfolioId?: string;
  header?: ReactNode;
  /** Pass with `onYearChange` to control the selected year. */
  year?: number;
  onYearChange?: (year: number) => void;
}

/** The content of a `ScreenFrame`: the year selector and that year's report. */
export function TaxReportView({
  portfolioId,
  header,
  year: controlledYear,
  onYearChange,
}: TaxReportViewProps): ReactElement {
  const { t } = useTranslation('tax');
  const query = useTaxYears(portfolioId);
  const [localYear, setLocalYear] = useState<number>();
  const requestedYear = controlledYear ?? localYear;

  return (
    <ScreenScroll>
      {header}
      <QueryState query={query}>
        {({ years, defaultYear }) => {
          const year = years.find((value) => value === requestedYear) ?? defaultYear;
          return (
            <>
              <ChipTrack
                label={t('report.year')}
                options={years.map((value) => ({ value, label: String(value) }))}
                value={year}
                onChange={onYearChange ?? setLocalYear}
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
