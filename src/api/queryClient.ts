import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query out of the offline cache. */
    queryMeta: { isPersisted?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

/**
 * Requests fail at once when offline instead of pausing, so no screen waits indefinitely and no
 * write is sent later without the user's knowledge. Failed queries are fetched again on reconnection.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      // A query that is collected would also leave the offline cache.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});
