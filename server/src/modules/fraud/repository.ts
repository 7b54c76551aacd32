import {
  executeListStatement,
  executeStatement,
  selectRequiredRow,
  type Connection,
} from '../../db/queries.js';
import type { Transaction } from '../../types/transaction.js';

export type FraudAction = 'allow' | 'hold' | 'block';

export interface FraudFlag {
  rule: 'velocity' | 'newPayee' | 'newDevice';
  action: FraudAction;
}

/** Totals of the user's recent transactions that have not failed. */
export interface RecentActivity {
  paymentAndTransferCount: number;
  taxPaymentCount: number;
  paymentAndTransferYen: number;
  newPayeeYen: number;
}

interface ActivityRequest {
  userId: string;
  countsSince: Date;
  /** Must not be later than `countsSince`. */
  sumsSince: Date;
}

export function getRecentActivity(
  connection: Connection,
  { userId, countsSince, sumsSince }: ActivityRequest
): Promise<RecentActivity> {
  return selectRequiredRow(
    connection,
    `SELECT
       COUNT(IF(type IN ('payment', 'transfer') AND created_at > ?, 1, NULL)) AS paymentAndTransferCount,
       COUNT(IF(type = 'taxPayment' AND created_at > ?, 1, NULL)) AS taxPaymentCount,
       COALESCE(SUM(IF(type IN ('payment', 'transfer'), amount_yen, 0)), 0) AS paymentAndTransferYen,
       COALESCE(SUM(IF(is_new_payee, amount_yen, 0)), 0) AS newPayeeYen
     FROM transactions FORCE INDEX (history)
     LEFT JOIN transfers ON transfers.transaction_id = transactions.id
     WHERE user_id = ? AND created_at > ? AND status <> 'failed'`,
    [countsSince, countsSince, userId, sumsSince]
  );
}

export async function deleteFraudFlags(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM fraud_flags WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export async function insertFraudFlag(
  connection: Connection,
  transaction: Transaction,
  flag: FraudFlag
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO fraud_flags (user_id, transaction_id, rule, action, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    [
      transaction.userId,
      transaction.id,
      flag.rule,
      flag.action,
      transaction.createdAt,
    ]
  );
}
