import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { reconcileTransaction } from '../modules/transactions/dispatch.js';
import { listNetworkTypes } from '../modules/transactions/handler.js';
import {
  lockDueTransactions,
  scheduleReconciliation,
} from '../modules/transactions/queueRepository.js';
import { addMilliseconds, getBackoffMs } from '../time.js';
import type { Network } from '../types/gateway.js';
import { processBatch } from './scheduler.js';

/** Asks `network` about its pending transactions until it answers. Age never fails a transaction. */
export async function reconcileDueTransactions(
  dependencies: Dependencies,
  network: Network
): Promise<void> {
  const types = listNetworkTypes(dependencies.transactionHandlers, network);
  const now = dependencies.clock.now();
  // Scheduling the next attempt first claims the row and survives a crash.
  const claimedRows = await runInTransaction(
    dependencies.pool,
    async (connection) => {
      const rows = await lockDueTransactions(connection, types, now);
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
