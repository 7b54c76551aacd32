import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface Recipient {
  id: string;
  userId: string;
  destination: Schemas['Destination'];
  destinationHash: string;
  resolvedName: string;
  recipientToken: string;
  firstTransferAt: Date | null;
  expiresAt: Date;
}

export function findRecipient(
  database: Queryable,
  recipientId: string
): Promise<Recipient | undefined> {
  return selectRow(
    database,
    `SELECT id, user_id AS userId, destination, destination_hash AS destinationHash,
       resolved_name AS resolvedName, recipient_token AS recipientToken,
       first_transfer_at AS firstTransferAt, expires_at AS expiresAt
     FROM recipients WHERE id = ?`,
    [recipientId]
  );
}

export async function insertRecipient(
  database: Queryable,
  recipient: Recipient
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO recipients (id, user_id, destination, destination_hash, resolved_name,
       recipient_token, first_transfer_at, expires_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      recipient.id,
      recipient.userId,
      JSON.stringify(recipient.destination),
      recipient.destinationHash,
      recipient.resolvedName,
      recipient.recipientToken,
      recipient.firstTransferAt,
      recipient.expiresAt,
    ]
  );
}

export function purgeRecipients(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM recipients WHERE expires_at < ?',
    [expiredBefore]
  );
}
