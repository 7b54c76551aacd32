import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getTransaction } from '../../src/modules/transactions/repository.js';
import { transferHandler } from '../../src/modules/transfers/handler.js';
import { runWithUserLock } from '../../src/modules/users/service.js';
import { createUser } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import {
  createPaymentRequest,
  DINNER_SPLIT,
  getPaymentRequest,
  payRequest,
  prepareRequestPayment,
  resolveRequest,
} from '../support/paymentRequests.js';
import {
  listLedgerEntries,
  postSandbox,
  runSandboxJobs,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let requester;
let otherPayer;
let payer;

beforeAll(async () => {
  requester = await createUser();
  otherPayer = await createUser();
});

beforeEach(async () => {
  payer = await createUser({ fullNameKana: 'スズキ イチロウ' });
});

function patchCashShareCount({ id }, cashShareCount: number) {
  return requester.api
    .patch(`/payment-requests/${id}`)
    .send({ cashShareCount });
}

function decideHold({ id }, decision: string) {
  return postSandbox('/hold-decisions', { transactionId: id, decision });
}

describe('a split', () => {
  let request;

  beforeEach(async () => {
    request = await createPaymentRequest(requester, { split: DINNER_SPLIT });
  });

  it('shows the organizer who has paid', async () => {
    await payRequest(payer, request);

    expect(await getPaymentRequest(requester, request)).toMatchObject({
      status: 'open',
      shares: [
        { payerName: 'スズキ イチロウ', amountYen: 3100, status: 'paid' },
      ],
    });
  });

  it('tells a payer that they have a share already', async () => {
    await payRequest(payer, request);

    const response = await resolveRequest(payer, request);

    expect(response.body.hasOwnShare).toBe(true);
  });

  it('debits one of ten concurrent payers of its last share', async () => {
    await patchCashShareCount(request, 3);
    const payers = await runConcurrently(10, () => createUser());
    const postCalls = await Promise.all(
      payers.map((user) => prepareRequestPayment(user, request))
    );

    const responses = await Promise.all(postCalls.map((post) => post()));

    const ledgers = await Promise.all(
      payers.map(({ accountId }) => listLedgerEntries(accountId))
    );
    expect(countResponses(responses)).toEqual({
      201: 1,
      PAYMENT_REQUEST_PAID: 9,
    });
    expect(ledgers.flat()).toHaveLength(1);
  });

  it('is paid when transfers and cash cover every share', async () => {
    await payRequest(payer, request);

    const response = await patchCashShareCount(request, 3);

    expect(response.body.status).toBe('paid');
  });

  it('refuses more cash shares than are free', async () => {
    await payRequest(payer, request);

    const response = await patchCashShareCount(request, 4);

    expect(response.body.code).toBe('PAYMENT_REQUEST_PAID');
  });

  it('opens again when a cash share is taken back', async () => {
    await patchCashShareCount(request, 4);

    const response = await patchCashShareCount(request, 3);

    expect(response.body.status).toBe('open');
  });
});

describe('the share of a pending transfer', () => {
  let request;
  let transfer;

  beforeEach(async () => {
    request = await createPaymentRequest(requester, { amountYen: 3100 });
    await injectFault(payer, 'dropRequest');
    transfer = await payRequest(payer, request);
  });

  /** Runs the handler as an operator's correction of the result does. */
  function correctToCompleted() {
    const { dependencies } = server;
    return runWithUserLock(
      dependencies,
      payer.userId,
      async (connection, user) =>
        transferHandler.handleResult(
          connection,
          {
            ...(await getTransaction(connection, transfer.id)),
            status: 'completed',
          },
          user,
          dependencies.clock.now()
        )
    );
  }

  it('is reserved', async () => {
    const response = await resolveRequest(otherPayer, request);

    expect(response.body.code).toBe('PAYMENT_REQUEST_PAID');
  });

  it('is freed when the transfer fails', async () => {
    await runJobsAfterGatewayTimeout();

    expect(await payRequest(otherPayer, request)).toMatchObject({
      status: 'completed',
    });
  });

  it('is taken again if the failure is corrected', async () => {
    await runJobsAfterGatewayTimeout();

    await correctToCompleted();

    expect(await getPaymentRequest(requester, request)).toMatchObject({
      status: 'paid',
    });
  });

  it('cannot be taken again after another payer has it', async () => {
    await runJobsAfterGatewayTimeout();
    await payRequest(otherPayer, request);

    await expect(correctToCompleted()).rejects.toMatchObject({
      code: 'PAYMENT_REQUEST_PAID',
    });
  });
});

describe('the share of a held transfer', () => {
  let request;
  let transfer;

  beforeEach(async () => {
    request = await createPaymentRequest(requester, { amountYen: 50_000 });
    transfer = await payRequest(payer, request);
  });

  it('is shown as pending', async () => {
    expect(await getPaymentRequest(requester, request)).toMatchObject({
      status: 'open',
      shares: [{ status: 'pending' }],
    });
  });

  it('is paid on approval', async () => {
    await decideHold(transfer, 'approve');

    expect(await getPaymentRequest(requester, request)).toMatchObject({
      status: 'paid',
    });
  });

  it('is freed on a decline', async () => {
    await decideHold(transfer, 'decline');

    expect(await getPaymentRequest(requester, request)).toMatchObject({
      shares: [],
    });
  });

  it('is not paid if the request is cancelled before the approval', async () => {
    await requester.api.delete(`/payment-requests/${request.id}`);

    await decideHold(transfer, 'approve');

    expect(await listLedgerEntries(payer.accountId)).toEqual([]);
  });
});

it('frees the share of a returned transfer', async () => {
  const accountHolder = await createUser();
  const request = await createPaymentRequest(accountHolder, {
    amountYen: 3100,
  });
  await postSandbox('/account-closures', {
    accountId: accountHolder.accountId,
  });
  const transfer = await payRequest(payer, request);

  await postSandbox('/returns', { reference: transfer.id });
  await runSandboxJobs();

  expect(await getPaymentRequest(accountHolder, request)).toMatchObject({
    status: 'open',
    shares: [],
  });
});

it("lets the sandbox's friend pay a share", async () => {
  const request = await createPaymentRequest(requester, { amountYen: 3100 });

  await postSandbox('/request-payments', { requestToken: request.token });

  expect(await getPaymentRequest(requester, request)).toMatchObject({
    status: 'paid',
  });
});
