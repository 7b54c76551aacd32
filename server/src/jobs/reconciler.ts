import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { reconcileTransaction } from '../modules/transactions/dispatch.js';
import {
  lockDueTransactions,
  scheduleReconciliation,
} from '../modules/transactions/queueRepository.js';
import { addMilliseconds, getBackoffMs } from '../time.js';
import { processBatch } from './scheduler.js';

/** Asks the networks about pending transactions until they answer. Age never fails a transaction. */
export async function reconcileDueTransactions(
  dependencies: Dependencies
): Promise<void> {
  const now = dependencies.clock.now();
  // Scheduling the next attempt first claims the row and survives a crash.
  const claimedRows = await runInTransaction(
    dependencies.pool,
    async (connection) => {
      const rows = await lockDueTransactions(connection, now);
      for (const { id, attemptCount } of rows) {
        await scheduleReconciliation(
          connection,
          id,
          addMilliseconds(now, getBackoffMs(attemptCount + 1))
        );
      }
      return rows;
    }
  );
  await processBatch(dependencies, claimedRows, ({ id }) =>
    reconcileTransaction(dependencies, id)
  );
}
