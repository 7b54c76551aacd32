import { getPageCondition, joinConditions } from '../../db/conditions.js';
import type { PageKey, PageRequest } from '../../db/paging.js';
import { selectRowsByList, type Queryable } from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';
import {
  getFilterConditions,
  getIndexName,
  splitFilter,
  type HistoryFilter,
} from './filter.js';

// These statements are not prepared, because every mix of filters and search terms has its own text.

const NEWEST_ROWS = 'ORDER BY createdAt DESC, id DESC LIMIT ?';

/** A row's amount less its refunds, or 0 unless it is completed. */
const NET_AMOUNT = `CASE
  WHEN status <> 'completed' THEN 0
  WHEN type = 'payment' THEN amount_yen - (SELECT refunded_yen FROM payments WHERE transaction_id = transactions.id)
  ELSE amount_yen END`;

export type MonthlySums = { month: string } & Record<
  Schemas['Transaction']['type'],
  number
>;

/**
 * Without a type, status or account, one range of the index `history` holds the page. The
 * other indexes are ordered by time only within one type and status, so this reads a page
 * from each such range and merges them.
 */
export function listPageKeys(
  database: Queryable,
  filter: HistoryFilter,
  { after, rowCount }: PageRequest
): Promise<PageKey[]> {
  const isMerged = Boolean(filter.type ?? filter.status ?? filter.accountId);
  const indexName = isMerged ? getIndexName(filter) : 'history';
  const ranges = (isMerged ? splitFilter(filter) : [filter]).map(
    (rangeFilter) =>
      joinConditions([
        getPageCondition('created_at', 'id', after),
        ...getFilterConditions(rangeFilter),
      ])
  );
  const rangeQueries = ranges.map(
    ({ sql }) =>
      `(SELECT id, created_at AS createdAt FROM transactions FORCE INDEX (${indexName}) WHERE ${sql} ${NEWEST_ROWS})`
  );
  return selectRowsByList(
    database,
    `${rangeQueries.join(' UNION ALL ')} ${NEWEST_ROWS}`,
    [...ranges.flatMap(({ values }) => [...values, rowCount]), rowCount]
  );
}

/** Months are in Japan time, which is 9 hours ahead of UTC all year. */
export function listMonthlySums(
  database: Queryable,
  filter: HistoryFilter
): Promise<MonthlySums[]> {
  const where = joinConditions(getFilterConditions(filter));
  return selectRowsByList(
    database,
    `SELECT DATE_FORMAT(MIN(created_at) + INTERVAL 9 HOUR, '%Y-%m') AS month,
       SUM(IF(type = 'payment', ${NET_AMOUNT}, 0)) AS payment,
       SUM(IF(type = 'transfer', ${NET_AMOUNT}, 0)) AS transfer,
       SUM(IF(type = 'taxPayment', ${NET_AMOUNT}, 0)) AS taxPayment,
       SUM(IF(type = 'incomingTransfer', ${NET_AMOUNT}, 0)) AS incomingTransfer
     FROM transactions FORCE INDEX (${getIndexName(filter)}) WHERE ${where.sql}
     GROUP BY EXTRACT(YEAR_MONTH FROM created_at + INTERVAL 9 HOUR) ORDER BY month DESC`,
    where.values
  );
}

export function listAccountTotals(
  database: Queryable,
  filter: HistoryFilter
): Promise<Schemas['AccountTotals']['items']> {
  const where = joinConditions(getFilterConditions(filter));
  return selectRowsByList(
    database,
    `SELECT account_id AS accountId, SUM(${NET_AMOUNT}) AS spentYen
     FROM transactions FORCE INDEX (${getIndexName(filter)})
     WHERE ${where.sql} AND type <> 'incomingTransfer' GROUP BY account_id`,
    where.values
  );
}
