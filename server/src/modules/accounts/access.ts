import type { Config } from '../../config.js';
import { decryptData } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { findAccount, type Account } from './repository.js';

/** Another user's account is reported as missing. */
export async function getUserAccount(
  database: Queryable,
  userId: string,
  accountId: string
): Promise<Account> {
  const account = await findAccount(database, accountId);
  if (account?.userId !== userId) {
    throw createNotFoundError('Account', accountId);
  }
  return account;
}

export function assertAccountActive(account: Account): void {
  if (account.status !== 'active') {
    throw new ApiError(
      'ACCOUNT_NOT_ACTIVE',
      `Account ${account.id} has the status "${account.status}"`
    );
  }
}

export function decryptAccountNumber(config: Config, account: Account): string {
  return decryptData(config, account.encryptedAccountNumber).toString();
}

export function decryptBankToken(config: Config, account: Account): string {
  if (!account.encryptedBankToken) {
    throw new Error(`Account ${account.id} has no bank token`);
  }
  return decryptData(config, account.encryptedBankToken).toString();
}
