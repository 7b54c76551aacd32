import {
  executeStatement,
  selectRows,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export function listReminders(
  database: Queryable,
  userId: string
): Promise<Schemas['PayeeReminder'][]> {
  return selectRows(
    database,
    `SELECT payee_id AS payeeId, destination, resolved_name AS resolvedName,
       day_of_month AS dayOfMonth, account_id AS accountId, amount_yen AS amountYen, message
     FROM payees JOIN payee_reminders ON payee_id = payees.id
     WHERE user_id = ? ORDER BY payee_id`,
    [userId]
  );
}

/** Returns false unless the user has this payee. A request does not count, because it expires within a month. */
export async function saveReminder(
  database: Queryable,
  { userId, payeeId }: { userId: string; payeeId: string },
  reminder: Required<Schemas['PayeeReminderInput']>
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `REPLACE INTO payee_reminders (payee_id, day_of_month, account_id, amount_yen, message)
     SELECT id, ?, ?, ?, ? FROM payees
     WHERE id = ? AND user_id = ? AND destination->>'$.method' <> 'request'`,
    [
      reminder.dayOfMonth,
      reminder.accountId,
      reminder.amountYen,
      reminder.message,
      payeeId,
      userId,
    ]
  );
  return rowCount > 0;
}

export async function deleteReminder(
  database: Queryable,
  userId: string,
  payeeId: string
): Promise<void> {
  await executeStatement(
    database,
    `DELETE payee_reminders FROM payee_reminders JOIN payees ON payees.id = payee_id
     WHERE payee_id = ? AND user_id = ?`,
    [payeeId, userId]
  );
}
