import { getPageCondition } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface RequestTerms {
  amountYen: number | null;
  shareCount: number | null;
  totalYen: number | null;
}

interface NewPaymentRequest extends RequestTerms {
  id: string;
  token: string;
  userId: string;
  accountId: string;
  requesterName: string;
  message: string;
  createdAt: Date;
  expiresAt: Date;
}

export interface PaymentRequest extends NewPaymentRequest {
  cashShareCount: number;
  status: Schemas['PaymentRequest']['status'];
}

/** Its one parameter is the current time. */
const SELECT_REQUEST = `
  SELECT id, token, user_id AS userId, account_id AS accountId, requester_name AS requesterName,
    amount_yen AS amountYen, share_count AS shareCount, total_yen AS totalYen,
    cash_share_count AS cashShareCount, message, created_at AS createdAt, expires_at AS expiresAt,
    CASE
      WHEN share_count = cash_share_count + (
        SELECT COUNT(*) FROM payment_request_shares WHERE request_id = payment_requests.id AND is_paid
      ) THEN 'paid'
      WHEN is_cancelled THEN 'cancelled'
      WHEN NOT EXISTS (
        SELECT 1 FROM linked_accounts JOIN users ON users.id = linked_accounts.user_id
        WHERE linked_accounts.id = account_id AND linked_accounts.status = 'active' AND users.status = 'active'
      ) THEN 'accountUnavailable'
      WHEN expires_at <= ? THEN 'expired'
      ELSE 'open'
    END AS status
  FROM payment_requests`;

export function findRequest(
  database: Queryable,
  requestId: string,
  now: Date
): Promise<PaymentRequest | undefined> {
  return selectRow(database, `${SELECT_REQUEST} WHERE id = ?`, [
    now,
    requestId,
  ]);
}

export function findRequestByToken(
  database: Queryable,
  token: string,
  now: Date
): Promise<PaymentRequest | undefined> {
  return selectRow(database, `${SELECT_REQUEST} WHERE token = ?`, [now, token]);
}

export function listOpenRequests(
  database: Queryable,
  userId: string,
  now: Date,
  { after, rowCount }: PageRequest
): Promise<PaymentRequest[]> {
  const page = getPageCondition('created_at', 'id', after);
  return selectRows(
    database,
    `${SELECT_REQUEST} WHERE user_id = ? AND (${page.sql}) HAVING status = 'open'
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [now, userId, ...page.values, String(rowCount)]
  );
}

/** Serializes changes to the request's shares. It is taken after a user's lock, and the request is read afterwards. */
export async function lockRequest(
  connection: Connection,
  token: string
): Promise<void> {
  await selectRow(
    connection,
    'SELECT is_cancelled FROM payment_requests WHERE token = ? FOR UPDATE',
    [token]
  );
}

export async function insertRequest(
  connection: Connection,
  request: NewPaymentRequest
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO payment_requests (id, token, user_id, account_id, requester_name, amount_yen,
       share_count, total_yen, message, created_at, expires_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      request.id,
      request.token,
      request.userId,
      request.accountId,
      request.requesterName,
      request.amountYen,
      request.shareCount,
      request.totalYen,
      request.message,
      request.createdAt,
      request.expiresAt,
    ]
  );
}

export async function updateCashShareCount(
  connection: Connection,
  requestId: string,
  cashShareCount: number
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE payment_requests SET cash_share_count = ? WHERE id = ?',
    [cashShareCount, requestId]
  );
}

export async function cancelRequest(
  database: Queryable,
  userId: string,
  requestId: string
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE payment_requests SET is_cancelled = TRUE WHERE id = ? AND user_id = ?',
    [requestId, userId]
  );
}

/** Includes fully paid requests, which a returned transfer would open again. */
export async function cancelUserRequests(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE payment_requests SET is_cancelled = TRUE WHERE user_id = ?',
    [userId]
  );
}

export function purgePaymentRequests(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM payment_requests WHERE expires_at < ?',
    [expiredBefore]
  );
}
