import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import { getIsoTimestampSql } from '../../db/json.js';
import type { PageRequest } from '../../db/paging.js';
import { selectRow, selectRows, type Queryable } from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';

export type MerchantPayment = Pick<
  Schemas['MerchantPayment'],
  'mode' | 'refundedYen' | 'refunds'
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
  > & { merchantId: string };

/** Oldest first. Only a window gives `JSON_ARRAYAGG` a defined order. */
const SELECT_REFUNDS = `
  SELECT JSON_ARRAYAGG(JSON_OBJECT('id', attempts.id, 'idempotencyKey', refunds.idempotency_key,
      'amountYen', attempts.amount_yen, 'status', attempts.status,
      'createdAt', ${getIsoTimestampSql('attempts.created_at')},
      'completedAt', ${getIsoTimestampSql('attempts.completed_at')}))
    OVER (ORDER BY attempts.created_at, attempts.id ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)
  FROM refunds JOIN transactions AS attempts ON attempts.id = refunds.transaction_id
  WHERE payment_id = payments.transaction_id LIMIT 1`;

/** One statement, so that a payment and its refunds are read at the same instant. */
const SELECT_MERCHANT_PAYMENT = `
  SELECT id, transaction_number AS transactionNumber, user_id AS userId, account_id AS accountId,
    merchant_id AS merchantId, mode, status, amount_yen AS amountYen, refunded_yen AS refundedYen,
    payments.created_at AS createdAt, completed_at AS completedAt,
    COALESCE((${SELECT_REFUNDS}), JSON_ARRAY()) AS refunds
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

/** Lists the merchant's payments that meet `conditions`, newest first. */
export function listMerchantPayments(
  database: Queryable,
  merchantId: string,
  { after, rowCount }: PageRequest,
  conditions: SqlCondition[] = []
): Promise<MerchantPayment[]> {
  const where = joinConditions([
    ...conditions,
    getPageCondition('payments.created_at', 'transaction_id', after),
  ]);
  return selectRows(
    database,
    `${SELECT_MERCHANT_PAYMENT} AND ${where.sql}
     ORDER BY payments.created_at DESC, transaction_id DESC LIMIT ?`,
    [merchantId, ...where.values, String(rowCount)]
  );
}

export function getNumberCondition(transactionNumber: string): SqlCondition {
  return { sql: 'transaction_number = ?', values: [transactionNumber] };
}

/** No index serves a suffix, so `createdSince` bounds the rows that are read. */
export function getNumberSuffixCondition(
  lastFourDigits: string,
  createdSince: Date
): SqlCondition {
  return {
    sql: 'payments.created_at >= ? AND RIGHT(transaction_number, 4) = ?',
    values: [createdSince, lastFourDigits],
  };
}
