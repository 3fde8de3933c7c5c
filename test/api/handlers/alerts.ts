import type { Handlers } from '../types';

export function createAlertsState() {
  return {};
}

export const alertsHandlers: Handlers = {};
