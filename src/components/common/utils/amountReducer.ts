import type { KeypadKey } from '../../ui';

const MAX_DIGIT_COUNT = 8;

/** Returns the amount after one key press. A press that would exceed 8 digits is ignored. */
export function reduceAmount(amountYen: number, key: KeypadKey): number {
  if (key === 'delete') {
    return Math.floor(amountYen / 10);
  }
  const nextAmountYen = Number(`${amountYen}${key}`);
  return nextAmountYen < 10 ** MAX_DIGIT_COUNT ? nextAmountYen : amountYen;
}
