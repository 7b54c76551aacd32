import {
  executeStatement,
  hasRows,
  selectRequiredRow,
  selectRowsByIds,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export interface Share {
  transactionId: string;
  requestId: string;
  payerId: string;
  payerName: string;
  amountYen: number;
  isPaid: boolean;
  createdAt: Date;
}

/** Lists the latest 20 of each request, newest first. A request with an amount has no more. */
export function listLatestShares(
  database: Queryable,
  requestIds: string[]
): Promise<Share[]> {
  return selectRowsByIds(
    database,
    `SELECT shares.* FROM payment_requests, LATERAL (
       SELECT transaction_id AS transactionId, request_id AS requestId, payer_id AS payerId,
         payer_name AS payerName, amount_yen AS amountYen, is_paid AS isPaid, created_at AS createdAt
       FROM payment_request_shares WHERE request_id = payment_requests.id
       ORDER BY created_at DESC LIMIT 20
     ) AS shares
     WHERE payment_requests.id IN (?) ORDER BY shares.createdAt DESC`,
    requestIds
  );
}

export async function countShares(
  database: Queryable,
  requestId: string
): Promise<number> {
  const row = await selectRequiredRow<{ shareCount: number }>(
    database,
    'SELECT COUNT(*) AS shareCount FROM payment_request_shares WHERE request_id = ?',
    [requestId]
  );
  return row.shareCount;
}

export function hasPayerShare(
  database: Queryable,
  requestId: string,
  payerId: string
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT transaction_id FROM payment_request_shares WHERE request_id = ? AND payer_id = ? LIMIT 1',
    [requestId, payerId]
  );
}

export async function insertShare(
  connection: Connection,
  share: Share
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO payment_request_shares (transaction_id, request_id, payer_id, payer_name,
       amount_yen, is_paid, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      share.transactionId,
      share.requestId,
      share.payerId,
      share.payerName,
      share.amountYen,
      share.isPaid,
      share.createdAt,
    ]
  );
}

/** Returns false if the transaction has no share. */
export async function markSharePaid(
  connection: Connection,
  transactionId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    'UPDATE payment_request_shares SET is_paid = TRUE WHERE transaction_id = ?',
    [transactionId]
  );
  return rowCount === 1;
}

export async function deleteShare(
  connection: Connection,
  transactionId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM payment_request_shares WHERE transaction_id = ?',
    [transactionId]
  );
}
