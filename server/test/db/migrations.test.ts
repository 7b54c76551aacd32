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
