import { beforeEach, describe, expect, it } from 'vitest';
import { closeMerchant } from '../../src/modules/merchants/repository.js';
import { DAY_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import {
  advanceClock,
  listLedgerEntries,
  runServerJobs,
} from '../support/sandbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  createPresentCode,
  finalizeSubmission,
  listHistory,
  postCharge,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

let user;
let merchant;

beforeEach(async () => {
  user = await createUser({ accountCount: 2 });
  merchant = await createMerchant();
});

describe('a repeated idempotency key', () => {
  it('returns the same transaction with status 200', async () => {
    const { body: payment } = await postPayment(user, merchant, {
      idempotencyKey,
    });

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.status).toBe(200);
    expect(response.body).toEqual(payment);
    expect(await listLedgerEntries(user.accountId)).toHaveLength(1);
  });

  it("returns the transaction's current state", async () => {
    await injectFault(user, 'dropResponse');
    await postPayment(user, merchant, { idempotencyKey });
    await runJobsAfterGatewayTimeout();

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.body.status).toBe('completed');
  });

  it.each([
    ['pending', 'dropRequest'],
    ['failed', 'unavailable'],
  ])('does not resubmit a %s transaction', async (status, faultMode) => {
    await injectFault(user, faultMode);
    await postPayment(user, merchant, { idempotencyKey });

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.body.status).toBe(status);
    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('does not compare credentials', async () => {
    await postPayment(user, merchant, { idempotencyKey });

    const response = await postPayment(user, merchant, {
      idempotencyKey,
      pin: WRONG_PIN,
    });

    expect(response.status).toBe(200);
  });

  it('replays a request that would now be refused', async () => {
    await postPayment(user, merchant, { idempotencyKey });
    await closeMerchant(server.dependencies.pool, merchant.merchantId);

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.body.status).toBe('completed');
  });

  it.each([
    ['amount', () => ({ amountYen: 1201 })],
    ['account', () => ({ accountId: user.accountIds[1] })],
    ['store', async () => ({ qrPayload: (await createMerchant()).qrPayload })],
  ])('is refused with another %s', async (_title, getChanges) => {
    await postPayment(user, merchant, { idempotencyKey });

    const response = await postPayment(user, merchant, {
      idempotencyKey,
      ...(await getChanges()),
    });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('is refused for another transaction type', async () => {
    await postPayment(user, merchant, { idempotencyKey });

    const response = await sendTransfer(user, { idempotencyKey });

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it("is independent of another user's key", async () => {
    await postPayment(await createUser(), merchant, { idempotencyKey });

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.status).toBe(201);
  });

  it('is independent of the key of a merchant that charged the user', async () => {
    await postCharge(merchant, await createPresentCode(user), {
      idempotencyKey,
    });

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.status).toBe(201);
  });

  it('is usable after a refusal that created no transaction', async () => {
    await postPayment(user, merchant, { idempotencyKey, pin: WRONG_PIN });

    const response = await postPayment(user, merchant, {
      idempotencyKey,
      pin: user.pin,
    });

    expect(response.status).toBe(201);
  });
});

describe('POST /submissions/{idempotencyKey}/finalize', () => {
  it("returns the key's transaction", async () => {
    const { body: payment } = await postPayment(user, merchant, {
      idempotencyKey,
    });

    const response = await finalizeSubmission(user, idempotencyKey);

    expect(response.body).toEqual(payment);
  });

  it('reports an unknown key as not received, however often it is asked', async () => {
    const responses = await runConcurrently(5, () =>
      finalizeSubmission(user, idempotencyKey)
    );

    expect(countResponses(responses)).toEqual({ SUBMISSION_NOT_RECEIVED: 5 });
  });

  it('refuses a request that arrives long afterwards', async () => {
    await finalizeSubmission(user, idempotencyKey);
    advanceClock(60 * DAY_MS);
    await runServerJobs();

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.body.code).toBe('SUBMISSION_FINALIZED');
    expect(await listHistory(user)).toEqual([]);
  });

  it("does not finalize another user's key", async () => {
    await finalizeSubmission(await createUser(), idempotencyKey);

    const response = await postPayment(user, merchant, { idempotencyKey });

    expect(response.status).toBe(201);
  });

  it("leaves the user's held transaction under review", async () => {
    await createHeldTransfer(user, { idempotencyKey });

    const response = await finalizeSubmission(user, idempotencyKey);

    expect(response.body).toMatchObject({
      status: 'pending',
      isUnderReview: true,
    });
  });
});
