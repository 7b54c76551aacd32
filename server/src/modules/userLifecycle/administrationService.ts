import type { Dependencies } from '../../dependencies.js';
import { parsePhone } from '../../text/phone.js';
import type { User } from '../../types/user.js';
import { hasPendingTransactions } from '../transactions/repository.js';
import { updateUser } from '../users/repository.js';
import { runWithUserLock } from '../users/service.js';
import { removeUser } from './deletionService.js';
import { blockAccess } from './deviceAccess.js';
import { assignPhone, detachPhone } from './phoneService.js';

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
    await blockAccess(dependencies, connection, suspendedUser, 'suspended');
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
    await detachPhone(connection, user, dependencies.clock.now());
    return true;
  });
}

/** True if the user has neither a number to sign in with nor a signed-in device to register one from. */
export function isUnreachable(
  user: Pick<User, 'status' | 'isPhoneVerified' | 'activeSessionId'>
): boolean {
  return (
    user.status !== 'deleted' && !user.isPhoneVerified && !user.activeSessionId
  );
}

/** The user still needs their PIN, or a PIN reset. Returns false unless they were unreachable. */
export async function moveToNewPhone(
  dependencies: Dependencies,
  userId: string,
  typedPhone: string
): Promise<boolean> {
  const phone = parsePhone(typedPhone, 'phone');
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (!isUnreachable(user)) {
      return false;
    }
    await assignPhone(dependencies, connection, user, phone);
    return true;
  });
}

/** Returns false unless the user was unreachable and had no pending transaction. */
export function closeUnreachableUser(
  dependencies: Dependencies,
  userId: string
): Promise<boolean> {
  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (
      !isUnreachable(user) ||
      (await hasPendingTransactions(connection, userId))
    ) {
      return false;
    }
    await removeUser(dependencies, connection, user);
    return true;
  });
}
