import { describe, expect, it, vi } from 'vitest';
import { createUser, postPayment } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { injectFault } from '../support/interruptions.js';
import { useTestServer } from '../support/testServer.js';
import { listHistory, sendTransfer } from '../support/transactions.js';
import {
  merchant,
  payAroundMonthBoundary,
  submitEachType,
  useHistoryFixture,
  user,
} from './support.js';

useTestServer();
useHistoryFixture();

async function listAmountsYen(query = {}) {
  const transactions = await listHistory(user, query);
  return transactions.map(({ amountYen }) => amountYen);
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
