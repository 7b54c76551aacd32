import { getSequenceBound, type PageRequest } from '../../db/paging.js';
import {
  executeStatement,
  selectRow,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import { SELECT_USER_EVENT, type UserEvent } from '../events/repository.js';

/** The ids up to which a user has read. */
export interface ReadMarks {
  eventId: number;
  announcementId: number;
}

// A charge's result follows as an event of its own.
const IS_LISTED = "events.type NOT IN ('sessionRevoked', 'presentCodeCharged')";

export function listInboxEvents(
  database: Queryable,
  userId: string,
  { after, rowCount }: PageRequest
): Promise<UserEvent[]> {
  return selectRows(
    database,
    `${SELECT_USER_EVENT} WHERE user_id = ? AND id < ? AND ${IS_LISTED} ORDER BY events.id DESC LIMIT ?`,
    [userId, getSequenceBound(after), String(rowCount)]
  );
}

/** Lists the 99 newest. A result within 10 s of its transaction was shown by the result screen, so it is never unread. */
export async function listUnreadEventIds(
  database: Queryable,
  userId: string,
  { eventId }: ReadMarks
): Promise<string[]> {
  const rows = await selectRows<{ id: number }>(
    database,
    `SELECT events.id
     FROM events FORCE INDEX (user_events) LEFT JOIN transactions ON transactions.id = transaction_id
     WHERE events.user_id = ? AND events.id > ? AND ${IS_LISTED}
       AND NOT (events.type IN ('transactionCompleted', 'transactionFailed')
         AND events.created_at < transactions.created_at + INTERVAL 10 SECOND)
     ORDER BY events.id DESC LIMIT 99`,
    [userId, eventId]
  );
  return rows.map(({ id }) => String(id));
}

export async function getReadMarks(
  database: Queryable,
  userId: string
): Promise<ReadMarks> {
  const marks = await selectRow<ReadMarks>(
    database,
    'SELECT event_id AS eventId, announcement_id AS announcementId FROM inbox_read_marks WHERE user_id = ?',
    [userId]
  );
  return marks ?? { eventId: 0, announcementId: 0 };
}

export async function deleteReadMarks(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM inbox_read_marks WHERE user_id = ?',
    [userId]
  );
}

/** A mark never moves back. */
export async function advanceReadMarks(
  database: Queryable,
  userId: string,
  { eventId, announcementId }: ReadMarks
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO inbox_read_marks (user_id, event_id, announcement_id) VALUES (?, ?, ?) AS new
     ON DUPLICATE KEY UPDATE event_id = GREATEST(inbox_read_marks.event_id, new.event_id),
       announcement_id = GREATEST(inbox_read_marks.announcement_id, new.announcement_id)`,
    [userId, eventId, announcementId]
  );
}
