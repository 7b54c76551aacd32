import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../dev/sandbox/webhooks.js';
import { closeMerchant } from '../../src/modules/merchants/repository.js';
import { suspendUser } from '../../src/modules/userLifecycle/administrationService.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { listCreditsYen } from '../support/refunds.js';
import { runServerJobs } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  listEventTypes,
  listHistory,
  postRefund,
} from '../support/transactions.js';

useTestServer();

const idempotencyKey = 'key-1';

describe('POST /merchant/payments/{id}/refund', () => {
  let user;
  let merchant;
  let payment;

  beforeEach(async () => {
    user = await createUser();
    merchant = await createMerchant();
    ({ body: payment } = await postPayment(user, merchant));
  });

  async function getMerchantPayment() {
    const response = await merchant.api.get(`/merchant/payments/${payment.id}`);
    return response.body;
  }

  it('credits the full amount', async () => {
    const response = await postRefund(merchant, payment);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      id: payment.id,
      status: 'refunded',
      refundStatus: 'completed',
    });
    expect(await listCreditsYen(user)).toEqual([1200]);
  });

  it("shows in History as the payment's status, not as a row", async () => {
    await postRefund(merchant, payment);

    expect(await listHistory(user)).toEqual([
      {
        ...payment,
        status: 'refunded',
        refundedYen: 1200,
        refunds: [expect.objectContaining({ amountYen: 1200 })],
      },
    ]);
  });

  it('notifies the payer', async () => {
    await postRefund(merchant, payment);

    const response = await user.api.get('/events');

    expect(response.body.items.at(-1)).toMatchObject({
      type: 'paymentRefunded',
      transaction: { id: payment.id },
    });
  });

  it('credits once for 20 concurrent requests with different keys', async () => {
    const responses = await runConcurrently(20, () =>
      postRefund(merchant, payment)
    );

    expect(countResponses(responses)).toEqual({ 201: 1, 200: 19 });
    expect(await listCreditsYen(user)).toEqual([1200]);
  });

  it('leaves the payment completed, and the payer unnotified, when the bank refuses', async () => {
    await injectFault(user, 'unavailable');

    const response = await postRefund(merchant, payment);

    expect(response.body).toMatchObject({
      status: 'completed',
      refundStatus: 'failed',
    });
    expect(await listEventTypes(user)).toEqual(['transactionCompleted']);
  });

  it('makes a new attempt after a failure, under a new key', async () => {
    await injectFault(user, 'unavailable');
    await postRefund(merchant, payment);

    const response = await postRefund(merchant, payment);

    expect(response.body.refundStatus).toBe('completed');
    expect(await listCreditsYen(user)).toEqual([1200]);
  });

  it('makes no new attempt under the key of a failed one', async () => {
    await injectFault(user, 'unavailable');
    await postRefund(merchant, payment, idempotencyKey);

    const response = await postRefund(merchant, payment, idempotencyKey);

    expect(response.body.refundStatus).toBe('failed');
  });

  it('makes no new attempt while an outcome is unknown', async () => {
    await injectFault(user, 'dropResponse');
    await postRefund(merchant, payment);

    const response = await postRefund(merchant, payment);

    expect(response.body).toMatchObject({
      status: 'completed',
      refundStatus: 'pending',
    });
    expect(await listCreditsYen(user)).toEqual([1200]);
  });

  it.each([
    ['dropResponse', { status: 'refunded', refundStatus: 'completed' }],
    ['dropRequest', { status: 'completed', refundStatus: 'failed' }],
  ])('is reconciled after the fault %s', async (faultMode, expected) => {
    await injectFault(user, faultMode);
    await postRefund(merchant, payment);

    await runJobsAfterGatewayTimeout();

    expect(await getMerchantPayment()).toMatchObject(expected);
  });

  it("stays refunded after a late webhook about the payment's debit", async () => {
    await postRefund(merchant, payment);

    await postWebhook(server.sandbox, 'bank', {
      type: 'outcomeChanged',
      reference: payment.id,
      outcome: { status: 'accepted', networkRef: '1' },
    });

    expect((await getMerchantPayment()).status).toBe('refunded');
  });

  it('can be finalized by its key', async () => {
    await postRefund(merchant, payment, idempotencyKey);

    const response = await merchant.api.post(
      `/merchant/submissions/${idempotencyKey}/finalize`
    );

    expect(response.body).toMatchObject({ id: payment.id, status: 'refunded' });
  });

  it.each([
    ['pending', 'dropResponse'],
    ['failed', 'unavailable'],
  ])('refuses a %s payment', async (_status, faultMode) => {
    await injectFault(user, faultMode);
    const { body: incompletePayment } = await postPayment(user, merchant);

    const response = await postRefund(merchant, incompletePayment);

    expect(response.body.code).toBe('PAYMENT_NOT_REFUNDABLE');
  });

  it("reports another merchant's payment as missing", async () => {
    const response = await postRefund(await createMerchant(), payment);

    expect(response.status).toBe(404);
  });

  it.each([
    [
      'the store has closed',
      () => closeMerchant(server.dependencies.pool, merchant.merchantId),
    ],
    [
      'the account was removed',
      () => user.api.delete(`/accounts/${user.accountId}`).expect(200),
    ],
    [
      'the user was suspended',
      () => suspendUser(server.dependencies, user.userId),
    ],
    [
      'the user was deleted',
      () => user.api.post('/me/deletion').send({ pin: user.pin }).expect(204),
    ],
  ])('refunds after %s', async (_title, arrangeState) => {
    await arrangeState();
    await runServerJobs();

    const response = await postRefund(merchant, payment);

    expect(response.body.status).toBe('refunded');
  });
});
