import { readFileSync } from 'node:fs';
import mysql from 'mysql2/promise';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../dev/database.js';
import { getConnectionOptions } from '../../src/db/connectionOptions.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { getSalesTotals } from '../../src/modules/payments/salesRepository.js';
import { approveHold } from '../../src/modules/transactions/holdService.js';
import {
  createApiClient,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { runJobsAfterGatewayTimeout } from '../support/interruptions.js';
import { advanceClock, listLedgerEntries } from '../support/sandbox.js';
import { signIn } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  getTransaction,
  listHistory,
  postCharge,
  postRefund,
} from '../support/transactions.js';
import stored from './schema008.json' with { type: 'json' };

const DUMP = readFileSync(new URL('schema008.sql', import.meta.url), 'utf8');

async function createUpgradedDatabase() {
  const settings = { DATABASE_URL: await createEmptyDatabase() };
  const connection = await mysql.createConnection({
    ...getConnectionOptions(settings),
    multipleStatements: true,
  });
  await connection.query(DUMP);
  await connection.end();
  await migrateDatabase(settings);
  return settings.DATABASE_URL;
}

function listDumpedTables(statementPrefix: string) {
  return [
    ...new Set(DUMP.match(new RegExp(`(?<=^${statementPrefix} )\\S+`, 'gm'))),
  ];
}

let user;
let merchant;

function useUpgradedServer() {
  afterAll(() => dropDatabase(server.dependencies.config.DATABASE_URL));
  useTestServer({}, createUpgradedDatabase);

  beforeAll(() => {
    advanceClock(Date.parse(stored.dumpedAt) - Date.now());
    user = { ...stored.user, api: createApiClient(stored.user.token) };
    merchant = {
      ...stored.merchant,
      api: createApiClient(stored.merchant.apiKey),
    };
  });
}

it('the dump of schema 008 has rows in every table', () => {
  expect(listDumpedTables('INSERT INTO')).toEqual(
    listDumpedTables('CREATE TABLE')
  );
});

describe('stored data, after an upgrade from schema 008', () => {
  useUpgradedServer();

  it.each(Object.entries(stored.responses))(
    'answers %s as before',
    async (path, expectedBody) => {
      const response = await user.api.get(path);

      expect(response.body).toMatchObject(expectedBody);
    }
  );

  it.each([
    [
      'payment',
      () => postPayment(user, merchant, { idempotencyKey: 'payment-key' }),
    ],
    [
      'charge',
      () =>
        postCharge(
          merchant,
          { token: stored.presentCodeToken },
          { idempotencyKey: 'charge-key' }
        ),
    ],
    [
      'refund',
      () => postRefund(merchant, { id: stored.chargeId }, 'refund-key'),
    ],
    [
      'transfer',
      () =>
        postSubmission(user, '/transfers', {
          idempotencyKey: 'transfer-key',
          recipientId: stored.recipientId,
          amountYen: 5000,
          message: 'ランチ代',
        }),
    ],
    [
      'tax payment',
      () =>
        postSubmission(user, '/tax-payments', {
          idempotencyKey: 'tax-key',
          qrPayload: stored.slipPayload,
        }),
    ],
  ])('replays the key of a %s', async (_type, sendRequest) => {
    expect((await sendRequest()).status).toBe(200);
  });

  it('finds a stored transfer by its message', async () => {
    expect(await listHistory(user, { query: 'らんち' })).toMatchObject([
      { message: 'ランチ代' },
    ]);
  });

  it('exports the return of a stored transfer', async () => {
    const response = await user.api
      .get('/history/export')
      .query({ from: '2020-01-01', to: '2099-12-31', language: 'en' });

    expect(response.text).toContain(',Returned transfer,');
  });

  it('lists a stored refund with its key', async () => {
    const response = await merchant.api.get(
      `/merchant/payments/${stored.chargeId}`
    );

    expect(response.body).toMatchObject({
      refundedYen: 800,
      refunds: [{ idempotencyKey: 'refund-key', status: 'completed' }],
    });
  });

  it("counts the stored payments and refund in the merchant's sales", async () => {
    const totals = await getSalesTotals(server.dependencies.pool, {
      merchantId: merchant.merchantId,
      range: { start: new Date(0), end: new Date(stored.dumpedAt) },
    });

    expect(totals).toMatchObject({ paidYen: 2000, refundedYen: 800 });
  });

  it('finds a stored merchant in the directory', async () => {
    const { storeName } = merchant;

    const response = await user.api
      .get('/merchants')
      .query({ query: storeName });

    expect(response.body.items).toContainEqual(
      expect.objectContaining({ storeName, category: 'other', address: null })
    );
  });

  it('refuses a finalized key', async () => {
    const response = await postPayment(user, merchant, {
      idempotencyKey: 'finalized-key',
    });

    expect(response.body.code).toBe('SUBMISSION_FINALIZED');
  });

  it('does not refund a refunded payment again', async () => {
    const expectedEntries = await listLedgerEntries(user.accountId);

    await postRefund(merchant, { id: stored.chargeId });

    expect(await listLedgerEntries(user.accountId)).toEqual(expectedEntries);
  });
});

describe('new work, after an upgrade from schema 008', () => {
  useUpgradedServer();

  it('pays a printed code from a stored account', async () => {
    const response = await postPayment(user, merchant);

    expect(response.body.status).toBe('completed');
  });

  it('refunds a stored payment', async () => {
    const response = await postRefund(merchant, { id: stored.paymentId });

    expect(response.body.status).toBe('refunded');
  });

  it('submits a stored hold', async () => {
    const { status } = await approveHold(server.dependencies, stored.holdId);

    expect(status).toBe('completed');
  });

  it('settles a stored pending payment', async () => {
    await runJobsAfterGatewayTimeout();

    expect((await getTransaction(user, stored.pendingPaymentId)).status).toBe(
      'completed'
    );
  });
});

describe('a new device, after an upgrade from schema 008', () => {
  useUpgradedServer();

  it('signs in with the stored PIN and reads History', async () => {
    const history = await listHistory(await signIn(user));

    expect(history).toHaveLength(stored.responses['/history'].items.length);
  });
});
