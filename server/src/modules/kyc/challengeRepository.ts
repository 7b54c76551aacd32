import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export interface CardChallenge {
  id: string;
  userId: string;
  sessionId: string;
  purpose: Schemas['CardPurpose'] | 'pinReset';
  message: string;
  expiresAt: Date;
}

export function findChallenge(
  database: Queryable,
  challengeId: string
): Promise<CardChallenge | undefined> {
  return selectRow(
    database,
    `SELECT id, user_id AS userId, session_id AS sessionId, purpose, message, expires_at AS expiresAt
     FROM card_challenges WHERE id = ?`,
    [challengeId]
  );
}

export async function insertChallenge(
  database: Queryable,
  { id, userId, sessionId, purpose, message, expiresAt }: CardChallenge
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO card_challenges (id, user_id, session_id, purpose, message, expires_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, userId, sessionId, purpose, message, expiresAt]
  );
}

/** Returns false if another request has used the challenge. */
export async function deleteChallenge(
  connection: Connection,
  challengeId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    'DELETE FROM card_challenges WHERE id = ?',
    [challengeId]
  );
  return rowCount === 1;
}

export function purgeChallenges(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM card_challenges WHERE expires_at < ?',
    [expiredBefore]
  );
}
