import { readdirSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  createEmptyDatabase,
  createToolPool,
  dropDatabase,
} from '../../dev/database.js';
import { assertMigrated, migrateDatabase } from '../../src/db/migrations.js';
import { selectRows } from '../../src/db/queries.js';
import { runConcurrently } from '../support/concurrency.js';

const MIGRATION_VERSIONS = readdirSync(
  new URL('../../migrations', import.meta.url)
).map((name) => name.split('.')[0]);

const SELECT_TRANSACTIONS = 'SELECT * FROM transactions ORDER BY id';

let settings;
let pool;

beforeEach(async () => {
  settings = { DATABASE_URL: await createEmptyDatabase() };
  pool = createToolPool(settings.DATABASE_URL);
});

afterEach(async () => {
  await pool.end();
  await dropDatabase(settings.DATABASE_URL);
});

/** Inserts a payment and its refund, in the schema of version 7. */
async function insertTransactions() {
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

async function describeSchema() {
  const [tables] = await pool.query('SHOW TABLES');
  return Promise.all(
    tables.map(async (table) => {
      const [rows] = await pool.query(
        'SHOW CREATE TABLE ??',
        Object.values(table)
      );
      return rows[0]['Create Table'];
    })
  );
}

describe('migrateDatabase', () => {
  it('applies every migration to an empty database', async () => {
    expect(await migrateDatabase(settings)).toBe(MIGRATION_VERSIONS.length);
  });

  it('applies nothing when it is repeated', async () => {
    await migrateDatabase(settings);

    expect(await migrateDatabase(settings)).toBe(0);
  });

  it('applies each migration once when instances start together', async () => {
    const appliedCounts = await runConcurrently(3, () =>
      migrateDatabase(settings)
    );

    expect(appliedCounts.sort()).toEqual([0, 0, MIGRATION_VERSIONS.length]);
  });

  it('resumes a migration that was interrupted between two statements', async () => {
    await migrateDatabase(settings, '7');
    const expectedSchema = await describeSchema();
    await pool.query('DROP TABLE audit_entries');
    await pool.query('ALTER TABLE merchants DROP KEY created_at');
    await pool.query('DELETE FROM schema_versions WHERE version = 7');

    await migrateDatabase(settings, '7');

    expect(await describeSchema()).toEqual(expectedSchema);
  });

  it('can repeat every migration whose version was not recorded', async () => {
    for (const version of MIGRATION_VERSIONS) {
      await migrateDatabase(settings, version);
      const expectedSchema = await describeSchema();
      await pool.query('DELETE FROM schema_versions WHERE version = ?', [
        version,
      ]);

      await migrateDatabase(settings, version);

      expect(await describeSchema(), version).toEqual(expectedSchema);
    }
  });

  it('keeps the transactions that version 7 stored', async () => {
    await migrateDatabase(settings, '7');
    await insertTransactions();
    const storedRows = await selectRows(pool, SELECT_TRANSACTIONS);

    await migrateDatabase(settings);

    expect(storedRows).toHaveLength(2);
    expect(await selectRows(pool, SELECT_TRANSACTIONS)).toMatchObject(
      storedRows
    );
  });

  it('gives every table the binary collation, which distinguishes voiced kana', async () => {
    await migrateDatabase(settings);

    const rows = await selectRows(
      pool,
      `SELECT DISTINCT table_collation AS name FROM information_schema.tables
       WHERE table_schema = DATABASE() AND table_name <> 'schema_versions'`
    );

    expect(rows).toEqual([{ name: 'utf8mb4_0900_bin' }]);
  });
});

describe('assertMigrated', () => {
  it('refuses an empty database', async () => {
    await expect(assertMigrated(settings)).rejects.toThrow('npm run migrate');
  });

  it('refuses a database with a pending migration', async () => {
    await migrateDatabase(settings, '7');

    await expect(assertMigrated(settings)).rejects.toThrow('schema version 7');
  });
});
