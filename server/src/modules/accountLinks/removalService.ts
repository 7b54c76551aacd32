import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { getUserAccount } from '../accounts/access.js';
import {
  listAccounts,
  updateAccount,
  updateBankToken,
  type Account,
} from '../accounts/repository.js';
import { attemptDeregistrations } from '../aliases/registrationService.js';
import { listAliases } from '../aliases/repository.js';
import { deregisterAliases } from '../aliases/service.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { deactivateAccount, revokeOpenLinks } from './resultService.js';

/** Removes the account and its aliases, and queues the revocation of its consent. */
export async function unlinkAccount(
  connection: Connection,
  account: Account,
  now: Date
): Promise<void> {
  const aliases = await listAliases(connection, account.userId);
  await deregisterAliases(
    connection,
    aliases.filter((alias) => alias.accountId === account.id),
    now
  );
  await revokeOpenLinks(connection, account.id, now);
  await updateAccount(connection, account, {
    status: 'removed',
    isDefault: false,
  });
  await updateBankToken(connection, account.id, null);
}

/** Has no effect once the link has completed or failed. */
export function cancelAccountLink(
  dependencies: Dependencies,
  session: Session,
  accountId: string
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const account = await getUserAccount(connection, user.id, accountId);
    if (account.status === 'linking') {
      await revokeOpenLinks(connection, account.id, dependencies.clock.now());
      await deactivateAccount(connection, account);
    }
  });
}

export async function removeAccount(
  dependencies: Dependencies,
  session: Session,
  accountId: string
): Promise<void> {
  await runWithSessionUser(dependencies, session, async (connection, user) => {
    const account = await getUserAccount(connection, user.id, accountId);
    const accounts = await listAccounts(connection, user.id);
    const hasOtherActiveAccount = accounts.some(
      ({ id, status }) => id !== accountId && status === 'active'
    );
    if (account.isDefault && hasOtherActiveAccount) {
      throw new ApiError(
        'DEFAULT_ACCOUNT_NOT_REMOVABLE',
        `Account ${accountId} is the default; make another account the default first`
      );
    }
    await unlinkAccount(connection, account, dependencies.clock.now());
  });
  await attemptDeregistrations(dependencies, session.userId);
}
