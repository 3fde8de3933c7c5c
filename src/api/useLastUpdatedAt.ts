import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from './queryClient';

function subscribeToCache(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

function getLastUpdatedAt(): number | null {
  const timestamps = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: (query) => query.state.data !== undefined })
    .map((query) => query.state.dataUpdatedAt);
  return timestamps.length === 0 ? null : Math.min(...timestamps);
}

/** Returns when the oldest data on the mounted screens was fetched, in epoch milliseconds. */
export function useLastUpdatedAt(): number | null {
  return useSyncExternalStore(subscribeToCache, getLastUpdatedAt);
}
