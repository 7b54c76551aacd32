import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../limits.js';
import { parseOptionalText } from '../../text/freeText.js';
import type { RequestBody } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { assertAccountActive, getUserAccount } from './access.js';
import { listAccounts, updateAccount } from './repository.js';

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
  return runWithSessionUser(dependencies, session, async (connection, user) => {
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
  return runWithSessionUser(dependencies, session, async (connection, user) => {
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
