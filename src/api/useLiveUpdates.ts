import type { Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '@/services';
import { useIsOffline } from '@/state/connectivity';
import { useSession } from '@/state/session';
import { useIsForeground } from '@/state/useIsForeground';

import { openEventStream, READY_TOPIC } from './eventStream';
import { getAccount } from './generated';
import { queryClient } from './queryClient';

/** The operations that a topic makes stale. Any other topic, such as `ledger`, affects them all. */
const OPERATION_PATTERNS: Partial<Record<string, RegExp>> = {
  alerts: /Alert/,
  imports: /Import/,
  summaries: /LatestSummary/,
};

function getOperationName({ queryKey }: Query): string {
  return (queryKey[0] as { _id?: string })._id ?? '';
}

function invalidateTopic(topic: string): void {
  const pattern = OPERATION_PATTERNS[topic];
  void queryClient.invalidateQueries({
    predicate: (query) => pattern?.test(getOperationName(query)) ?? true,
  });
}

/** Refetches what the server reports as changed, while signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiConnection } = useServices();
  const token = useSession((session) => session.token);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const hasConnected = useRef(false);

  useEffect(() => {
    if (token === null || isOffline || !isForeground) return undefined;
    return openEventStream(apiConnection, token, {
      onTopic(topic) {
        // At the first connection, the screens have only just fetched their data.
        if (topic !== READY_TOPIC || hasConnected.current) invalidateTopic(topic);
        hasConnected.current = true;
      },
      // The 401 response to this request ends the session.
      onUnauthorized: () => void getAccount({ throwOnError: false }),
    });
  }, [apiConnection, token, isOffline, isForeground]);
}
