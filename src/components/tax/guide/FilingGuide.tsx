import { type ReactElement, useState } from 'react';

import type { FilingGuideResponse } from '@/api/generated';
import { useFilingGuide } from '@/api/taxReports';
import { ChipTrack, type Choice, Notice, QueryState, ScreenScroll } from '@/components';
import { describeFormYear } from '@/report/formSections';
import { type ReportLocale, useReportLocale } from '@/report/reportLocale';
import { describeCoverage } from '@/report/reportText';

import { Footnote } from '../Footnote';
import { ReportFrame } from '../ReportFrame';
import type { ReportProps } from '../ReportLoader';
import { ReportNotices } from '../ReportNotices';
import { FilingGuideList, type GuideFilter } from './FilingGuideList';
import { useValueCopier } from './useValueCopier';

function listFilters(guide: FilingGuideResponse, { t }: ReportLocale): Choice<GuideFilter>[] {
  const filters: Choice<GuideFilter>[] = [
    { value: 'all', label: t('guide.all') },
    { value: 'income', label: t('guide.income') },
    ...guide.sections.map(({ section }) => ({
      value: section,
      label: t(`guide.sections.${section}`),
    })),
    { value: 'closing', label: t('guide.closing') },
  ];
  return filters.filter(({ value }) => value !== 'income' || guide.incomeValues.length > 0);
}

/** The Modelo 100 sections in the order of the form. */
export function FilingGuide({ report, scope }: ReportProps): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  const query = useFilingGuide(scope);
  const copier = useValueCopier(report.isIncomplete);
  const [filter, setFilter] = useState<GuideFilter>('all');
  const guide = query.data;

  if (!guide) {
    return (
      <ReportFrame title={t('guide.title')} report={report}>
        <ScreenScroll>
          <QueryState query={query} />
        </ScreenScroll>
      </ReportFrame>
    );
  }
  const header = (
    <>
      <QueryState query={query} />
      <Footnote text={describeCoverage(report, locale)} />
      <Notice
        icon="content-copy"
        message={`${t('guide.help')} ${describeFormYear(guide, locale)}`}
      />
      <ReportNotices report={report} scope={scope} severity="provisional" />
    </>
  );
  return (
    <ReportFrame
      title={t('guide.title')}
      report={report}
      toolbar={
        <ChipTrack
          label={t('guide.parts')}
          options={listFilters(guide, locale)}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      {/* The key resets the scroll offset when the filter changes. */}
      <FilingGuideList
        key={filter}
        guide={guide}
        report={report}
        scope={scope}
        filter={filter}
        copier={copier}
        header={header}
      />
    </ReportFrame>
  );
}
