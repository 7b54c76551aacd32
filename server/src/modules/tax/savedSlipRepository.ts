import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRequiredRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

/** A user has one saved slip for each period of a bill. */
interface SavedSlipKey {
  userId: string;
  billKey: string;
  period: string;
}

export type SavedSlip = Pick<
  Schemas['SavedTaxSlip'],
  'id' | 'qrPayload' | 'taxType' | 'includesCityPlanningTax'
>;

export type UnpaidSlip = SavedSlip & { pendingPaymentCount: number };

/** Lists, by due date, the saved slips that overlap no completed payment of any user. Period `00` is the whole year. */
export function listUnpaidSlips(
  database: Queryable,
  userId: string
): Promise<UnpaidSlip[]> {
  return selectRows(
    database,
    `SELECT slips.id, slips.qr_payload AS qrPayload, slips.tax_type AS taxType,
       slips.includes_city_planning_tax AS includesCityPlanningTax,
       COUNT(transactions.id) AS pendingPaymentCount
     FROM saved_tax_slips AS slips
     LEFT JOIN tax_payments AS payments ON payments.reserved_bill_key = slips.bill_key
       AND (payments.period = slips.period OR '00' IN (payments.period, slips.period))
     LEFT JOIN transactions ON transactions.id = payments.transaction_id
     WHERE slips.user_id = ?
     GROUP BY slips.due_date, slips.id
     HAVING NOT MAX(transactions.status <=> 'completed')
     ORDER BY slips.due_date, slips.id`,
    [userId]
  );
}

/** A reissued slip replaces the saved one, which keeps its id. */
export async function upsertSavedSlip(
  connection: Connection,
  slip: SavedSlip & SavedSlipKey & { dueDate: string; savedAt: Date }
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO saved_tax_slips (id, user_id, bill_key, period, qr_payload, tax_type,
       includes_city_planning_tax, due_date, saved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) AS new
     ON DUPLICATE KEY UPDATE qr_payload = new.qr_payload, due_date = new.due_date, saved_at = new.saved_at`,
    [
      slip.id,
      slip.userId,
      slip.billKey,
      slip.period,
      slip.qrPayload,
      slip.taxType,
      slip.includesCityPlanningTax,
      slip.dueDate,
      slip.savedAt,
    ]
  );
}

export async function getSavedSlipId(
  database: Queryable,
  { userId, billKey, period }: SavedSlipKey
): Promise<string> {
  const { id } = await selectRequiredRow<Pick<SavedSlip, 'id'>>(
    database,
    'SELECT id FROM saved_tax_slips WHERE user_id = ? AND bill_key = ? AND period = ?',
    [userId, billKey, period]
  );
  return id;
}

/** Returns false if the user has no such slip. */
export async function deleteSavedSlip(
  database: Queryable,
  userId: string,
  slipId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM saved_tax_slips WHERE id = ? AND user_id = ?',
    [slipId, userId]
  );
  return rowCount === 1;
}

export async function deleteUserSavedSlips(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM saved_tax_slips WHERE user_id = ?',
    [userId]
  );
}

export function purgeSavedSlips(
  database: Queryable,
  savedBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM saved_tax_slips WHERE saved_at < ?',
    [savedBefore]
  );
}
