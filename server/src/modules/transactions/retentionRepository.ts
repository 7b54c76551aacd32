import {
  executeListStatement,
  executeStatement,
  selectIds,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export async function retainTransactions(
  connection: Connection,
  userId: string,
  retainUntil: Date
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE transactions SET retain_until = ? WHERE user_id = ? AND retain_until IS NULL',
    [retainUntil, userId]
  );
}

/** Lists up to 100 users who were deleted before `deletedBefore`, and have no transaction that is still retained. */
export function listExpiredUsers(
  database: Queryable,
  deletedBefore: Date,
  now: Date
): Promise<{ id: string }[]> {
  return selectRows(
    database,
    `SELECT id FROM users WHERE deleted_at <= ?
       AND NOT EXISTS (SELECT 1 FROM transactions WHERE user_id = users.id AND retain_until > ?)
     ORDER BY deleted_at LIMIT 100`,
    [deletedBefore, now]
  );
}

/** Lists up to 500, newest first, so that a refund comes before its payment. */
export function listNewestTransactionIds(
  database: Queryable,
  userId: string
): Promise<string[]> {
  return selectIds(
    database,
    'SELECT id FROM transactions WHERE user_id = ? ORDER BY created_at DESC, id DESC LIMIT 500',
    [userId]
  );
}

export async function deleteSubmissions(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM submissions WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export async function deleteFinalizedKeys(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM submissions WHERE caller_id = ?',
    [userId]
  );
}

/** Claims and sales entries are deleted by cascade. */
export async function deleteTransactions(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM transactions WHERE id IN (?)',
    [transactionIds]
  );
}
