import { joinConditions, type SqlCondition } from '../../db/conditions.js';
import type { TimeRange } from '../../time.js';
import type { RequestQuery } from '../../types/api.js';
import type { IndexScan } from './repository.js';
import { getSearchConditions } from './search.js';

export interface HistoryFilter extends Pick<
  RequestQuery<'listHistory'>,
  'type' | 'status' | 'accountId' | 'query'
> {
  userId: string;
  timeRange?: TimeRange;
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

function listTypes({ type }: HistoryFilter): HistoryType[] {
  return type ? [type] : ALL_TYPES;
}

function listStatuses({ status }: HistoryFilter): HistoryStatus[] {
  return status ? [status] : ALL_STATUSES;
}

function getListCondition(column: string, values: string[]): SqlCondition {
  return { sql: `${column} IN (${values.map(() => '?').join()})`, values };
}

/** Names every matching type and status, so that the index can narrow each to `timeRange`. */
function getFilterConditions(filter: HistoryFilter): SqlCondition[] {
  const { userId, accountId, timeRange, query } = filter;
  const conditions: SqlCondition[] = [
    { sql: 'transactions.user_id = ?', values: [userId] },
    getListCondition('history_type', listTypes(filter)),
    getListCondition('transactions.status', listStatuses(filter)),
  ];
  if (accountId) {
    conditions.push({ sql: 'account_id = ?', values: [accountId] });
  }
  if (timeRange) {
    conditions.push({
      sql: 'created_at >= ? AND created_at < ?',
      values: [timeRange.start, timeRange.end],
    });
  }
  return query ? [...conditions, ...getSearchConditions(query)] : conditions;
}

export function getIndexScan(filter: HistoryFilter): IndexScan {
  return {
    indexName: filter.accountId ? 'account_history' : 'user_history',
    where: joinConditions(getFilterConditions(filter)),
  };
}

/**
 * Divides the rows into scans that are ordered by time. Without a type, status or account,
 * the index `history` is one. The other indexes are ordered only within one type and status.
 */
export function listOrderedScans(filter: HistoryFilter): IndexScan[] {
  if (!filter.type && !filter.status && !filter.accountId) {
    return [{ ...getIndexScan(filter), indexName: 'history' }];
  }
  return listTypes(filter).flatMap((type) =>
    listStatuses(filter).map((status) =>
      getIndexScan({ ...filter, type, status })
    )
  );
}
