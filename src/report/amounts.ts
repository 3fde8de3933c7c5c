import Big from 'big.js';

import { getSign } from '@/format';

export function isNonZero(amount: string | null): boolean {
  return amount !== null && getSign(amount) !== 0;
}

/** The API reports costs, losses and withholdings as positive. A calculation shows them subtracted. */
export function negateAmount(amount: string | null): string | null {
  return amount === null ? null : new Big(amount).neg().toFixed();
}
