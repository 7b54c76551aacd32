import {
  getPageCondition,
  joinConditions,
  type SqlCondition,
} from '../../db/conditions.js';
import { getIsoTimestampSql } from '../../db/json.js';
import type { PageRequest } from '../../db/paging.js';
import {
  executeListStatement,
  hasRows,
  insertUnlessDuplicate,
  selectRequiredRow,
  selectRow,
  selectRows,
  selectRowsByIds,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Transaction } from '../../types/transaction.js';

const SELECT_TRANSACTION = `
  SELECT transactions.id, transaction_number AS transactionNumber, transactions.user_id AS userId,
    account_id AS accountId, bank_name AS bankName, account_number_last4 AS accountNumberLast4,
    idempotency_key AS idempotencyKey, amount_yen AS amountYen, transactions.status,
    is_under_review AS isUnderReview, review_expires_at AS reviewExpiresAt,
    failure_code AS failureCode, failure_message AS failureMessage, network_ref AS networkRef,
    reconcile_at AS reconcileAt, created_at AS createdAt, completed_at AS completedAt,
    returned_at AS returnedAt, memo,
    CASE type
      WHEN 'payment' THEN (
        SELECT JSON_OBJECT('type', type, 'mode', mode, 'merchantId', merchant_id,
          'merchantCode', merchant_code, 'storeName', store_name, 'category', category,
          'presentCodeId', present_code_id, 'refundedYen', refunded_yen,
          'refunds', IF(refunded_yen = 0, JSON_ARRAY(), (
            SELECT JSON_ARRAYAGG(JSON_OBJECT('id', credits.id, 'amountYen', credits.amount_yen,
              'completedAt', ${getIsoTimestampSql('credits.completed_at')}))
            FROM refunds JOIN transactions AS credits ON credits.id = refunds.transaction_id
            WHERE payment_id = payments.transaction_id AND credits.status = 'completed')))
        FROM payments JOIN merchants ON merchants.id = merchant_id
        WHERE transaction_id = transactions.id)
      WHEN 'transfer' THEN (
        SELECT JSON_OBJECT('type', type, 'destination', destination, 'destinationHash', destination_hash,
          'resolvedName', resolved_name, 'recipientToken', recipient_token, 'message', message,
          'isNewPayee', is_new_payee IS TRUE)
        FROM transfers WHERE transaction_id = transactions.id)
      WHEN 'taxPayment' THEN (
        SELECT JSON_OBJECT('type', type, 'qrPayload', qr_payload, 'taxType', tax_type,
          'includesCityPlanningTax', includes_city_planning_tax IS TRUE,
          'municipalityCode', municipality_code, 'municipalityName', municipality_name,
          'paymentNumber', payment_number, 'fiscalYear', fiscal_year, 'period', period, 'dueDate', due_date)
        FROM tax_payments WHERE transaction_id = transactions.id)
      WHEN 'refund' THEN (
        SELECT JSON_OBJECT('type', type, 'paymentId', payment_id, 'idempotencyKey', refunds.idempotency_key)
        FROM refunds WHERE transaction_id = transactions.id)
      WHEN 'incomingTransfer' THEN (
        SELECT JSON_OBJECT('type', type, 'senderName', sender_name, 'message', message)
        FROM incoming_transfers WHERE transaction_id = transactions.id)
    END AS details
  FROM transactions STRAIGHT_JOIN linked_accounts ON linked_accounts.id = account_id`;

const SELECT_TRANSACTION_BY_ID = `${SELECT_TRANSACTION} WHERE transactions.id = ?`;

export function findTransaction(
  database: Queryable,
  transactionId: string
): Promise<Transaction | undefined> {
  return selectRow(database, SELECT_TRANSACTION_BY_ID, [transactionId]);
}

export function getTransaction(
  database: Queryable,
  transactionId: string
): Promise<Transaction> {
  return selectRequiredRow(database, SELECT_TRANSACTION_BY_ID, [transactionId]);
}

export function listTransactionsByIds(
  database: Queryable,
  transactionIds: string[]
): Promise<Transaction[]> {
  return selectRowsByIds(
    database,
    `${SELECT_TRANSACTION} WHERE transactions.id IN (?)`,
    transactionIds
  );
}

/** Lists the transactions that meet `conditions`, newest first. */
export function listTransactions(
  database: Queryable,
  conditions: SqlCondition[],
  { after, rowCount }: PageRequest
): Promise<Transaction[]> {
  const where = joinConditions([
    ...conditions,
    getPageCondition('created_at', 'transactions.id', after),
  ]);
  return selectRows(
    database,
    `${SELECT_TRANSACTION} WHERE ${where.sql} ORDER BY created_at DESC, transactions.id DESC LIMIT ?`,
    [...where.values, String(rowCount)]
  );
}

export function hasPendingTransactions(
  connection: Connection,
  userId: string
): Promise<boolean> {
  return hasRows(
    connection,
    `SELECT id FROM transactions
     WHERE user_id = ? AND history_type IN ('payment', 'transfer', 'taxPayment') AND status = 'pending' LIMIT 1`,
    [userId]
  );
}

export function listUserHolds(
  database: Queryable,
  userId: string
): Promise<Transaction[]> {
  return selectRows(
    database,
    `${SELECT_TRANSACTION} WHERE transactions.user_id = ? AND history_type IN ('payment', 'transfer', 'taxPayment')
       AND transactions.status = 'pending' AND is_under_review`,
    [userId]
  );
}

/** Returns false if the transaction number is taken. */
export function insertTransaction(
  connection: Connection,
  transaction: Transaction,
  searchDetails: string
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    `INSERT INTO transactions (id, transaction_number, type, user_id, account_id, idempotency_key,
       amount_yen, status, is_under_review, review_expires_at, failure_code, network_ref,
       reconcile_at, created_at, completed_at, search_details)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      transaction.id,
      transaction.transactionNumber,
      transaction.details.type,
      transaction.userId,
      transaction.accountId,
      transaction.idempotencyKey,
      transaction.amountYen,
      transaction.status,
      transaction.isUnderReview,
      transaction.reviewExpiresAt,
      transaction.failureCode,
      transaction.networkRef,
      transaction.reconcileAt,
      transaction.createdAt,
      transaction.completedAt,
      searchDetails,
    ]
  );
}

/** Call `changeStatus` instead. Returns false unless the row was in one of `previousStates`. */
export async function updateStatus(
  connection: Connection,
  transaction: Transaction,
  previousStates: string[]
): Promise<boolean> {
  const rowCount = await executeListStatement(
    connection,
    `UPDATE transactions
     SET status = ?, is_under_review = FALSE, review_expires_at = NULL, failure_code = ?,
       failure_message = ?, network_ref = ?, reconcile_at = ?,
       completed_at = IF(status = 'failed', NULL, COALESCE(completed_at, ?)),
       returned_at = ?
     WHERE id = ? AND IF(is_under_review, 'held', status) IN (?)`,
    [
      transaction.status,
      transaction.failureCode,
      transaction.failureMessage,
      transaction.networkRef,
      transaction.reconcileAt,
      transaction.completedAt,
      transaction.returnedAt,
      transaction.id,
      previousStates,
    ]
  );
  return rowCount === 1;
}
