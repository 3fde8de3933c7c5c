import type { Handlers } from '../types';

export function createLedgerState() {
  return {};
}

export const ledgerHandlers: Handlers = {};
