import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from './errors';
import { type FxRateResponse, getFxRate } from './generated';
import { getFxRateQueryKey } from './generated/@tanstack/react-query.gen';

async function findFxRate(currency: string, date: string): Promise<FxRateResponse | null> {
  try {
    return (await getFxRate({ query: { currency, date } })).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The ECB rate that applies on `date`, or null. The query is disabled for euros and empty arguments. */
export function useFxRate(currency: string, date: string): UseQueryResult<FxRateResponse | null> {
  return useQuery({
    queryKey: getFxRateQueryKey({ query: { currency, date } }),
    queryFn: () => findFxRate(currency, date),
    enabled: currency !== 'EUR' && currency !== '' && date !== '',
    meta: { isPersisted: false },
  });
}
