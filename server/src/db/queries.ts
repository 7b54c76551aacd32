import mysql, { type FieldPacket, type ResultSetHeader } from 'mysql2/promise';

export type SqlValue = string | number | boolean | Date | Buffer | null;

/** mysql2 escapes a list as `a, b`, and a list of lists as `(a, b), (c, d)`. A prepared statement takes no list. */
export type SqlList = (SqlValue | SqlList)[];

export type QueryResult = [result: unknown, fields: unknown];

/** A pool or a connection. */
export interface Queryable {
  execute(sql: string, values: SqlValue[]): Promise<QueryResult>;
  query(sql: string, values?: SqlList): Promise<QueryResult>;
}

/** A connection inside a database transaction. Only `runInTransaction` creates one. */
export interface Connection extends Queryable {
  isInTransaction: true;
}

/** Converts the BOOLEAN columns. mysql2's `typeCast` would allocate closures for every column of every result. */
function readRows<Row>([result, fields]: QueryResult): Row[] {
  const rows = result as Record<string, unknown>[];
  for (const { name, columnType } of fields as FieldPacket[]) {
    if (columnType === mysql.Types.TINY) {
      for (const row of rows) {
        row[name] = row[name] === 1;
      }
    }
  }
  return rows as Row[];
}

export async function selectRows<Row>(
  database: Queryable,
  sql: string,
  values: SqlValue[] = []
): Promise<Row[]> {
  return readRows(await database.execute(sql, values));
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

export async function hasRows(
  database: Queryable,
  sql: string,
  values: SqlValue[]
): Promise<boolean> {
  return (await selectRow(database, sql, values)) !== undefined;
}

/** Returns the column `id` of each row. */
export async function selectIds(
  database: Queryable,
  sql: string,
  values: SqlValue[] = []
): Promise<string[]> {
  const rows = await selectRows<{ id: string | number }>(database, sql, values);
  return rows.map(({ id }) => String(id));
}

/** Like `selectRows`, for `values` that include a list. */
export async function selectRowsByList<Row>(
  database: Queryable,
  sql: string,
  values: SqlList
): Promise<Row[]> {
  return readRows(await database.query(sql, values));
}

/** Expands the single `IN (?)` of `sql`. */
export async function selectRowsByIds<Row>(
  database: Queryable,
  sql: string,
  ids: string[]
): Promise<Row[]> {
  return ids.length === 0 ? [] : selectRowsByList(database, sql, [ids]);
}

/** Returns the number of rows that the statement matched. */
export async function executeStatement(
  database: Queryable,
  sql: string,
  values: SqlValue[]
): Promise<number> {
  const [result] = await database.execute(sql, values);
  return (result as ResultSetHeader).affectedRows;
}

/** Like `executeStatement`, for `values` that include a list. */
export async function executeListStatement(
  database: Queryable,
  sql: string,
  values: SqlList
): Promise<number> {
  const [result] = await database.query(sql, values);
  return (result as ResultSetHeader).affectedRows;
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
    await database.execute(sql, values);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ER_DUP_ENTRY')) {
      return false;
    }
    throw error;
  }
}
