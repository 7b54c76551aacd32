import { generateDigits } from '../../src/crypto.js';
import { MAINTENANCE_ACCOUNT_NUMBER } from '../sandbox/bankNetwork.js';
import type { Sandbox } from '../sandbox/context.js';

const DIGIT_COUNT = 7;
const MAX_ATTEMPT_COUNT = 10;

/**
 * Returns seven digits for an account number or the end of a phone number.
 * Unchecked random digits would collide in 5% of the runs with 1,000 users.
 */
export function generateUnusedNumber({ state }: Sandbox): string {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const digits = generateDigits(DIGIT_COUNT);
    if (
      digits !== MAINTENANCE_ACCOUNT_NUMBER &&
      !state.generatedNumbers.get(digits)
    ) {
      state.generatedNumbers.set(digits, true);
      return digits;
    }
  }
  throw new Error(`No unused number in ${MAX_ATTEMPT_COUNT} attempts`);
}
