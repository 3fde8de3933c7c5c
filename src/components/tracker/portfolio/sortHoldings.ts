import type { HoldingResponse } from '@/api/generated';

export const HOLDING_SORT_KEYS = [
  'valueEur',
  'unrealisedGainEur',
  'unrealisedGainRate',
  'dayChangeRate',
  'name',
] as const;

export type HoldingSortKey = (typeof HOLDING_SORT_KEYS)[number];

/** Sorts names alphabetically and figures from high to low, with unknown figures last. */
export function sortHoldings(
  holdings: readonly HoldingResponse[],
  sortKey: HoldingSortKey,
): HoldingResponse[] {
  return [...holdings].sort((first, second) =>
    sortKey === 'name'
      ? first.asset.name.localeCompare(second.asset.name)
      : Number(second[sortKey] ?? Number.MIN_SAFE_INTEGER) -
        Number(first[sortKey] ?? Number.MIN_SAFE_INTEGER),
  );
}
