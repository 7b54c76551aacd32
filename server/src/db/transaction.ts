import type { Pool } from 'mysql2/promise';
import { ApiError } from '../errors.js';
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

/**
 * If `callback` throws an `ApiError`, only its own writes are rolled back, and
 * the transaction's earlier writes are committed.
 */
export async function runAfterSavepoint<Result>(
  connection: Connection,
  callback: () => Promise<Result>
): Promise<Result> {
  await connection.query('SAVEPOINT before_callback');
  try {
    return await callback();
  } catch (error) {
    if (error instanceof ApiError) {
      await connection.query('ROLLBACK TO before_callback');
      await connection.commit();
    }
    throw error;
  }
}
