import type { Dependencies } from '../../dependencies.js';
import { listAliases } from '../aliases/repository.js';
import { deregisterAliases } from '../aliases/service.js';
import { revokeSessions } from '../auth/sessionRepository.js';
import { cancelOpenPinResets } from '../kyc/repository.js';
import { updateUser } from '../users/repository.js';
import { runWithUserLock } from '../users/service.js';
import { revokeAccess } from './deviceAccess.js';

/** Signs the user out, and blocks sign-in and payments. Returns false unless the user was active. */
export function suspendUser(
  dependencies: Dependencies,
  userId: string
): Promise<boolean> {
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (user.status !== 'active') {
      return false;
    }
    const suspendedUser = await updateUser(connection, user, {
      status: 'suspended',
    });
    await revokeAccess(dependencies, connection, suspendedUser, {
      reason: 'suspended',
    });
    return true;
  });
}

/** Returns false unless the user was suspended. */
export function restoreUser(
  dependencies: Dependencies,
  userId: string
): Promise<boolean> {
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (user.status !== 'suspended') {
      return false;
    }
    await updateUser(connection, user, { status: 'active' });
    return true;
  });
}

/**
 * Frees a recycled number, and its alias, for the new owner. The former owner's
 * device stays signed in. Returns false if the number was already free.
 */
export function releasePhone(
  dependencies: Dependencies,
  userId: string
): Promise<boolean> {
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (!user.isPhoneVerified || user.status === 'deleted') {
      return false;
    }
    await updateUser(connection, user, { isPhoneVerified: false });
    // Sign-ins that the number's new owner started belong to the former owner's record.
    await revokeSessions(connection, userId, 'signedOut', user.activeSessionId);
    await cancelOpenPinResets(connection, userId);
    const aliases = await listAliases(connection, userId);
    await deregisterAliases(
      connection,
      aliases.filter((alias) => alias.kind === 'phone'),
      dependencies.clock.now()
    );
    return true;
  });
}
