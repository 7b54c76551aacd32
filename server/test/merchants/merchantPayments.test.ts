import { beforeEach, describe, expect, it } from 'vitest';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  postCharge,
  postRefund,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

describe('GET /merchant/payments', () => {
  it('lists payments of both modes, newest first', async () => {
    await postPayment(user, merchant);
    await postCharge(merchant, await createPresentCode(user));

    const response = await merchant.api.get('/merchant/payments');

    expect(response.body.items).toMatchObject([
      { mode: 'present' },
      { mode: 'scan' },
    ]);
  });

  it("omits another merchant's payments", async () => {
    await postPayment(user, await createMerchant());

    const response = await merchant.api.get('/merchant/payments');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('lists a refunded payment once', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await postRefund(merchant, payment);

    const response = await merchant.api.get('/merchant/payments');

    expect(response.body.items).toMatchObject([
      { id: payment.id, status: 'refunded' },
    ]);
  });

  it('continues at the cursor', async () => {
    for (const amountYen of [1, 2, 3]) {
      await postPayment(user, merchant, { amountYen });
    }
    const { body: firstPage } = await merchant.api
      .get('/merchant/payments')
      .query({ limit: 2 });

    const response = await merchant.api
      .get('/merchant/payments')
      .query({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ amountYen: 3 }, { amountYen: 2 }]);
    expect(response.body).toMatchObject({
      items: [{ amountYen: 1 }],
      nextCursor: null,
    });
  });

  it("refuses a user's token", async () => {
    const response = await user.api.get('/merchant/payments');

    expect(response.status).toBe(401);
  });
});

describe('GET /merchant/payments/{id}', () => {
  it("returns the number on the payer's screen, and nothing about the payer", async () => {
    const { body: payment } = await postPayment(user, merchant);
    const { id, transactionNumber, createdAt, completedAt } = payment;

    const response = await merchant.api.get(`/merchant/payments/${id}`);

    expect(response.body).toEqual({
      id,
      transactionNumber,
      mode: 'scan',
      status: 'completed',
      refundedYen: 0,
      refundStatus: 'none',
      refunds: [],
      amountYen: 1200,
      createdAt,
      completedAt,
    });
  });

  it("reports another merchant's payment as missing", async () => {
    const { body: payment } = await postPayment(user, await createMerchant());

    const response = await merchant.api.get(`/merchant/payments/${payment.id}`);

    expect(response.status).toBe(404);
  });
});
