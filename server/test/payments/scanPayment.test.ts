import { beforeEach, describe, expect, it } from 'vitest';
import { PAYMENT_LIMIT_YEN } from '../../dev/sandbox/bankNetwork.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { listLedgerEntries, postSandbox } from '../support/sandbox.js';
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
});
