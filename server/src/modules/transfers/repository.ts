import {
  executeListStatement,
  executeStatement,
  hasRows,
  selectRequiredRow,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type {
  IncomingTransferDetails,
  Transaction,
  TransferDetails,
} from '../../types/transaction.js';

export async function insertTransfer(
  connection: Connection,
  { id, details }: Transaction<TransferDetails>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO transfers (transaction_id, destination, destination_hash, resolved_name,
       recipient_token, message, is_new_payee)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      JSON.stringify(details.destination),
      details.destinationHash,
      details.resolvedName,
      details.recipientToken,
      details.message,
      details.isNewPayee,
    ]
  );
}

/** A destination whose name has changed counts as a new payee. */
export async function getFirstTransferTime(
  database: Queryable,
  destinationHash: string,
  resolvedName: string
): Promise<Date | null> {
  const row = await selectRequiredRow<{ completedAt: Date | null }>(
    database,
    `SELECT MIN(completed_at) AS completedAt
     FROM transfers JOIN transactions ON transactions.id = transaction_id
     WHERE destination_hash = ? AND resolved_name = ? AND status = 'completed'`,
    [destinationHash, resolvedName]
  );
  return row.completedAt;
}

export function findLastTransfer(
  database: Queryable,
  destinationHash: string,
  resolvedName: string
): Promise<{ amountYen: number; completedAt: Date } | undefined> {
  return selectRow(
    database,
    `SELECT amount_yen AS amountYen, completed_at AS completedAt
     FROM transfers JOIN transactions ON transactions.id = transaction_id
     WHERE destination_hash = ? AND resolved_name = ? AND status = 'completed'
     ORDER BY transaction_id DESC LIMIT 1`,
    [destinationHash, resolvedName]
  );
}

export async function deleteTransfers(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM transfers WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export async function deleteIncomingTransfers(
  connection: Connection,
  transactionIds: string[]
): Promise<void> {
  await executeListStatement(
    connection,
    'DELETE FROM incoming_transfers WHERE transaction_id IN (?)',
    [transactionIds]
  );
}

export function hasIncomingTransfer(
  connection: Connection,
  networkRef: string
): Promise<boolean> {
  return hasRows(
    connection,
    'SELECT transaction_id FROM incoming_transfers WHERE network_ref = ?',
    [networkRef]
  );
}

export async function insertIncomingTransfer(
  connection: Connection,
  { id, networkRef, details }: Transaction<IncomingTransferDetails>
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO incoming_transfers (transaction_id, network_ref, sender_name, message)
     VALUES (?, ?, ?, ?)`,
    [id, networkRef, details.senderName, details.message]
  );
}
