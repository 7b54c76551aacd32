import { computeHash } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { runAfterSavepoint } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import { updateUser, type User } from '../users/repository.js';
import {
  countFailure,
  createWrongPinError,
  findLockoutError,
  type PinCounter,
} from './lockout.js';
import { verifyPinHash } from './pinHash.js';
import type { Session } from './sessionRepository.js';
import { runWithUserLock, type UserLockCallback } from './sessionService.js';

/** Sign-in attempts have their own counter, so that they cannot lock the signed-in device. */
type PinScope = 'session' | 'signIn';

/** The credential is correct if `hash` equals the user's stored hash of that type. */
export interface HashedCredential {
  type: 'pin' | 'biometricSecret';
  hash: string | undefined;
}

export function getPinCounter(user: User, scope: PinScope): PinCounter {
  return scope === 'signIn'
    ? {
        failureCount: user.signInFailureCount,
        lockedUntil: user.signInLockedUntil,
      }
    : { failureCount: user.pinFailureCount, lockedUntil: user.pinLockedUntil };
}

function updatePinCounter(
  connection: Connection,
  user: User,
  scope: PinScope,
  { failureCount, lockedUntil }: PinCounter
): Promise<User> {
  return updateUser(
    connection,
    user,
    scope === 'signIn'
      ? { signInFailureCount: failureCount, signInLockedUntil: lockedUntil }
      : { pinFailureCount: failureCount, pinLockedUntil: lockedUntil }
  );
}

/** A PIN takes about 20 ms, so call this outside any database transaction. */
export async function hashCredential(
  { config }: Dependencies,
  { pinHash }: Session,
  { pin, biometricSecret }: Schemas['Credential']
): Promise<HashedCredential> {
  if (biometricSecret && !pin) {
    return { type: 'biometricSecret', hash: computeHash(biometricSecret) };
  }
  if (pin && !biometricSecret) {
    const isMatch =
      pinHash !== null && (await verifyPinHash(config, pinHash, pin));
    return { type: 'pin', hash: isMatch ? pinHash : undefined };
  }
  throw new ApiError(
    'CREDENTIAL_REQUIRED',
    'Exactly one of pin and biometricSecret is required'
  );
}

/**
 * Throws unless `credential` is correct and the user is not locked out. A wrong
 * PIN commits the transaction, so call this before any other write.
 */
export async function checkCredential(
  connection: Connection,
  lockedUser: User,
  {
    credential,
    scope,
    now,
  }: { credential: HashedCredential; scope: PinScope; now: Date }
): Promise<User> {
  const counter = getPinCounter(lockedUser, scope);
  const lockoutError = findLockoutError(counter, now);
  if (lockoutError) {
    throw lockoutError;
  }

  if (credential.type === 'biometricSecret') {
    if (credential.hash !== lockedUser.biometricSecretHash) {
      throw new ApiError(
        'BIOMETRIC_SECRET_INVALID',
        'biometricSecret is not the enrolled secret'
      );
    }
    return lockedUser;
  }

  if (credential.hash !== lockedUser.pinHash) {
    const nextCounter = countFailure(counter, now);
    await updatePinCounter(connection, lockedUser, scope, nextCounter);
    // The thrown error would otherwise roll the count back.
    await connection.commit();
    throw createWrongPinError(nextCounter, now);
  }

  return counter.failureCount === 0
    ? lockedUser
    : updatePinCounter(connection, lockedUser, scope, {
        failureCount: 0,
        lockedUntil: null,
      });
}

/** Runs `callback` under the user lock, after the credential check. */
export async function runWithCredential<Result>(
  dependencies: Dependencies,
  session: Session,
  typedCredential: Schemas['Credential'],
  callback: UserLockCallback<Result>
): Promise<Result> {
  const credential = await hashCredential(
    dependencies,
    session,
    typedCredential
  );
  return runWithUserLock(
    dependencies,
    session,
    async (connection, lockedUser) => {
      const user = await checkCredential(connection, lockedUser, {
        credential,
        scope: lockedUser.activeSessionId === session.id ? 'session' : 'signIn',
        now: dependencies.clock.now(),
      });
      // A correct PIN resets the failure count, even if `callback` refuses the request.
      return runAfterSavepoint(connection, () => callback(connection, user));
    }
  );
}
