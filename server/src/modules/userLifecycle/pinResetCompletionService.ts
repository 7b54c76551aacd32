import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { hashUserPin } from '../auth/credentialService.js';
import { deleteFormerCredentials } from '../auth/formerCredentialRepository.js';
import type { Session } from '../auth/sessionRepository.js';
import {
  createSession,
  runWithSessionUser,
  trustDevice,
} from '../auth/sessionService.js';
import { findLatestSessionCase } from '../kyc/repository.js';
import { updateUser } from '../users/repository.js';
import { createUserRecord } from '../users/service.js';
import { closeUserRecord } from './deletionService.js';
import { completeSignIn } from './deviceAccess.js';
import { assertResetAllowed } from './pinResetService.js';
import { verifySignInPin } from './signInService.js';

/** Also lifts a freeze, and stops the former number and PIN from causing another. */
export async function completePinReset(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  // A repeat after a lost response.
  if (session.activeSessionId === session.id) {
    return verifySignInPin(dependencies, session, pin);
  }
  const pinHash = await hashUserPin(dependencies, session, pin);
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, lockedUser) => {
      assertResetAllowed(lockedUser, session, 'identityCase');
      const kycCase = await findLatestSessionCase(
        connection,
        session,
        'pinReset'
      );
      if (kycCase?.status !== 'approved') {
        throw new ApiError(
          'PIN_RESET_NOT_ALLOWED',
          'This token has no approved PIN reset'
        );
      }
      const now = dependencies.clock.now();
      await deleteFormerCredentials(connection, lockedUser.id);
      await recordActivity(
        connection,
        lockedUser.id,
        { type: 'pinReset' },
        now
      );
      const user = await updateUser(connection, lockedUser, {
        frozenAt: null,
        pinHash,
        pinResetAt: now,
        pinFailureCount: 0,
        pinLockedUntil: null,
        signInFailureCount: 0,
        signInLockedUntil: null,
      });
      const signedInUser = await completeSignIn(
        dependencies,
        connection,
        user,
        { session, isSignUp: false }
      );
      return kycCase.isAutomatic
        ? trustDevice(connection, signedInUser, session)
        : signedInUser;
    }
  );
}

/** A user who was never approved has no bank account or transaction to lose. */
export function restartSignUp(
  dependencies: Dependencies,
  session: Session
): Promise<Schemas['SignInProgress']> {
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, formerUser) => {
      assertResetAllowed(formerUser, session, 'restart');
      const now = dependencies.clock.now();
      await closeUserRecord(dependencies, connection, formerUser, 'replaced');
      const user = await createUserRecord(connection, formerUser, now);
      const token = await createSession(
        connection,
        { userId: user.id, deviceId: session.deviceId },
        now
      );
      return { token, nextStep: 'createPin' };
    }
  );
}
