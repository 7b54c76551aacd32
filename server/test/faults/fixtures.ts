import assert from 'node:assert/strict';
import pLimit from 'p-limit';
import type { Sandbox } from '../../dev/sandbox/context.js';
import { getLinkedAccountKey } from '../../dev/sandbox/ledger.js';
import { createTestMerchant } from '../../dev/seed/merchants.js';
import { createTestUser } from '../../dev/seed/users.js';
import { fetchBody } from './apiClient.js';
import type { User, Workload } from './types.js';
import { waitUntil } from './waitUntil.js';

/** At this mean, only the busiest users reach the velocity rule. */
const SUBMISSIONS_PER_USER = 10;
const RECIPIENT_COUNT = 10;
const MERCHANT_COUNT = 5;
const SEED_CONCURRENCY = 4;
const ALIAS_TIMEOUT_MS = 30_000;

async function createUser(sandbox: Sandbox): Promise<User> {
  const user = await createTestUser(sandbox);
  const [accountId] = user.accountIds;
  assert(accountId, `User ${user.userId} has no account`);
  const accountKey = await getLinkedAccountKey(sandbox, accountId);
  return { ...user, accountId, accountKey };
}

async function registerPhoneAlias(
  sandbox: Sandbox,
  { token, accountId, phone }: User
): Promise<void> {
  await fetchBody(sandbox, {
    method: 'POST',
    path: '/aliases',
    token,
    body: { kind: 'phone', accountId },
  });
  const isRegistered = await waitUntil(
    () =>
      sandbox.state.aliases
        .list()
        .some(({ registration }) => registration?.value === phone),
    ALIAS_TIMEOUT_MS
  );
  assert(isRegistered, `Alias ${phone} did not reach the transfer network`);
}

export async function createFixtures(
  sandbox: Sandbox,
  submissionCount: number
): Promise<Pick<Workload, 'users' | 'recipients' | 'merchants'>> {
  const limitConcurrency = pLimit(SEED_CONCURRENCY);
  const userCount = Math.ceil(submissionCount / SUBMISSIONS_PER_USER);
  const users = await Promise.all(
    Array.from({ length: userCount }, () =>
      limitConcurrency(() => createUser(sandbox))
    )
  );
  const merchants = await Promise.all(
    Array.from({ length: MERCHANT_COUNT }, () => createTestMerchant(sandbox))
  );
  const recipients = users.slice(0, RECIPIENT_COUNT);
  await Promise.all(
    recipients.map((recipient) => registerPhoneAlias(sandbox, recipient))
  );
  return { users, recipients, merchants };
}
