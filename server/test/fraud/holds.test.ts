import { beforeEach, describe, expect, it, vi } from 'vitest';
import { closeMerchant } from '../../src/modules/merchants/repository.js';
import {
  approveHold,
  failHold,
} from '../../src/modules/transactions/holdService.js';
import { findTransaction } from '../../src/modules/transactions/repository.js';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { switchToNewDevice } from '../support/newDevice.js';
import { flushOutbox, startOutage } from '../support/outbox.js';
import {
  advanceClock,
  listLedgerEntries,
  listMessages,
  postSandbox,
  runServerJobs,
} from '../support/sandbox.js';
import { WRONG_PIN } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  getTransaction,
  listEventTypes,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;
let transfer;

beforeEach(async () => {
  user = await createUser({ language: 'en' });
  transfer = await createHeldTransfer(user);
});

function approveTransfer() {
  return approveHold(server.dependencies, transfer.id);
}

function declineTransfer() {
  return failHold(server.dependencies, transfer.id, 'REVIEW_DECLINED');
}

function cancelTransfer() {
  return user.api.post(`/transactions/${transfer.id}/cancel`);
}

async function expireTransfer() {
  advanceClock(DAY_MS);
  await runServerJobs();
}

async function listReviewSmsTexts() {
  await runServerJobs();
  const messages = await listMessages(user.phone);
  return messages
    .map(({ text }) => text)
    .filter((text) => text.includes('under review'));
}

describe('a held transaction', () => {
  it('stays unsubmitted until it is decided', async () => {
    advanceClock(23 * HOUR_MS);

    await runServerJobs();

    expect(await getTransaction(user, transfer.id)).toMatchObject({
      status: 'pending',
      isUnderReview: true,
    });
    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('expires after five minutes if it is a store payment', async () => {
    user = await switchToNewDevice(user);
    const { body: payment } = await postPayment(user, await createMerchant(), {
      amountYen: 30_000,
    });
    advanceClock(5 * MINUTE_MS);

    await runServerJobs();

    expect(
      Date.parse(payment.reviewExpiresAt) - Date.parse(payment.createdAt)
    ).toBe(5 * MINUTE_MS);
    expect((await getTransaction(user, payment.id)).failureCode).toBe(
      'REVIEW_EXPIRED'
    );
  });

  it('cannot be cancelled once it has been submitted', async () => {
    await injectFault(user, 'dropResponse');
    await approveTransfer();

    const response = await cancelTransfer();

    expect(response.body.code).toBe('TRANSACTION_NOT_UNDER_REVIEW');
  });

  it('does not expire once it has been submitted', async () => {
    await injectFault(user, 'dropResponse');
    await approveTransfer();
    await postSandbox('/settings', { unreachableNetworks: ['transfer'] });

    await expireTransfer();

    expect((await getTransaction(user, transfer.id)).status).toBe('pending');
  });
});

describe.each([
  ['REVIEW_DECLINED', declineTransfer],
  ['CANCELLED', cancelTransfer],
  ['REVIEW_EXPIRED', expireTransfer],
])('a hold that ends as %s', (failureCode, endHold) => {
  it('fails with one event', async () => {
    await endHold();

    expect(await getTransaction(user, transfer.id)).toMatchObject({
      status: 'failed',
      isUnderReview: false,
      failureCode,
    });
    expect(await listEventTypes(user)).toEqual(['transactionFailed']);
  });

  it('is not submitted by a later approval', async () => {
    await endHold();

    await approveTransfer();

    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });
});

describe('an approval', () => {
  it('submits the transaction', async () => {
    await approveTransfer();

    expect(await getTransaction(user, transfer.id)).toMatchObject({
      status: 'completed',
      isUnderReview: false,
    });
    expect(await listLedgerEntries(user.accountId)).toEqual([
      { reference: transfer.id, direction: 'debit', amountYen: 50_000 },
    ]);
  });

  it('leaves the transaction to the reconciler when the server crashes after the commit', async () => {
    vi.spyOn(
      server.dependencies.gateways.transfer,
      'submitTransfer'
    ).mockRejectedValueOnce(new Error('Simulated crash'));
    await expect(approveTransfer()).rejects.toThrow('Simulated crash');

    await runJobsAfterGatewayTimeout();

    expect((await getTransaction(user, transfer.id)).failureCode).toBe(
      'NOT_RECEIVED'
    );
  });

  it.each([
    [
      'ACCOUNT_NOT_ACTIVE',
      () => user.api.delete(`/accounts/${user.accountId}`).expect(200),
    ],
    [
      'PIN_LOCKED',
      () => runConcurrently(5, () => sendTransfer(user, { pin: WRONG_PIN })),
    ],
    ['REVIEW_EXPIRED', () => advanceClock(DAY_MS)],
  ])('repeats the check for %s', async (failureCode, arrangeFailure) => {
    await arrangeFailure();

    const result = await approveTransfer();

    expect(result).toMatchObject({ status: 'failed', failureCode });
    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });
});

describe('an approval rechecks the payee', () => {
  it('fails a payment to a merchant that has closed', async () => {
    user = await switchToNewDevice(user);
    const merchant = await createMerchant();
    const { body: payment } = await postPayment(user, merchant, {
      amountYen: 30_000,
    });
    await closeMerchant(server.dependencies.pool, merchant.merchantId);

    const result = await approveHold(server.dependencies, payment.id);

    expect(result.failureCode).toBe('MERCHANT_CLOSED');
    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('fails a transfer to an alias that has been removed', async () => {
    const recipient = await createUser();
    const { body: aliases } = await recipient.api
      .post('/aliases')
      .send({ kind: 'phone', accountId: recipient.accountId });
    transfer = await createHeldTransfer(user, {
      destination: { method: 'alias', aliasValue: recipient.phone },
    });
    await recipient.api.delete(`/aliases/${aliases.items[0].id}`);
    await flushOutbox();

    expect((await approveTransfer()).failureCode).toBe('RECIPIENT_UNAVAILABLE');
  });

  it('keeps the hold if the network cannot be asked', async () => {
    startOutage('transfer');

    await expect(approveTransfer()).rejects.toThrow();

    expect((await getTransaction(user, transfer.id)).isUnderReview).toBe(true);
  });
});

describe("the end of a device's access", () => {
  it.each([
    ['a suspension', () => suspendUser(server.dependencies, user.userId)],
    ['a sign-in on another device', () => switchToNewDevice(user)],
    ['a sign-out', () => user.api.post('/auth/sign-out')],
  ])('by %s cancels its holds', async (_cause, endAccess) => {
    await endAccess();

    expect(
      await findTransaction(server.dependencies.pool, transfer.id)
    ).toMatchObject({
      status: 'failed',
      failureCode: 'CANCELLED',
    });
  });
});

describe('the SMS notice', () => {
  it.each([
    ['an approval', approveTransfer, 'was approved'],
    ['a decline', declineTransfer, 'No money moved'],
    ['an expiry', expireTransfer, 'No money moved'],
  ])('is sent once for %s', async (_title, endHold, expectedText) => {
    await endHold();
    await endHold();

    expect(await listReviewSmsTexts()).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it("is not sent for the user's own cancellation", async () => {
    await cancelTransfer();

    expect(await listReviewSmsTexts()).toEqual([]);
  });
});
