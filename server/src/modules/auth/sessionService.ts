import { computeHash, generateId, generateSecret } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, type ErrorCode } from '../../errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time.js';
import { getLatestEventId, insertEvent } from '../events/repository.js';
import { cancelOpenPinResets } from '../kyc/repository.js';
import { cancelUserPresentCodes } from '../presentCodes/repository.js';
import { deleteDeviceToken } from '../push/repository.js';
import { lockUser, updateUser, type User } from '../users/repository.js';
import {
  acknowledgeEvents,
  findSessionByTokenHash,
  getSessionById,
  insertSession,
  recordDevice,
  revokeSessions,
  updateSessionExpiry,
  type RevokeReason,
  type Session,
} from './sessionRepository.js';

const SIGN_IN_TIMEOUT_MS = HOUR_MS;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const EXPIRY_UPDATE_INTERVAL_MS = HOUR_MS;

const REVOKE_ERROR_CODES: Record<RevokeReason, ErrorCode> = {
  signedOut: 'UNAUTHENTICATED',
  replaced: 'SESSION_REPLACED',
  suspended: 'USER_SUSPENDED',
};

export type UserLockCallback<Result> = (
  connection: Connection,
  user: User
) => Promise<Result>;

export function assertNotRevoked({ revokeReason }: Session): void {
  if (revokeReason) {
    throw new ApiError(
      REVOKE_ERROR_CODES[revokeReason],
      `The token is revoked with reason "${revokeReason}"`
    );
  }
}

/** Accepts a token before or after its PIN step. */
export async function authenticateSignIn(
  { pool, clock }: Dependencies,
  token: string
): Promise<Session> {
  const session = await findSessionByTokenHash(pool, computeHash(token));
  if (!session) {
    throw new ApiError('UNAUTHENTICATED', 'The token is unknown');
  }
  assertNotRevoked(session);
  if (session.expiresAt <= clock.now()) {
    throw new ApiError(
      'SESSION_EXPIRED',
      `The token expired at ${session.expiresAt.toISOString()}`
    );
  }
  return session;
}

/** Accepts a token whose PIN step is done, and restarts its idle timeout. */
export async function authenticateSession(
  dependencies: Dependencies,
  token: string
): Promise<Session> {
  const session = await authenticateSignIn(dependencies, token);
  if (session.activeSessionId !== session.id) {
    throw new ApiError(
      'PIN_NOT_VERIFIED',
      'The PIN step of this token is not done'
    );
  }
  const expiresAt = addMilliseconds(dependencies.clock.now(), IDLE_TIMEOUT_MS);
  if (
    expiresAt > addMilliseconds(session.expiresAt, EXPIRY_UPDATE_INTERVAL_MS)
  ) {
    await updateSessionExpiry(dependencies.pool, session.id, expiresAt);
  }
  return session;
}

/** Throws if the session was revoked between authentication and the user lock. */
export async function recheckSession(
  connection: Connection,
  lockedUser: User,
  session: Session
): Promise<void> {
  if (lockedUser.activeSessionId !== session.id) {
    assertNotRevoked(await getSessionById(connection, session.id));
  }
}

/** Runs `callback` in a database transaction that holds the lock of the session's user. */
export function runWithUserLock<Result>(
  { pool }: Dependencies,
  session: Session,
  callback: UserLockCallback<Result>
): Promise<Result> {
  return runInTransaction(pool, async (connection) => {
    const user = await lockUser(connection, session.userId);
    await recheckSession(connection, user, session);
    return callback(connection, user);
  });
}

/** Returns the token of a new session whose PIN step is not done. */
export async function createSession(
  connection: Connection,
  { userId, deviceId }: Pick<Session, 'userId' | 'deviceId'>,
  now: Date
): Promise<string> {
  const token = generateSecret();
  await insertSession(connection, {
    id: generateId(),
    tokenHash: computeHash(token),
    userId,
    deviceId,
    expiresAt: addMilliseconds(now, SIGN_IN_TIMEOUT_MS),
  });
  return token;
}

/** Revokes the signed-in device's biometric secret, device token and present codes. */
export async function deactivateDevice(
  connection: Connection,
  lockedUser: User,
  now: Date
): Promise<User> {
  const userId = lockedUser.id;
  await deleteDeviceToken(connection, userId);
  await cancelUserPresentCodes(connection, userId, now);
  await insertEvent(connection, {
    userId,
    type: 'sessionRevoked',
    createdAt: now,
  });
  return updateUser(connection, lockedUser, {
    activeSessionId: null,
    biometricSecretHash: null,
  });
}

interface Revocation {
  reason: RevokeReason;
  now: Date;
  exceptSessionId?: string | null;
}

/** Revokes the user's tokens and open PIN resets, and deactivates the signed-in device. */
export async function revokeAccess(
  connection: Connection,
  lockedUser: User,
  { reason, now, exceptSessionId = null }: Revocation
): Promise<User> {
  await revokeSessions(connection, lockedUser.id, reason, exceptSessionId);
  await cancelOpenPinResets(connection, lockedUser.id);
  return deactivateDevice(connection, lockedUser, now);
}

/** Makes `session` the user's only one. `isSignUp` exempts its device from the new-device rule. */
export async function activateSession(
  connection: Connection,
  lockedUser: User,
  session: Session,
  { isSignUp, now }: { isSignUp: boolean; now: Date }
): Promise<User> {
  const user = await revokeAccess(connection, lockedUser, {
    reason: 'replaced',
    now,
    exceptSessionId: session.id,
  });
  await updateSessionExpiry(
    connection,
    session.id,
    addMilliseconds(now, IDLE_TIMEOUT_MS)
  );
  await acknowledgeEvents(
    connection,
    session.id,
    await getLatestEventId(connection, user.id)
  );
  return updateUser(connection, user, {
    activeSessionId: session.id,
    deviceFirstSeenAt: await recordDevice(
      connection,
      session,
      isSignUp ? null : now
    ),
  });
}
