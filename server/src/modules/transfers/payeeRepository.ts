import {
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Payee {
  id: string;
  destination: Schemas['Destination'];
  resolvedName: string;
  lastUsedAt: Date;
}

const SELECT_PAYEE = `
  SELECT id, destination, resolved_name AS resolvedName, last_used_at AS lastUsedAt
  FROM payees WHERE user_id = ?`;

export function findPayee(
  database: Queryable,
  userId: string,
  destinationHash: string
): Promise<Payee | undefined> {
  return selectRow(database, `${SELECT_PAYEE} AND destination_hash = ?`, [
    userId,
    destinationHash,
  ]);
}

export function listPayees(
  database: Queryable,
  userId: string
): Promise<Payee[]> {
  return selectRows(
    database,
    `${SELECT_PAYEE} ORDER BY last_used_at DESC, id DESC`,
    [userId]
  );
}

export async function savePayee(
  connection: Connection,
  payee: Payee & { userId: string; destinationHash: string }
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO payees (id, user_id, destination, destination_hash, resolved_name, last_used_at)
     VALUES (?, ?, ?, ?, ?, ?) AS new
     ON DUPLICATE KEY UPDATE destination = new.destination, resolved_name = new.resolved_name,
       last_used_at = new.last_used_at`,
    [
      payee.id,
      payee.userId,
      JSON.stringify(payee.destination),
      payee.destinationHash,
      payee.resolvedName,
      payee.lastUsedAt,
    ]
  );
}

/** Returns false if the user has no such payee. */
export async function deletePayee(
  database: Queryable,
  userId: string,
  payeeId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM payees WHERE id = ? AND user_id = ?',
    [payeeId, userId]
  );
  return rowCount === 1;
}

export async function deleteUserPayees(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(connection, 'DELETE FROM payees WHERE user_id = ?', [
    userId,
  ]);
}
