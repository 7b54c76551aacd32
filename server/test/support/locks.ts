import { vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { lockUser } from '../../src/modules/users/repository.js';
import { server } from './testServer.js';

// MySQL refreshes `innodb_trx` only after 100 ms without a read.
export const WAIT_OPTIONS = { timeout: 15_000, interval: 200 };

export async function countLockWaits() {
  const [rows] = await server.dependencies.pool.query(
    `SELECT 1 FROM information_schema.innodb_trx
     JOIN information_schema.processlist ON id = trx_mysql_thread_id
     WHERE db = DATABASE() AND trx_state = 'LOCK WAIT'`
  );
  return rows.length;
}

export function waitUntilLockWait() {
  return vi.waitUntil(countLockWaits, WAIT_OPTIONS);
}

/** Holds the user's lock while `callback` runs, as another instance would. */
export function runWithLockedUser(user, callback) {
  return runInTransaction(
    server.sandbox.dependencies.pool,
    async (connection) =>
      callback(connection, await lockUser(connection, user.userId))
  );
}
