import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PAYMENT_LIMIT_YEN } from '../../dev/sandbox/bankNetwork.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import {
  listLedgerEntries,
  postSandbox,
  runSandboxJobs,
} from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

describe('POST /payments', () => {
  let user;
  let merchant;

  beforeEach(async () => {
    user = await createUser();
    merchant = await createMerchant({ storeName: '見本商店' });
  });

  it('completes a payment authorized by PIN', async () => {
    const response = await postPayment(user, merchant, { pin: user.pin });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'completed',
      storeName: '見本商店',
      amountYen: 1200,
    });
  });

  it('debits the account once, under the transaction id', async () => {
    const { body: payment } = await postPayment(user, merchant);

    expect(await listLedgerEntries(user.accountId)).toEqual([
      { reference: payment.id, direction: 'debit', amountYen: 1200 },
    ]);
  });

  it('lists the payment in History as it was returned', async () => {
    const { body: payment } = await postPayment(user, merchant);

    const response = await user.api.get('/history');

    expect(response.body.items).toEqual([payment]);
  });

  it("refuses an amount above the bank's limit", async () => {
    const response = await postPayment(user, merchant, {
      amountYen: PAYMENT_LIMIT_YEN + 1,
    });

    expect(response.body.code).toBe('BANK_LIMIT_EXCEEDED');
  });

  it('fails a payment that exceeds the balance', async () => {
    await postSandbox('/balances', {
      accountId: user.accountId,
      balanceYen: 1199,
    });

    const response = await postPayment(user, merchant);

    expect(response.body).toMatchObject({
      status: 'failed',
      failureCode: 'INSUFFICIENT_FUNDS',
    });
  });

  it("accepts an amount at the bank's limit", async () => {
    const response = await postPayment(user, merchant, {
      amountYen: PAYMENT_LIMIT_YEN,
    });

    expect(response.body.status).toBe('completed');
  });

  it("fails a payment during the bank's maintenance", async () => {
    await injectFault(user, 'unavailable');

    const response = await postPayment(user, merchant);

    expect(response.body).toMatchObject({
      status: 'failed',
      failureCode: 'BANK_UNAVAILABLE',
    });
  });

  it.each([0, -1, 1.5, '1200', null, 1e21])(
    'refuses the amount %j',
    async (amountYen) => {
      const response = await postPayment(user, merchant, { amountYen });

      expect(response.body.code).toBe('INVALID_REQUEST');
    }
  );

  it('refuses a request without an idempotency key', async () => {
    const response = await postPayment(user, merchant).unset('Idempotency-Key');

    expect(response.body.code).toBe('INVALID_REQUEST');
  });

  it('pays the amount that a dynamic code fixes', async () => {
    const response = await postPayment(
      user,
      await createMerchant({ amountYen: 864 }),
      { amountYen: 864 }
    );

    expect(response.body.status).toBe('completed');
  });

  it('refuses another amount than a dynamic code fixes', async () => {
    const response = await postPayment(
      user,
      await createMerchant({ amountYen: 864 }),
      { amountYen: 1 }
    );

    expect(response.body.code).toBe('AMOUNT_MISMATCH');
  });

  it('refuses a closed store', async () => {
    const response = await postPayment(
      user,
      await createMerchant({ isClosed: true })
    );

    expect(response.body.code).toBe('MERCHANT_CLOSED');
  });

  it('debits the selected account rather than the default', async () => {
    const payer = await createUser({ accountCount: 2 });
    const [defaultAccountId, accountId] = payer.accountIds;

    await postPayment(payer, merchant, { accountId });

    expect(await listLedgerEntries(accountId)).toHaveLength(1);
    expect(await listLedgerEntries(defaultAccountId)).toEqual([]);
  });

  it("refuses another user's account", async () => {
    const { accountId } = await createUser();

    const response = await postPayment(user, merchant, { accountId });

    expect(response.status).toBe(404);
  });

  it('refuses a user whose identity is not approved', async () => {
    const pendingUser = await createUser({ kycStatus: 'pending' });

    const response = await postPayment(pendingUser, merchant, {
      accountId: randomUUID(),
    });

    expect(response.body.code).toBe('KYC_NOT_APPROVED');
  });

  it('refuses a removed account', async () => {
    await user.api.delete(`/accounts/${user.accountId}`).expect(200);

    const response = await postPayment(user, merchant);

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });

  it('fails a payment whose consent was revoked before the webhook arrived', async () => {
    await postSandbox('/consent-revocations', { accountId: user.accountId });

    const response = await postPayment(user, merchant);

    expect(response.body.failureCode).toBe('CONSENT_REVOKED');
  });

  it('refuses an account that a revocation webhook suspended', async () => {
    await postSandbox('/consent-revocations', { accountId: user.accountId });
    await runSandboxJobs();

    const response = await postPayment(user, merchant);

    expect(response.body.code).toBe('ACCOUNT_NOT_ACTIVE');
  });
});
