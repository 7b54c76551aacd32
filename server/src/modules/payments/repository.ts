import { getPageCondition } from '../../db/conditions.js';
import type { PageRequest } from '../../db/paging.js';
import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';
import type {
  PaymentDetails,
  RefundDetails,
  Transaction,
} from '../../types/transaction.js';

export type MerchantPayment = Pick<
  Schemas['MerchantPayment'],
  'mode' | 'refundStatus'
> &
  Pick<
    Transaction,
    | 'id'
    | 'transactionNumber'
    | 'userId'
    | 'accountId'
    | 'status'
    | 'amountYen'
    | 'createdAt'
    | 'completedAt'
  >;

const SELECT_MERCHANT_PAYMENT = `
  SELECT id, transaction_number AS transactionNumber, user_id AS userId, account_id AS accountId,
    mode, status, amount_yen AS amountYen, payments.created_at AS createdAt, completed_at AS completedAt,
    COALESCE((
      SELECT attempts.status
      FROM refunds JOIN transactions AS attempts ON attempts.id = refunds.transaction_id
      WHERE payment_id = payments.transaction_id
      ORDER BY reserved_payment_id IS NULL LIMIT 1
    ), 'none') AS refundStatus
  FROM payments JOIN transactions ON transactions.id = payments.transaction_id
  WHERE merchant_id = ?`;

export function findMerchantPayment(
  database: Queryable,
  merchantId: string,
  paymentId: string
): Promise<MerchantPayment | undefined> {
  return selectRow(
    database,
    `${SELECT_MERCHANT_PAYMENT} AND transaction_id = ?`,
    [merchantId, paymentId]
  );
}

export function listMerchantPayments(
  database: Queryable,
  merchantId: string,
  { after, rowCount }: PageRequest
): Promise<MerchantPayment[]> {
  const page = getPageCondition('payments.created_at', 'transaction_id', after);
  return selectRows(
    database,
    `${SELECT_MERCHANT_PAYMENT} AND (${page.sql})
     ORDER BY payments.created_at DESC, transaction_id DESC LIMIT ?`,
    [merchantId, ...page.values, String(rowCount)]
  );
}

export async function insertPayment(
  connection: Connection,
  { id, details, createdAt }: Transaction<PaymentDetails>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO payments (transaction_id, merchant_id, mode, present_code_id, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    [id, details.merchantId, details.mode, details.presentCodeId, createdAt]
  );
}

/** Returns false if the payment has a refund that has not failed. */
export function insertRefund(
  connection: Connection,
  { id, details }: Transaction<RefundDetails>
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    'INSERT INTO refunds (transaction_id, payment_id, reserved_payment_id) VALUES (?, ?, ?)',
    [id, details.paymentId, details.paymentId]
  );
}

export async function clearRefundReservation(
  connection: Connection,
  refundId: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE refunds SET reserved_payment_id = NULL WHERE transaction_id = ?',
    [refundId]
  );
}
