import type { ImportResponse } from '@/api/generated';

/** True if rows that the commit left out no longer have an error, and await a second commit. */
export function hasFixedRows({ status, pendingCount, pendingErrorCount }: ImportResponse): boolean {
  return status === 'committed' && pendingCount > pendingErrorCount;
}
