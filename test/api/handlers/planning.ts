import {
  buildPlanSelection,
  buildPurchaseCheck,
  buildSaleSimulation,
  buildYearEndPlan,
} from '../fixtures/planning';
import type { Handlers } from '../types';

/** Results are stored, not calculated. */
export function createPlanningState() {
  return {
    saleSimulation: buildSaleSimulation(),
    purchaseCheck: buildPurchaseCheck(),
    yearEndPlan: buildYearEndPlan(),
    planSelection: buildPlanSelection(),
  };
}

export const planningHandlers: Handlers = {
  simulateSale: (_request, { planning }) => planning.saleSimulation,
  checkPurchase: (_request, { planning }) => planning.purchaseCheck,
  getYearEndPlan: (_request, { planning }) => planning.yearEndPlan,
  simulatePlanSelection: (_request, { planning }) => planning.planSelection,
};
