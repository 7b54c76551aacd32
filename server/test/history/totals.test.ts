import { describe, expect, it } from 'vitest';
import { postPayment } from '../support/clients.js';
import { injectFault } from '../support/interruptions.js';
import { postSandbox, runSandboxJobs } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import { postRefund, sendTransfer } from '../support/transactions.js';
import {
  merchant,
  payAroundMonthBoundary,
  submitEachType,
  useHistoryFixture,
  user,
} from './support.js';

useTestServer();
useHistoryFixture();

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
