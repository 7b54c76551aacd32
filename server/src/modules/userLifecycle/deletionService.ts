import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from '../../types/user.js';
import { unlinkAccount } from '../accountLinks/removalService.js';
import { listAccounts } from '../accounts/repository.js';
import { runWithCredential } from '../auth/credentialService.js';
import { deleteFormerCredentials } from '../auth/formerCredentialRepository.js';
import type { RevokeReason, Session } from '../auth/sessionRepository.js';
import { retainKycCases } from '../kyc/repository.js';
import { cancelUserRequests } from '../paymentRequests/repository.js';
import { deleteUserSavedSlips } from '../tax/savedSlipRepository.js';
import { eraseMemos } from '../transactions/memoRepository.js';
import { hasPendingTransactions } from '../transactions/repository.js';
import { retainTransactions } from '../transactions/retentionRepository.js';
import { deleteUserPayees } from '../transfers/payeeRepository.js';
import { updateUser } from '../users/repository.js';
import { getRetentionEnd } from '../users/service.js';
import { revokeAccess } from './deviceAccess.js';

/** Marks the user as deleted, which frees the phone number and starts the retention period of their records. */
export async function closeUserRecord(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  reason: RevokeReason
): Promise<void> {
  const now = dependencies.clock.now();
  const user = await revokeAccess(dependencies, connection, lockedUser, {
    reason,
  });
  await updateUser(connection, user, {
    status: 'deleted',
    deletedAt: now,
    pinHash: null,
  });
  await deleteFormerCredentials(connection, user.id);
  await deleteUserSavedSlips(connection, user.id);
  await eraseMemos(connection, user.id);
  await retainKycCases(connection, user.id, getRetentionEnd(now));
  await retainTransactions(connection, user.id, getRetentionEnd(now));
}

/** Removes what the law does not require to be kept, and revokes the banks' consents. */
export async function removeUser(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User
): Promise<void> {
  if (await hasPendingTransactions(connection, lockedUser.id)) {
    throw new ApiError(
      'PENDING_TRANSACTIONS_EXIST',
      `User ${lockedUser.id} has a pending transaction`
    );
  }
  const now = dependencies.clock.now();
  for (const account of await listAccounts(connection, lockedUser.id)) {
    await unlinkAccount(connection, account, now);
  }
  await cancelUserRequests(connection, lockedUser.id);
  await deleteUserPayees(connection, lockedUser.id);
  await closeUserRecord(dependencies, connection, lockedUser, 'signedOut');
}

export function deleteUser(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<void> {
  return runWithCredential(dependencies, session, { pin }, (connection, user) =>
    removeUser(dependencies, connection, user)
  );
}
