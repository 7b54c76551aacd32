import {
  executeStatement,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

/** The ids up to which a user has read. */
export interface ReadMarks {
  eventId: number;
  announcementId: number;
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
