import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { revokeConsent } from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import {
  createPaymentRequest,
  DINNER_SPLIT,
  getPaymentRequest,
  payRequest,
  postPaymentRequest,
  prepareRequestPayment,
  resolveRequest,
} from '../support/paymentRequests.js';
import {
  advanceClock,
  listLedgerEntries,
  runSandboxJobs,
  runServerJobs,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { listEventTypes, listHistory } from '../support/transactions.js';

useTestServer({ PUBLIC_URL: 'https://pay.example/' });

let requester;
let payer;

async function createUsers() {
  requester = await createUser({ fullNameKana: 'モリ サクラ' });
  payer = await createUser();
}

describe('POST /payment-requests', () => {
  beforeAll(createUsers);

  it('returns a link on the public address', async () => {
    const { token, url } = await createPaymentRequest(requester);

    expect(token).toMatch(/^[0-9a-f]{32}$/);
    expect(url).toBe(`https://pay.example/r/${token}`);
  });

  it('leaves the remainder of a split to the requester', async () => {
    const request = await createPaymentRequest(requester, {
      split: DINNER_SPLIT,
    });

    expect(request).toMatchObject({ amountYen: 3100, shareCount: 4 });
  });

  it.each([
    [{ amountYen: 100_001 }, 'TRANSFER_LIMIT_EXCEEDED'],
    [
      { split: { totalYen: 200_002, participantCount: 2 } },
      'TRANSFER_LIMIT_EXCEEDED',
    ],
    [{ split: { totalYen: 4, participantCount: 5 } }, 'INVALID_REQUEST'],
    [{ split: { totalYen: 2100, participantCount: 21 } }, 'INVALID_REQUEST'],
    [{ split: DINNER_SPLIT, amountYen: 100 }, 'INVALID_REQUEST'],
    [{ shareCount: 2 }, 'INVALID_REQUEST'],
    [{ message: 'あ'.repeat(21) }, 'TEXT_TOO_LONG'],
  ])('refuses %j', async (fields, expectedCode) => {
    const response = await postPaymentRequest(requester, fields);

    expect(response.body.code).toBe(expectedCode);
  });

  it("refuses another user's account", async () => {
    const response = await postPaymentRequest(payer, {
      accountId: requester.accountId,
    });

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe("another user's request", () => {
  beforeAll(createUsers);

  it.each([
    ['get', undefined],
    ['patch', { cashShareCount: 1 }],
    ['delete', undefined],
  ])(
    'is reported as missing to %s, and stays unchanged',
    async (method, body) => {
      const request = await createPaymentRequest(requester, {
        split: DINNER_SPLIT,
      });

      const response = await payer.api[method](
        `/payment-requests/${request.id}`
      ).send(body);

      expect(response.body.code).toBe('NOT_FOUND');
      expect(await getPaymentRequest(requester, request)).toEqual(request);
    }
  );
});

describe('GET /payment-requests', () => {
  beforeEach(createUsers);

  it('pages through the open requests only, newest first', async () => {
    const older = await createPaymentRequest(requester);
    await payRequest(
      payer,
      await createPaymentRequest(requester, { amountYen: 100 })
    );
    const cancelled = await createPaymentRequest(requester);
    await requester.api.delete(`/payment-requests/${cancelled.id}`);
    const newer = await createPaymentRequest(requester);

    const firstPage = await requester.api.get('/payment-requests?limit=1');
    const secondPage = await requester.api
      .get('/payment-requests')
      .query({ cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toEqual([newer]);
    expect(secondPage.body).toEqual({ items: [older], nextCursor: null });
  });
});

describe('paying a request', () => {
  beforeEach(createUsers);

  it("shows the network's name, the amount and the message", async () => {
    const terms = { amountYen: 3100, message: '映画' };
    const request = await createPaymentRequest(requester, terms);

    const response = await resolveRequest(payer, request);

    expect(response.body).toMatchObject({
      ...terms,
      resolvedName: 'モリ サクラ',
    });
  });

  it("credits the requester's bank account for each payment of any amount", async () => {
    const request = await createPaymentRequest(requester);

    await payRequest(payer, request, { amountYen: 700 });
    await payRequest(payer, request, { amountYen: 900 });

    expect(await listLedgerEntries(requester.accountId)).toMatchObject([
      { direction: 'credit', amountYen: 700 },
      { direction: 'credit', amountYen: 900 },
    ]);
  });

  it('gives the requester one History row and one event', async () => {
    server.sandbox.state.updateSettings({ webhookCopyCount: 2 });
    await payRequest(payer, await createPaymentRequest(requester));

    await runSandboxJobs();

    expect(await listHistory(requester)).toMatchObject([
      { type: 'incomingTransfer' },
    ]);
    expect(await listEventTypes(requester)).toEqual(['transferReceived']);
  });

  it.each(['/history', '/payees'])(
    'leaves only the token as the destination in %s',
    async (path) => {
      const request = await createPaymentRequest(requester);
      await payRequest(payer, request);

      const response = await payer.api.get(path);

      expect(response.body.items[0].destination).toEqual({
        method: 'request',
        requestToken: request.token,
      });
    }
  );

  it('saves no payee if the request has an amount', async () => {
    await payRequest(
      payer,
      await createPaymentRequest(requester, { amountYen: 100 })
    );

    const response = await payer.api.get('/payees');

    expect(response.body.items).toEqual([]);
  });

  it('refuses another amount than the requested one', async () => {
    const request = await createPaymentRequest(requester, { amountYen: 3100 });

    const refusal = await payRequest(payer, request, { amountYen: 3000 });

    expect(refusal.code).toBe('AMOUNT_MISMATCH');
    expect(await listHistory(payer)).toEqual([]);
  });

  it("refuses the payer's own request", async () => {
    const response = await resolveRequest(
      payer,
      await createPaymentRequest(payer)
    );

    expect(response.body.code).toBe('PAYMENT_REQUEST_OWN');
  });

  it('knows the payee by the account, whatever the token', async () => {
    await payRequest(payer, await createPaymentRequest(requester));
    advanceClock(DAY_MS);
    const request = await createPaymentRequest(requester, {
      amountYen: 50_000,
    });

    const transfer = await payRequest(payer, request);

    expect(transfer.status).toBe('completed');
  });

  it('reports the last transfer to the same account', async () => {
    await payRequest(payer, await createPaymentRequest(requester), {
      amountYen: 700,
    });

    const response = await resolveRequest(
      payer,
      await createPaymentRequest(requester)
    );

    expect(response.body.lastTransfer).toMatchObject({ amountYen: 700 });
  });

  it.each([
    [
      'cancelled it',
      'PAYMENT_REQUEST_CANCELLED',
      ({ id }) => requester.api.delete(`/payment-requests/${id}`),
    ],
    [
      'frozen their account',
      'PAYMENT_REQUEST_CANCELLED',
      () => requester.api.post('/me/freeze').expect(204),
    ],
    [
      'deleted their account',
      'PAYMENT_REQUEST_CANCELLED',
      () => requester.api.post('/me/deletion').send({ pin: requester.pin }),
    ],
    [
      'removed the bank account',
      'PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE',
      () => requester.api.delete(`/accounts/${requester.accountId}`),
    ],
    [
      "lost the bank's consent",
      'PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE',
      () => revokeConsent(requester.accountId),
    ],
  ])(
    'is refused at admission if the requester has %s',
    async (_action, expectedCode, closeRequest) => {
      const request = await createPaymentRequest(requester);
      const postTransfer = await prepareRequestPayment(payer, request);
      await closeRequest(request);

      const response = await postTransfer();

      expect(response.body.code).toBe(expectedCode);
    }
  );

  it.each([
    [30, 'PAYMENT_REQUEST_EXPIRED'],
    [90, 'PAYMENT_REQUEST_NOT_FOUND'],
  ])('is refused after %i days with %s', async (dayCount, expectedCode) => {
    const request = await createPaymentRequest(requester);
    await payRequest(payer, request);
    advanceClock(dayCount * DAY_MS);
    await runServerJobs();

    const response = await resolveRequest(await createUser(), request);

    expect(response.body.code).toBe(expectedCode);
  });
});
