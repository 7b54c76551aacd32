import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_PARTIAL_REFUND_COUNT } from '../../src/modules/payments/refundService.js';
import { DAY_MS } from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { listCreditsYen, postPartialRefund } from '../support/refunds.js';
import { advanceClock } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import {
  getTransaction,
  listEventTypes,
  postRefund,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;
let payment;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
  ({ body: payment } = await postPayment(user, merchant, { amountYen: 650 }));
});

function refundAmount(amountYen: number, idempotencyKey?: string) {
  return postPartialRefund(merchant, payment, amountYen, idempotencyKey);
}

describe('a refund with an amount', () => {
  it('credits that amount and leaves the payment completed', async () => {
    const response = await refundAmount(200);

    expect(response.body).toMatchObject({
      status: 'completed',
      refundedYen: 200,
    });
    expect(await listCreditsYen(user)).toEqual([200]);
  });

  it('makes the payment refunded when nothing remains', async () => {
    await refundAmount(200);

    const response = await refundAmount(450);

    expect(response.body).toMatchObject({
      status: 'refunded',
      refundedYen: 650,
    });
  });

  it.each([
    [200, 451],
    [650, 1],
  ])('is refused after %i yen if it is %i yen', async (firstYen, secondYen) => {
    await refundAmount(firstYen);

    const response = await refundAmount(secondYen);

    expect(response.body.code).toBe('REFUND_AMOUNT_EXCEEDED');
  });

  it('never exceeds the payment under concurrent requests', async () => {
    const responses = await runConcurrently(10, () => refundAmount(200));

    expect(countResponses(responses)).toEqual({
      201: 3,
      REFUND_AMOUNT_EXCEEDED: 7,
    });
    expect(await listCreditsYen(user)).toEqual([200, 200, 200]);
  });

  it('cannot take the amount of a pending refund', async () => {
    await injectFault(user, 'dropRequest');
    await refundAmount(500);

    const response = await refundAmount(200);

    expect(response.body.code).toBe('REFUND_AMOUNT_EXCEEDED');
  });

  it('can take the amount of a refund that has failed', async () => {
    await injectFault(user, 'dropRequest');
    await refundAmount(500);
    await runJobsAfterGatewayTimeout();

    await refundAmount(650);

    expect(await listCreditsYen(user)).toEqual([650]);
  });

  it('credits once for a repeated key', async () => {
    await runConcurrently(5, () => refundAmount(200, 'key-1'));

    expect(await listCreditsYen(user)).toEqual([200]);
  });

  it.each([300, undefined])(
    'refuses its key with the amount %s',
    async (amountYen) => {
      await refundAmount(200, 'key-1');

      const response = await refundAmount(amountYen, 'key-1');

      expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
    }
  );

  it('must be the remainder after the maximum count', async () => {
    await runConcurrently(MAX_PARTIAL_REFUND_COUNT, () => refundAmount(1));

    const responses = [await refundAmount(1), await refundAmount(600)];

    expect(responses.map(({ status }) => status)).toEqual([400, 201]);
  });
});

describe('a refund without an amount', () => {
  it('credits the remainder once, however often it is requested', async () => {
    await refundAmount(200);

    await postRefund(merchant, payment).expect(201);
    await postRefund(merchant, payment).expect(200);

    expect(await listCreditsYen(user)).toEqual([200, 450]);
  });

  it('leaves nothing when it races with partial refunds', async () => {
    await Promise.all([
      runConcurrently(5, () => refundAmount(100)),
      postRefund(merchant, payment).expect(201),
    ]);

    expect(await getTransaction(user, payment.id)).toMatchObject({
      status: 'refunded',
      refundedYen: 650,
    });
  });
});

describe('a malformed amount', () => {
  it.each([
    ['application/json', '{"amount": 200}'],
    ['application/json', '{"amountYen": 0}'],
    ['application/json', '{"amountYen": null}'],
    ['application/json', '{"amountYen": 1.5}'],
    ['application/x-www-form-urlencoded', '{"amountYen": 200}'],
    ['', '{"amountYen": 200}'],
  ])('is not taken for a full refund: %s %s', async (contentType, body) => {
    const response = await postRefund(merchant, payment)
      .send(Buffer.from(body))
      .serialize((buffer) => buffer)
      .set('Content-Type', contentType);

    expect(response.clientError).toBe(true);
    expect(await listCreditsYen(user)).toEqual([]);
  });
});

describe('a payment with several refunds', () => {
  beforeEach(async () => {
    await refundAmount(200, 'key-1');
    await injectFault(user, 'unavailable');
    await refundAmount(50, 'key-2');
    advanceClock(DAY_MS);
    await refundAmount(100, 'key-3');
  });

  async function listMerchantRefunds() {
    const response = await merchant.api.get('/merchant/payments');
    return response.body.items[0].refunds;
  }

  it("gives the terminal each refund's key, amount and status", async () => {
    expect(await listMerchantRefunds()).toMatchObject([
      { idempotencyKey: 'key-1', amountYen: 200, status: 'completed' },
      { idempotencyKey: 'key-2', amountYen: 50, status: 'failed' },
      { idempotencyKey: 'key-3', amountYen: 100, status: 'completed' },
    ]);
  });

  it('gives the payer each completed refund with its own time', async () => {
    const [first, , third] = await listMerchantRefunds();

    expect(await getTransaction(user, payment.id)).toMatchObject({
      refundedYen: 300,
      refunds: [
        { amountYen: 200, completedAt: first.completedAt },
        { amountYen: 100, completedAt: third.completedAt },
      ],
    });
  });

  it('notifies the payer of each completed refund', async () => {
    expect(await listEventTypes(user)).toEqual([
      'transactionCompleted',
      'paymentRefunded',
      'paymentRefunded',
    ]);
  });
});
