import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { startSummary, type SummaryStateResponse } from './generated';
import {
  getLatestSummaryOptions,
  getLatestSummaryQueryKey,
} from './generated/@tanstack/react-query.gen';
import { queryClient } from './queryClient';
import { type ApiMutation, useApiMutation } from './useApiMutation';

const POLL_INTERVAL_MS = 2000;

/** Polls while a summary is pending, so it needs no live updates. */
export function useLatestSummary(): UseQueryResult<SummaryStateResponse> {
  return useQuery({
    ...getLatestSummaryOptions(),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

export function useStartSummary(): ApiMutation<SummaryStateResponse> {
  return useApiMutation({
    send: (_variables, writeOptions) => startSummary(writeOptions),
    onSuccess: (state) => queryClient.setQueryData(getLatestSummaryQueryKey(), state),
    invalidatedKeys: [getLatestSummaryQueryKey()],
  });
}
