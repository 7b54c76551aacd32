import { executeStatement, type Queryable, type SqlValue } from './queries.js';

const BATCH_ROW_COUNT = 1000;
const MAX_BATCH_COUNT = 100;

/** Repeats the DELETE statement `sql` with a LIMIT, so that no run holds many locks. */
export async function deleteInBatches(
  database: Queryable,
  sql: string,
  values: SqlValue[]
): Promise<void> {
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount++) {
    const rowCount = await executeStatement(
      database,
      `${sql} LIMIT ${BATCH_ROW_COUNT}`,
      values
    );
    if (rowCount < BATCH_ROW_COUNT) {
      return;
    }
  }
}
