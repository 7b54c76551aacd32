import { deleteInBatches } from '../../db/purge.js';
import {
  executeStatement,
  insertUnlessDuplicate,
  selectRequiredRow,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';

export type RevokeReason = 'signedOut' | 'replaced' | 'suspended' | 'frozen';

export interface Session {
  id: string;
  tokenHash: string;
  userId: string;
  deviceId: string;
  deviceName: string | null;
  revokeReason: RevokeReason | null;
  acknowledgedEventId: number;
  expiresAt: Date;
  /** The user's columns at authentication, before any lock. */
  activeSessionId: string | null;
  pinHash: string | null;
}

const SELECT_SESSION = `
  SELECT sessions.id, token_hash AS tokenHash, user_id AS userId, device_id AS deviceId,
    revoke_reason AS revokeReason, acknowledged_event_id AS acknowledgedEventId, expires_at AS expiresAt,
    device_name AS deviceName, active_session_id AS activeSessionId, pin_hash AS pinHash
  FROM sessions JOIN users ON users.id = sessions.user_id`;

export function findSessionByTokenHash(
  database: Queryable,
  tokenHash: string
): Promise<Session | undefined> {
  return selectRow(database, `${SELECT_SESSION} WHERE token_hash = ?`, [
    tokenHash,
  ]);
}

export function getSessionById(
  database: Queryable,
  sessionId: string
): Promise<Session> {
  return selectRequiredRow(
    database,
    `${SELECT_SESSION} WHERE sessions.id = ?`,
    [sessionId]
  );
}

export async function insertSession(
  database: Queryable,
  session: Pick<
    Session,
    'id' | 'tokenHash' | 'userId' | 'deviceId' | 'deviceName' | 'expiresAt'
  >
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO sessions (id, token_hash, user_id, device_id, device_name, expires_at) VALUES (?, ?, ?, ?, ?, ?)',
    [
      session.id,
      session.tokenHash,
      session.userId,
      session.deviceId,
      session.deviceName,
      session.expiresAt,
    ]
  );
}

export async function updateSessionExpiry(
  database: Queryable,
  sessionId: string,
  expiresAt: Date
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE sessions SET expires_at = ? WHERE id = ?',
    [expiresAt, sessionId]
  );
}

export async function acknowledgeEvents(
  database: Queryable,
  sessionId: string,
  eventId: number
): Promise<void> {
  await executeStatement(
    database,
    'UPDATE sessions SET acknowledged_event_id = ? WHERE id = ? AND acknowledged_event_id < ?',
    [eventId, sessionId, eventId]
  );
}

export async function revokeSession(
  database: Queryable,
  sessionId: string
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE sessions SET revoke_reason = 'signedOut' WHERE id = ?",
    [sessionId]
  );
}

export async function revokeSessions(
  connection: Connection,
  userId: string,
  reason: RevokeReason,
  exceptSessionId: string | null
): Promise<void> {
  await executeStatement(
    connection,
    `UPDATE sessions SET revoke_reason = ?
     WHERE user_id = ? AND revoke_reason IS NULL AND NOT id <=> ?`,
    [reason, userId, exceptSessionId]
  );
}

/** Has no effect if the device is known. */
export async function insertDevice(
  connection: Connection,
  { userId, deviceId }: Session,
  firstSeenAt: Date | null
): Promise<void> {
  await insertUnlessDuplicate(
    connection,
    'INSERT INTO devices (user_id, device_id, first_seen_at) VALUES (?, ?, ?)',
    [userId, deviceId, firstSeenAt]
  );
}

export async function clearDeviceFirstSeenAt(
  connection: Connection,
  { userId, deviceId }: Session
): Promise<void> {
  await executeStatement(
    connection,
    'UPDATE devices SET first_seen_at = NULL WHERE user_id = ? AND device_id = ?',
    [userId, deviceId]
  );
}

export async function deleteUserDevices(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(connection, 'DELETE FROM devices WHERE user_id = ?', [
    userId,
  ]);
}

export function getDevice(
  database: Queryable,
  { userId, deviceId }: Session
): Promise<{ firstSeenAt: Date | null }> {
  return selectRequiredRow(
    database,
    'SELECT first_seen_at AS firstSeenAt FROM devices WHERE user_id = ? AND device_id = ?',
    [userId, deviceId]
  );
}

export function purgeSessions(
  database: Queryable,
  expiredBefore: Date
): Promise<void> {
  return deleteInBatches(
    database,
    'DELETE FROM sessions WHERE expires_at < ?',
    [expiredBefore]
  );
}
