import { screen } from '@testing-library/react-native';
import {
  createIncomingTransfer,
  createPayment,
  createTaxPayment,
  createTransfer,
} from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  api,
  emitPushEvent,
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
      { month: '2026-05', spentYen: 98_765, receivedYen: 0 },
      { month: '2026-04', spentYen: 10_800, receivedYen: 0 },
    ];
    await openHistory();
  });

  test("heads a month with the server's total", () => {
    expect(queryHeading('May 2026')).toBeOnTheScreen();
    expect(screen.getByText('¥98,765')).toBeOnTheScreen();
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
