import type { Config } from '../../config.js';
import { computeHash } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { catchRefusal } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, throwIfRefused } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { updateUser } from '../users/repository.js';
import type { UserLockCallback } from '../users/service.js';
import {
  countFailure,
  createWrongPinError,
  findLockoutError,
  type PinCounter,
} from './lockout.js';
import {
  hashNewPin,
  listCandidateSecrets,
  renewPinHash,
  verifyPinHash,
} from './pinHash.js';
import type { Session } from './sessionRepository.js';
import { runWithSessionUser } from './sessionService.js';

/** Sign-in attempts have their own counter, so that they cannot lock the signed-in device. */
type PinScope = 'session' | 'signIn';

export type HashedCredential =
  | { type: 'biometricSecret'; hash: string }
  /** `hash` is the stored hash that the PIN matched, and `renewedHash` is the one to store. */
  | { type: 'pin'; hash: string; renewedHash: string }
  | { type: 'wrongPin' };

interface CredentialCheck {
  credential: HashedCredential;
  scope: PinScope;
  now: Date;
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

export function hashUserPin(
  { config, userQueue }: Dependencies,
  { userId }: Session,
  newPin: string
): Promise<string> {
  return userQueue.runTask(userId, () => hashNewPin(config, newPin));
}

async function hashPin(
  config: Config,
  hash: string | null,
  pin: string
): Promise<HashedCredential> {
  if (hash && listCandidateSecrets(config, hash).length === 0) {
    throw new ApiError(
      'PIN_RESET_REQUIRED',
      "The secret of the PIN's hash has been removed"
    );
  }
  return hash && (await verifyPinHash(config, hash, pin))
    ? { type: 'pin', hash, renewedHash: await renewPinHash(config, hash, pin) }
    : { type: 'wrongPin' };
}

/** A PIN takes about 20 ms, so call this outside any database transaction. */
export async function hashCredential(
  { config, userQueue }: Dependencies,
  { userId, pinHash }: Session,
  { pin, biometricSecret }: Schemas['Credential']
): Promise<HashedCredential> {
  if (biometricSecret && !pin) {
    return { type: 'biometricSecret', hash: computeHash(biometricSecret) };
  }
  if (pin && !biometricSecret) {
    return userQueue.runTask(userId, () => hashPin(config, pinHash, pin));
  }
  throw new ApiError(
    'CREDENTIAL_REQUIRED',
    'Exactly one of pin and biometricSecret is required'
  );
}

/** Counts a wrong PIN or clears the count, and returns the updated user or the refusal. */
async function checkCredential(
  connection: Connection,
  lockedUser: User,
  { credential, scope, now }: CredentialCheck
): Promise<User | ApiError> {
  if (lockedUser.frozenAt) {
    return new ApiError('USER_FROZEN', 'Only a PIN reset lifts the freeze');
  }
  const counter = getPinCounter(lockedUser, scope);
  const lockoutError = findLockoutError(counter, now);
  if (lockoutError) {
    return lockoutError;
  }

  if (credential.type === 'biometricSecret') {
    return credential.hash === lockedUser.biometricSecretHash
      ? lockedUser
      : new ApiError(
          'BIOMETRIC_SECRET_INVALID',
          'biometricSecret is not the enrolled secret'
        );
  }

  const { pinHash } = lockedUser;
  if (
    credential.type === 'wrongPin' ||
    (pinHash !== credential.hash && pinHash !== credential.renewedHash)
  ) {
    const nextCounter = countFailure(counter, now);
    await updatePinCounter(connection, lockedUser, scope, nextCounter);
    return createWrongPinError(nextCounter, now);
  }

  const user =
    pinHash === credential.renewedHash
      ? lockedUser
      : await updateUser(connection, lockedUser, {
          pinHash: credential.renewedHash,
        });
  return counter.failureCount === 0
    ? user
    : updatePinCounter(connection, user, scope, {
        failureCount: 0,
        lockedUntil: null,
      });
}

/**
 * Runs `callback` if the credential is correct. The PIN count must be stored either way, so a
 * refusal of the check or of `callback` is returned, for the caller to throw after the commit.
 */
export async function runAfterCredentialCheck<Result>(
  connection: Connection,
  lockedUser: User,
  check: CredentialCheck,
  callback: UserLockCallback<Result>
): Promise<Result | ApiError> {
  const user = await checkCredential(connection, lockedUser, check);
  if (user instanceof ApiError) {
    return user;
  }
  return catchRefusal(connection, () => callback(connection, user));
}

/** Runs `callback` under the user lock, after the credential check. */
export async function runWithCredential<Result>(
  dependencies: Dependencies,
  session: Session,
  typedCredential: Schemas['Credential'],
  callback: UserLockCallback<Result | ApiError>
): Promise<Result> {
  const credential = await hashCredential(
    dependencies,
    session,
    typedCredential
  );
  const result = await runWithSessionUser(
    dependencies,
    session,
    (connection, user) => {
      const scope = user.activeSessionId === session.id ? 'session' : 'signIn';
      const now = dependencies.clock.now();
      return runAfterCredentialCheck(
        connection,
        user,
        { credential, scope, now },
        callback
      );
    }
  );
  return throwIfRefused(result);
}
