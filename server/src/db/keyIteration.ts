import { selectRows, type Queryable } from './queries.js';

const BATCH_ROW_COUNT = 1000;

/** Yields each distinct value of the indexed text column `keyColumn`. It holds no connection between batches. */
export async function* iterateKeys(
  database: Queryable,
  table: string,
  keyColumn: string
): AsyncGenerator<string> {
  let keys: string[] = [];
  do {
    const rows = await selectRows<{ value: string }>(
      database,
      `SELECT DISTINCT ${keyColumn} AS value FROM ${table} WHERE ${keyColumn} > ? ORDER BY value LIMIT ${BATCH_ROW_COUNT}`,
      [keys.at(-1) ?? '']
    );
    keys = rows.map(({ value }) => value);
    yield* keys;
  } while (keys.length === BATCH_ROW_COUNT);
}
