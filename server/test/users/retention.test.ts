import { beforeAll, describe, expect, it } from 'vitest';
import { seedOnce } from '../../dev/seed/index.js';
import { purgeExpiredRows } from '../../src/jobs/purge.js';
import { eraseExpiredUsers } from '../../src/jobs/retention.js';
import { DAY_MS } from '../../src/time.js';
import { requestPinReset } from '../security/pinResets.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { createCardProof, getCard } from '../support/identityCards.js';
import { flushOutbox } from '../support/outbox.js';
import {
  createPaymentRequest,
  payRequest,
} from '../support/paymentRequests.js';
import { createPhoneAlias } from '../support/receiveAliases.js';
import {
  advanceClock,
  postSandbox,
  runSandboxJobs,
} from '../support/sandbox.js';
import { NEW_PIN } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  finalizeSubmission,
  listHistory,
  postRefund,
} from '../support/transactions.js';

useTestServer();

const YEAR_MS = 366 * DAY_MS;

beforeAll(() => seedOnce(server.sandbox));

function deleteAccount(user) {
  return user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);
}

async function runJobsAfter(durationMs: number) {
  await flushOutbox();
  advanceClock(durationMs);
  await purgeExpiredRows(server.dependencies);
  await eraseExpiredUsers(server.dependencies);
}

/**
 * Lists the server's tables in which any row contains one of `values`.
 * `rate_limits` expires by the system time, which `advanceClock` does not move.
 */
async function listTablesContaining(values: string[]) {
  const tables = await selectStoredRows(
    "SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE() AND table_name NOT IN ('sandbox_records', 'rate_limits')"
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const text = JSON.stringify(
      await selectStoredRows(`SELECT * FROM ${name}`)
    );
    if (values.some((value) => text.includes(value))) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

describe("a former user's records", () => {
  it('are all deleted after seven years', async () => {
    const user = await createUser({ hasHistory: true });
    const transactionIds = (await listHistory(user)).map(({ id }) => id);
    await user.api
      .put('/me/limits')
      .send({ dailyPaymentLimitYen: 1000 })
      .expect(200);
    await user.api.put('/inbox/read-marks').send({ eventId: '1' }).expect(200);
    await user.api
      .post('/claims')
      .send({ transactionId: transactionIds[0], reason: 'notMine' })
      .expect(201);
    await finalizeSubmission(user, 'unsent-key');
    await deleteAccount(user);

    await runJobsAfter(7 * YEAR_MS);

    expect(
      await listTablesContaining([
        user.userId,
        user.phone,
        user.accountId,
        ...transactionIds,
      ])
    ).toEqual([]);
  });

  it('are deleted with their requests, aliases, slips and identity cases', async () => {
    const user = await createUser();
    const friend = await createUser();
    await payRequest(friend, await createPaymentRequest(user));
    await payRequest(user, await createPaymentRequest(friend));
    await runSandboxJobs();
    await createPhoneAlias(user);
    await createPresentCode(user);
    await user.api
      .post('/tax-slips')
      .send(await postSandbox('/tax-slips', { lastAcceptedDate: '2099-12-31' }))
      .expect(201);
    await user.api
      .post('/me/device-verification')
      .send(
        await createCardProof(user.api, await getCard(), 'deviceVerification')
      )
      .expect(201);
    await requestPinReset(user);
    await user.api.post('/me/pin-reset-objections').expect(200);
    await deleteAccount(user);

    await runJobsAfter(7 * YEAR_MS);

    expect(
      await listTablesContaining([user.userId, user.phone, user.accountId])
    ).toEqual([]);
  });

  it('include no former PIN', async () => {
    const user = await createUser();
    await user.api.put('/me/pin').send({ pin: user.pin, newPin: NEW_PIN });

    await deleteAccount({ ...user, pin: NEW_PIN });

    expect(await listTablesContaining([user.userId])).not.toContain(
      'former_credentials'
    );
  });

  it('are kept for six years', async () => {
    const user = await createUser();
    await deleteAccount(user);

    await runJobsAfter(6 * YEAR_MS);

    expect(await listTablesContaining([user.userId])).toEqual(
      expect.arrayContaining(['users', 'kyc_cases', 'linked_accounts'])
    );
  });

  it('are kept while a later refund is retained', async () => {
    const user = await createUser();
    const merchant = await createMerchant();
    const { body: payment } = await postPayment(user, merchant);
    await deleteAccount(user);
    advanceClock(YEAR_MS);
    await postRefund(merchant, payment).expect(201);

    await runJobsAfter(6 * YEAR_MS);

    expect(await listTablesContaining([payment.id])).toContain('payments');
  });
});
