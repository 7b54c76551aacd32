import {
  executeStatement,
  selectRequiredRow,
  selectRow,
  type Connection,
  type Queryable,
} from '../../db/queries.js';
import type { User } from '../../types/user.js';

const SELECT_USER = `
  SELECT id, status, phone, is_phone_verified AS isPhoneVerified, language,
    kyc_status AS kycStatus, kyc_reject_reason AS kycRejectReason, has_declaration AS hasDeclaration,
    active_session_id AS activeSessionId, biometric_secret_hash AS biometricSecretHash,
    device_first_seen_at AS deviceFirstSeenAt, pin_hash AS pinHash, pin_reset_at AS pinResetAt,
    pin_failure_count AS pinFailureCount, pin_locked_until AS pinLockedUntil,
    sign_in_failure_count AS signInFailureCount, sign_in_locked_until AS signInLockedUntil,
    frozen_at AS frozenAt, created_at AS createdAt, deleted_at AS deletedAt
  FROM users`;

export function getUser(database: Queryable, userId: string): Promise<User> {
  return selectRequiredRow(database, `${SELECT_USER} WHERE id = ?`, [userId]);
}

/** Takes the lock that serializes every change to the user's records. Prefer `runWithUserLock`. */
export function lockUser(
  connection: Connection,
  userId: string
): Promise<User> {
  return selectRequiredRow(
    connection,
    `${SELECT_USER} WHERE id = ? FOR UPDATE`,
    [userId]
  );
}

export function findUserBySignInPhone(
  database: Queryable,
  phone: string
): Promise<User | undefined> {
  return selectRow(database, `${SELECT_USER} WHERE sign_in_phone = ?`, [phone]);
}

/** Skips a user whose number is released or deleted while this call waits for the lock. */
export function lockUserBySignInPhone(
  connection: Connection,
  phone: string
): Promise<User | undefined> {
  return selectRow(
    connection,
    `${SELECT_USER} WHERE sign_in_phone = ? FOR UPDATE`,
    [phone]
  );
}

export async function countPinsWithoutSuffix(
  database: Queryable,
  hashSuffix: string
): Promise<number> {
  const { rowCount } = await selectRequiredRow<{ rowCount: number }>(
    database,
    'SELECT COUNT(*) AS rowCount FROM users WHERE pin_hash NOT LIKE ?',
    [`%${hashSuffix}`]
  );
  return rowCount;
}

export async function deleteUserRow(
  connection: Connection,
  userId: string
): Promise<void> {
  await executeStatement(connection, 'DELETE FROM users WHERE id = ?', [
    userId,
  ]);
}

export async function insertUser(
  database: Queryable,
  user: Pick<User, 'id' | 'phone' | 'language' | 'createdAt'>
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO users (id, phone, language, created_at) VALUES (?, ?, ?, ?)',
    [user.id, user.phone, user.language, user.createdAt]
  );
}

/** Writes every mutable column, so `lockedUser` must be the current state of the locked row. */
export async function updateUser(
  connection: Connection,
  lockedUser: User,
  changes: Partial<Omit<User, 'id' | 'createdAt'>>
): Promise<User> {
  const user = { ...lockedUser, ...changes };
  await executeStatement(
    connection,
    `UPDATE users
     SET status = ?, phone = ?, is_phone_verified = ?, language = ?,
       kyc_status = ?, kyc_reject_reason = ?, has_declaration = ?,
       active_session_id = ?, biometric_secret_hash = ?, device_first_seen_at = ?,
       pin_hash = ?, pin_reset_at = ?, pin_failure_count = ?, pin_locked_until = ?,
       sign_in_failure_count = ?, sign_in_locked_until = ?, frozen_at = ?, deleted_at = ?
     WHERE id = ?`,
    [
      user.status,
      user.phone,
      user.isPhoneVerified,
      user.language,
      user.kycStatus,
      user.kycRejectReason,
      user.hasDeclaration,
      user.activeSessionId,
      user.biometricSecretHash,
      user.deviceFirstSeenAt,
      user.pinHash,
      user.pinResetAt,
      user.pinFailureCount,
      user.pinLockedUntil,
      user.signInFailureCount,
      user.signInLockedUntil,
      user.frozenAt,
      user.deletedAt,
      user.id,
    ]
  );
  return user;
}
