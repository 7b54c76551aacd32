import type { PageKey } from './paging.js';
import type { SqlValue } from './queries.js';

/** Part of a WHERE clause. `sql` is a literal; every input goes in `values`. */
export interface SqlCondition {
  sql: string;
  values: SqlValue[];
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND '),
    values: conditions.flatMap(({ values }) => values),
  };
}

/** Matches the rows that follow `after`. MySQL uses no index range for a row constructor. */
export function getPageCondition(
  createdAtColumn: string,
  idColumn: string,
  after: PageKey | undefined
): SqlCondition {
  if (!after) {
    return { sql: 'TRUE', values: [] };
  }
  return {
    sql: `${createdAtColumn} < ? OR (${createdAtColumn} = ? AND ${idColumn} < ?)`,
    values: [after.createdAt, after.createdAt, after.id],
  };
}
