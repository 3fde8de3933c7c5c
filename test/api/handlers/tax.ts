import type { Handlers } from '../types';

export function createTaxState() {
  return {};
}

export const taxHandlers: Handlers = {};
