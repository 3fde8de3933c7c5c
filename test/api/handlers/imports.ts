import type { Handlers } from '../types';

export function createImportsState() {
  return {};
}

export const importsHandlers: Handlers = {};
