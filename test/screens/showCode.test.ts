import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  chargeFirstCode,
  emitPushEvent,
  enterPin,
  getButton,
  getDisplayedCodeIndex,
  launchSignedIn,
  listNotificationTitles,
  MINUTE_MS,
  openShowCode,
  pressButton,
  queryHeading,
  selectSecondAccount,
  services,
  setAppState,
  setConnected,
  shiftSystemTime,
  suspendApp,
} from '../support';

const REPLACE_ROUTE = 'POST /present-codes/{id}/replace';
const CODE_LIFETIME_MS = 5 * MINUTE_MS;

beforeEach(() => launchSignedIn());

test.each([-60, 60])(
  'counts down from 5:00 if the clocks differ by %i minutes',
  async (offsetMinutes) => {
    api.state.clockOffsetMs = offsetMinutes * MINUTE_MS;

    await openShowCode();

    expect(screen.getByRole('timer')).toHaveTextContent(/5:00/);
  }
);

test('leaves the brightness alone during the credential check', async () => {
  await pressButton('Show Code');

  expect(services.brightness.isMaximized).toBe(false);
});

describe('expiry', () => {
  beforeEach(openShowCode);

  test('counts the time spent in the background', async () => {
    await suspendApp(2 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent(/3:00/);
  });

  test('replaces the code when the countdown ends, without a prompt', async () => {
    await suspendApp(CODE_LIFETIME_MS - 2000);

    await advanceTime(3000);

    expect(getDisplayedCodeIndex()).toBe(1);
    expect(api.listRequests(REPLACE_ROUTE)).toHaveLength(1);
  });

  test("replaces the code when the phone's clock is set back", async () => {
    await suspendApp(-10 * MINUTE_MS);

    expect(getDisplayedCodeIndex()).toBe(1);
    expect(screen.getByRole('timer')).toHaveTextContent(/5:00/);
  });

  test('requests no code in the background', async () => {
    await setAppState('background');

    shiftSystemTime(CODE_LIFETIME_MS);
    await advanceTime(1000);

    expect(api.listRequests(REPLACE_ROUTE)).toHaveLength(0);
  });

  test('hides an expired code while its replacement is in flight', async () => {
    api.setFault(REPLACE_ROUTE, { mode: 'dropRequest' });

    await suspendApp(CODE_LIFETIME_MS);

    expect(getDisplayedCodeIndex()).toBe(-1);
  });

  test('hides an expired code while offline', async () => {
    await setConnected(false);

    await suspendApp(CODE_LIFETIME_MS);

    expect(getDisplayedCodeIndex()).toBe(-1);
    expect(screen.getByText(en.showCode.offline)).toBeOnTheScreen();
  });

  test('repeats a failed replacement on reconnecting', async () => {
    api.isReachable = false;
    shiftSystemTime(CODE_LIFETIME_MS);
    await advanceTime(1000);

    await setConnected(true);

    expect(getDisplayedCodeIndex()).toBe(1);
  });

  test('takes the credential again after 15 minutes', async () => {
    api.setFault(REPLACE_ROUTE, createRefusal('CREDENTIAL_REQUIRED'));
    await suspendApp(15 * MINUTE_MS);

    await enterPin();

    expect(getDisplayedCodeIndex()).toBe(1);
    expect(api.listRequests('POST /present-codes')).toHaveLength(2);
  });
});

describe('a displayed code', () => {
  beforeEach(openShowCode);

  test('is replaced on a change of account', async () => {
    await selectSecondAccount();

    expect(api.state.presentCodes[getDisplayedCodeIndex()]?.accountId).toBe(
      'second'
    );
  });

  test('is replaced on a change of account after a refused replacement', async () => {
    api.setFault(REPLACE_ROUTE, createRefusal('ACCOUNT_NOT_ACTIVE'));
    await suspendApp(CODE_LIFETIME_MS);
    api.clearFault(REPLACE_ROUTE);

    await selectSecondAccount();

    expect(api.state.presentCodes[getDisplayedCodeIndex()]?.accountId).toBe(
      'second'
    );
  });

  test('is cancelled by its id on leaving', async () => {
    await pressButton('Close');

    expect(api.listRequests('DELETE /present-codes/{id}')).toMatchObject([
      { path: { id: api.state.presentCodes[0]?.id } },
    ]);
  });

  test('maximizes the brightness', () => {
    expect(services.brightness.isMaximized).toBe(true);
  });

  test('restores the brightness on leaving', async () => {
    await pressButton('Close');

    expect(services.brightness.isMaximized).toBe(false);
  });

  test('restores the brightness in the background', async () => {
    await setAppState('background');

    expect(services.brightness.isMaximized).toBe(false);
  });
});

describe('a charge', () => {
  beforeEach(openShowCode);

  test.each([
    ['Payment Complete', { status: 'completed' }],
    ['Checking the result', { status: 'pending' }],
    ['Under review', { status: 'pending', isUnderReview: true }],
    [
      en.results.failedTitle,
      { status: 'failed', failureCode: 'INSUFFICIENT_FUNDS' },
    ],
  ] as const)('opens "%s"', async (expectedTitle, outcome) => {
    await emitPushEvent('presentCodeCharged', chargeFirstCode(outcome));

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('is not notified over its own result', async () => {
    await emitPushEvent('transactionCompleted', chargeFirstCode());

    expect(listNotificationTitles()).toEqual([]);
  });

  test('of the previous code opens its result after the replacement', async () => {
    await suspendApp(CODE_LIFETIME_MS);

    await emitPushEvent('transactionCompleted', chargeFirstCode());

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('that refuses the replacement opens its result without a push message', async () => {
    chargeFirstCode();
    api.setFault(REPLACE_ROUTE, createRefusal('PRESENT_CODE_USED'));

    await selectSecondAccount();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('that arrives after the screen has closed is notified and listed', async () => {
    await pressButton('Close');

    await emitPushEvent('transactionCompleted', chargeFirstCode());

    expect(listNotificationTitles()).toEqual(['Transaction completed']);
    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Completed/);
  });

  test('from an earlier visit does not replace the new code', async () => {
    await pressButton('Close');
    await openShowCode();

    await emitPushEvent('transactionCompleted', chargeFirstCode());

    expect(getDisplayedCodeIndex()).toBe(1);
  });

  test('from an earlier visit is notified over the new code', async () => {
    await pressButton('Close');
    await openShowCode();

    await emitPushEvent('transactionCompleted', chargeFirstCode());

    expect(listNotificationTitles()).toEqual(['Transaction completed']);
  });
});
