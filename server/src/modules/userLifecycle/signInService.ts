import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from '../../types/user.js';
import { hashUserPin, runWithCredential } from '../auth/credentialService.js';
import { revokeSession, type Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { cancelSessionPinResets } from '../kyc/repository.js';
import { updateUser } from '../users/repository.js';
import { completeSignIn, deactivateDevice } from './deviceAccess.js';

export async function createPin(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  const pinHash = await hashUserPin(dependencies, session, pin);
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, lockedUser) => {
      if (lockedUser.pinHash) {
        throw new ApiError('PIN_ALREADY_SET', 'The user already has a PIN');
      }
      const user = await updateUser(connection, lockedUser, { pinHash });
      return completeSignIn(dependencies, connection, user, {
        session,
        isSignUp: true,
      });
    }
  );
}

export function verifySignInPin(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  return runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      // A repeat after a lost response.
      if (user.activeSessionId === session.id) {
        return user;
      }
      return completeSignIn(dependencies, connection, user, {
        session,
        isSignUp: false,
      });
    }
  );
}

/** A sign-in or PIN reset that another device has started stays open. */
export function signOut(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    await revokeSession(connection, session.id);
    await cancelSessionPinResets(connection, session);
    if (user.activeSessionId === session.id) {
      await deactivateDevice(dependencies, connection, user);
    }
  });
}
