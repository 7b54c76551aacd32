import type { Dependencies } from '../dependencies.js';
import {
  deleteMaintenanceWindows,
  upsertMaintenanceWindow,
} from '../modules/banks/maintenanceRepository.js';

/** Copies the gateway's list. While the gateway is unreachable, the last copy stays. */
export async function refreshMaintenanceWindows({
  pool,
  clock,
  gateways,
  logger,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const windows = await gateways.bank
    .listMaintenanceWindows()
    .catch((error: unknown) => {
      logger.warn({ error }, 'Listing maintenance windows failed');
    });
  if (!windows) {
    return;
  }
  for (const { bankCode, startsAt, endsAt } of windows) {
    await upsertMaintenanceWindow(
      pool,
      { bankCode, startsAt: new Date(startsAt), endsAt: new Date(endsAt) },
      now
    );
  }
  await deleteMaintenanceWindows(pool, now);
}
