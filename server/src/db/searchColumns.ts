import { toSearchText } from '../text/search.js';
import { executeListStatement, selectRows, type Queryable } from './queries.js';

const BATCH_ROW_COUNT = 500;

/** A column that holds `toSearchText` of `sourceSql`, which SQL cannot compute. Its table's key is `id`. */
interface SearchColumn {
  table: string;
  column: string;
  sourceSql: string;
}

const SEARCH_COLUMNS: SearchColumn[] = [
  { table: 'kyc_cases', column: 'search_name', sourceSql: 'full_name' },
  { table: 'kyc_cases', column: 'search_kana', sourceSql: 'full_name_kana' },
  { table: 'merchants', column: 'search_name', sourceSql: 'name' },
  { table: 'merchants', column: 'search_store_name', sourceSql: 'store_name' },
  { table: 'merchants', column: 'search_address', sourceSql: 'address' },
  {
    table: 'transactions',
    column: 'search_details',
    // The fields and the separator of `toSearchDetails`.
    sourceSql: `COALESCE(
      (SELECT CONCAT(resolved_name, '\u001F', message) FROM transfers WHERE transaction_id = id),
      (SELECT CONCAT(sender_name, '\u001F', message) FROM incoming_transfers WHERE transaction_id = id),
      (SELECT municipality_name FROM tax_payments WHERE transaction_id = id))`,
  },
];

/** Returns the id of the last row that it filled, or undefined if no row after `afterId` is unfilled. */
async function fillBatch(
  database: Queryable,
  { table, column, sourceSql }: SearchColumn,
  afterId: string
): Promise<string | undefined> {
  const rows = await selectRows<{ id: string; text: string | null }>(
    database,
    `SELECT id, ${sourceSql} AS text FROM ${table}
     WHERE id > ? AND ${column} IS NULL ORDER BY id LIMIT ${BATCH_ROW_COUNT}`,
    [afterId]
  );
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) {
    await executeListStatement(
      database,
      `UPDATE ${table} SET ${column} = ELT(FIELD(id, ?), ?) WHERE id IN (?) AND ${column} IS NULL`,
      [ids, rows.map(({ text }) => toSearchText(text ?? '')), ids]
    );
  }
  return ids.at(-1);
}

/** Fills every search column where it is NULL, so that an interrupted run can be repeated. */
export async function backfillSearchColumns(
  database: Queryable
): Promise<void> {
  for (const searchColumn of SEARCH_COLUMNS) {
    let lastId: string | undefined = '';
    while (lastId !== undefined) {
      lastId = await fillBatch(database, searchColumn, lastId);
    }
  }
}
