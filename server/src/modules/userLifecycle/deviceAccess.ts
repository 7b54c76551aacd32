import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { User } from '../../types/user.js';
import {
  revokeSessions,
  type RevokeReason,
  type Session,
} from '../auth/sessionRepository.js';
import { activateSession } from '../auth/sessionService.js';
import { cancelScheduledRaises } from '../dailyLimits/repository.js';
import { insertEvent } from '../events/repository.js';
import { cancelPendingCases } from '../kyc/repository.js';
import { cancelUserPresentCodes } from '../presentCodes/repository.js';
import { deleteDeviceToken } from '../push/repository.js';
import { enqueueSms } from '../sms/service.js';
import { cancelUserHolds } from '../transactions/holdService.js';
import { updateUser } from '../users/repository.js';

interface Revocation {
  reason: RevokeReason;
  exceptSessionId?: string | null;
}

/** Ends everything that the signed-in device holds or has started: its secret, token, present codes and holds. */
export async function deactivateDevice(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User
): Promise<User> {
  const userId = lockedUser.id;
  const now = dependencies.clock.now();
  await deleteDeviceToken(connection, userId);
  await cancelPendingCases(connection, userId, 'deviceVerification');
  await cancelUserPresentCodes(connection, userId, now);
  await cancelUserHolds(dependencies, connection, lockedUser);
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

/** Revokes the user's tokens and open PIN resets, and deactivates the signed-in device. */
export async function revokeAccess(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  { reason, exceptSessionId = null }: Revocation
): Promise<User> {
  await revokeSessions(connection, lockedUser.id, reason, exceptSessionId);
  await cancelPendingCases(connection, lockedUser.id, 'pinReset');
  return deactivateDevice(dependencies, connection, lockedUser);
}

/** Revokes all access, and cancels the changes that a thief may have requested. */
export async function blockAccess(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  reason: 'frozen' | 'suspended'
): Promise<void> {
  const userId = lockedUser.id;
  await revokeAccess(dependencies, connection, lockedUser, { reason });
  await cancelScheduledRaises(connection, userId, dependencies.clock.now());
  await cancelPendingCases(connection, userId, 'profileChange');
}

/** Makes `session` the user's only one. */
export async function completeSignIn(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  { session, isSignUp }: { session: Session; isSignUp: boolean }
): Promise<User> {
  const now = dependencies.clock.now();
  const user = await revokeAccess(dependencies, connection, lockedUser, {
    reason: 'replaced',
    exceptSessionId: session.id,
  });
  if (!isSignUp) {
    await enqueueSms(connection, user, 'newSignIn', now);
  }
  return activateSession(connection, user, session, { isSignUp, now });
}
