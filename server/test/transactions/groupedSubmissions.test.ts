import { beforeEach, describe, expect, it } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { authenticateSession } from '../../src/modules/auth/sessionService.js';
import { authenticateMerchant } from '../../src/modules/merchants/service.js';
import { submitCharge } from '../../src/modules/payments/chargeService.js';
import { submitPayment } from '../../src/modules/payments/service.js';
import { submitTaxPayment } from '../../src/modules/tax/service.js';
import { applyOutcome } from '../../src/modules/transactions/outcomes.js';
import { getTransaction } from '../../src/modules/transactions/repository.js';
import { submitTransfer } from '../../src/modules/transfers/service.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  listEventTypes,
  listHistory,
  postCharge,
  resolveRecipient,
} from '../support/transactions.js';

useTestServer();

// The tests call the services in one tick, because HTTP requests do not reliably share a group.

let users;
let merchant;

beforeEach(async () => {
  users = await runConcurrently(3, () => createUser());
  merchant = await createMerchant();
});

function mapUsers(callback) {
  return Promise.all(users.map(callback));
}

/** Returns each user's transaction status or error code. */
function submitTogether(submit, getInput) {
  return mapUsers(async (user, index) => {
    const caller = {
      type: 'user',
      idempotencyKey: 'key-1',
      session: await authenticateSession(server.dependencies, user.token),
      credential: { biometricSecret: user.biometricSecret },
    };
    return submit(server.dependencies, caller, {
      accountId: user.accountId,
      ...getInput(index),
    }).then(
      ({ transaction }) => transaction.status,
      (error) => error.code
    );
  });
}

function payTogether(getFields = () => ({})) {
  return submitTogether(submitPayment, (index) => ({
    qrPayload: merchant.qrPayload,
    amountYen: 100,
    ...getFields(index),
  }));
}

/** Returns each charge's status or error code. */
async function chargeTogether(codes, idempotencyKeys) {
  const caller = await authenticateMerchant(
    server.dependencies,
    merchant.apiKey
  );
  return Promise.all(
    codes.map(({ token }, index) =>
      submitCharge(server.dependencies, caller, idempotencyKeys[index], {
        token,
        amountYen: 100,
      }).then(
        ({ payment }) => payment.status,
        (error) => error.code
      )
    )
  );
}

describe('submissions of several users in one group', () => {
  it('debit each account by its own amount', async () => {
    await payTogether((index) => ({ amountYen: 100 + index }));

    expect(
      await mapUsers((user) => listLedgerEntries(user.accountId))
    ).toMatchObject([
      [{ amountYen: 100 }],
      [{ amountYen: 101 }],
      [{ amountYen: 102 }],
    ]);
  });

  it('are each replayed from their own row', async () => {
    await payTogether();

    const statuses = await payTogether();

    expect(statuses).toEqual(['completed', 'completed', 'completed']);
    expect(await listLedgerEntries(users[2].accountId)).toHaveLength(1);
  });

  it("cannot use another member's account", async () => {
    const statuses = await payTogether(() => ({
      accountId: users[0].accountId,
    }));

    expect(statuses).toEqual(['completed', 'NOT_FOUND', 'NOT_FOUND']);
  });

  it("are checked against their own user's recent activity", async () => {
    await runConcurrently(10, () => postPayment(users[1], merchant));

    expect(await payTogether()).toEqual(['completed', 'pending', 'completed']);
  });

  it('store their own text, whatever its characters', async () => {
    const messages = ["'), ('", '\\', '? ??'];
    const recipients = await mapUsers((user) => resolveRecipient(user));

    await submitTogether(submitTransfer, (index) => ({
      recipientId: recipients[index].body.recipientId,
      amountYen: 100,
      message: messages[index],
    }));

    expect(await mapUsers((user) => listHistory(user))).toMatchObject(
      messages.map((message) => [{ message }])
    );
  });

  it('pay one tax slip once', async () => {
    const qrPayload = createSlipPayload();

    await submitTogether(submitTaxPayment, () => ({ qrPayload }));

    const histories = await mapUsers((user) => listHistory(user));
    expect(histories.flat()).toMatchObject([{ status: 'completed' }]);
  });

  it('refuse only the charge whose code is used', async () => {
    const codes = await mapUsers((user) => createPresentCode(user));
    await postCharge(merchant, codes[1]);

    const statuses = await chargeTogether(codes, ['key-1', 'key-2', 'key-3']);

    expect(statuses).toEqual(['completed', 'PRESENT_CODE_USED', 'completed']);
  });

  it("give a merchant's idempotency key to one charge", async () => {
    const codes = await mapUsers((user) => createPresentCode(user));

    const statuses = await chargeTogether(codes, ['key-1', 'key-1', 'key-2']);

    expect(statuses.toSorted()).toEqual([
      'IDEMPOTENCY_KEY_REUSED',
      'completed',
      'completed',
    ]);
  });
});

describe('outcomes of several users in one group', () => {
  const OUTCOMES = [
    { status: 'accepted', networkRef: '1' },
    { status: 'refused', code: 'INSUFFICIENT_FUNDS', message: '残高不足' },
    { status: 'accepted', networkRef: '22' },
  ];
  let payments;

  beforeEach(async () => {
    payments = await mapUsers(async (user) => {
      await injectFault(user, 'dropRequest');
      const response = await postPayment(user, merchant);
      return getTransaction(server.dependencies.pool, response.body.id);
    });
  });

  function applyOutcomesTogether() {
    return Promise.all(
      payments.map((payment, index) =>
        applyOutcome(server.dependencies, payment, OUTCOMES[index])
      )
    );
  }

  it('are each stored as they are returned', async () => {
    const results = await applyOutcomesTogether();

    const storedRows = await Promise.all(
      payments.map(({ id }) => getTransaction(server.dependencies.pool, id))
    );
    expect(storedRows).toEqual(results);
    expect(storedRows).toMatchObject([
      { networkRef: '1' },
      { failureMessage: '残高不足' },
      { networkRef: '22' },
    ]);
  });

  it('publish one event each, although one of them is a repeat', async () => {
    await applyOutcome(server.dependencies, payments[0], OUTCOMES[0]);

    await applyOutcomesTogether();

    expect(await mapUsers((user) => listEventTypes(user))).toEqual([
      ['transactionCompleted'],
      ['transactionFailed'],
      ['transactionCompleted'],
    ]);
  });
});
