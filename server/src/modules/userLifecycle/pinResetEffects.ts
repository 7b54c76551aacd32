import type { Connection } from '../../db/queries.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import { deleteFormerCredentials } from '../auth/formerCredentialRepository.js';
import { insertEvent } from '../events/repository.js';
import { updateUser } from '../users/repository.js';

/** Tells the signed-in device, because after a SIM swap an SMS reaches only the thief. */
export async function announcePinResetRequest(
  connection: Connection,
  userId: string,
  now: Date
): Promise<void> {
  const type = 'pinResetRequested';
  await recordActivity(connection, userId, { type }, now);
  await insertEvent(connection, { userId, type, createdAt: now });
}

/** Lifts a freeze, and stops the former number and PIN from causing another. */
export async function recordPinReset(
  connection: Connection,
  lockedUser: User,
  now: Date
): Promise<User> {
  await deleteFormerCredentials(connection, lockedUser.id);
  await recordActivity(connection, lockedUser.id, { type: 'pinReset' }, now);
  return updateUser(connection, lockedUser, { frozenAt: null });
}
