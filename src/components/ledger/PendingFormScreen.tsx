import type { ReactElement } from 'react';

import { type QueryResult, QueryState, Screen } from '@/components';

/** The loading, offline or error state of a form whose `query` has no data yet. */
export function PendingFormScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult;
}): ReactElement {
  return (
    <Screen kind="form" title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
