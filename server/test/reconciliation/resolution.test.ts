import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { storeOutcome } from '../../dev/sandbox/statements.js';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import { correctResult } from '../../src/modules/transactions/correction.js';
import { DAY_MS, getJapanDayStart } from '../../src/time.js';
import {
  createSignedInOperator,
  postForm,
} from '../console/support/clients.js';
import {
  consoleServer,
  useConsoleServer,
} from '../console/support/consoleServer.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { runWithLockedUser, waitUntilLockWait } from '../support/locks.js';
import { advanceClock, listLedgerEntries } from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server } from '../support/testServer.js';
import {
  getTransaction,
  listEventTypes,
  postRefund,
  resolveRecipient,
  sendTransfer,
} from '../support/transactions.js';
import {
  ACCEPTED,
  finishDay,
  listDiscrepanciesOf,
  postOutcome,
  REFUSED,
} from './support.js';

useConsoleServer();

let operator;
let user;
let merchant;

beforeAll(async () => {
  operator = await createSignedInOperator();
});

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

/** Returns a transaction that failed here, and that its network then reports as accepted. */
async function createContradictedFailure(network: string, sendRequest) {
  await injectFault(user, 'unavailable');
  const { body: transaction } = await sendRequest();
  await postOutcome(network, transaction, ACCEPTED);
  return transaction;
}

/** Returns the status of the transaction's discrepancy afterwards. */
async function postAction(
  transaction,
  action: string,
  note = '銀行に確認済み'
) {
  const [{ id }] = await listDiscrepanciesOf(transaction);
  await postForm(operator.client, `/discrepancies/${id}/${action}`, { note });
  return (await listDiscrepanciesOf(transaction))[0].status;
}

describe('a failed payment that the bank accepted', () => {
  let payment;

  beforeEach(async () => {
    payment = await createContradictedFailure('bank', () =>
      postPayment(user, merchant)
    );
  });

  it('is counted by the metric', async () => {
    const response = await supertest(consoleServer.url).get('/metrics');

    expect(response.text).toMatch(/^jikapay_open_discrepancies [1-9]/m);
  });

  it('is listed in the console', async () => {
    const response = await operator.client.get('/discrepancies');

    expect(response.text).toContain(payment.id);
  });

  it('stays failed when it is resolved with a note', async () => {
    expect(await postAction(payment, 'resolve')).toBe('resolved');
    expect((await getTransaction(user, payment.id)).status).toBe('failed');
  });

  it('stays open without a note', async () => {
    expect(await postAction(payment, 'resolve', ' ')).toBe('open');
  });

  it('is completed by an adoption', async () => {
    await postAction(payment, 'adopt');

    expect(await getTransaction(user, payment.id)).toMatchObject({
      status: 'completed',
      failureCode: null,
    });
  });

  it('is not sent again by an adoption', async () => {
    await postAction(payment, 'adopt');

    expect(await listLedgerEntries(user.accountId)).toEqual([]);
  });

  it('notifies its user once, however often it is adopted', async () => {
    await postAction(payment, 'adopt');
    await postAction(payment, 'adopt');

    expect(await listEventTypes(user)).toEqual([
      'transactionFailed',
      'transactionCompleted',
    ]);
  });
});

describe('an adoption on a later day', () => {
  it("dates the payment on the day of the bank's webhook", async () => {
    const payment = await createContradictedFailure('bank', () =>
      postPayment(user, merchant)
    );
    advanceClock(2 * DAY_MS);
    operator = await createSignedInOperator();

    await postAction(payment, 'adopt');

    const { completedAt } = await getTransaction(user, payment.id);
    expect(new Date(completedAt) - new Date(payment.createdAt)).toBeLessThan(
      DAY_MS
    );
  });

  it("dates the payment on the day of the bank's statement", async () => {
    await injectFault(user, 'unavailable');
    const { body: payment } = await postPayment(user, merchant);
    advanceClock(DAY_MS);
    const expectedTime = getJapanDayStart(server.sandbox.clock.now());
    storeOutcome(
      server.sandbox,
      { type: 'debit', reference: payment.id, amountYen: payment.amountYen },
      ACCEPTED
    );
    await finishDay();
    operator = await createSignedInOperator();

    await postAction(payment, 'adopt');

    expect((await getTransaction(user, payment.id)).completedAt).toBe(
      expectedTime.toISOString()
    );
  });
});

describe('an adoption for a failed transfer', () => {
  let transfer;

  beforeEach(async () => {
    transfer = await createContradictedFailure('transfer', () =>
      sendTransfer(user)
    );
  });

  it('stores a return that the network reported later', async () => {
    await postOutcome('transfer', transfer, {
      ...ACCEPTED,
      status: 'returned',
    });
    await postOutcome('transfer', transfer, ACCEPTED);

    await postAction(transfer, 'adopt');

    expect((await getTransaction(user, transfer.id)).status).toBe('returned');
  });

  it('saves no payee for a deleted user', async () => {
    await user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);

    await postAction(transfer, 'adopt');

    expect(
      await selectStoredRows(
        'SELECT id FROM payees WHERE user_id = ?',
        user.userId
      )
    ).toEqual([]);
  });
});

it('refuses a refund that waited for the lock while its payment was corrected to failed', async () => {
  const { body: payment } = await postPayment(user, merchant);
  let responsePromise;

  await runWithLockedUser(user, async (connection, lockedUser) => {
    responsePromise = Promise.resolve(postRefund(merchant, payment));
    await waitUntilLockWait();
    await correctResult(server.dependencies, connection, lockedUser, {
      transactionId: payment.id,
      outcome: REFUSED,
    });
  });

  expect((await responsePromise).body.code).toBe('PAYMENT_NOT_REFUNDABLE');
});

describe('an adoption for a tax payment', () => {
  let postTaxPayment;

  beforeEach(() => {
    const qrPayload = createSlipPayload();
    postTaxPayment = () => postSubmission(user, '/tax-payments', { qrPayload });
  });

  it('retakes the slip', async () => {
    await postAction(
      await createContradictedFailure('tax', postTaxPayment),
      'adopt'
    );

    expect((await postTaxPayment()).body.code).toBe('TAX_SLIP_ALREADY_PAID');
  });

  it('leaves the discrepancy open if the slip was paid again', async () => {
    const taxPayment = await createContradictedFailure('tax', postTaxPayment);
    await postTaxPayment().expect(201);

    expect(await postAction(taxPayment, 'adopt')).toBe('open');
    expect((await getTransaction(user, taxPayment.id)).status).toBe('failed');
  });
});

describe('an adoption for a transfer to a request', () => {
  let destination;

  beforeEach(async () => {
    const requester = await createUser();
    const { body: request } = await requester.api
      .post('/payment-requests')
      .send({ accountId: requester.accountId, amountYen: 5000 });
    destination = { method: 'request', requestToken: request.token };
  });

  it('retakes the share', async () => {
    const transfer = await createContradictedFailure('transfer', () =>
      sendTransfer(user, { destination })
    );

    await postAction(transfer, 'adopt');

    expect((await resolveRecipient(user, destination)).body.code).toBe(
      'PAYMENT_REQUEST_PAID'
    );
  });

  it('frees the share', async () => {
    const { body: transfer } = await sendTransfer(user, { destination });
    await postOutcome('transfer', transfer, REFUSED);

    await postAction(transfer, 'adopt');

    expect((await resolveRecipient(user, destination)).status).toBe(200);
  });
});

describe('an adoption for a refunded payment', () => {
  let payment;

  beforeEach(async () => {
    const { body } = await postPayment(user, merchant);
    payment = (await postRefund(merchant, body)).body;
  });

  it('frees the amount of a refund that the bank refused', async () => {
    await postOutcome('bank', payment.refunds[0], REFUSED);

    await postAction(payment.refunds[0], 'adopt');

    expect(await getTransaction(user, payment.id)).toMatchObject({
      status: 'completed',
      refundedYen: 0,
    });
  });

  it('notifies the user of a refund that the bank refused', async () => {
    await postOutcome('bank', payment.refunds[0], REFUSED);

    await postAction(payment.refunds[0], 'adopt');

    expect((await listEventTypes(user)).at(-1)).toBe('refundReversed');
  });

  it('leaves the discrepancy open if the bank refused the payment itself', async () => {
    await postOutcome('bank', payment, REFUSED);

    expect(await postAction(payment, 'adopt')).toBe('open');
  });
});
