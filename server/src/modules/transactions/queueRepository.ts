import {
  executeStatement,
  selectRows,
  selectRowsByList,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export function lockDueTransactions(
  connection: Connection,
  types: string[],
  now: Date
): Promise<{ id: string; attemptCount: number }[]> {
  return selectRowsByList(
    connection,
    `SELECT id, reconcile_attempt_count AS attemptCount FROM transactions
     WHERE reconcile_at <= ? AND type IN (?) ORDER BY reconcile_at LIMIT 100 FOR UPDATE SKIP LOCKED`,
    [now, types]
  );
}

/** Has no effect on a transaction that already has its result. */
export async function scheduleReconciliation(
  database: Queryable,
  transactionId: string,
  reconcileAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE transactions SET reconcile_at = ?, reconcile_attempt_count = reconcile_attempt_count + 1
     WHERE id = ? AND reconcile_at IS NOT NULL`,
    [reconcileAt, transactionId]
  );
}

export function listExpiredHolds(
  database: Queryable,
  now: Date
): Promise<{ id: string }[]> {
  return selectRows(
    database,
    'SELECT id FROM transactions WHERE review_expires_at <= ? ORDER BY review_expires_at LIMIT 100',
    [now]
  );
}
