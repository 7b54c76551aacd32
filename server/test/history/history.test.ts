import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { postSandbox, runSandboxJobs } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import {
  listHistory,
  postRefund,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

let user;
let merchant;

// The clock is frozen, so transactions share a creation time unless a test moves it.
beforeEach(async () => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date('2026-12-31T12:00:00+09:00'),
  });
  user = await createUser({ accountCount: 2 });
  merchant = await createMerchant();
});

afterEach(() => vi.useRealTimers());

async function listAmountsYen(query = {}) {
  const transactions = await listHistory(user, query);
  return transactions.map(({ amountYen }) => amountYen);
}

/** Pays 100 yen in the last millisecond of 2026 and 200 yen in the first of 2027, in Japan time. */
async function payAroundMonthBoundary() {
  vi.setSystemTime('2026-12-31T23:59:59.999+09:00');
  await postPayment(user, merchant, { amountYen: 100 });
  vi.setSystemTime('2027-01-01T00:00:00+09:00');
  await postPayment(user, merchant, { amountYen: 200 });
}

/** Makes a payment of 1,200 yen, a transfer of 5,000 yen and a tax payment of 10,800 yen. */
async function submitEachType() {
  await postPayment(user, merchant);
  await sendTransfer(user);
  await postSubmission(user, '/tax-payments', {
    qrPayload: createSlipPayload(),
  });
}

describe('GET /history', () => {
  it("omits another user's transactions", async () => {
    await postPayment(await createUser(), merchant);

    const response = await user.api.get('/history');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('lists newest first', async () => {
    await payAroundMonthBoundary();

    expect(await listAmountsYen()).toEqual([200, 100]);
  });

  it.each(['payment', 'transfer', 'taxPayment'])(
    'filters by the type %s',
    async (type) => {
      await submitEachType();

      expect(await listHistory(user, { type })).toMatchObject([{ type }]);
    }
  );

  it('filters by status', async () => {
    await injectFault(user, 'unavailable');
    await postPayment(user, merchant, { amountYen: 100 });
    await postPayment(user, merchant, { amountYen: 200 });

    expect(await listAmountsYen({ status: 'failed' })).toEqual([100]);
  });

  it('filters by account', async () => {
    const accountId = user.accountIds[1];
    await postPayment(user, merchant, { amountYen: 100 });
    await postPayment(user, merchant, { amountYen: 200, accountId });

    expect(await listAmountsYen({ accountId })).toEqual([200]);
  });

  it.each([
    ['2026-11', []],
    ['2026-12', [100]],
    ['2027-01', [200]],
  ])(
    'filters by the month %s in Japan time',
    async (month, expectedAmountsYen) => {
      await payAroundMonthBoundary();

      expect(await listAmountsYen({ month })).toEqual(expectedAmountsYen);
    }
  );

  it('combines filters', async () => {
    await sendTransfer(user);
    await payAroundMonthBoundary();

    expect(await listAmountsYen({ type: 'payment', month: '2026-12' })).toEqual(
      [100]
    );
  });

  it("lists nothing for another user's account", async () => {
    const otherUser = await createUser();
    await postPayment(otherUser, merchant);

    expect(
      await listAmountsYen({ accountId: otherUser.accountIds[0] })
    ).toEqual([]);
  });

  it('pages a filtered list in time order across types and statuses', async () => {
    await postPayment(user, merchant, { amountYen: 100 });
    vi.advanceTimersByTime(1);
    await sendTransfer(user);
    vi.advanceTimersByTime(1);
    await injectFault(user, 'unavailable');
    await postPayment(user, merchant, { amountYen: 200 });
    vi.advanceTimersByTime(1);
    await postPayment(user, merchant, { amountYen: 300 });
    const query = { accountId: user.accountIds[0], limit: 2 };
    const { body: firstPage } = await user.api.get('/history').query(query);

    const { body: lastPage } = await user.api
      .get('/history')
      .query({ ...query, cursor: firstPage.nextCursor });

    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ amountYen: 300 }, { amountYen: 200 }] },
      { items: [{ amountYen: 5000 }, { amountYen: 100 }], nextCursor: null },
    ]);
  });

  it('keeps the transactions of a removed account', async () => {
    const accountId = user.accountIds[1];
    const { body: payment } = await postPayment(user, merchant, { accountId });

    await user.api.delete(`/accounts/${accountId}`).expect(200);

    expect(await listHistory(user)).toEqual([payment]);
  });

  it('pages through transactions with one creation time', async () => {
    await runConcurrently(4, () => postPayment(user, merchant));
    const { body: firstPage } = await user.api
      .get('/history')
      .query({ limit: 2 });

    const { body: lastPage } = await user.api
      .get('/history')
      .query({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual(
      await listHistory(user)
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('repeats no row when a transaction is added between pages', async () => {
    await payAroundMonthBoundary();
    const { body: firstPage } = await user.api
      .get('/history')
      .query({ limit: 1 });
    vi.setSystemTime('2027-01-02T00:00:00+09:00');

    await postPayment(user, merchant, { amountYen: 300 });

    expect(await listAmountsYen({ cursor: firstPage.nextCursor })).toEqual([
      100,
    ]);
  });

  it.each([
    { cursor: 'abc' },
    { limit: 0 },
    { limit: 101 },
    { month: '2026-13' },
    { type: 'refund' },
  ])('refuses the query %j', async (query) => {
    const response = await user.api.get('/history').query(query);

    expect(response.body.code).toBe('INVALID_REQUEST');
  });
});

describe('GET /history/monthly-totals', () => {
  async function listMonthlyTotals(query = {}) {
    const response = await user.api
      .get('/history/monthly-totals')
      .query(query)
      .expect(200);
    return response.body.items;
  }

  it('divides months in Japan time, newest first', async () => {
    await payAroundMonthBoundary();

    expect(await listMonthlyTotals()).toMatchObject([
      { month: '2027-01', spentYen: 200, receivedYen: 0 },
      { month: '2026-12', spentYen: 100, receivedYen: 0 },
    ]);
  });

  it.each([
    [{ monthCount: 1 }, ['2027-01']],
    [{ monthCount: 6, month: '2026-12' }, ['2026-12']],
    [{ monthCount: 6, month: '2027-05' }, ['2027-01', '2026-12']],
    [{ monthCount: 6, month: '2027-06' }, ['2027-01']],
  ])('limits the months to the window %j', async (query, expectedMonths) => {
    await payAroundMonthBoundary();

    const totals = await listMonthlyTotals(query);

    expect(totals.map(({ month }) => month)).toEqual(expectedMonths);
  });

  it('divides spending by type', async () => {
    await submitEachType();

    expect(await listMonthlyTotals()).toMatchObject([
      { spentYenByType: { payment: 1200, transfer: 5000, taxPayment: 10_800 } },
    ]);
  });

  it('subtracts a partial refund', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await postRefund(merchant, payment).send({ amountYen: 200 });

    expect(await listMonthlyTotals()).toMatchObject([{ spentYen: 1000 }]);
  });

  it.each([
    [{}, 17_000],
    [{ type: 'transfer' }, 5000],
  ])('sums the transactions that match %j', async (query, spentYen) => {
    await submitEachType();

    expect(await listMonthlyTotals(query)).toMatchObject([{ spentYen }]);
  });

  it.each([
    ['failed', 'unavailable'],
    ['pending', 'dropResponse'],
  ])('excludes a %s payment', async (_status, faultMode) => {
    await injectFault(user, faultMode);
    await postPayment(user, merchant);

    expect(await listMonthlyTotals()).toMatchObject([{ spentYen: 0 }]);
  });

  it('excludes a refunded payment and its refund', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await postRefund(merchant, payment);

    expect(await listMonthlyTotals()).toMatchObject([
      { spentYen: 0, receivedYen: 0 },
    ]);
  });

  it('excludes a returned transfer', async () => {
    const { body: transfer } = await sendTransfer(user);
    await postSandbox('/returns', { reference: transfer.id });
    await runSandboxJobs();

    expect(await listMonthlyTotals()).toMatchObject([{ spentYen: 0 }]);
  });
});

describe('GET /history/account-totals', () => {
  it("sums each account's spending in the current month", async () => {
    const [firstAccountId, secondAccountId] = user.accountIds;
    await payAroundMonthBoundary();
    await sendTransfer(user);
    await postPayment(user, merchant, { accountId: secondAccountId });

    const { body } = await user.api.get('/history/account-totals');

    expect(body.month).toBe('2027-01');
    expect(new Set(body.items)).toEqual(
      new Set([
        { accountId: firstAccountId, spentYen: 5200 },
        { accountId: secondAccountId, spentYen: 1200 },
      ])
    );
  });
});
