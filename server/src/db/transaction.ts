import type { Pool } from 'mysql2/promise';
import { hasErrorCode, type Connection } from './queries.js';

const MAX_ATTEMPT_COUNT = 5;

type TransactionCallback<Result> = (connection: Connection) => Promise<Result>;

async function attemptTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>
): Promise<Result> {
  const connection = await pool.getConnection();
  try {
    await connection.beginTransaction();
    const result = await callback(connection);
    await connection.commit();
    return result;
  } catch (error) {
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}

/**
 * Commits when `callback` returns and rolls back when it throws. A deadlock
 * repeats `callback`, so it must have no effect outside `connection`.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(pool, callback);
    } catch (error) {
      if (
        !hasErrorCode(error, 'ER_LOCK_DEADLOCK') ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}
