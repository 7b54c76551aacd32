import { getPageCondition, type SqlCondition } from '../../db/conditions.js';
import type { PageKey, PageRequest } from '../../db/paging.js';
import { selectRowsByList, type Queryable } from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

// These statements are not prepared, because every mix of filters and search terms has its own text.

const NEWEST_ROWS = 'ORDER BY createdAt DESC, id DESC LIMIT ?';

/** A row's amount less its refunds, or 0 unless it is completed. */
const NET_AMOUNT = `CASE
  WHEN status <> 'completed' THEN 0
  WHEN type = 'payment' THEN amount_yen - (SELECT refunded_yen FROM payments WHERE transaction_id = transactions.id)
  ELSE amount_yen END`;

type MonthlySums = { month: string } & Record<
  Schemas['Transaction']['type'],
  number
>;

/** Rows of `transactions`, and the index that finds them. */
export interface IndexScan {
  indexName: 'history' | 'user_history' | 'account_history';
  where: SqlCondition;
}

/** Reads a page from each scan, which its index must order by time, and merges them. */
export function listPageKeys(
  database: Queryable,
  scans: IndexScan[],
  { after, rowCount }: PageRequest
): Promise<PageKey[]> {
  const page = getPageCondition('created_at', 'id', after);
  const scanQueries = scans.map(
    ({ indexName, where }) =>
      `(SELECT id, created_at AS createdAt FROM transactions FORCE INDEX (${indexName})
        WHERE (${page.sql}) AND ${where.sql} ${NEWEST_ROWS})`
  );
  return selectRowsByList(
    database,
    `${scanQueries.join(' UNION ALL ')} ${NEWEST_ROWS}`,
    [
      ...scans.flatMap(({ where }) => [
        ...page.values,
        ...where.values,
        rowCount,
      ]),
      rowCount,
    ]
  );
}

/** Months are in Japan time, which is 9 hours ahead of UTC all year. */
export function listMonthlySums(
  database: Queryable,
  { indexName, where }: IndexScan
): Promise<MonthlySums[]> {
  return selectRowsByList(
    database,
    `SELECT DATE_FORMAT(MIN(created_at) + INTERVAL 9 HOUR, '%Y-%m') AS month,
       SUM(IF(type = 'payment', ${NET_AMOUNT}, 0)) AS payment,
       SUM(IF(type = 'transfer', ${NET_AMOUNT}, 0)) AS transfer,
       SUM(IF(type = 'taxPayment', ${NET_AMOUNT}, 0)) AS taxPayment,
       SUM(IF(type = 'incomingTransfer', ${NET_AMOUNT}, 0)) AS incomingTransfer
     FROM transactions FORCE INDEX (${indexName}) WHERE ${where.sql}
     GROUP BY EXTRACT(YEAR_MONTH FROM created_at + INTERVAL 9 HOUR) ORDER BY month DESC`,
    where.values
  );
}

export function listAccountTotals(
  database: Queryable,
  { indexName, where }: IndexScan
): Promise<Schemas['AccountTotals']['items']> {
  return selectRowsByList(
    database,
    `SELECT account_id AS accountId, SUM(${NET_AMOUNT}) AS spentYen
     FROM transactions FORCE INDEX (${indexName})
     WHERE ${where.sql} AND type <> 'incomingTransfer' GROUP BY account_id`,
    where.values
  );
}
