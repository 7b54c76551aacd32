import { computeHash, generateId, generateSecret } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, type ErrorCode } from '../../errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { getLatestEventId } from '../events/repository.js';
import { updateUser } from '../users/repository.js';
import { runWithUserLock, type UserLockCallback } from '../users/service.js';
import {
  acknowledgeEvents,
  clearDeviceFirstSeenAt,
  findSessionByTokenHash,
  getDevice,
  getSessionById,
  insertDevice,
  insertSession,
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
  frozen: 'SESSION_FROZEN',
};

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

/** Like `runWithUserLock`, for a request whose session must still be valid. */
export function runWithSessionUser<Result>(
  dependencies: Dependencies,
  session: Session,
  callback: UserLockCallback<Result>
): Promise<Result> {
  return runWithUserLock(
    dependencies,
    session.userId,
    async (connection, user) => {
      await recheckSession(connection, user, session);
      return callback(connection, user);
    }
  );
}

/** Returns the token of a new session whose PIN step is not done. */
export async function createSession(
  connection: Connection,
  {
    userId,
    deviceId,
    deviceName,
  }: Pick<Session, 'userId' | 'deviceId'> & { deviceName?: string },
  now: Date
): Promise<string> {
  const token = generateSecret();
  await insertSession(connection, {
    id: generateId(),
    tokenHash: computeHash(token),
    userId,
    deviceId,
    deviceName: deviceName ?? null,
    expiresAt: addMilliseconds(now, SIGN_IN_TIMEOUT_MS),
  });
  return token;
}

/** Exempts the signed-in device from the new-device rule. */
export async function trustDevice(
  connection: Connection,
  lockedUser: User,
  session: Session
): Promise<User> {
  await clearDeviceFirstSeenAt(connection, session);
  return updateUser(connection, lockedUser, {
    deviceFirstSeenAt: null,
    pinResetAt: null,
  });
}

/** Marks the PIN step of `session` as done. `isSignUp` exempts its device from the new-device rule. */
export async function activateSession(
  connection: Connection,
  lockedUser: User,
  session: Session,
  { isSignUp, now }: { isSignUp: boolean; now: Date }
): Promise<User> {
  await updateSessionExpiry(
    connection,
    session.id,
    addMilliseconds(now, IDLE_TIMEOUT_MS)
  );
  await acknowledgeEvents(
    connection,
    session.id,
    await getLatestEventId(connection, lockedUser.id)
  );
  await recordActivity(
    connection,
    lockedUser.id,
    {
      type: 'signedIn',
      deviceId: session.deviceId,
      deviceName: session.deviceName ?? undefined,
    },
    now
  );
  await insertDevice(connection, session, isSignUp ? null : now);
  const device = await getDevice(connection, session);
  return updateUser(connection, lockedUser, {
    activeSessionId: session.id,
    deviceFirstSeenAt: device.firstSeenAt,
  });
}
