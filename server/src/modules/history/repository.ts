import { joinConditions, type SqlCondition } from '../../db/conditions.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import type { RequestQuery, Schemas } from '../../types/api.js';

export interface HistoryFilter extends Pick<
  RequestQuery<'listHistory'>,
  'type' | 'status' | 'accountId'
> {
  userId: string;
  timeRange?: { start: Date; end: Date };
}

export function getHistoryConditions({
  userId,
  type,
  status,
  accountId,
  timeRange,
}: HistoryFilter): SqlCondition[] {
  const conditions: SqlCondition[] = [
    { sql: 'transactions.user_id = ?', values: [userId] },
    { sql: "type <> 'refund'", values: [] },
  ];
  if (type) {
    conditions.push({ sql: 'history_type = ?', values: [type] });
  }
  if (status) {
    conditions.push({ sql: 'transactions.status = ?', values: [status] });
  }
  if (accountId) {
    conditions.push({ sql: 'account_id = ?', values: [accountId] });
  }
  if (timeRange) {
    conditions.push({
      sql: 'created_at >= ? AND created_at < ?',
      values: [timeRange.start, timeRange.end],
    });
  }
  return conditions;
}

export function listMonthlyTotals(
  database: Queryable,
  filter: HistoryFilter
): Promise<Schemas['MonthlyTotal'][]> {
  const where = joinConditions(getHistoryConditions(filter));
  return selectRows(
    database,
    `SELECT DATE_FORMAT(CONVERT_TZ(created_at, '+00:00', '+09:00'), '%Y-%m') AS month,
       SUM(IF(status = 'completed' AND type <> 'incomingTransfer', amount_yen, 0)) AS spentYen,
       SUM(IF(status = 'completed' AND type = 'incomingTransfer', amount_yen, 0)) AS receivedYen
     FROM transactions WHERE ${where.sql}
     GROUP BY month ORDER BY month DESC`,
    where.values
  );
}
