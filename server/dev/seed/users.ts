import { z } from 'zod';
import type { Config } from '../../src/config.js';
import { computeHash, generateSecret } from '../../src/crypto.js';
import { runInTransaction } from '../../src/db/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { LIMITS } from '../../src/limits.js';
import { refreshLink } from '../../src/modules/accountLinks/resultService.js';
import { linkAccount } from '../../src/modules/accountLinks/service.js';
import { changeAccount } from '../../src/modules/accounts/service.js';
import { hashNewPin } from '../../src/modules/auth/pinHash.js';
import {
  acknowledgeEvents,
  type Session,
} from '../../src/modules/auth/sessionRepository.js';
import {
  activateSession,
  authenticateSignIn,
  createSession,
  runWithSessionUser,
} from '../../src/modules/auth/sessionService.js';
import { getLatestEventId } from '../../src/modules/events/repository.js';
import { updateUser } from '../../src/modules/users/repository.js';
import { createUserRecord } from '../../src/modules/users/service.js';
import { parsePhone } from '../../src/text/phone.js';
import { decideAuthorization } from '../sandbox/bankNetwork.js';
import type { Sandbox } from '../sandbox/context.js';
import { seedHistory } from './history.js';
import { seedIdentity, testIdentitySchema } from './identities.js';
import { generateUnusedNumber } from './numbers.js';

export const TEST_PIN = '135790';

export const testUserSchema = testIdentitySchema
  .extend({
    phone: z.string(),
    language: z.enum(['ja', 'en']),
    /** Only an approved user can have accounts. */
    accountCount: z.int().min(0).max(LIMITS.maxAccountCount),
    /** Adds three months of transactions to the first account. */
    hasHistory: z.boolean(),
  })
  .partial();

export type TestUserOptions = z.infer<typeof testUserSchema>;

export interface TestUser {
  userId: string;
  phone: string;
  pin: string;
  token: string;
  deviceId: string;
  biometricSecret: string;
  accountIds: string[];
}

const SAMPLE_ACCOUNTS = [
  { bankCode: '0001', branchCode: '001', nickname: '生活費' },
  { bankCode: '9900', branchCode: '058', nickname: '税金用' },
  { bankCode: '0138', branchCode: '200', nickname: 'おこづかい' },
  { bankCode: '0005', branchCode: '001', nickname: '' },
  { bankCode: '0009', branchCode: '200', nickname: '' },
  { bankCode: '0010', branchCode: '300', nickname: '' },
  { bankCode: '0134', branchCode: '001', nickname: '' },
  { bankCode: '0177', branchCode: '100', nickname: '' },
];

/** By `PIN_HASH_SECRET`. One hash costs more than the rest of a test user. */
const testPinHashes = new Map<string, string>();

async function hashTestPin(config: Config): Promise<string> {
  const pinHash =
    testPinHashes.get(config.PIN_HASH_SECRET) ??
    (await hashNewPin(config, TEST_PIN));
  testPinHashes.set(config.PIN_HASH_SECRET, pinHash);
  return pinHash;
}

async function signUp(
  dependencies: Dependencies,
  {
    phone,
    deviceId,
    biometricSecret,
  }: Pick<TestUser, 'phone' | 'deviceId' | 'biometricSecret'>,
  language: 'ja' | 'en'
): Promise<string> {
  const now = dependencies.clock.now();
  const pinHash = await hashTestPin(dependencies.config);
  const token = await runInTransaction(
    dependencies.pool,
    async (connection) => {
      const user = await createUserRecord(connection, { phone, language }, now);
      return createSession(connection, { userId: user.id, deviceId }, now);
    }
  );
  const session = await authenticateSignIn(dependencies, token);
  await runWithSessionUser(
    dependencies,
    session,
    async (connection, lockedUser) => {
      const user = await activateSession(connection, lockedUser, session, {
        isSignUp: true,
        now,
      });
      await updateUser(connection, user, {
        pinHash,
        biometricSecretHash: computeHash(biometricSecret),
      });
    }
  );
  return token;
}

async function linkSampleAccounts(
  sandbox: Sandbox,
  session: Session,
  accountCount: number
): Promise<string[]> {
  const { dependencies } = sandbox;
  const accountIds: string[] = [];
  for (const { nickname, ...branch } of SAMPLE_ACCOUNTS.slice(
    0,
    accountCount
  )) {
    const link = await linkAccount(dependencies, session, {
      ...branch,
      accountType: 'ordinary',
      accountNumber: generateUnusedNumber(sandbox),
    });
    decideAuthorization(sandbox, link.id, 'approve');
    await refreshLink(dependencies, link);
    await changeAccount(dependencies, session, link.accountId, { nickname });
    accountIds.push(link.accountId);
  }
  return accountIds;
}

/** Returns a signed-in user, by default approved and with one funded account. */
export async function createTestUser(
  sandbox: Sandbox,
  options: TestUserOptions = {}
): Promise<TestUser> {
  const {
    phone = `0907${generateUnusedNumber(sandbox)}`,
    language = 'ja',
    kycStatus = 'approved',
    accountCount = 1,
  } = options;
  const credentials = {
    phone: parsePhone(phone, 'phone'),
    pin: TEST_PIN,
    deviceId: 'sandbox-device',
    biometricSecret: generateSecret(),
  };
  const token = await signUp(sandbox.dependencies, credentials, language);
  const session = await authenticateSignIn(sandbox.dependencies, token);
  await seedIdentity(sandbox, session, options);
  const accountIds = await linkSampleAccounts(
    sandbox,
    session,
    kycStatus === 'approved' ? accountCount : 0
  );
  const [accountId] = accountIds;
  if (options.hasHistory && accountId) {
    await seedHistory(sandbox, {
      session,
      accountId,
      biometricSecret: credentials.biometricSecret,
    });
  }
  const { pool } = sandbox.dependencies;
  await acknowledgeEvents(
    pool,
    session.id,
    await getLatestEventId(pool, session.userId)
  );
  return { ...credentials, userId: session.userId, token, accountIds };
}
