import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import {
  completeDeregistration,
  retryRegistration,
} from '../modules/aliases/registrationService.js';
import {
  deleteOutboxRow,
  lockDueOutboxRows,
  scheduleOutboxRetry,
  type OutboxTask,
} from '../modules/outbox/repository.js';
import { addMilliseconds, getBackoffMs } from '../time.js';
import { processBatch } from './scheduler.js';

type OutboxGateway = 'bank' | 'transfer' | 'sms';

const TASK_GATEWAYS: Record<OutboxTask['type'], OutboxGateway> = {
  sendSms: 'sms',
  revokeAuthorization: 'bank',
  registerAlias: 'transfer',
  deregisterAlias: 'transfer',
};

async function sendQueuedSms(
  { gateways, clock, logger }: Dependencies,
  { recipient, text, expiresAtMs }: Extract<OutboxTask, { type: 'sendSms' }>
): Promise<void> {
  if (expiresAtMs <= clock.now().getTime()) {
    logger.warn({ expiresAtMs }, 'SMS notice expired before its delivery');
    return;
  }
  await gateways.sms.sendSms({ recipient, text });
}

function executeTask(
  dependencies: Dependencies,
  task: OutboxTask
): Promise<unknown> {
  const { gateways } = dependencies;
  switch (task.type) {
    case 'sendSms':
      return sendQueuedSms(dependencies, task);
    case 'revokeAuthorization':
      return gateways.bank.revokeAuthorization(task.linkId);
    case 'registerAlias':
      return retryRegistration(dependencies, task.aliasId);
    case 'deregisterAlias':
      return completeDeregistration(dependencies, task.aliasId);
  }
}

/** Repeats each due task of `gateway` with backoff until the gateway confirms it. */
export async function runOutboxTasks(
  dependencies: Dependencies,
  gateway: OutboxGateway
): Promise<void> {
  const { pool, config, clock } = dependencies;
  const taskTypes = Object.entries(TASK_GATEWAYS)
    .filter(([, taskGateway]) => taskGateway === gateway)
    .map(([taskType]) => taskType);
  const now = clock.now();
  const claimedRows = await runInTransaction(pool, async (connection) => {
    const rows = await lockDueOutboxRows(connection, taskTypes, now);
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
