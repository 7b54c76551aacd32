import type { Dependencies } from '../dependencies.js';
import { listExpiredUsers } from '../modules/transactions/retentionRepository.js';
import { eraseUserRecords } from '../modules/userLifecycle/erasureService.js';
import { RETENTION_YEAR_COUNT } from '../modules/users/service.js';
import { addYears } from '../time.js';
import { processBatch } from './scheduler.js';

/** Deletes the records of former users whose retention period has ended. */
export async function eraseExpiredUsers(
  dependencies: Dependencies
): Promise<void> {
  const now = dependencies.clock.now();
  const users = await listExpiredUsers(
    dependencies.pool,
    addYears(now, -RETENTION_YEAR_COUNT),
    now
  );
  // One at a time, so that the job takes one connection from the payments.
  for (const user of users) {
    await processBatch(dependencies, [user], ({ id }) =>
      eraseUserRecords(dependencies, id)
    );
  }
}
