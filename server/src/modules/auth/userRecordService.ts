import { generateId } from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import { addYears } from '../../time.js';
import { retainKycCases } from '../kyc/repository.js';
import { retainTransactions } from '../transactions/repository.js';
import {
  insertUser,
  lockUser,
  updateUser,
  type User,
} from '../users/repository.js';
import type { RevokeReason } from './sessionRepository.js';
import { revokeAccess } from './sessionService.js';

const RETENTION_YEAR_COUNT = 7;

/** Returns the new user, locked. */
export async function createUserRecord(
  connection: Connection,
  { phone, language }: Pick<User, 'phone' | 'language'>,
  now: Date
): Promise<User> {
  const id = generateId();
  await insertUser(connection, { id, phone, language, createdAt: now });
  return lockUser(connection, id);
}

/** Sets the end of the legal retention period on the user's records that have none. */
export async function retainRecords(
  connection: Connection,
  userId: string,
  now: Date
): Promise<void> {
  const retainUntil = addYears(now, RETENTION_YEAR_COUNT);
  await retainKycCases(connection, userId, retainUntil);
  await retainTransactions(connection, userId, retainUntil);
}

/** Marks the user as deleted, which frees the phone number for a new sign-up. */
export async function closeUserRecord(
  connection: Connection,
  lockedUser: User,
  { reason, now }: { reason: RevokeReason; now: Date }
): Promise<void> {
  const user = await revokeAccess(connection, lockedUser, { reason, now });
  await updateUser(connection, user, {
    status: 'deleted',
    deletedAt: now,
    pinHash: null,
  });
  await retainRecords(connection, user.id, now);
}
