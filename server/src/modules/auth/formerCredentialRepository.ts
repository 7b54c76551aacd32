import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  selectIds,
  selectRows,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { User } from '../../types/user.js';

/** Call it with the user as they were before a change of their number or PIN. */
export async function insertFormerCredentials(
  connection: Connection,
  { id, phone, isPhoneVerified, pinHash }: User,
  now: Date
): Promise<void> {
  await executeStatement(
    connection,
    `INSERT INTO former_credentials (user_id, phone, pin_hash, expires_at)
     VALUES (?, ?, ?, CAST(? AS DATETIME(3)) + INTERVAL 7 DAY)`,
    [id, isPhoneVerified ? phone : null, pinHash, now]
  );
}

/** Lists the users who have `phone`, or had it before a recent change. */
export function listRecentPhoneOwnerIds(
  database: Queryable,
  phone: string,
  now: Date
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT id FROM users WHERE sign_in_phone = ?
     UNION SELECT user_id FROM former_credentials WHERE phone = ? AND expires_at > ?`,
    [phone, phone, now]
  );
}

/** The limit bounds the hashing per attempt. It keeps the oldest, so that a thief's changes cannot displace the owner's PIN. */
export async function listFormerPinHashes(
  database: Queryable,
  userId: string,
  now: Date
): Promise<string[]> {
  const rows = await selectRows<{ pinHash: string }>(
    database,
    `SELECT pin_hash AS pinHash FROM former_credentials WHERE user_id = ? AND expires_at > ?
     GROUP BY pin_hash ORDER BY MIN(id) LIMIT 10`,
    [userId, now]
  );
  return rows.map(({ pinHash }) => pinHash);
}

export async function deleteFormerCredentials(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(
    connection,
    'DELETE FROM former_credentials WHERE user_id = ?',
    [userId]
  );
}

export function purgeFormerCredentials(
  database: Queryable,
  now: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM former_credentials WHERE expires_at < ?',
    [now]
  );
}
