import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { listAccounts } from '../accounts/repository.js';
import { unlinkAccount } from '../accounts/service.js';
import { runWithCredential } from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { closeUserRecord } from '../auth/userRecordService.js';
import { hasPendingTransactions } from '../transactions/repository.js';
import { deleteUserPayees } from '../transfers/payeeRepository.js';

/** Removes what the law does not require to be kept, and revokes the banks' consents. */
export function deleteUser(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<void> {
  return runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      if (await hasPendingTransactions(connection, user.id)) {
        throw new ApiError(
          'PENDING_TRANSACTIONS_EXIST',
          `User ${user.id} has a pending transaction`
        );
      }
      const now = dependencies.clock.now();
      for (const account of await listAccounts(connection, user.id)) {
        await unlinkAccount(connection, account, now);
      }
      await deleteUserPayees(connection, user.id);
      await closeUserRecord(connection, user, { reason: 'signedOut', now });
    }
  );
}
