import type { ReactElement } from 'react';

import type { TaxReportResponse } from '@/api/generated';
import { type ReportScope, useTaxReport } from '@/api/taxReports';
import { Button, EmptyState, QueryState } from '@/components';
import { useEntryActions } from '@/components/tracker/useEntryActions';
import { useReportLocale } from '@/report/reportLocale';
import { describeCoverage } from '@/report/reportText';

import { Footnote } from '../Footnote';
import { openReportScreen } from '../navigation';
import type { ReportProps } from '../ReportLoader';
import { ReportNotices } from '../ReportNotices';
import { ExportButtons } from './ExportButtons';
import { ReportFigures } from './ReportFigures';
import { ReportFooter } from './ReportFooter';
import { DetailLinks, PlanningLinks } from './ReportLinks';
import { SalesPreview } from './SalesPreview';

function isEmptyReport(report: TaxReportResponse): boolean {
  const { isIncomplete, saleCount, paymentCount, lossesBroughtForward, carryForwards } = report;
  const lineCount = saleCount + paymentCount + lossesBroughtForward.length + carryForwards.length;
  return !isIncomplete && lineCount === 0;
}

export function YearReport({ scope }: { scope: ReportScope }): ReactElement {
  const locale = useReportLocale();
  const query = useTaxReport(scope);
  return (
    <QueryState query={query}>
      {(report) => (
        <>
          {report.portfolios.length > 0 && <Footnote text={describeCoverage(report, locale)} />}
          {isEmptyReport(report) ? (
            <EmptyReport scope={scope} />
          ) : (
            <ReportBody report={report} scope={scope} />
          )}
          <DetailLinks report={report} scope={scope} />
          <PlanningLinks portfolioId={scope.portfolioId} />
          <ReportFooter report={report} />
        </>
      )}
    </QueryState>
  );
}

function ReportBody(props: ReportProps): ReactElement {
  const { t } = useReportLocale();
  const { report, scope } = props;
  return (
    <>
      <ReportNotices {...props} severity="incomplete" />
      <ReportFigures {...props} />
      <Button
        label={t('guide.open')}
        icon="clipboard-text-outline"
        onPress={() => openReportScreen('filing-guide', scope)}
      />
      <ExportButtons {...props} />
      <ReportNotices {...props} severity="provisional" />
      <ReportNotices {...props} severity="info" />
      {report.omittedNoticeCount > 0 && (
        <Footnote text={t('status.omitted', { count: report.omittedNoticeCount })} />
      )}
      {report.saleCount > 0 && <SalesPreview {...props} />}
    </>
  );
}

function EmptyReport({ scope }: { scope: ReportScope }): ReactElement {
  const { t } = useReportLocale();
  const { importStatement } = useEntryActions(scope.portfolioId);
  return (
    <EmptyState
      icon="file-document-outline"
      tone="tax"
      title={t('report.emptyTitle', { year: scope.year })}
      message={t('report.emptyMessage')}
      action={importStatement}
    />
  );
}
