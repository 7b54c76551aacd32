import { hasErrorCode } from './queries.js';

/** MySQL did not answer, refuses writes, or kept a lock for too long. A COMMIT in flight may have taken effect. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

const UNAVAILABLE_ERROR_CODES = [
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  'ER_CON_COUNT_ERROR',
  'ER_SERVER_SHUTDOWN',
  // A primary that has been demoted, or has left its replication group.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
  'ER_RUN_HOOK_ERROR',
];

function isUnavailable(error: unknown): error is Error {
  return (
    // mysql2 sets `fatal` on an error that ends the connection.
    (error instanceof Error && 'fatal' in error && error.fatal === true) ||
    UNAVAILABLE_ERROR_CODES.some((code) => hasErrorCode(error, code))
  );
}

/** Throws `DatabaseUnavailableError` unless MySQL serves `operation` within `timeoutMs`. */
export async function waitForDatabase<Result>(
  operation: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(
        new DatabaseUnavailableError(`MySQL did not answer in ${timeoutMs} ms`)
      );
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } catch (error) {
    throw isUnavailable(error)
      ? new DatabaseUnavailableError(error.message, { cause: error })
      : error;
  } finally {
    clearTimeout(timer);
  }
}
