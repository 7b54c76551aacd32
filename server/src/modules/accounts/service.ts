import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseOptionalText } from '../../text/freeText.js';
import type { RequestBody } from '../../types/api.js';
import { listAliases } from '../aliases/repository.js';
import { deregisterAliases } from '../aliases/service.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithUserLock } from '../auth/sessionService.js';
import { assertAccountActive, getUserAccount } from './access.js';
import { revokeOpenLinks } from './linkResultService.js';
import { listAccounts, updateAccount, type Account } from './repository.js';

async function clearDefaultAccount(
  connection: Connection,
  userId: string
): Promise<void> {
  const accounts = await listAccounts(connection, userId);
  const defaultAccount = accounts.find((account) => account.isDefault);
  if (defaultAccount) {
    await updateAccount(connection, defaultAccount, { isDefault: false });
  }
}

export function changeAccount(
  dependencies: Dependencies,
  session: Session,
  accountId: string,
  { nickname, isDefault }: RequestBody<'updateAccount'>
): Promise<void> {
  return runWithUserLock(dependencies, session, async (connection, user) => {
    const account = await getUserAccount(connection, user.id, accountId);
    if (isDefault) {
      assertAccountActive(account);
      await clearDefaultAccount(connection, user.id);
    }
    await updateAccount(connection, account, {
      nickname: parseOptionalText(
        nickname ?? account.nickname,
        'nickname',
        LIMITS.maxNicknameLength
      ),
      isDefault: isDefault ?? account.isDefault,
    });
  });
}

export function reorderAccounts(
  dependencies: Dependencies,
  session: Session,
  accountIds: string[]
): Promise<void> {
  return runWithUserLock(dependencies, session, async (connection, user) => {
    const accounts = await listAccounts(connection, user.id);
    const orderedIds = [
      ...new Set([...accountIds, ...accounts.map(({ id }) => id)]),
    ];
    for (const account of accounts) {
      await updateAccount(connection, account, {
        sortOrder: orderedIds.indexOf(account.id),
      });
    }
  });
}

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
    encryptedBankToken: null,
  });
}

export function removeAccount(
  dependencies: Dependencies,
  session: Session,
  accountId: string
): Promise<void> {
  return runWithUserLock(dependencies, session, async (connection, user) => {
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
}
