import { deleteInBatches } from '../../db/purge.js';
import {
  executeListStatement,
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type {
  TaxPaymentDetails,
  Transaction,
} from '../../types/transaction.js';

/** Lists the pending and completed payments, by any user, that overlap `period`. Period `00` is the whole year. */
export function listOverlappingPayments(
  database: Queryable,
  billKey: string,
  period: string
): Promise<Pick<Transaction, 'status'>[]> {
  return selectRows(
    database,
    `SELECT status FROM tax_payments JOIN transactions ON transactions.id = transaction_id
     WHERE reserved_bill_key = ? AND (period = ? OR '00' IN (period, ?))`,
    [billKey, period, period]
  );
}

export async function findLastTaxAccountId(
  database: Queryable,
  userId: string
): Promise<string | undefined> {
  const row = await selectRow<Pick<Transaction, 'accountId'>>(
    database,
    `SELECT account_id AS accountId FROM transactions FORCE INDEX (user_history)
     WHERE user_id = ? AND history_type = 'taxPayment' AND status = 'completed'
     ORDER BY created_at DESC LIMIT 1`,
    [userId]
  );
  return row?.accountId;
}

export async function deleteTaxPayments(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM tax_payments WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export async function insertTaxPayment(
  connection: Connection,
  { id, details }: Transaction<TaxPaymentDetails>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO tax_payments (transaction_id, qr_payload, tax_type, includes_city_planning_tax,
       municipality_code, municipality_name, payment_number, fiscal_year, period, due_date)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      details.qrPayload,
      details.taxType,
      details.includesCityPlanningTax,
      details.municipalityCode,
      details.municipalityName,
      details.paymentNumber,
      details.fiscalYear,
      details.period,
      details.dueDate,
    ]
  );
}

/** A `billKey` of null frees the payment's slip. */
export async function updateSlipReservation(
  connection: Connection,
  transactionId: string,
  billKey: string | null
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE tax_payments SET reserved_bill_key = ? WHERE transaction_id = ?',
    [billKey, transactionId]
  );
}

/** Holds the bill's lock until the commit. Take it after the user lock. */
export async function lockBill(
  connection: Connection,
  billKey: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO tax_bill_locks (bill_key, locked_at) VALUES (?, ?) AS new
     ON DUPLICATE KEY UPDATE locked_at = new.locked_at`,
    [billKey, now]
  );
}

export function purgeBillLocks(
  database: Queryable,
  lockedBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM tax_bill_locks WHERE locked_at < ?',
    [lockedBefore]
  );
}
