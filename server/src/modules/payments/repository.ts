import {
  executeListStatement,
  executeStatement,
  selectRequiredRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type {
  PaymentDetails,
  RefundDetails,
  Transaction,
} from '../../types/transaction.js';

interface RefundTotals {
  paidYen: number;
  refundedYen: number;
  /** These two cover the pending refunds as well as the completed ones. */
  reservedYen: number;
  refundCount: number;
}

/** Returns the id of the payment that used the present code. */
export async function getChargeId(
  database: Queryable,
  presentCodeId: string
): Promise<string> {
  const { id } = await selectRequiredRow<{ id: string }>(
    database,
    'SELECT transaction_id AS id FROM payments WHERE present_code_id = ?',
    [presentCodeId]
  );
  return id;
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

export async function insertRefund(
  connection: Connection,
  { id, details }: Transaction<RefundDetails>
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO refunds (transaction_id, payment_id, idempotency_key) VALUES (?, ?, ?)',
    [id, details.paymentId, details.idempotencyKey]
  );
}

export async function deleteRefunds(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM refunds WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export async function deletePayments(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM payments WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export function getRefundTotals(
  connection: Connection,
  paymentId: string
): Promise<RefundTotals> {
  return selectRequiredRow(
    connection,
    `SELECT (SELECT amount_yen FROM transactions WHERE id = ?) AS paidYen,
       COALESCE(SUM(IF(status = 'completed', amount_yen, 0)), 0) AS refundedYen,
       COALESCE(SUM(amount_yen), 0) AS reservedYen, COUNT(*) AS refundCount
     FROM refunds JOIN transactions ON transactions.id = transaction_id
     WHERE payment_id = ? AND status <> 'failed'`,
    [paymentId, paymentId]
  );
}

export async function updateRefundedYen(
  connection: Connection,
  paymentId: string,
  refundedYen: number
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE payments SET refunded_yen = ? WHERE transaction_id = ?',
    [refundedYen, paymentId]
  );
}
