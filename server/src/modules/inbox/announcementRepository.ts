import { getSequenceBound, type PageRequest } from '../../db/paging.js';
import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectIds,
  selectRequiredRow,
  selectRows,
  type Queryable,
} from '../../db/queries.js';

export interface AnnouncementTexts {
  titleJa: string;
  bodyJa: string;
  titleEn: string;
  bodyEn: string;
}

interface Announcement extends AnnouncementTexts {
  id: string;
  createdAt: Date;
}

export function listAnnouncements(
  database: Queryable,
  { after, rowCount }: PageRequest
): Promise<Announcement[]> {
  return selectRows(
    database,
    `SELECT CAST(id AS CHAR) AS id, title_ja AS titleJa, body_ja AS bodyJa,
       title_en AS titleEn, body_en AS bodyEn, created_at AS createdAt
     FROM announcements WHERE id < ? ORDER BY announcements.id DESC LIMIT ?`,
    [getSequenceBound(after), String(rowCount)]
  );
}

/** Lists the 99 newest. An announcement from before the user's sign-up is never unread. */
export function listUnreadAnnouncementIds(
  database: Queryable,
  userId: string,
  lastReadId: number
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT id FROM announcements
     WHERE id > ? AND created_at >= (SELECT created_at FROM users WHERE id = ?)
     ORDER BY id DESC LIMIT 99`,
    [lastReadId, userId]
  );
}

export async function getLatestAnnouncementId(
  database: Queryable
): Promise<number> {
  const { id } = await selectRequiredRow<{ id: number | null }>(
    database,
    'SELECT MAX(id) AS id FROM announcements'
  );
  return id ?? 0;
}

export async function insertAnnouncement(
  database: Queryable,
  { titleJa, bodyJa, titleEn, bodyEn }: AnnouncementTexts,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO announcements (title_ja, body_ja, title_en, body_en, created_at) VALUES (?, ?, ?, ?, ?)',
    [titleJa, bodyJa, titleEn, bodyEn, now]
  );
}

/** Returns false if there was no such announcement. */
export async function deleteAnnouncement(
  database: Queryable,
  announcementId: string
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'DELETE FROM announcements WHERE CAST(id AS CHAR) = ?',
    [announcementId]
  );
  return rowCount === 1;
}

export function purgeAnnouncements(
  database: Queryable,
  createdBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM announcements WHERE created_at < ?',
    [createdBefore]
  );
}
