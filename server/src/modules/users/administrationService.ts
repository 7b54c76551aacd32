import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { listAliases } from '../aliases/repository.js';
import { deregisterAliases } from '../aliases/service.js';
import { revokeSessions } from '../auth/sessionRepository.js';
import { revokeAccess } from '../auth/sessionService.js';
import { cancelOpenPinResets } from '../kyc/repository.js';
import { lockUser, updateUser } from './repository.js';

/** Signs the user out, and blocks sign-in and payments. Returns false unless the user was active. */
export function suspendUser(
  { pool, clock }: Dependencies,
  userId: string
): Promise<boolean> {
  return runInTransaction(pool, async (connection) => {
    const user = await lockUser(connection, userId);
    if (user.status !== 'active') {
      return false;
    }
    const suspendedUser = await updateUser(connection, user, {
      status: 'suspended',
    });
    await revokeAccess(connection, suspendedUser, {
      reason: 'suspended',
      now: clock.now(),
    });
    return true;
  });
}

/** Returns false unless the user was suspended. */
export function restoreUser(
  { pool }: Dependencies,
  userId: string
): Promise<boolean> {
  return runInTransaction(pool, async (connection) => {
    const user = await lockUser(connection, userId);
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
  { pool, clock }: Dependencies,
  userId: string
): Promise<boolean> {
  return runInTransaction(pool, async (connection) => {
    const user = await lockUser(connection, userId);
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
      clock.now()
    );
    return true;
  });
}
