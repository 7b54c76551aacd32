import { ApiError } from '../errors.js';
import { DatabaseUnavailableError } from './availability.js';
import type { Pool } from './Pool.js';
import { hasErrorCode, type Connection } from './queries.js';

const MAX_ATTEMPT_COUNT = 5;

type TransactionCallback<Result> = (connection: Connection) => Promise<Result>;

function attemptTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>
): Promise<Result> {
  return pool.runWithConnection(async (connection) => {
    await connection.query('BEGIN');
    try {
      const result = await callback({ ...connection, isInTransaction: true });
      await connection.query('COMMIT');
      return result;
    } catch (error) {
      // The pool closes an unavailable connection, which also rolls it back.
      if (!(error instanceof DatabaseUnavailableError)) {
        await connection.query('ROLLBACK');
      }
      throw error;
    }
  });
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

/** If `callback` throws an `ApiError`, rolls back only its writes and returns the error. */
export async function catchRefusal<Result>(
  connection: Connection,
  callback: () => Promise<Result>
): Promise<Result | ApiError> {
  await connection.query('SAVEPOINT before_callback');
  try {
    return await callback();
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await connection.query('ROLLBACK TO before_callback');
    return error;
  }
}
