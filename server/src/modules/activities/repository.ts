import { getSequenceBound, type PageRequest } from '../../db/paging.js';
import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { Schemas } from '../../types/api.js';

/** A sign-in has `deviceId`, which the API never returns. */
type ActivityDetails = Omit<
  Schemas['Activity'],
  'id' | 'createdAt' | 'isCurrentDevice'
> & { deviceId?: string };

export interface Activity {
  id: string;
  details: ActivityDetails;
  createdAt: Date;
}

/** Adds a row to the user's recent activity, if the surrounding database transaction commits. */
export async function recordActivity(
  connection: Connection,
  userId: string,
  details: ActivityDetails,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    'INSERT INTO activities (user_id, details, created_at) VALUES (?, ?, ?)',
    [userId, JSON.stringify(details), now]
  );
}

export function listActivities(
  database: Queryable,
  userId: string,
  { after, rowCount }: PageRequest
): Promise<Activity[]> {
  return selectRows(
    database,
    `SELECT CAST(id AS CHAR) AS id, details, created_at AS createdAt
     FROM activities FORCE INDEX (user_activities)
     WHERE user_id = ? AND id < ? ORDER BY activities.id DESC LIMIT ?`,
    [userId, getSequenceBound(after), String(rowCount)]
  );
}

export function purgeActivities(
  database: Queryable,
  createdBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM activities WHERE created_at < ?',
    [createdBefore]
  );
}
