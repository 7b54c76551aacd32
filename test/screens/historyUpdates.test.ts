import { screen } from '@testing-library/react-native';
import { createPayment, createTransfer } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  advanceTime,
  api,
  emitPushEvent,
  getButton,
  launchSignedIn,
  MINUTE_MS,
  openTab,
  pressButton,
  queryButton,
  scrollListToRow,
  selectOption,
  submitPayment,
} from '../support';

async function openHistory(): Promise<void> {
  await launchSignedIn();
  await openTab('History');
}

async function applyFilter(optionName: string | RegExp): Promise<void> {
  await pressButton('Filter');
  await selectOption(optionName);
  await pressButton('Show results');
}

async function pushNewPayment(): Promise<void> {
  const payment = createPayment({ storeName: 'Aoba Cafe' });
  api.state.transactions.unshift(payment);
  await emitPushEvent('transactionCompleted', payment);
}

test('a filtered list that was scrolled past row 200 shows a new payment', async () => {
  api.state.transactions = Array.from({ length: 300 }, () => createPayment());
  await openHistory();
  await selectOption('Stores');
  for (let rowIndex = 15; rowIndex < 250; rowIndex += 50) {
    await scrollListToRow(rowIndex);
  }

  await pushNewPayment();

  // The list ignores scrolling while it corrects its offset.
  await advanceTime(1000);
  await scrollListToRow(0);
  expect(screen.getByText('Aoba Cafe')).toBeOnTheScreen();
});

test('a payment leaves the list of pending ones when it completes', async () => {
  api.state.transactions = [createPayment({ status: 'pending' })];
  await openHistory();
  await applyFilter('Pending');

  await emitPushEvent(
    'transactionCompleted',
    api.updateLatestTransaction({ status: 'completed' })
  );

  expect(queryButton(/Komugi Bakery/)).not.toBeOnTheScreen();
});

test('a payment does not download History again', async () => {
  await launchSignedIn();
  await advanceTime(MINUTE_MS);

  await submitPayment();
  await pressButton('Done');

  expect(getButton(/Komugi Bakery/)).toBeOnTheScreen();
  expect(api.listRequests('GET /history')).toHaveLength(1);
});

test('a result that the poll finds refreshes the totals', async () => {
  api.state.transactions = [createPayment({ status: 'pending' })];
  await launchSignedIn();
  api.updateLatestTransaction({ status: 'completed' });
  api.state.accountTotals.items = [{ accountId: 'main', spentYen: 7700 }];

  await advanceTime(5000);

  expect(screen.getByText('¥7,700')).toBeOnTheScreen();
});

test('a total whose refresh failed says when it was current', async () => {
  api.state.transactions = [createPayment()];
  await openHistory();
  api.setFault('GET /history/monthly-totals', createRefusal('RATE_LIMITED'));

  await pushNewPayment();

  // The chart and the month's heading.
  expect(screen.getAllByText(/^As of Today/)).toHaveLength(2);
});

test('the filter of a removed account ends', async () => {
  api.state.transactions = [createPayment()];
  await openHistory();
  await applyFilter(/Travel/);

  api.state.accounts = api.state.accounts.filter(({ id }) => id !== 'second');
  await emitPushEvent('accountLinkFailed');

  expect(getButton(/Komugi Bakery/)).toBeOnTheScreen();
});

test("the details of a transfer held over midnight show its row's date and the day that it was sent", async () => {
  api.state.transactions = [
    createTransfer({
      createdAt: '2026-05-10T23:50:00+09:00',
      completedAt: '2026-05-11T09:00:00+09:00',
    }),
  ];
  await openHistory();

  await pressButton(/May 10, 23:50/);

  expect(screen.getByText('2026/05/10 23:50:00')).toBeOnTheScreen();
  expect(screen.getByText('2026/05/11 09:00:00')).toBeOnTheScreen();
});

describe('a pushed partial refund', () => {
  beforeEach(async () => {
    const payment = createPayment();
    const refunds = [
      { id: 'first', amountYen: 200, completedAt: '2026-05-15T12:10:00+09:00' },
      {
        id: 'second',
        amountYen: 200,
        completedAt: '2026-05-16T09:00:00+09:00',
      },
    ];
    const refundedPayment = { ...payment, refundedYen: 400, refunds };
    api.state.transactions = [payment];
    await launchSignedIn();
    api.state.transactions = [refundedPayment];
    await emitPushEvent('paymentRefunded', refundedPayment);
  });

  test('is a badge in the row', () => {
    expect(screen.getByText('¥400 refund')).toBeOnTheScreen();
  });

  test('has its own date in the details', async () => {
    await pressButton(/Komugi Bakery/);

    expect(screen.getAllByText('¥200 refund')).toHaveLength(2);
    expect(screen.getByText('2026/05/16 09:00:00')).toBeOnTheScreen();
  });
});

test('a cancelled hold reads as cancelled', async () => {
  api.state.transactions = [
    createTransfer({ status: 'failed', failureCode: 'CANCELLED' }),
  ];

  await openHistory();

  expect(getButton(/サトウ ハナコ/)).toHaveTextContent(/Cancelled/);
});

describe('a refund that an administrator has taken back', () => {
  beforeEach(async () => {
    const payment = createPayment({ amountYen: 650 });
    api.state.transactions = [
      { ...payment, status: 'refunded', refundedYen: 650 },
    ];
    await launchSignedIn();
    api.state.transactions = [payment];
  });

  test('leaves the details', async () => {
    await pressButton(/Komugi Bakery/);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('leaves the row when a push message has the payment', async () => {
    await emitPushEvent('claimAnswered', api.state.transactions[0]);

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Completed/);
  });
});

test('a corrected result that the poll finds refreshes the totals', async () => {
  api.state.transactions = [
    createPayment({ status: 'failed' }),
    createTransfer({ status: 'pending' }),
  ];
  await launchSignedIn();
  api.updateLatestTransaction({ status: 'completed' });
  api.state.accountTotals.items = [{ accountId: 'main', spentYen: 7700 }];

  await advanceTime(5000);

  expect(screen.getByText('¥7,700')).toBeOnTheScreen();
});

test('a slow response does not replace a pushed correction', async () => {
  api.state.transactions = [createPayment()];
  await launchSignedIn();
  api.setFault('GET /transactions/{id}', { mode: 'delay', delayMs: 2000 });
  await pressButton(/Komugi Bakery/);

  await emitPushEvent(
    'transactionFailed',
    api.updateLatestTransaction({ status: 'failed' })
  );
  await advanceTime(2000);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});
