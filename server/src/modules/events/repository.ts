import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRows,
  selectRowsByIds,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

export type EventType = Schemas['UserEvent']['type'];

export interface UserEvent {
  id: string;
  type: EventType;
  transactionId: string | null;
  claimId: string | null;
  createdAt: Date;
}

export interface NewEvent {
  userId: string;
  /** `sessionRevoked` ends the revoked device's long poll, and is never listed. */
  type: EventType | 'sessionRevoked';
  transactionId?: string;
  claimId?: string;
  createdAt: Date;
}

export const SELECT_USER_EVENT = `
  SELECT CAST(id AS CHAR) AS id, type, transaction_id AS transactionId, claim_id AS claimId,
    created_at AS createdAt
  FROM events FORCE INDEX (user_events)`;

/** `connection` must hold the user lock, so that one user's event ids commit in order. */
export async function insertEvent(
  connection: Connection,
  { userId, type, transactionId, claimId, createdAt }: NewEvent
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO events (user_id, type, transaction_id, claim_id, created_at) VALUES (?, ?, ?, ?, ?)',
    [userId, type, transactionId ?? null, claimId ?? null, createdAt]
  );
}

export function listEventsAfter(
  database: Queryable,
  userId: string,
  eventId: number
): Promise<UserEvent[]> {
  return selectRows(
    database,
    `${SELECT_USER_EVENT} WHERE user_id = ? AND id > ? AND type <> 'sessionRevoked'
     ORDER BY events.id LIMIT 100`,
    [userId, eventId]
  );
}

export function listLatestEventIds(
  database: Queryable,
  userIds: string[]
): Promise<{ userId: string; eventId: number }[]> {
  return selectRowsByIds(
    database,
    'SELECT user_id AS userId, MAX(id) AS eventId FROM events WHERE user_id IN (?) GROUP BY user_id',
    userIds
  );
}

export async function getLatestEventId(
  database: Queryable,
  userId: string
): Promise<number> {
  const [row] = await listLatestEventIds(database, [userId]);
  return row?.eventId ?? 0;
}

export function purgeEvents(
  database: Queryable,
  createdBefore: Date
): Promise<void> {
  return deleteInBatches(database, 'DELETE FROM events WHERE created_at < ?', [
    createdBefore,
  ]);
}
