import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  createAccount,
  createPayment,
  createTransfer,
} from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  launchSignedIn,
  pressButton,
  queryButton,
  queryHeading,
  restartApp,
  setConnected,
  submitPayment,
  waitForCacheWrite,
} from '../support';

const RETRY_DURATION_MS = 10_000;

describe('when neither the accounts nor History load', () => {
  const payment = createPayment();

  beforeEach(async () => {
    const serverError = createRefusal('INTERNAL_ERROR', { status: 500 });
    api.state.transactions = [payment];
    api.setFault('GET /accounts', serverError);
    api.setFault('GET /history', serverError);
    await launchSignedIn();
    await advanceTime(RETRY_DURATION_MS);
  });

  test('Home shows one error', () => {
    expect(screen.getAllByText(en.common.loadFailed)).toHaveLength(1);
  });

  test('its retry also loads the recent transactions', async () => {
    api.clearFault('GET /accounts');
    api.clearFault('GET /history');

    await pressButton(en.common.retry);

    expect(screen.getByText(payment.storeName)).toBeOnTheScreen();
  });
});

describe("an account's card", () => {
  beforeEach(async () => {
    api.state.accountTotals.items = [
      { accountId: 'second', spentYen: 500 },
      { accountId: 'main', spentYen: 46_304 },
    ];
    await launchSignedIn();
  });

  test("shows the month's spending from that account", () => {
    expect(screen.getByText('Spent in May')).toBeOnTheScreen();
    expect(screen.getByText('¥46,304')).toBeOnTheScreen();
  });

  test('shows the new total after a payment', async () => {
    api.state.accountTotals.items = [{ accountId: 'main', spentYen: 47_504 }];

    await submitPayment();
    await pressButton('Done');

    expect(screen.getByText('¥47,504')).toBeOnTheScreen();
  });

  test('dates its stored total after an offline launch', async () => {
    await waitForCacheWrite();
    await setConnected(false);

    await restartApp();

    expect(screen.getByText('¥46,304')).toBeOnTheScreen();
    expect(screen.getByText('As of Today 12:00')).toBeOnTheScreen();
  });
});

describe('the attention row', () => {
  const { pending, suspended, underReview } = en.home.attention;
  const createHold = () =>
    createTransfer({ status: 'pending', isUnderReview: true });

  test('opens a held transfer', async () => {
    api.state.transactions = [createHold()];
    await launchSignedIn();

    await pressButton(new RegExp(underReview.title));

    expect(queryButton(en.results.cancelHold)).toBeOnTheScreen();
  });

  test('leads from a suspended account to Accounts', async () => {
    api.state.accounts = [createAccount({ status: 'suspended' })];
    await launchSignedIn();

    await pressButton(new RegExp(suspended.title));

    expect(queryHeading('Accounts')).toBeOnTheScreen();
  });

  test('shows only the most urgent item', async () => {
    api.state.transactions = [
      createHold(),
      createPayment({ status: 'pending' }),
    ];

    await launchSignedIn();

    expect(screen.getByText(pending.title)).toBeOnTheScreen();
    expect(screen.queryByText(underReview.title)).not.toBeOnTheScreen();
  });

  test('disappears when the result arrives', async () => {
    api.state.transactions = [createPayment({ status: 'pending' })];
    await launchSignedIn();
    api.updateLatestTransaction({ status: 'completed' });

    await advanceTime(RETRY_DURATION_MS);

    expect(screen.queryByText(pending.title)).not.toBeOnTheScreen();
  });
});
