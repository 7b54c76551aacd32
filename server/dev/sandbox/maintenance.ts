import { z } from 'zod';
import { refreshMaintenanceWindows } from '../../src/jobs/maintenanceWindows.js';
import { addMilliseconds, MINUTE_MS } from '../../src/time.js';
import type { GatewaySchemas } from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';

const milliseconds = z.coerce.number().int().nonnegative();

export const maintenanceSchema = z.object({
  bankCode: z.string().regex(/^\d{4}$/),
  startsInMs: milliseconds.default(0),
  durationMs: milliseconds.default(30 * MINUTE_MS),
});

export function listPublishedWindows({
  state,
  clock,
}: Sandbox): GatewaySchemas['MaintenanceWindow'][] {
  return state.maintenanceWindows
    .list()
    .filter(({ endsAt }) => new Date(endsAt) > clock.now());
}

export function isUnderMaintenance(
  sandbox: Sandbox,
  bankCode: string
): boolean {
  return listPublishedWindows(sandbox).some(
    (window) =>
      window.bankCode === bankCode &&
      new Date(window.startsAt) <= sandbox.clock.now()
  );
}

/** Replaces the bank's window. The server copies it at once, instead of within a minute. */
export async function scheduleMaintenance(
  { state, clock, dependencies }: Sandbox,
  { bankCode, startsInMs, durationMs }: z.infer<typeof maintenanceSchema>
): Promise<GatewaySchemas['MaintenanceWindow']> {
  const startsAt = addMilliseconds(clock.now(), startsInMs);
  const window = {
    bankCode,
    startsAt: startsAt.toISOString(),
    endsAt: addMilliseconds(startsAt, durationMs).toISOString(),
  };
  state.maintenanceWindows.set(bankCode, window);
  await refreshMaintenanceWindows(dependencies);
  return window;
}
