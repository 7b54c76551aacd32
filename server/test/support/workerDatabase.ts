import { inject } from 'vitest';
import { createToolPool } from '../../dev/database.js';
import { selectRows } from '../../src/db/queries.js';
import { formatJapanDate } from '../../src/time.js';

/** Returns the URL of this worker's database, with only the rows that the migrations insert. */
export async function resetWorkerDatabase(): Promise<string> {
  const databaseUrl =
    inject('databaseUrls')[Number(process.env.VITEST_POOL_ID) - 1];
  const pool = createToolPool(databaseUrl, 1);
  const tables = await selectRows<{ name: string }>(
    pool,
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = DATABASE() AND table_name NOT IN ('schema_versions', 'statement_cursors')`,
    []
  );
  await pool.query('SET foreign_key_checks = 0');
  for (const { name } of tables) {
    await pool.query('DELETE FROM ??', [name]);
  }
  const now = new Date();
  await pool.query(
    'UPDATE statement_cursors SET next_date = ?, started_at = ?, claimed_until = NULL',
    [formatJapanDate(now), now]
  );
  await pool.end();
  return databaseUrl;
}
