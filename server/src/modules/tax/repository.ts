import {
  executeStatement,
  insertUnlessDuplicate,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type {
  TaxPaymentDetails,
  Transaction,
} from '../../types/transaction.js';

/** Returns the status of the slip's payment that has not failed, if there is one. */
export async function findSlipPaymentStatus(
  database: Queryable,
  slipKey: string
): Promise<Transaction['status'] | undefined> {
  const row = await selectRow<Pick<Transaction, 'status'>>(
    database,
    `SELECT status FROM tax_payments JOIN transactions ON transactions.id = transaction_id
     WHERE reserved_slip_key = ?`,
    [slipKey]
  );
  return row?.status;
}

/** Returns false if the slip has a payment that has not failed. */
export function insertTaxPayment(
  connection: Connection,
  { id, details }: Transaction<TaxPaymentDetails>,
  slipKey: string
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    `INSERT INTO tax_payments (transaction_id, reserved_slip_key, qr_payload, tax_type,
       includes_city_planning_tax, municipality_code, municipality_name, payment_number,
       fiscal_year, period, due_date)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      slipKey,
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

export async function clearSlipReservation(
  connection: Connection,
  transactionId: string
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE tax_payments SET reserved_slip_key = NULL WHERE transaction_id = ?',
    [transactionId]
  );
}
