import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type FiledLossInput, type FiledLossResponse, saveFiledLosses } from './generated';
import { listFiledLossesOptions } from './generated/@tanstack/react-query.gen';
import type { ReportScope } from './taxReports';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** One item for each year whose losses can be entered. */
export function useFiledLosses(
  portfolioId: string | undefined,
): UseQueryResult<FiledLossResponse[]> {
  return useQuery({
    ...listFiledLossesOptions({ query: { portfolioId } }),
    select: (page) => page.items,
  });
}

export function useSaveFiledLosses({
  year,
  portfolioId,
}: ReportScope): ApiMutation<unknown, FiledLossInput> {
  return useApiMutation({
    send: (body) => saveFiledLosses({ path: { year }, query: { portfolioId }, body }),
  });
}
