import { getSequenceBound, type PageRequest } from '../../db/paging.js';
import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectIds,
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

const SELECT_USER_EVENT = `
  SELECT CAST(id AS CHAR) AS id, type, transaction_id AS transactionId, claim_id AS claimId,
    created_at AS createdAt
  FROM events FORCE INDEX (user_events)`;

// A charge's result follows as an event of its own.
const IS_IN_INBOX =
  "events.type NOT IN ('sessionRevoked', 'presentCodeCharged')";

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

export function listInboxEvents(
  database: Queryable,
  userId: string,
  { after, rowCount }: PageRequest
): Promise<UserEvent[]> {
  return selectRows(
    database,
    `${SELECT_USER_EVENT} WHERE user_id = ? AND id < ? AND ${IS_IN_INBOX} ORDER BY events.id DESC LIMIT ?`,
    [userId, getSequenceBound(after), String(rowCount)]
  );
}

/** Lists the 99 newest. A result within 10 s of its transaction was shown by the result screen, so it is never unread. */
export function listUnreadEventIds(
  database: Queryable,
  userId: string,
  lastReadId: number
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT events.id
     FROM events FORCE INDEX (user_events) LEFT JOIN transactions ON transactions.id = transaction_id
     WHERE events.user_id = ? AND events.id > ? AND ${IS_IN_INBOX}
       AND NOT (events.type IN ('transactionCompleted', 'transactionFailed')
         AND events.created_at < transactions.created_at + INTERVAL 10 SECOND)
     ORDER BY events.id DESC LIMIT 99`,
    [userId, lastReadId]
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
