import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/environment.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { createPool } from '../../src/db/pool.js';
import { selectRows } from '../../src/db/queries.js';
import { runConcurrently } from '../support/concurrency.js';

const MIGRATION_COUNT = readdirSync(
  new URL('../../migrations', import.meta.url)
).length;

const SELECT_TRANSACTIONS = 'SELECT * FROM transactions ORDER BY id';

/** Inserts a payment and its refund, in the schema of version 7. */
async function insertTransactions(pool) {
  await pool.query(
    "INSERT INTO users (id, phone, language, created_at) VALUES ('user', '+819011110001', 'ja', '2026-12-01')"
  );
  await pool.query(
    `INSERT INTO linked_accounts (id, user_id, bank_code, bank_name, branch_code, branch_name,
       account_type, account_number_last4, encrypted_account_number, fingerprint, sort_order)
     VALUES ('account', 'user', '0001', 'みずほ銀行', '001', '東京営業部', 'ordinary', '4567', '', '', 0)`
  );
  await pool.query(
    `INSERT INTO transactions (id, transaction_number, type, user_id, account_id, amount_yen,
       status, is_under_review, created_at)
     VALUES ('payment', '000000000001', 'payment', 'user', 'account', 1200, 'refunded', FALSE, '2026-12-02'),
       ('refund', '000000000002', 'refund', 'user', 'account', 1200, 'completed', FALSE, '2026-12-03')`
  );
}

describe('migrateDatabase', () => {
  const serverUrl = new URL('/', createDevEnvironment().DATABASE_URL).href;
  const pool = createPool(serverUrl, 1);
  let databaseName;
  let databaseUrl;

  beforeEach(async () => {
    databaseName = `jikapay_test_${randomBytes(6).toString('hex')}`;
    databaseUrl = new URL(databaseName, serverUrl).href;
    await pool.query('CREATE DATABASE ??', [databaseName]);
  });

  afterEach(() => pool.query('DROP DATABASE ??', [databaseName]));

  afterAll(() => pool.end());

  it('applies every migration to an empty database', async () => {
    expect(await migrateDatabase(databaseUrl)).toBe(MIGRATION_COUNT);
  });

  it('applies nothing when it is repeated', async () => {
    await migrateDatabase(databaseUrl);

    expect(await migrateDatabase(databaseUrl)).toBe(0);
  });

  it('applies each migration once when instances start together', async () => {
    const appliedCounts = await runConcurrently(3, () =>
      migrateDatabase(databaseUrl)
    );

    expect(appliedCounts.sort()).toEqual([0, 0, MIGRATION_COUNT]);
  });

  it('keeps the transactions that version 7 stored', async () => {
    await migrateDatabase(databaseUrl, '7');
    await pool.query('USE ??', [databaseName]);
    await insertTransactions(pool);
    const storedRows = await selectRows(pool, SELECT_TRANSACTIONS);

    await migrateDatabase(databaseUrl);

    expect(storedRows).toHaveLength(2);
    expect(await selectRows(pool, SELECT_TRANSACTIONS)).toEqual(storedRows);
  });

  it('gives every table the binary collation, which distinguishes voiced kana', async () => {
    await migrateDatabase(databaseUrl);

    const rows = await selectRows(
      pool,
      'SELECT DISTINCT table_collation AS name FROM information_schema.tables WHERE table_schema = ? AND table_name <> ?',
      [databaseName, 'schema_versions']
    );

    expect(rows).toEqual([{ name: 'utf8mb4_0900_bin' }]);
  });
});
