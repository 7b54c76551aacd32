import type { Pool } from 'mysql2/promise';
import { batchCalls } from '../../db/batching.js';
import { SharedConnection } from '../../db/SharedConnection.js';
import { runInTransaction } from '../../db/transaction.js';
import type { UserLockCallback } from '../auth/sessionService.js';
import { lockAvailableUsers, lockUser } from '../users/repository.js';

const MAX_ATTEMPT_COUNT = 2;

interface Member {
  userId: string;
  callback: UserLockCallback<unknown>;
}

type GroupResults = Map<Member, { value: unknown }>;

type RunInGroupCommit = <Result>(
  pool: Pool,
  userId: string,
  callback: UserLockCallback<Result>
) => Promise<Result>;

class GroupRollbackError extends Error {
  constructor(readonly successfulMembers: Member[]) {
    super('A callback or a statement of the group failed');
  }
}

/** Runs the first member of each user whose lock is available, and throws if any of them fails. */
async function runMembers(
  connection: SharedConnection,
  members: Member[]
): Promise<GroupResults> {
  const users = await lockAvailableUsers(
    connection,
    members.map(({ userId }) => userId)
  );
  const results: GroupResults = new Map();
  await Promise.allSettled(
    users.map(async (user) => {
      const member = members.find(({ userId }) => userId === user.id);
      if (member) {
        results.set(member, { value: await member.callback(connection, user) });
      }
    })
  );
  if ((await connection.hasFailed()) || results.size < users.length) {
    throw new GroupRollbackError([...results.keys()]);
  }
  return results;
}

/** Returns the results that were committed. The other members have had no effect. */
async function commitGroup(
  pool: Pool,
  members: Member[],
  attemptCount = 0
): Promise<GroupResults> {
  if (members.length < 2 || attemptCount === MAX_ATTEMPT_COUNT) {
    return new Map();
  }
  try {
    return await runInTransaction(pool, (connection) =>
      runMembers(new SharedConnection(connection), members)
    );
  } catch (error) {
    // Any other error may come from a COMMIT that took effect, so nothing is repeated.
    if (!(error instanceof GroupRollbackError)) {
      throw error;
    }
    return commitGroup(pool, error.successfulMembers, attemptCount + 1);
  }
}

/**
 * Returns a function that runs `callback` under the user lock, and resolves after
 * the commit. Its concurrent calls for different users share one database
 * transaction, in which their batched repository calls share statements. Create
 * one for each kind of callback, so that no call waits for another kind's statements.
 *
 * A group only ever commits whole. A callback that throws or commits in a group,
 * or whose user is already locked, runs in a database transaction of its own,
 * and the caller sees only that run. So `callback` must have no effect outside
 * `connection`.
 */
export function createGroupCommit(): RunInGroupCommit {
  const joinGroup = batchCalls(async (pool: Pool, members: Member[]) => {
    const results = await commitGroup(pool, members);
    return members.map((member) => results.get(member));
  });

  return async function runInGroupCommit<Result>(
    pool: Pool,
    userId: string,
    callback: UserLockCallback<Result>
  ): Promise<Result> {
    const result = await joinGroup(pool, { userId, callback });
    if (result) {
      return result.value as Result;
    }
    return runInTransaction(pool, async (connection) =>
      callback(connection, await lockUser(connection, userId))
    );
  };
}
