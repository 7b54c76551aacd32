import type { Pool, PoolConnection, ResultSetHeader } from 'mysql2/promise';

/** A connection inside a database transaction. */
export type Connection = PoolConnection;

export type Queryable = Pool | Connection;

export type SqlValue = string | number | boolean | Date | Buffer | null;

export async function selectRows<Row>(
  database: Queryable,
  sql: string,
  values: SqlValue[] = []
): Promise<Row[]> {
  const [rows] = await database.execute(sql, values);
  return rows as Row[];
}

export async function selectRow<Row>(
  database: Queryable,
  sql: string,
  values: SqlValue[] = []
): Promise<Row | undefined> {
  const rows = await selectRows<Row>(database, sql, values);
  return rows[0];
}

/** For an aggregate, or a row whose existence a foreign key guarantees. */
export async function selectRequiredRow<Row>(
  database: Queryable,
  sql: string,
  values: SqlValue[] = []
): Promise<Row> {
  const row = await selectRow<Row>(database, sql, values);
  if (!row) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}

/** Expands the single `IN (?)` of `sql`, which a prepared statement cannot do. */
export async function selectRowsByIds<Row>(
  database: Queryable,
  sql: string,
  ids: string[]
): Promise<Row[]> {
  if (ids.length === 0) {
    return [];
  }
  const [rows] = await database.query(sql, [ids]);
  return rows as Row[];
}

/** Returns the number of rows that the statement matched. */
export async function executeStatement(
  database: Queryable,
  sql: string,
  values: SqlValue[]
): Promise<number> {
  const [result] = await database.execute<ResultSetHeader>(sql, values);
  return result.affectedRows;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Returns false if the row would duplicate a unique key. */
export async function insertUnlessDuplicate(
  database: Queryable,
  sql: string,
  values: SqlValue[]
): Promise<boolean> {
  try {
    await executeStatement(database, sql, values);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ER_DUP_ENTRY')) {
      return false;
    }
    throw error;
  }
}
