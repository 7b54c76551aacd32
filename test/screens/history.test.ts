import { screen } from '@testing-library/react-native';
import {
  createIncomingTransfer,
  createMonthlyTotal,
  createPayment,
  createTaxPayment,
  createTransfer,
} from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  fillField,
  getButton,
  launchSignedIn,
  openTab,
  pressButton,
  pullListToRefresh,
  queryHeading,
  selectOption,
  services,
} from '../support';

async function openHistory(): Promise<void> {
  await launchSignedIn();
  await openTab('History');
}

async function searchHistory(text: string): Promise<void> {
  await pressButton('Search');
  await fillField(en.history.searchLabel, text);
  await advanceTime(1000);
}

test('has an empty state', async () => {
  await openHistory();

  expect(queryHeading('No transactions yet')).toBeOnTheScreen();
});

test('loads on a retry after a failure', async () => {
  api.state.transactions = [createPayment()];
  api.setFault('GET /history', createRefusal('RATE_LIMITED'));
  await openHistory();
  api.clearFault('GET /history');

  await pressButton('Try again');

  expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
});

describe('with transactions', () => {
  beforeEach(async () => {
    api.state.transactions = [
      createPayment({ transactionNumber: '123456789012' }),
      createIncomingTransfer({ message: 'ありがとう' }),
      createTransfer({ status: 'returned', accountId: 'second' }),
      createTaxPayment({ createdAt: '2026-04-20T00:00:00Z' }),
    ];
    api.state.monthlyTotals = [
      createMonthlyTotal({
        month: '2026-05',
        spentYen: 98_765,
        spentYenByType: { payment: 93_765, transfer: 5000, taxPayment: 0 },
      }),
      createMonthlyTotal({ month: '2026-04', spentYen: 21_600 }),
    ];
    await openHistory();
  });

  test("heads a month with the server's total", () => {
    expect(queryHeading('April 2026')).toBeOnTheScreen();
    expect(screen.getByText('¥21,600')).toBeOnTheScreen();
  });

  test('requests the totals of six months, once for the chart and the headings', () => {
    expect(api.listRequests('GET /history/monthly-totals')).toMatchObject([
      { query: { monthCount: '6' } },
    ]);
  });

  test("labels a bar of the chart with its month's amounts", () => {
    expect(
      screen.getByRole('radio', {
        name: 'May 2026, Spent ¥98,765, Stores ¥93,765, Transfers ¥5,000',
      })
    ).toBeChecked();
  });

  test('shows the month of a bar that is pressed', async () => {
    await selectOption(/^April 2026/);

    expect(screen.getByText('Spent in April 2026')).toBeOnTheScreen();
    expect(screen.getByText('Light vehicle tax')).toBeOnTheScreen();
    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });

  test('removes a filter by its chip', async () => {
    await selectOption(/^April 2026/);

    await pressButton('Remove the filter April 2026');

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test('charts the earlier window of a month that is chosen in the sheet', async () => {
    await pressButton('Filter');
    await pressButton('Show earlier');

    await selectOption('October 2025');

    expect(
      api.listRequests('GET /history/monthly-totals').at(-1)?.query
    ).toEqual({ month: '2025-11', monthCount: '6' });
  });

  test('shows only the rows that a search finds', async () => {
    await searchHistory('ありがとう');

    expect(screen.getByText('タナカ ユイ')).toBeOnTheScreen();
    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });

  test('combines a search with a filter', async () => {
    await selectOption('Transfers');

    await searchHistory('ありがとう');

    expect(api.listRequests('GET /history').at(-1)?.query).toMatchObject({
      type: 'transfer',
      query: 'ありがとう',
    });
  });

  test.each([
    ['adds', 'Komugi Deli', 1],
    ['leaves out', 'Aoba Cafe', 0],
  ])(
    'a search for "Komugi" %s a new payment to %s',
    async (_effect, storeName, expectedRowCount) => {
      await searchHistory('Komugi');
      const payment = createPayment({ storeName });
      api.state.transactions.unshift(payment);

      await emitPushEvent('transactionCompleted', payment);

      expect(screen.queryAllByText(storeName)).toHaveLength(expectedRowCount);
    }
  );

  test('shows every row again when the search is closed', async () => {
    await searchHistory('ありがとう');

    await pressButton('Close search');

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test('filters by type', async () => {
    await selectOption('Tax');

    expect(screen.getByText('Light vehicle tax')).toBeOnTheScreen();
    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });

  test.each([
    ['Returned', { status: 'returned' }],
    ['Travel', { accountId: 'second' }],
    ['April 2026', { month: '2026-04' }],
  ])('requests the filter "%s"', async (optionName, expectedQuery) => {
    await pressButton('Filter');

    await selectOption(optionName);

    expect(api.listRequests('GET /history').at(-1)?.query).toMatchObject(
      expectedQuery
    );
  });

  test('offers to clear a filter without matches', async () => {
    await pressButton('Filter');
    await selectOption('Failed');
    await pressButton('Show results');

    await pressButton('Clear filters');

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
  });

  test('shows a pushed refund', async () => {
    await emitPushEvent(
      'paymentRefunded',
      api.updateLatestTransaction({ status: 'refunded' })
    );

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Refunded/);
  });

  test('refreshes on a pull', async () => {
    api.state.transactions.unshift(createPayment({ storeName: 'Aoba Cafe' }));

    await pullListToRefresh();

    expect(screen.getByText('Aoba Cafe')).toBeOnTheScreen();
  });

  test("shows a received transfer's message in its details", async () => {
    await pressButton(/タナカ ユイ/);

    expect(screen.getByText('ありがとう')).toBeOnTheScreen();
  });

  test('copies the transaction number', async () => {
    const copyText = jest.spyOn(services.clipboard, 'copyText');
    await pressButton(/Komugi Bakery/);

    await pressButton(/^Copy transaction number/);

    expect(copyText).toHaveBeenCalledWith('123456789012');
  });
});
