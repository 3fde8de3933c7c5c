import type { Handlers } from '../types';

export function createPlanningState() {
  return {};
}

export const planningHandlers: Handlers = {};
