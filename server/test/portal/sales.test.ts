import { beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { createUser, postPayment } from '../support/clients.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { postPartialRefund } from '../support/refunds.js';
import { advanceClock } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { createPortalMerchant, getPageText } from './support/clients.js';

useTestServer();

let merchant;
let user;
let marchPayment;
let failedPayment;

function advanceClockTo(japanTime: string) {
  advanceClock(
    Date.parse(`${japanTime}+09:00`) - server.sandbox.clock.now().getTime()
  );
}

async function payMerchant(amountYen: number) {
  const response = await postPayment(user, merchant, { amountYen });
  return response.body;
}

// The two days are one day in UTC.
beforeAll(async () => {
  advanceClockTo('2090-03-31T23:30');
  merchant = await createPortalMerchant();
  user = await createUser();
  marchPayment = await payMerchant(650);
  await injectFault(user, 'dropResponse');
  await payMerchant(3000);

  advanceClockTo('2090-04-01T00:30');
  await runJobsAfterGatewayTimeout();
  await payMerchant(1200);
  await postPartialRefund(merchant, marchPayment, 200);
  await injectFault(user, 'unavailable');
  failedPayment = await payMerchant(9999);
});

describe("today's total", () => {
  it('is the payments that completed today, less the refunds of today', async () => {
    expect(await getPageText(merchant.owner, '/')).toContain(
      '本日の売上 ¥4,000 件数 2 返金 ¥200'
    );
  });
});

describe('the totals of a period', () => {
  it.each([
    ['/days/2090-03-31', '3月31日（金）の売上 ¥650'],
    ['/days/2090-04-01', '4月1日（土）の売上 ¥4,000'],
    ['/months/2090-03', '2090年3月の売上 ¥650'],
    ['/months', '2090年4月の売上 ¥4,000'],
    ['/months/2090-02', '2090年2月の売上 ¥0'],
  ])('follow Japan time on %s', async (path, expectedText) => {
    expect(await getPageText(merchant.owner, path)).toContain(expectedText);
  });

  it('list each day of the month', async () => {
    expect(await getPageText(merchant.owner, '/months/2090-04')).toContain(
      '4月1日（土） 2件 · 返金 ¥200 ¥4,000'
    );
  });

  it.each([
    '/days/2090-02-30',
    '/days/2090-04',
    '/months/2090-13',
    '/months/any/sales.csv',
  ])('do not exist for %s', async (path) => {
    const response = await merchant.owner.get(path);

    expect(response.status).toBe(404);
  });
});

describe('the CSV of a period', () => {
  async function listRows(path: string) {
    const response = await merchant.owner.get(path).expect(200);
    const [, ...lines] = response.text.trim().split(/\r?\n/);
    return lines.map((line) => line.split(','));
  }

  it('has one row for each movement of money, newest first', async () => {
    const rows = await listRows('/months/2090-04/sales.csv');

    expect(rows.map(([, type, amount]) => [type, amount])).toEqual([
      ['返金', '-200'],
      ['お支払い', '1200'],
      ['お支払い', '3000'],
    ]);
  });

  it("gives a refund its own date and its payment's number", async () => {
    const [[time, , , number]] = await listRows('/days/2090-04-01/sales.csv');

    expect(time).toMatch(/^2090\/04\/01 00:3/);
    expect(number.replace(/\D/g, '')).toBe(marchPayment.transactionNumber);
  });
});

describe('the search', () => {
  function searchFor(query: string) {
    return getPageText(
      merchant.owner,
      `/search?${new URLSearchParams({ query })}`
    );
  }

  it('finds a number that is typed with spaces', async () => {
    const query = marchPayment.transactionNumber.replace(/\d{4}/g, '$& ');

    expect(await searchFor(query)).toContain('支払い完了 ¥650');
  });

  it('finds the last four digits', async () => {
    const query = marchPayment.transactionNumber.slice(-4);

    expect(await searchFor(query)).toContain('支払い完了 ¥650');
  });

  it('shows that a payment failed', async () => {
    expect(await searchFor(failedPayment.transactionNumber)).toContain(
      '不成立 ¥9,999'
    );
  });

  it('names the accepted lengths for another number', async () => {
    const response = await merchant.owner.get('/search?query=12345');

    expect(response.text).toContain('12桁、または下4桁の数字');
  });

  it('finds the whole number of an old payment', async () => {
    advanceClock(20 * DAY_MS);

    expect(await searchFor(marchPayment.transactionNumber)).toContain('¥650');
  });
});
