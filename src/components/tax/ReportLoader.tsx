import type { ComponentType, ReactElement } from 'react';

import type { TaxReportResponse } from '@/api/generated';
import { type ReportScope, useTaxReport, useTaxYears } from '@/api/taxReports';
import { type QueryResult, QueryState, Screen } from '@/components';

import { useReportParams } from './navigation';

export interface ReportProps {
  report: TaxReportResponse;
  scope: ReportScope;
}

interface ReportLoaderProps {
  title: string;
  component: ComponentType<ReportProps>;
}

/**
 * Renders `component` once the route's report has loaded, so that no screen shows figures without
 * knowing whether they are complete. A route without a year gets the default one.
 */
export function ReportLoader(props: ReportLoaderProps): ReactElement {
  const { year: requestedYear, portfolioId } = useReportParams();
  const yearsQuery = useTaxYears(portfolioId);
  const year = requestedYear ?? yearsQuery.data?.defaultYear;
  if (year === undefined) return <PendingScreen title={props.title} query={yearsQuery} />;
  return <YearLoader {...props} scope={{ year, portfolioId }} />;
}

function YearLoader({
  title,
  component: Component,
  scope,
}: ReportLoaderProps & { scope: ReportScope }): ReactElement {
  const query = useTaxReport(scope);
  if (!query.data) return <PendingScreen title={title} query={query} />;
  return <Component report={query.data} scope={scope} />;
}

function PendingScreen({ title, query }: { title: string; query: QueryResult }): ReactElement {
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
