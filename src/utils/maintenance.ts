import type { LinkedAccount } from '../types/api';

/** Returns the end of the bank's maintenance window, if `serverTimeMs` is within it. */
export function getMaintenanceEnd(
  { maintenance }: LinkedAccount,
  serverTimeMs: number
): string | undefined {
  return maintenance &&
    Date.parse(maintenance.startsAt) <= serverTimeMs &&
    serverTimeMs < Date.parse(maintenance.endsAt)
    ? maintenance.endsAt
    : undefined;
}
