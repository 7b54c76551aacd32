import { batchCalls } from '../../db/batching.js';
import {
  executeStatement,
  selectRowsByList,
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

const NO_ACTIVITY: RecentActivity = {
  paymentAndTransferCount: 0,
  taxPaymentCount: 0,
  paymentAndTransferYen: 0,
  newPayeeYen: 0,
};

function getEarliestDate(dates: Date[]): Date {
  return new Date(Math.min(...dates.map((date) => date.getTime())));
}

/** The windows of concurrent calls differ by milliseconds, and the batch uses the longest. */
export const getRecentActivity = batchCalls(
  async (connection: Connection, requests: ActivityRequest[]) => {
    const countsSince = getEarliestDate(
      requests.map((request) => request.countsSince)
    );
    const sumsSince = getEarliestDate(
      requests.map((request) => request.sumsSince)
    );
    const userIds = requests.map((request) => request.userId);
    const rows = await selectRowsByList<RecentActivity & { userId: string }>(
      connection,
      `SELECT user_id AS userId,
         COUNT(IF(type IN ('payment', 'transfer') AND created_at > ?, 1, NULL)) AS paymentAndTransferCount,
         COUNT(IF(type = 'taxPayment' AND created_at > ?, 1, NULL)) AS taxPaymentCount,
         SUM(IF(type IN ('payment', 'transfer'), amount_yen, 0)) AS paymentAndTransferYen,
         SUM(IF(is_new_payee, amount_yen, 0)) AS newPayeeYen
       FROM transactions FORCE INDEX (history)
       LEFT JOIN transfers ON transfers.transaction_id = transactions.id
       WHERE user_id IN (?) AND created_at > ? AND status <> 'failed'
       GROUP BY user_id`,
      [countsSince, countsSince, userIds, sumsSince]
    );
    return userIds.map(
      (userId): RecentActivity =>
        rows.find((row) => row.userId === userId) ?? NO_ACTIVITY
    );
  }
);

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
