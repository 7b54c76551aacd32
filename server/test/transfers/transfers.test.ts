import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { createUser, postSubmission } from '../support/clients.js';
import {
  advanceClock,
  listLedgerEntries,
  listMessages,
  postSandbox,
  runSandboxJobs,
  runServerJobs,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  HANAKO_ALIAS,
  listEventTypes,
  listHistory,
  resolveRecipient,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser({ language: 'en' });
});

describe('POST /transfers', () => {
  it.each([
    [HANAKO_ALIAS, 'サトウ ハナコ'],
    [
      {
        method: 'account',
        bankCode: '0001',
        branchCode: '001',
        accountType: 'ordinary',
        accountNumber: '1234567',
      },
      'スズキ イチロウ',
    ],
    [
      {
        method: 'providerId',
        providerCode: 'kotori',
        providerUserId: 'hanako',
      },
      'サトウ ハナコ',
    ],
  ])('sends to %j', async (destination, resolvedName) => {
    const { body: transfer } = await sendTransfer(user, { destination });

    expect(transfer).toMatchObject({
      type: 'transfer',
      status: 'completed',
      destination,
      resolvedName,
    });
    expect(await listLedgerEntries(user.accountId)).toEqual([
      { reference: transfer.id, direction: 'debit', amountYen: 5000 },
    ]);
  });

  it('lists the transfer in History as it was returned', async () => {
    const { body: transfer } = await sendTransfer(user, {
      message: 'ランチ代',
    });

    expect(await listHistory(user)).toEqual([transfer]);
  });

  it.each([1, 100_000])('accepts %i yen', async (amountYen) => {
    const response = await sendTransfer(user, { amountYen });

    expect(response.status).toBe(201);
  });

  it('stores a message of 20 characters outside the Basic Multilingual Plane', async () => {
    const message = '𠮷'.repeat(20);

    await sendTransfer(user, { message });

    expect(await listHistory(user)).toMatchObject([{ message }]);
  });

  it.each([
    ['INVALID_REQUEST', { amountYen: 0 }],
    ['TRANSFER_LIMIT_EXCEEDED', { amountYen: 100_001 }],
    ['TEXT_TOO_LONG', { message: 'あ'.repeat(21) }],
    ['INVALID_CHARACTERS', { message: 'a\u0000b' }],
  ])(
    'answers %s to %j, and stores no transfer',
    async (expectedCode, fields) => {
      const response = await sendTransfer(user, fields);

      expect(response.body.code).toBe(expectedCode);
      expect(await listHistory(user)).toEqual([]);
    }
  );

  it('replays a transfer whose recipientId has expired', async () => {
    const { body: recipient } = await resolveRecipient(user);
    const fields = {
      idempotencyKey: 'key-1',
      recipientId: recipient.recipientId,
      amountYen: 5000,
    };
    const { body: transfer } = await postSubmission(user, '/transfers', fields);
    advanceClock(HOUR_MS);

    const response = await postSubmission(user, '/transfers', fields);

    expect(response.body).toEqual(transfer);
  });
});

describe('a transfer that the receiving bank rejects', () => {
  let transfer;

  beforeEach(async () => {
    ({ body: transfer } = await sendTransfer(user));
  });

  async function returnTransfer() {
    await postSandbox('/returns', { reference: transfer.id });
    await runSandboxJobs();
  }

  it('becomes returned', async () => {
    await returnTransfer();

    expect(await listHistory(user)).toEqual([
      { ...transfer, status: 'returned', returnedAt: expect.any(String) },
    ]);
  });

  it('causes one event and one SMS, however often the webhook arrives', async () => {
    await postSandbox('/settings', { webhookCopyCount: 3 });

    await returnTransfer();
    await runServerJobs();

    const messages = await listMessages(user.phone);
    expect(
      messages.filter(({ text }) => text.includes('rejected your transfer'))
    ).toHaveLength(1);
    expect(await listEventTypes(user)).toEqual([
      'transactionCompleted',
      'transferReturned',
    ]);
  });

  it("is recorded after its sender's deletion", async () => {
    await user.api.post('/me/deletion').send({ pin: user.pin }).expect(204);

    await returnTransfer();

    const [rows] = await server.dependencies.pool.execute(
      'SELECT status FROM transactions WHERE id = ?',
      [transfer.id]
    );
    expect(rows).toEqual([{ status: 'returned' }]);
  });
});

describe("a transfer to a Jikapay user's alias", () => {
  let recipient;
  let destination;

  beforeEach(async () => {
    recipient = await createUser({
      accountCount: 2,
      fullNameKana: 'モリ アオイ',
    });
    destination = { method: 'alias', aliasValue: recipient.phone };
    await recipient.api
      .post('/aliases')
      .send({ kind: 'phone', accountId: recipient.accountIds[1] })
      .expect(201);
  });

  it("appears in the recipient's History with the sender's name and message", async () => {
    await sendTransfer(user, { destination, message: 'ランチ代' });

    await runSandboxJobs();

    expect(await listHistory(recipient, { type: 'transfer' })).toMatchObject([
      {
        type: 'incomingTransfer',
        status: 'completed',
        accountId: recipient.accountIds[1],
        amountYen: 5000,
        senderName: 'ヤマダ タロウ',
        message: 'ランチ代',
      },
    ]);
  });

  it('is recorded once, however often the webhook arrives', async () => {
    await postSandbox('/settings', { webhookCopyCount: 5 });
    await sendTransfer(user, { destination });

    await runSandboxJobs();

    expect(await listHistory(recipient)).toHaveLength(1);
    expect(await listEventTypes(recipient)).toEqual(['transferReceived']);
  });

  it("counts as received in the recipient's monthly total", async () => {
    await sendTransfer(user, { destination });

    await runSandboxJobs();

    const response = await recipient.api.get('/history/monthly-totals');
    expect(response.body.items).toMatchObject([
      { spentYen: 0, receivedYen: 5000 },
    ]);
  });
});
