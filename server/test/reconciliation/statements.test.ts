import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { storeOutcome } from '../../dev/sandbox/statements.js';
import { postWebhook } from '../../dev/sandbox/webhooks.js';
import { seedOnce } from '../../dev/seed/index.js';
import { listStatementDays } from '../../src/modules/reconciliation/statementRepository.js';
import { reconcileStatements } from '../../src/modules/reconciliation/statementService.js';
import {
  DAY_MS,
  formatJapanDate,
  getJapanDayRange,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/time.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countBy, runConcurrently } from '../support/concurrency.js';
import {
  endNetworkDelay,
  injectFault,
  startDelayedSubmission,
} from '../support/interruptions.js';
import { endOutage, startOutage } from '../support/outbox.js';
import {
  advanceClock,
  postSandbox,
  runServerJobs,
} from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  listHistory,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';
import {
  ACCEPTED,
  finishDay,
  listDiscrepanciesOf,
  postOutcome,
  REFUSED,
} from './support.js';

useTestServer();

let user;
let merchant;

beforeEach(async () => {
  user = await createUser();
  merchant = await createMerchant();
});

afterEach(() => vi.restoreAllMocks());

async function createPayment(fields = {}) {
  return (await postPayment(user, merchant, fields)).body;
}

/** Lists a debit that the server never submitted. */
function addForeignEntry() {
  const id = randomUUID();
  storeOutcome(
    server.sandbox,
    { type: 'debit', reference: id, amountYen: 100 },
    ACCEPTED
  );
  return { id };
}

function getToday() {
  return formatJapanDate(server.sandbox.clock.now());
}

function advanceToEndOfDay(offsetMs: number) {
  advanceClock(
    getJapanDayRange(getToday()).end -
      server.sandbox.clock.now() +
      DAY_MS +
      offsetMs
  );
}

async function findStatementDay(date: string, network = 'bank') {
  const days = await listStatementDays(
    server.dependencies.pool,
    date.slice(0, 7)
  );
  return days.find((day) => day.date === date && day.network === network);
}

describe('no discrepancy arises from', () => {
  it('the seed data', async () => {
    advanceClock(5 * DAY_MS);
    await seedOnce(server.sandbox);

    await finishDay();

    expect(await selectStoredRows('SELECT kind FROM discrepancies')).toEqual(
      []
    );
  });

  it('a payment that the bank executes after midnight', async () => {
    advanceToEndOfDay(-30 * MINUTE_MS);
    const { responsePromise } = await startDelayedSubmission(
      user,
      postPayment(user, merchant)
    );
    await endNetworkDelay();
    const { body: payment } = await responsePromise;

    await finishDay();

    expect(await listDiscrepanciesOf(payment)).toEqual([]);
  });

  it('a payment whose result arrives after midnight', async () => {
    advanceToEndOfDay(-SECOND_MS);
    await injectFault(user, 'dropResponse');
    const payment = await createPayment();

    await finishDay();
    await finishDay();

    expect(await listDiscrepanciesOf(payment)).toEqual([]);
  });

  it('a failed payment', async () => {
    await injectFault(user, 'unavailable');
    const payment = await createPayment();

    await finishDay();

    expect(await listDiscrepanciesOf(payment)).toEqual([]);
  });
});

describe('one discrepancy is stored for', () => {
  it.each([
    ['missingEntry', 'omit'],
    ['amountMismatch', 'changeAmount'],
    ['outcomeMismatch', 'refuse'],
  ])('%s', async (kind, error) => {
    const payment = await createPayment();
    await postSandbox('/statement-errors', { reference: payment.id, error });

    await finishDay();
    await finishDay();

    expect(await listDiscrepanciesOf(payment)).toMatchObject([{ kind }]);
  });

  it('an entry without a transaction', async () => {
    const entry = addForeignEntry();

    await finishDay();

    expect(await listDiscrepanciesOf(entry)).toMatchObject([
      { kind: 'missingRecord' },
    ]);
  });

  it('a repeated webhook with an unknown reference', async () => {
    const unknown = { id: randomUUID() };

    await runConcurrently(3, () => postOutcome('bank', unknown, ACCEPTED));

    expect(await listDiscrepanciesOf(unknown)).toMatchObject([
      { kind: 'unknownWebhook' },
    ]);
  });

  it('an incoming transfer to an unknown account', async () => {
    const networkRef = randomUUID();

    await postWebhook(server.sandbox, 'transfer', {
      type: 'transferReceived',
      networkRef,
      authorizationReference: randomUUID(),
      senderName: 'サトウ ハナコ',
      message: '',
      amountYen: 100,
    });

    expect(await listDiscrepanciesOf({ id: networkRef })).toMatchObject([
      { kind: 'unknownWebhook' },
    ]);
  });

  it('a contradiction in both a webhook and the statement', async () => {
    const payment = await createPayment();
    await postOutcome('bank', payment, REFUSED);
    await postSandbox('/statement-errors', {
      reference: payment.id,
      error: 'refuse',
    });

    await finishDay();

    expect(await listDiscrepanciesOf(payment)).toHaveLength(1);
  });
});

describe('the statement job', () => {
  it("stores the day's counts and totals by type", async () => {
    const date = getToday();
    await createPayment({ amountYen: 300 });
    await postRefund(merchant, await createPayment({ amountYen: 200 }));

    await finishDay();

    const payments = { count: 2, amountYen: 500 };
    const refunds = { count: 1, amountYen: 200 };
    expect((await findStatementDay(date)).totals).toEqual({
      payment: { network: payments, recorded: payments },
      refund: { network: refunds, recorded: refunds },
    });
  });

  it('reads every page', async () => {
    const date = getToday();
    Array.from({ length: 201 }, addForeignEntry);

    await finishDay();

    expect((await findStatementDay(date)).discrepancyCount).toBe(201);
  });

  it('waits for the end of the day', async () => {
    await runServerJobs();

    expect(await findStatementDay(getToday())).toBeUndefined();
  });

  it('catches up on the days of an outage', async () => {
    const entry = addForeignEntry();
    startOutage('bank');
    await finishDay();
    endOutage();

    await finishDay();

    expect(await listDiscrepanciesOf(entry)).toHaveLength(1);
  });

  it('reads each statement once when instances run together', async () => {
    const getPage = vi.spyOn(
      server.dependencies.gateways.bank,
      'getStatementPage'
    );
    advanceClock(3 * DAY_MS);

    await runConcurrently(3, () =>
      reconcileStatements(server.dependencies, 'bank')
    );

    const readCounts = countBy(getPage.mock.calls, ([date]) => date);
    expect(new Set(Object.values(readCounts))).toEqual(new Set([1]));
  });

  it('records a return whose webhook was lost', async () => {
    const { body: transfer } = await sendTransfer(user);
    await postSandbox('/returns', { reference: transfer.id });

    await finishDay();

    expect(await listHistory(user)).toMatchObject([{ status: 'returned' }]);
  });
});
