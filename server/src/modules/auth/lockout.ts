import { ApiError } from '../../errors.js';
import { addMilliseconds, getSecondsUntil, MINUTE_MS } from '../../time.js';

const FAILURES_PER_LOCK = 5;
export const FAILURES_UNTIL_RESET = 15;
const LOCK_DURATION_MS = 30 * MINUTE_MS;

/** Counts consecutive wrong PINs. */
export interface PinCounter {
  failureCount: number;
  lockedUntil: Date | null;
}

export function findLockoutError(
  { failureCount, lockedUntil }: PinCounter,
  now: Date
): ApiError | undefined {
  if (failureCount >= FAILURES_UNTIL_RESET) {
    return new ApiError(
      'PIN_RESET_REQUIRED',
      `${FAILURES_UNTIL_RESET} consecutive PINs were wrong`
    );
  }
  if (lockedUntil && lockedUntil > now) {
    return new ApiError(
      'PIN_LOCKED',
      `The PIN is locked until ${lockedUntil.toISOString()}`,
      {
        retryAfterSeconds: getSecondsUntil(lockedUntil, now),
      }
    );
  }
  return undefined;
}

export function countFailure(counter: PinCounter, now: Date): PinCounter {
  const failureCount = counter.failureCount + 1;
  const isLocked = failureCount % FAILURES_PER_LOCK === 0;
  return {
    failureCount,
    lockedUntil: isLocked ? addMilliseconds(now, LOCK_DURATION_MS) : null,
  };
}

/** `counter` includes the wrong PIN that is being answered. */
export function createWrongPinError(counter: PinCounter, now: Date): ApiError {
  return (
    findLockoutError(counter, now) ??
    new ApiError('PIN_INCORRECT', 'The PIN is wrong', {
      remainingAttemptCount:
        FAILURES_PER_LOCK - (counter.failureCount % FAILURES_PER_LOCK),
    })
  );
}
