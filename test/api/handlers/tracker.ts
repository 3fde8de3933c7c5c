import type { Handlers } from '../types';

export function createTrackerState() {
  return {};
}

export const trackerHandlers: Handlers = {};
