import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import {
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

/** A completed payment or refund. Its id is the transaction's, and `createdAt` is when that completed. */
export interface SalesEntry {
  id: string;
  type: 'payment' | 'refund';
  amountYen: number;
  createdAt: Date;
  paymentId: string;
  /** The payment's, also in a refund's entry. */
  transactionNumber: string;
  refundedYen: number;
}

export interface SalesFilter {
  merchantId: string;
  range: { start: Date; end: Date };
  type?: SalesEntry['type'];
}

export interface SalesTotals {
  paymentCount: number;
  paidYen: number;
  refundCount: number;
  refundedYen: number;
}

const TOTAL_COLUMNS = `
  COUNT(IF(type = 'payment', 1, NULL)) AS paymentCount,
  COALESCE(SUM(IF(type = 'payment', amount_yen, NULL)), 0) AS paidYen,
  COUNT(IF(type = 'refund', 1, NULL)) AS refundCount,
  COALESCE(SUM(IF(type = 'refund', amount_yen, NULL)), 0) AS refundedYen`;

function getFilterCondition({
  merchantId,
  range,
  type,
}: SalesFilter): SqlCondition {
  return joinConditions([
    {
      sql: 'entries.merchant_id = ? AND entries.created_at >= ? AND entries.created_at < ?',
      values: [merchantId, range.start, range.end],
    },
    ...(type ? [{ sql: 'entries.type = ?', values: [type] }] : []),
  ]);
}

/** Copies the completed payment or refund `transactionId` of the payment `paymentId`. */
export async function insertSalesEntry(
  connection: Connection,
  transactionId: string,
  paymentId: string
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO sales_entries (transaction_id, payment_id, merchant_id, type, amount_yen, created_at)
     SELECT id, payments.transaction_id, merchant_id, type, amount_yen, completed_at
     FROM transactions, payments WHERE id = ? AND payments.transaction_id = ?`,
    [transactionId, paymentId]
  );
}

export async function deleteSalesEntry(
  connection: Connection,
  transactionId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM sales_entries WHERE transaction_id = ?',
    [transactionId]
  );
}

/** Newest first. */
export function listSalesEntries(
  database: Queryable,
  filter: SalesFilter,
  { after, rowCount }: PageRequest
): Promise<SalesEntry[]> {
  const where = joinConditions([
    getFilterCondition(filter),
    getPageCondition('entries.created_at', 'entries.transaction_id', after),
  ]);
  return selectRows(
    database,
    `SELECT STRAIGHT_JOIN entries.transaction_id AS id, entries.type, entries.amount_yen AS amountYen,
       entries.created_at AS createdAt, payment_id AS paymentId,
       transaction_number AS transactionNumber, refunded_yen AS refundedYen
     FROM sales_entries AS entries
     JOIN payments ON payments.transaction_id = payment_id
     JOIN transactions ON transactions.id = payment_id
     WHERE ${where.sql} ORDER BY entries.created_at DESC, entries.transaction_id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}

export function getSalesTotals(
  database: Queryable,
  filter: SalesFilter
): Promise<SalesTotals> {
  const where = getFilterCondition(filter);
  return selectRequiredRow(
    database,
    `SELECT ${TOTAL_COLUMNS} FROM sales_entries AS entries WHERE ${where.sql}`,
    where.values
  );
}

/** Lists the days in Japan time that have entries, newest first. `date` is `YYYY-MM-DD`. */
export function listDailyTotals(
  database: Queryable,
  filter: SalesFilter
): Promise<(SalesTotals & { date: string })[]> {
  const where = getFilterCondition(filter);
  return selectRows(
    database,
    `SELECT DATE(created_at + INTERVAL 9 HOUR) AS date, ${TOTAL_COLUMNS}
     FROM sales_entries AS entries WHERE ${where.sql} GROUP BY date ORDER BY date DESC`,
    where.values
  );
}
