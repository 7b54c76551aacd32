import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRows, type Queryable } from '../../db/queries.js';
import type { RequestQuery, Schemas } from '../../types/api.js';

export interface HistoryFilter extends Pick<
  RequestQuery<'listHistory'>,
  'type' | 'status' | 'accountId'
> {
  userId: string;
  timeRange?: { start: Date; end: Date };
}

type HistoryType = NonNullable<HistoryFilter['type']>;
type HistoryStatus = NonNullable<HistoryFilter['status']>;

// The records make the type check fail when a value is missing.
const ALL_TYPES = Object.keys({
  payment: true,
  transfer: true,
  taxPayment: true,
} satisfies Record<HistoryType, true>) as HistoryType[];
const ALL_STATUSES = Object.keys({
  pending: true,
  completed: true,
  failed: true,
  refunded: true,
  returned: true,
} satisfies Record<HistoryStatus, true>) as HistoryStatus[];

const NEWEST_ROWS = 'ORDER BY created_at DESC, id DESC LIMIT ?';

function getFilterConditions({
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

/** Returns one filter for each pair of a type and a status that `filter` matches. */
function splitFilter(filter: HistoryFilter): HistoryFilter[] {
  const types = filter.type ? [filter.type] : ALL_TYPES;
  const statuses = filter.status ? [filter.status] : ALL_STATUSES;
  return types.flatMap((type) =>
    statuses.map((status) => ({ ...filter, type, status }))
  );
}

/**
 * Matches the rows of one page. An index is ordered by time only within one type
 * and status, so this reads a page from each such range and merges them. The work
 * does not depend on how many rows the user has, or how many of them match.
 */
function getMergedPageCondition(
  filter: HistoryFilter,
  { after, rowCount }: PageRequest
): SqlCondition {
  const indexName = filter.accountId ? 'account_history' : 'user_history';
  const ranges = splitFilter(filter).map((rangeFilter) =>
    joinConditions([
      ...getFilterConditions(rangeFilter),
      getPageCondition('created_at', 'id', after),
    ])
  );
  const rangeQueries = ranges.map(
    ({ sql }) =>
      `(SELECT id, created_at FROM transactions FORCE INDEX (${indexName}) WHERE ${sql} ${NEWEST_ROWS})`
  );
  const limit = String(rowCount);
  return {
    sql: `transactions.id IN (SELECT id FROM (${rangeQueries.join(' UNION ALL ')} ${NEWEST_ROWS}) AS page)`,
    values: [...ranges.flatMap(({ values }) => [...values, limit]), limit],
  };
}

/** Without a type, status or account, one range of the index `history` holds the page. */
export function getPageConditions(
  filter: HistoryFilter,
  pageRequest: PageRequest
): SqlCondition[] {
  return filter.type || filter.status || filter.accountId
    ? [getMergedPageCondition(filter, pageRequest)]
    : getFilterConditions(filter);
}

/** Months are in Japan time, which is 9 hours ahead of UTC all year. */
export function listMonthlyTotals(
  database: Queryable,
  filter: HistoryFilter
): Promise<Schemas['MonthlyTotal'][]> {
  const where = joinConditions(getFilterConditions(filter));
  return selectRows(
    database,
    `SELECT DATE_FORMAT(MIN(created_at) + INTERVAL 9 HOUR, '%Y-%m') AS month,
       SUM(IF(status = 'completed' AND type <> 'incomingTransfer', amount_yen, 0)) AS spentYen,
       SUM(IF(status = 'completed' AND type = 'incomingTransfer', amount_yen, 0)) AS receivedYen
     FROM transactions WHERE ${where.sql}
     GROUP BY EXTRACT(YEAR_MONTH FROM created_at + INTERVAL 9 HOUR) ORDER BY month DESC`,
    where.values
  );
}
