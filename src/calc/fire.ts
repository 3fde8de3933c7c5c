export interface FireAssumptions {
  currentCapital: number;
  annualSpend: number;
  monthlySaving: number;
  /** The yearly return after inflation, as a fraction greater than -1. */
  realReturn: number;
  /** A positive fraction. */
  withdrawalRate: number;
}

export interface FireProjection {
  targetCapital: number;
  /** Zero when the target is already met; null when it is not met within `MAX_FIRE_YEARS`. */
  monthsToTarget: number | null;
  /** The capital after each month, starting with today's. */
  capitalByMonth: number[];
}

export const MAX_FIRE_YEARS = 100;

const MONTHS_PER_YEAR = 12;

/**
 * Compounds monthly at the rate equivalent to `realReturn`, adding the saving at each month's end.
 * The result is an estimate, so floating-point numbers are precise enough.
 */
export function projectFire(assumptions: FireAssumptions): FireProjection {
  const { currentCapital, annualSpend, monthlySaving, realReturn, withdrawalRate } = assumptions;
  const targetCapital = roundToCents(annualSpend / withdrawalRate);
  const monthlyGrowth = (1 + realReturn) ** (1 / MONTHS_PER_YEAR);
  const capitalByMonth: number[] = [];

  let capital = currentCapital;
  for (let month = 0; month <= MAX_FIRE_YEARS * MONTHS_PER_YEAR; month += 1) {
    capitalByMonth.push(capital);
    if (roundToCents(capital) >= targetCapital)
      return { targetCapital, monthsToTarget: month, capitalByMonth };
    capital = capital * monthlyGrowth + monthlySaving;
  }
  return { targetCapital, monthsToTarget: null, capitalByMonth };
}

/** Returns the calendar year that is `monthCount` months after the ISO date `today`. */
export function getYearAfterMonths(today: string, monthCount: number): number {
  const [year = 0, month = 1] = today.split('-').map(Number);
  return year + Math.floor((month - 1 + monthCount) / MONTHS_PER_YEAR);
}

function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}
