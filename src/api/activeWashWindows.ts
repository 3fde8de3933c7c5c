import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WashWindowResponse } from './generated';
import { listWashWindowsOptions } from './generated/@tanstack/react-query.gen';

export function useActiveWashWindows(query: {
  assetId?: string;
  portfolioId?: string;
}): UseQueryResult<WashWindowResponse[]> {
  return useQuery({
    ...listWashWindowsOptions({ query: { ...query, activeOnly: true } }),
    select: (page) => page.items,
  });
}
