import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
} from 'vitest';
import {
  createTemporaryDatabase,
  createToolPool,
  dropDatabase,
} from '../../dev/database.js';
import { selectRows } from '../../src/db/queries.js';
import { runInTransaction } from '../../src/db/transaction.js';

const WAIT_TIMEOUT_MS = 15_000;

describe('runInTransaction', () => {
  let databaseUrl;
  let pool;

  function incrementCounter(database, id: number) {
    return database.execute(
      'UPDATE counters SET value = value + 1 WHERE id = ?',
      [id]
    );
  }

  async function listValues(database) {
    const rows = await selectRows(
      database,
      'SELECT value FROM counters ORDER BY id'
    );
    return rows.map(({ value }) => value);
  }

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    pool = createToolPool(databaseUrl);
    await pool.query('CREATE TABLE counters (id INT PRIMARY KEY, value INT)');
  });

  beforeEach(async () => {
    await pool.query('REPLACE INTO counters VALUES (1, 0), (2, 0)');
  });

  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });

  it('rolls back when the callback throws', async () => {
    const transaction = runInTransaction(pool, async (connection) => {
      await incrementCounter(connection, 1);
      throw new Error('Callback failed');
    });

    await expect(transaction).rejects.toThrow('Callback failed');
    expect(await listValues(pool)).toEqual([0, 0]);
  });

  it('reads rows that were committed after its first read', async () => {
    const values = await runInTransaction(pool, async (connection) => {
      await listValues(connection);
      await incrementCounter(pool, 1);
      return listValues(connection);
    });

    expect(values).toEqual([1, 0]);
  });

  it('repeats the transaction that a deadlock rolled back', async () => {
    let lockCount = 0;
    function incrementInOrder(firstId: number, secondId: number) {
      return runInTransaction(pool, async (connection) => {
        await incrementCounter(connection, firstId);
        lockCount++;
        await vi.waitUntil(() => lockCount >= 2, WAIT_TIMEOUT_MS);
        await incrementCounter(connection, secondId);
      });
    }

    await Promise.all([incrementInOrder(1, 2), incrementInOrder(2, 1)]);

    expect(await listValues(pool)).toEqual([2, 2]);
  });
});
