import { addMilliseconds, DAY_MS } from '../../time.js';
import type { User } from '../../types/user.js';

const NEW_DEVICE_DURATION_MS = DAY_MS;

/** Returns when the signed-in device stops or stopped being new, or undefined if it is trusted. */
export function getNewDeviceDeadline(user: User): Date | undefined {
  const [startedAt] = [user.deviceFirstSeenAt, user.pinResetAt]
    .filter((date) => date !== null)
    .sort((left, right) => right.getTime() - left.getTime());
  return startedAt && addMilliseconds(startedAt, NEW_DEVICE_DURATION_MS);
}

export function isOnNewDevice(user: User, now: Date): boolean {
  return now < (getNewDeviceDeadline(user) ?? now);
}
