import type { Config } from '../../config.js';
import {
  computeHmac,
  encryptData,
  findByHmac,
  generateId,
  listHmacs,
} from '../../crypto.js';
import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import { decryptAccountNumber, getUserAccount } from '../accounts/access.js';
import { formatFingerprintText } from '../accounts/fingerprint.js';
import {
  findRemovedAccount,
  insertAccount,
  listAccounts,
  updateAccount,
} from '../accounts/repository.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { parseBankAccount, type BankAccount } from '../banks/bankAccount.js';
import { getApprovedIdentity } from '../kyc/service.js';
import { insertLink, type AccountLink } from './repository.js';
import { revokeOpenLinks } from './resultService.js';

const LINK_TIMEOUT_MS = 15 * MINUTE_MS;

/** Returns the URL of the bank's authorization page. */
async function requestAuthorization(
  { pool, gateways, rateLimiters }: Dependencies,
  { userId, linkId }: { userId: string; linkId: string },
  { bankCode, branchCode, accountType, accountNumber }: BankAccount
): Promise<string> {
  const identity = await getApprovedIdentity(pool, userId);
  // Bounds how many account numbers one user can try at the banks.
  await rateLimiters.accountLinksPerUser.countUse(userId);
  const page = await gateways.bank.createAuthorization(linkId, {
    bankCode,
    branchCode,
    accountType,
    accountNumber,
    applicantNameKana: identity.fullNameKana,
    applicantBirthDate: identity.birthDate,
    ...(identity.method === 'card' && {
      applicantName: identity.fullName,
      applicantAddress: identity.address,
    }),
    returnUrl: `jikapay://account-links/${linkId}`,
  });
  if (page.status === 'unavailable') {
    throw new ApiError(
      'BANK_UNAVAILABLE',
      `Bank ${bankCode} is under maintenance`
    );
  }
  return page.authorizationUrl;
}

/** Moves the account into `linking`, creating it if necessary, and returns its id. */
async function reserveAccountSlot(
  connection: Connection,
  config: Config,
  userId: string,
  { accountNumber, ...bankAccount }: BankAccount
): Promise<string> {
  const fingerprintText = formatFingerprintText(bankAccount, accountNumber);
  const fingerprints = listHmacs(config, fingerprintText);
  const accounts = await listAccounts(connection, userId);
  const existingAccount = accounts.find((account) =>
    fingerprints.includes(account.fingerprint)
  );
  if (existingAccount?.status === 'active') {
    throw new ApiError(
      'ACCOUNT_ALREADY_LINKED',
      `The account is already linked as ${existingAccount.id}`
    );
  }

  const usedSlotCount = accounts.filter(
    (account) => account !== existingAccount && account.status !== 'suspended'
  ).length;
  if (usedSlotCount >= LIMITS.maxAccountCount) {
    throw new ApiError(
      'ACCOUNT_LIMIT_REACHED',
      `${LIMITS.maxAccountCount} accounts are already linking or active`
    );
  }

  if (existingAccount) {
    await updateAccount(connection, existingAccount, { status: 'linking' });
    return existingAccount.id;
  }
  const sortOrder = (accounts.at(-1)?.sortOrder ?? -1) + 1;
  // The account keeps its id, and with it its earlier transactions.
  const removedAccount = await findByHmac(config, fingerprintText, (hmac) =>
    findRemovedAccount(connection, userId, hmac)
  );
  if (removedAccount) {
    await updateAccount(connection, removedAccount, {
      status: 'linking',
      sortOrder,
      linkedAt: null,
    });
    return removedAccount.id;
  }
  const id = generateId();
  await insertAccount(connection, {
    ...bankAccount,
    id,
    userId,
    fingerprint: computeHmac(config.HMAC_KEY, fingerprintText),
    accountNumberLast4: accountNumber.slice(-4),
    encryptedAccountNumber: encryptData(config, accountNumber),
    sortOrder,
  });
  return id;
}

async function startLink(
  dependencies: Dependencies,
  session: Session,
  bankAccount: BankAccount
): Promise<AccountLink> {
  const linkId = generateId();
  // If the checks below refuse the link, this URL is never disclosed, so no consent can be given.
  const authorizationUrl = await requestAuthorization(
    dependencies,
    { userId: session.userId, linkId },
    bankAccount
  );

  return runWithSessionUser(dependencies, session, async (connection, user) => {
    const now = dependencies.clock.now();
    const accountId = await reserveAccountSlot(
      connection,
      dependencies.config,
      user.id,
      bankAccount
    );
    await revokeOpenLinks(connection, accountId, now);
    const link: AccountLink = {
      id: linkId,
      userId: user.id,
      accountId,
      status: 'pending',
      authorizationUrl,
      expiresAt: addMilliseconds(now, LINK_TIMEOUT_MS),
    };
    await insertLink(connection, link);
    return link;
  });
}

export async function linkAccount(
  dependencies: Dependencies,
  session: Session,
  input: Schemas['BankAccountInput']
): Promise<AccountLink> {
  return startLink(dependencies, session, parseBankAccount(input));
}

export async function relinkAccount(
  dependencies: Dependencies,
  session: Session,
  accountId: string
): Promise<AccountLink> {
  const account = await getUserAccount(
    dependencies.pool,
    session.userId,
    accountId
  );
  const accountNumber = decryptAccountNumber(dependencies.config, account);
  return startLink(dependencies, session, { ...account, accountNumber });
}
