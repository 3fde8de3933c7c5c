import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

/** Android reads an AsyncStorage row of at most 2 MB, and base64 adds a third to this size. */
export const MAXIMUM_CACHE_BYTES = 1_200_000;
export const MAXIMUM_PAGE_COUNT = 3;

const textEncoder = new TextEncoder();

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return {
    pages: data.pages.slice(0, MAXIMUM_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAXIMUM_PAGE_COUNT),
  };
}

/** Stores a query's last data without the failure of a later refetch. */
function serializeQuery(query: StoredQuery): string {
  const data = keepFirstPages(query.state.data);
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ ...query, state });
}

/**
 * Returns the client as JSON of at most MAXIMUM_CACHE_BYTES. The queries in `activeQueryHashes`
 * are kept first, then the most recently fetched.
 */
export function serializeCache(
  { buster, timestamp, clientState }: PersistedClient,
  activeQueryHashes: string[],
): string {
  const prefix = `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"queries":[`;
  const suffix = ']}}';
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const activeQueries = newestFirst.filter(({ queryHash }) =>
    activeQueryHashes.includes(queryHash),
  );
  const queriesByPriority = [...new Set([...activeQueries, ...newestFirst])];

  let remainingBytes = MAXIMUM_CACHE_BYTES - prefix.length - suffix.length;
  const keptQueries: string[] = [];
  for (const json of queriesByPriority.map(serializeQuery)) {
    const byteCount = textEncoder.encode(`${json},`).length;
    if (byteCount <= remainingBytes) {
      keptQueries.push(json);
      remainingBytes -= byteCount;
    }
  }
  return prefix + keptQueries.join(',') + suffix;
}
