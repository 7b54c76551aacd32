import { beforeEach, describe, expect, it } from 'vitest';
import { PAYMENT_LIMIT_YEN } from '../../dev/sandbox/bankNetwork.js';
import { DAY_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
  runSandboxJobs,
  runServerJobs,
} from '../support/sandbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  listEventTypes,
  listHistory,
  postCharge,
} from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

let user;
let merchant;
let code;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
  code = await createPresentCode(user);
});

describe('POST /merchant/charges', () => {
  it("debits the code's account", async () => {
    const response = await postCharge(merchant, code);

    expect(response.status).toBe(201);
    expect(await listLedgerEntries(user.accountId)).toEqual([
      { reference: response.body.id, direction: 'debit', amountYen: 800 },
    ]);
  });

  it('returns nothing about the payer', async () => {
    const response = await postCharge(merchant, code);

    expect(response.body).toEqual({
      id: expect.any(String),
      transactionNumber: expect.any(String),
      mode: 'present',
      status: 'completed',
      refundedYen: 0,
      refundStatus: 'none',
      refunds: [],
      amountYen: 800,
      createdAt: expect.any(String),
      completedAt: expect.any(String),
    });
  });

  it('tells the payer which code was charged, and then the result', async () => {
    await postCharge(merchant, code);

    const response = await user.api.get('/events');

    expect(response.body.items).toMatchObject([
      { type: 'presentCodeCharged', transaction: { presentCodeId: code.id } },
      {
        type: 'transactionCompleted',
        transaction: { storeName: merchant.storeName },
      },
    ]);
  });

  it("hides the terminal's idempotency key from the payer", async () => {
    await postCharge(merchant, code);

    expect(await listHistory(user)).toMatchObject([{ idempotencyKey: null }]);
  });

  it('accepts a token that was typed in groups', async () => {
    const response = await postCharge(merchant, {
      token: code.token.match(/\d{4}/g).join(' '),
    });

    expect(response.body.status).toBe('completed');
  });

  it('replays a charge after its code has been purged', async () => {
    const { body: payment } = await postCharge(merchant, code, {
      idempotencyKey,
    });
    advanceClock(2 * DAY_MS);
    await runServerJobs();

    const response = await postCharge(merchant, code, { idempotencyKey });

    expect(response.status).toBe(200);
    expect(response.body).toEqual(payment);
  });

  it('refuses a repeated key with another amount', async () => {
    await postCharge(merchant, code, { idempotencyKey });

    const response = await postCharge(merchant, code, {
      idempotencyKey,
      amountYen: 801,
    });

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });

  it('makes one debit of 20 concurrent charges from different stores', async () => {
    const merchants = await runConcurrently(20, () => createMerchant());

    const responses = await Promise.all(
      merchants.map((caller) => postCharge(caller, code, { idempotencyKey }))
    );

    expect(countResponses(responses)).toEqual({
      201: 1,
      PRESENT_CODE_USED: 19,
    });
    expect(await listLedgerEntries(user.accountId)).toHaveLength(1);
    expect(await listHistory(user)).toHaveLength(1);
  });

  it.each([
    [
      'INSUFFICIENT_FUNDS',
      () =>
        postSandbox('/balances', { accountId: user.accountId, balanceYen: 0 }),
    ],
    [
      'ACCOUNT_NOT_ACTIVE',
      async () => {
        await postSandbox('/consent-revocations', {
          accountId: user.accountId,
        });
        await runSandboxJobs();
      },
    ],
    [
      'PIN_LOCKED',
      () =>
        runConcurrently(5, () =>
          postPayment(user, merchant, { pin: WRONG_PIN })
        ),
    ],
  ])('shows %s to the payer only', async (failureCode, arrangeFailure) => {
    await arrangeFailure();

    const response = await postCharge(merchant, code);

    expect(response.body.status).toBe('failed');
    expect(response.text).not.toContain(failureCode);
    expect(await listHistory(user)).toMatchObject([{ failureCode }]);
  });

  it("notifies the payer of a charge above the bank's limit", async () => {
    await postCharge(merchant, code, { amountYen: PAYMENT_LIMIT_YEN + 1 });

    expect(await listEventTypes(user)).toEqual([
      'presentCodeCharged',
      'transactionFailed',
    ]);
  });

  it('refuses a closed merchant', async () => {
    const response = await postCharge(
      await createMerchant({ isClosed: true }),
      code
    );

    expect(response.body.code).toBe('MERCHANT_CLOSED');
  });
});
