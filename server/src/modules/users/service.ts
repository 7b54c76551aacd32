import { generateId } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { addYears } from '../../time.js';
import type { User } from '../../types/user.js';
import { insertUser, lockUser } from './repository.js';

export const RETENTION_YEAR_COUNT = 7;

export type UserLockCallback<Result> = (
  connection: Connection,
  user: User
) => Promise<Result>;

/**
 * Runs `callback` in a database transaction that holds the user's lock. The user's
 * other calls in this process wait without a connection, so `callback` must not call this again.
 */
export function runWithUserLock<Result>(
  { pool, userQueue }: Dependencies,
  userId: string,
  callback: UserLockCallback<Result>
): Promise<Result> {
  return userQueue.runTask(userId, () =>
    runInTransaction(pool, async (connection) =>
      callback(connection, await lockUser(connection, userId))
    )
  );
}

/** Returns the new user, locked. */
export async function createUserRecord(
  connection: Connection,
  { phone, language }: Pick<User, 'phone' | 'language'>,
  now: Date
): Promise<User> {
  const id = generateId();
  await insertUser(connection, { id, phone, language, createdAt: now });
  return lockUser(connection, id);
}

/** Returns the date until which the law requires a former user's record from `now` to be kept. */
export function getRetentionEnd(now: Date): Date {
  return addYears(now, RETENTION_YEAR_COUNT);
}
