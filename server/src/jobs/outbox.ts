import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { registerAlias } from '../modules/aliases/registrationService.js';
import {
  deleteOutboxRow,
  lockDueOutboxRows,
  scheduleOutboxRetry,
  type OutboxTask,
} from '../modules/outbox/repository.js';
import { addMilliseconds, getBackoffMs } from '../time.js';
import { processBatch } from './scheduler.js';

function executeTask(
  dependencies: Dependencies,
  task: OutboxTask
): Promise<unknown> {
  const { gateways } = dependencies;
  switch (task.type) {
    case 'sendSms':
      return gateways.sms.sendSms({
        recipient: task.recipient,
        text: task.text,
      });
    case 'revokeAuthorization':
      return gateways.bank.revokeAuthorization(task.linkId);
    case 'registerAlias':
      return registerAlias(dependencies, task.aliasId);
    case 'deregisterAlias':
      return gateways.transfer.deregisterAlias(task.aliasId);
  }
}

/** Runs each task at least once, with backoff until its gateway confirms it. */
export async function runOutboxTasks(
  dependencies: Dependencies
): Promise<void> {
  const { pool, config, clock } = dependencies;
  const now = clock.now();
  const claimedRows = await runInTransaction(pool, async (connection) => {
    const rows = await lockDueOutboxRows(connection, now);
    for (const { id, attemptCount } of rows) {
      // The gateway timeout keeps another instance from repeating a call in flight.
      const delayMs =
        config.GATEWAY_TIMEOUT_MS + getBackoffMs(attemptCount + 1);
      await scheduleOutboxRetry(connection, id, addMilliseconds(now, delayMs));
    }
    return rows;
  });
  await processBatch(dependencies, claimedRows, async ({ id, task }) => {
    await executeTask(dependencies, task);
    await deleteOutboxRow(pool, id);
  });
}
