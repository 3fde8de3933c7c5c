import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  checkPurchase,
  type PlanSelectionInput,
  type PlanSelectionResponse,
  type PurchaseCheckInput,
  type PurchaseCheckResponse,
  type SaleSimulationInput,
  type SaleSimulationResponse,
  simulatePlanSelection,
  simulateSale,
  type YearEndPlanResponse,
} from './generated';
import { getYearEndPlanOptions } from './generated/@tanstack/react-query.gen';

const SIMULATION_CACHE_TIME_MS = 60_000;

/**
 * A POST that saves nothing. The query is disabled while `body` is null. The previous result is
 * the placeholder for the next one.
 */
function useSimulation<Body, Result>(
  name: string,
  send: (options: { body: Body }) => Promise<{ data: Result }>,
  body: Body | null,
): UseQueryResult<Result> {
  return useQuery<Result>({
    queryKey: [name, body],
    queryFn: body === null ? skipToken : async () => (await send({ body })).data,
    placeholderData: body === null ? undefined : keepPreviousData,
    meta: { isPersisted: false },
    gcTime: SIMULATION_CACHE_TIME_MS,
  });
}

export function useSaleSimulation(
  body: SaleSimulationInput | null,
): UseQueryResult<SaleSimulationResponse> {
  return useSimulation('simulateSale', simulateSale<true>, body);
}

export function usePurchaseCheck(
  body: PurchaseCheckInput | null,
): UseQueryResult<PurchaseCheckResponse> {
  return useSimulation('checkPurchase', checkPurchase<true>, body);
}

export function usePlanSelection(body: PlanSelectionInput): UseQueryResult<PlanSelectionResponse> {
  return useSimulation('simulatePlanSelection', simulatePlanSelection<true>, body);
}

export function useYearEndPlan(
  portfolioId: string | undefined,
): UseQueryResult<YearEndPlanResponse> {
  return useQuery(getYearEndPlanOptions({ query: { portfolioId } }));
}
