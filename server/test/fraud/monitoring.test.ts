import { beforeEach, describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { countBy, runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { switchToNewDevice } from '../support/newDevice.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  getTransaction,
  listEventTypes,
  postCharge,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

const KEN_ALIAS = { method: 'alias', aliasValue: 'ken@example.com' };
const COMPLETED = { status: 'completed' };
const HELD = { status: 'pending', isUnderReview: true };
const BLOCKED = { status: 'failed', failureCode: 'FRAUD_BLOCKED' };

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

function postPayments(paymentCount: number, fields = {}) {
  return runConcurrently(paymentCount, () =>
    postPayment(user, merchant, fields)
  );
}

describe('velocity', () => {
  it('counts payments and transfers together', async () => {
    await postPayments(9);
    await sendTransfer(user);

    const response = await postPayment(user, merchant);

    expect(response.body).toMatchObject(HELD);
  });

  it("applies to a store's charge", async () => {
    await postPayments(10);

    const response = await postCharge(merchant, await createPresentCode(user));

    expect(await getTransaction(user, response.body.id)).toMatchObject(HELD);
  });

  it.each([
    [59, HELD],
    [60, COMPLETED],
  ])(
    'answers the eleventh payment after %i minutes with %j',
    async (minuteCount, expected) => {
      await postPayments(10);
      advanceClock(minuteCount * MINUTE_MS);

      const response = await postPayment(user, merchant);

      expect(response.body).toMatchObject(expected);
    }
  );

  it('does not count failed payments', async () => {
    await postSandbox('/balances', {
      accountId: user.accountId,
      balanceYen: 1200,
    });
    await postPayments(10, { amountYen: 1201 });

    const response = await postPayment(user, merchant);

    expect(response.body).toMatchObject(COMPLETED);
  });

  it('does not count refunds', async () => {
    const [{ body: payment }] = await postPayments(9);
    await postRefund(merchant, payment);

    const response = await postPayment(user, merchant);

    expect(response.body).toMatchObject(COMPLETED);
  });

  it('holds the thirty-first tax slip', async () => {
    const responses = await runConcurrently(31, () =>
      postSubmission(user, '/tax-payments', { qrPayload: createSlipPayload() })
    );

    expect(countBy(responses, ({ body }) => body.status)).toEqual({
      completed: 30,
      pending: 1,
    });
  });
});

describe('a new payee', () => {
  it.each([
    [23, HELD],
    [24, COMPLETED],
  ])(
    'shares its sum with one paid %i hours earlier: %j',
    async (hourCount, expected) => {
      await sendTransfer(user, { destination: KEN_ALIAS, amountYen: 49_999 });
      advanceClock(hourCount * HOUR_MS);

      const response = await sendTransfer(user, { amountYen: 1 });

      expect(response.body).toMatchObject(expected);
    }
  );

  it.each([
    [23, HELD],
    [24, COMPLETED],
  ])(
    'gets a large transfer %i hours after the first: %j',
    async (hourCount, expected) => {
      await sendTransfer(user, { amountYen: 1 });
      advanceClock(hourCount * HOUR_MS);

      const response = await sendTransfer(user, { amountYen: 100_000 });

      expect(response.body).toMatchObject(expected);
    }
  );

  it('stays new after a failed transfer', async () => {
    await injectFault(user, 'unavailable');
    await sendTransfer(user);
    advanceClock(DAY_MS);

    const response = await sendTransfer(user, { amountYen: 50_000 });

    expect(response.body).toMatchObject(HELD);
  });

  it("stays new after another user's transfer", async () => {
    await sendTransfer(await createUser());
    advanceClock(DAY_MS);

    const response = await sendTransfer(user, { amountYen: 50_000 });

    expect(response.body).toMatchObject(HELD);
  });

  it('includes a known alias that now has another holder', async () => {
    const destination = { method: 'alias', aliasValue: 'moved@example.com' };
    await postSandbox('/external-aliases', {
      ...destination,
      name: 'モリ アオイ',
    });
    await sendTransfer(user, { destination });
    advanceClock(DAY_MS);
    await postSandbox('/external-aliases', {
      ...destination,
      name: 'ハヤシ レン',
    });

    const response = await sendTransfer(user, {
      destination,
      amountYen: 50_000,
    });

    expect(response.body).toMatchObject(HELD);
  });

  it('cannot receive more than the threshold through concurrent transfers', async () => {
    await runConcurrently(8, () => sendTransfer(user, { amountYen: 20_000 }));

    expect(await listLedgerEntries(user.accountId)).toHaveLength(2);
  });
});

describe('a new device', () => {
  it('is not the device of the sign-up', async () => {
    const response = await postPayment(user, merchant, { amountYen: 30_000 });

    expect(response.body).toMatchObject(COMPLETED);
  });

  it('is held when its payments and transfers reach 30,000 yen', async () => {
    user = await switchToNewDevice(user);
    const { body: transfer } = await sendTransfer(user, { amountYen: 29_999 });

    const { body: payment } = await postPayment(user, merchant, {
      amountYen: 1,
    });

    expect([transfer, payment]).toMatchObject([COMPLETED, HELD]);
  });

  it('is trusted after 24 hours', async () => {
    user = await switchToNewDevice(user);
    advanceClock(DAY_MS);

    const response = await postPayment(user, merchant, { amountYen: 30_000 });

    expect(response.body).toMatchObject(COMPLETED);
  });

  it('is blocked from sending 50,000 yen to a new payee', async () => {
    user = await switchToNewDevice(user);

    const response = await sendTransfer(user, { amountYen: 50_000 });

    expect(response.body).toMatchObject(BLOCKED);
    expect(await listLedgerEntries(user.accountId)).toEqual([]);
    expect(await listEventTypes(user)).toEqual(['transactionFailed']);
  });
});

describe('fraud flags', () => {
  async function listFraudFlags(transactionId: string) {
    const [rows] = await server.dependencies.pool.execute(
      'SELECT rule, action FROM fraud_flags WHERE transaction_id = ? ORDER BY rule',
      [transactionId]
    );
    return rows;
  }

  it('record each rule that fired', async () => {
    user = await switchToNewDevice(user);

    const response = await sendTransfer(user, { amountYen: 50_000 });

    expect(await listFraudFlags(response.body.id)).toEqual([
      { rule: 'newPayee', action: 'block' },
      { rule: 'newDevice', action: 'hold' },
    ]);
  });

  it('are absent from an allowed transaction', async () => {
    const response = await sendTransfer(user);

    expect(await listFraudFlags(response.body.id)).toEqual([]);
  });
});
