import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  hasRows,
  insertUnlessDuplicate,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export interface PresentCode {
  id: string;
  userId: string;
  accountId: string;
  tokenHash: string;
  status: 'active' | 'used' | 'expired' | 'cancelled';
  seriesId: string;
  replaceableUntil: Date;
  expiresAt: Date;
}

const SELECT_CODE = `
  SELECT id, user_id AS userId, account_id AS accountId, token_hash AS tokenHash, status,
    series_id AS seriesId, replaceable_until AS replaceableUntil, expires_at AS expiresAt
  FROM present_codes`;

const DEACTIVATED_STATUS =
  "IF(status <> 'active', status, IF(expires_at <= ?, 'expired', 'cancelled'))";

export function findPresentCode(
  database: Queryable,
  codeId: string
): Promise<PresentCode | undefined> {
  return selectRow(database, `${SELECT_CODE} WHERE id = ?`, [codeId]);
}

export function findPresentCodeByTokenHash(
  database: Queryable,
  tokenHash: string
): Promise<PresentCode | undefined> {
  return selectRow(database, `${SELECT_CODE} WHERE token_hash = ?`, [
    tokenHash,
  ]);
}

export function isSeriesUsed(
  connection: Connection,
  { userId, seriesId }: PresentCode
): Promise<boolean> {
  return hasRows(
    connection,
    `${SELECT_CODE} WHERE user_id = ? AND series_id = ? AND status = 'used'`,
    [userId, seriesId]
  );
}

/** Returns false if the token is taken. */
export function insertPresentCode(
  connection: Connection,
  code: PresentCode
): Promise<boolean> {
  return insertUnlessDuplicate(
    connection,
    `INSERT INTO present_codes (id, user_id, account_id, token_hash, status, series_id,
       replaceable_until, expires_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      code.id,
      code.userId,
      code.accountId,
      code.tokenHash,
      code.status,
      code.seriesId,
      code.replaceableUntil,
      code.expiresAt,
    ]
  );
}

/** Returns false unless the code was active and unexpired. */
export async function markPresentCodeUsed(
  connection: Connection,
  codeId: string,
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    connection,
    "UPDATE present_codes SET status = 'used' WHERE id = ? AND status = 'active' AND expires_at > ?",
    [codeId, now]
  );
  return rowCount === 1;
}

/** Deactivates the user's active code. Its series can still be continued. */
export async function deactivatePresentCode(
  connection: Connection,
  userId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE present_codes SET status = ${DEACTIVATED_STATUS} WHERE user_id = ? AND status = 'active'`,
    [now, userId]
  );
}

/** Deactivates the codes of one series, and forbids their replacement. */
export async function cancelSeries(
  connection: Connection,
  { userId, seriesId }: PresentCode,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE present_codes SET status = ${DEACTIVATED_STATUS}, replaceable_until = ?
     WHERE user_id = ? AND series_id = ?`,
    [now, now, userId, seriesId]
  );
}

/** Deactivates all of the user's codes, and forbids their replacement. */
export async function cancelUserPresentCodes(
  connection: Connection,
  userId: string,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE present_codes SET status = ${DEACTIVATED_STATUS}, replaceable_until = ?
     WHERE user_id = ? AND (status = 'active' OR replaceable_until > ?)`,
    [now, now, userId, now]
  );
}

export function purgePresentCodes(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM present_codes WHERE expires_at < ?',
    [expiredBefore]
  );
}
