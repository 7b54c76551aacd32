import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { createGroupCommit } from '../../src/modules/transactions/groupCommit.js';
import { getUser, lockUser } from '../../src/modules/users/repository.js';
import { createUser } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const runInGroupCommit = createGroupCommit();

let pool;
let userIds;

beforeEach(async () => {
  pool = server.dependencies.pool;
  const users = await runConcurrently(3, () =>
    createUser({ kycStatus: 'none' })
  );
  userIds = users.map(({ userId }) => userId);
});

afterEach(() => vi.restoreAllMocks());

/** Not idempotent, so the counter shows how many runs were committed. */
async function incrementCounter(connection, { id }) {
  await connection.execute(
    'UPDATE users SET pin_failure_count = pin_failure_count + 1 WHERE id = ?',
    [id]
  );
}

async function listCounters() {
  const users = await Promise.all(userIds.map((id) => getUser(pool, id)));
  return users.map(({ pinFailureCount }) => pinFailureCount);
}

/** Runs `firstCallback` for the first user, in a group with `otherCallback` for each other user. */
function runGroup(firstCallback, otherCallback = incrementCounter) {
  return Promise.allSettled(
    userIds.map((userId, index) =>
      runInGroupCommit(
        pool,
        userId,
        index === 0 ? firstCallback : otherCallback
      )
    )
  );
}

async function getConnection(connection) {
  return connection;
}

async function incrementAndThrow(connection, user) {
  await incrementCounter(connection, user);
  throw new Error('Callback failed');
}

describe('runInGroupCommit', () => {
  it('runs concurrent callbacks in one database transaction', async () => {
    const results = await runGroup(getConnection, getConnection);

    expect(new Set(results.map(({ value }) => value)).size).toBe(1);
  });

  it('gives each callback its own user', async () => {
    const getUserId = async (_connection, user) => user.id;

    const results = await runGroup(getUserId, getUserId);

    expect(results.map(({ value }) => value)).toEqual(userIds);
  });

  it('serializes the callbacks of one user', async () => {
    const counters = await runConcurrently(3, () =>
      runInGroupCommit(pool, userIds[0], async (connection, user) => {
        await incrementCounter(connection, user);
        return user.pinFailureCount;
      })
    );

    expect(counters.toSorted()).toEqual([0, 1, 2]);
  });

  it('commits the other callbacks while one waits for its user lock', async () => {
    let groupPromise;

    await runInTransaction(pool, async (connection) => {
      await lockUser(connection, userIds[0]);
      groupPromise = runGroup(incrementCounter);
      await expect.poll(listCounters, { timeout: 15_000 }).toEqual([0, 1, 1]);
    });
    await groupPromise;

    expect(await listCounters()).toEqual([1, 1, 1]);
  });

  it('rejects only the call whose callback throws', async () => {
    expect(await runGroup(incrementAndThrow)).toMatchObject([
      { reason: { message: 'Callback failed' } },
      { status: 'fulfilled' },
      { status: 'fulfilled' },
    ]);
  });

  it('rolls back only the callback that throws', async () => {
    await runGroup(incrementAndThrow);

    expect(await listCounters()).toEqual([0, 1, 1]);
  });

  it('keeps the other callbacks in one group after one throws', async () => {
    const [, second, third] = await runGroup(incrementAndThrow, getConnection);

    expect(second.value).toBe(third.value);
  });

  it('commits each write once when a callback commits and then throws', async () => {
    await runGroup(async (connection, user) => {
      await incrementCounter(connection, user);
      await connection.commit();
      throw new Error('Callback failed');
    });

    expect(await listCounters()).toEqual([1, 1, 1]);
  });

  it('commits each write once when a callback catches a failed statement', async () => {
    await runGroup(async (connection, user) => {
      await incrementCounter(connection, user);
      await connection.query('SELECT missing_column').catch(() => undefined);
    });

    expect(await listCounters()).toEqual([1, 1, 1]);
  });

  it('commits each write once after a deadlock ends the shared transaction', async () => {
    const { userId: outsideUserId } = await createUser({ kycStatus: 'none' });
    const lockOutsideUserAndIncrement = vi.fn((connection, user) =>
      Promise.all([
        lockUser(connection, outsideUserId),
        incrementCounter(connection, user),
      ])
    );
    let groupPromise;

    await runInTransaction(pool, async (connection) => {
      // MySQL rolls back the transaction that has written less.
      await runConcurrently(20, () =>
        incrementCounter(connection, { id: outsideUserId })
      );
      groupPromise = runGroup(lockOutsideUserAndIncrement);
      await vi.waitFor(
        () => expect(lockOutsideUserAndIncrement).toHaveBeenCalled(),
        15_000
      );
      await lockUser(connection, userIds[0]);
    });
    await groupPromise;

    expect(await listCounters()).toEqual([1, 1, 1]);
  });

  it('repeats nothing when the response to COMMIT is lost', async () => {
    const connection = await pool.getConnection();
    vi.spyOn(pool, 'getConnection').mockResolvedValueOnce(connection);
    vi.spyOn(connection, 'commit').mockImplementation(async () => {
      await connection.query('COMMIT');
      throw new Error('Connection lost');
    });

    await runGroup(incrementCounter);

    expect(await listCounters()).toEqual([1, 1, 1]);
  });
});
