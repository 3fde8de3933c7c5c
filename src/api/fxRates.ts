import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FxRateResponse } from './generated';
import { getFxRateOptions } from './generated/@tanstack/react-query.gen';

/** The ECB rate that applies on `date`. The query is disabled while either argument is empty. */
export function useFxRate(currency: string, date: string): UseQueryResult<FxRateResponse> {
  return useQuery({
    ...getFxRateOptions({ query: { currency, date } }),
    enabled: currency !== '' && date !== '',
    meta: { isPersisted: false },
  });
}
