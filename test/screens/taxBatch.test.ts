import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { getById } from '../../dev/api/state';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  enterPin,
  launchSignedIn,
  listNotificationTitles,
  MINUTE_MS,
  PIN,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  services,
  suspendApp,
} from '../support';
import { createPropertySlip, querySlip } from '../support/taxSlips';

const RESPONSE_DELAY_MS = 1000;

/** The slips are due within a week, so all three start selected. */
async function confirmThreeSlips(options = {}): Promise<void> {
  api.state.savedTaxSlips = [1, 2, 3].map((period) =>
    createPropertySlip(period, '2026-05-20')
  );
  await launchSignedIn(options);
  await pressButton('Pay Tax');
  await pressButton('Review payment');
  await pressButton('Pay 3 slips');
}

/** Ends with the first payment completed on the server and its response on the way. */
async function startFirstPayment(): Promise<void> {
  await confirmThreeSlips();
  api.setFault('POST /tax-payments', {
    mode: 'delay',
    delayMs: RESPONSE_DELAY_MS,
  });
  await enterPin();
  api.clearFault('POST /tax-payments');
}

function listPaymentRequests() {
  return api.listRequests('POST /tax-payments');
}

test('pays each slip in turn under its own key, after one PIN', async () => {
  await confirmThreeSlips();

  await enterPin();

  const requests = listPaymentRequests();
  expect(requests.map(({ body }) => body)).toEqual(
    api.state.savedTaxSlips.map(({ qrPayload }) => ({
      qrPayload,
      accountId: 'main',
      pin: PIN,
    }))
  );
  expect(
    new Set(requests.map(({ idempotencyKey }) => idempotencyKey)).size
  ).toBe(3);
});

test('pays every slip after one biometric check', async () => {
  const readSecret = jest.spyOn(services.biometrics, 'readSecret');

  await confirmThreeSlips({ hasBiometrics: true });

  expect(queryHeading('3 slips paid')).toBeOnTheScreen();
  // The first check unlocked the app.
  expect(readSecret).toHaveBeenCalledTimes(2);
});

test("cannot start during the bank's maintenance", async () => {
  getById(api.state.accounts, 'main').maintenance = {
    startsAt: getTimestamp(-MINUTE_MS),
    endsAt: getTimestamp(30 * MINUTE_MS),
  };

  await confirmThreeSlips();

  expect(queryAlert(/ends Today 12:30/)).toBeOnTheScreen();
  expect(queryButton('Pay 3 slips')).toBeDisabled();
});

test('does not call the connection slow while each payment is quick', async () => {
  await confirmThreeSlips();
  api.setFault('POST /tax-payments', { mode: 'delay', delayMs: 2000 });
  await enterPin();

  await advanceTime(5000);

  expect(screen.getByText(/Paying 3 of 3/)).toBeOnTheScreen();
  expect(queryAlert(en.common.slowConnection)).not.toBeOnTheScreen();
});

test('opens the details of each payment', async () => {
  await confirmThreeSlips();
  await enterPin();

  await pressButton(/period 2/);

  expect(screen.getByText('FY2026 (period 2)')).toBeOnTheScreen();
});

test('shows no notification over the result', async () => {
  await confirmThreeSlips();
  await enterPin();

  await emitPushEvent('transactionCompleted', api.state.transactions[1]);

  expect(listNotificationTitles()).toEqual([]);
});

test('spends one attempt on a wrong PIN', async () => {
  await confirmThreeSlips();
  api.setFault(
    'POST /tax-payments',
    createRefusal('PIN_INCORRECT', { remainingAttemptCount: 4 })
  );

  await enterPin();

  expect(queryAlert('Wrong PIN. Tries left: 4')).toBeOnTheScreen();
  expect(listPaymentRequests()).toHaveLength(1);
});

test('stores no PIN', async () => {
  const writes = [services.storage, services.keychain].map((store) =>
    jest.spyOn(store, 'setItem')
  );
  await startFirstPayment();

  await advanceTime(5 * RESPONSE_DELAY_MS);

  expect(JSON.stringify(writes.map(({ mock }) => mock.calls))).not.toContain(
    PIN
  );
});

test('names the first slip if its request is refused', async () => {
  await confirmThreeSlips();
  api.setFault('POST /tax-payments', createRefusal('TAX_SLIP_ALREADY_PAID'));

  await enterPin();

  expect(queryHeading('0 of 3 slips paid')).toBeOnTheScreen();
  expect(queryAlert(/period 1.*Already paid/s)).toBeOnTheScreen();
});

test('stops at a later slip whose request is refused', async () => {
  await startFirstPayment();
  api.setFault('POST /tax-payments', createRefusal('TAX_SLIP_ALREADY_PAID'));

  await advanceTime(RESPONSE_DELAY_MS);

  expect(queryAlert(/period 2.*Already paid/s)).toBeOnTheScreen();
  expect(listPaymentRequests()).toHaveLength(2);
});

test('stops at a payment that stays pending', async () => {
  await startFirstPayment();
  api.state.submissionOutcome = { status: 'pending' };

  await advanceTime(RESPONSE_DELAY_MS);

  expect(queryButton(/period 2/)).toHaveTextContent(/Pending/);
  expect(listPaymentRequests()).toHaveLength(2);
});

describe('with insufficient funds for the second of three slips', () => {
  beforeEach(async () => {
    await startFirstPayment();
    api.state.submissionOutcome = {
      status: 'failed',
      failureCode: 'INSUFFICIENT_FUNDS',
    };
    await advanceTime(RESPONSE_DELAY_MS);
  });

  test('does not send the third', () => {
    expect(listPaymentRequests()).toHaveLength(2);
  });

  test('shows the status of each slip', () => {
    expect(queryHeading('1 of 3 slips paid')).toBeOnTheScreen();
    expect(queryButton(/period 1/)).toHaveTextContent(/Completed/);
    expect(queryButton(/period 2/)).toHaveTextContent(/Failed/);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('gives the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      en.failures.INSUFFICIENT_FUNDS,
      { exact: false }
    );
  });

  test('leads back to the two unpaid slips', async () => {
    await pressButton('See unpaid slips');

    expect(querySlip(/period 1/)).not.toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('with the second of three payments lost', () => {
  beforeEach(startFirstPayment);

  test('counts it as paid if only the response was lost, and does not send the third', async () => {
    api.setFault('POST /tax-payments', { mode: 'dropResponse' });

    await advanceTime(2 * RESPONSE_DELAY_MS + REQUEST_TIMEOUT_MS);

    expect(queryHeading('2 of 3 slips paid')).toBeOnTheScreen();
    expect(listPaymentRequests()).toHaveLength(2);
  });

  test('shows it as not sent if the request was lost', async () => {
    api.setFault('POST /tax-payments', { mode: 'dropRequest' });

    await advanceTime(2 * RESPONSE_DELAY_MS + REQUEST_TIMEOUT_MS);

    expect(queryHeading('1 of 3 slips paid')).toBeOnTheScreen();
    expect(screen.getAllByText('Not sent')).toHaveLength(2);
  });

  test('shows it as pending until the server answers', async () => {
    api.setFault('POST /tax-payments', { mode: 'dropResponse' });
    api.setFault('POST /submissions/{idempotencyKey}/finalize', {
      mode: 'dropRequest',
    });

    await advanceTime(2 * RESPONSE_DELAY_MS + REQUEST_TIMEOUT_MS);

    expect(screen.getByText('1 of 3 slips paid')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

test.each([
  ['restarted', restartApp],
  ['left and resumed', () => suspendApp(RESPONSE_DELAY_MS)],
])('never sends the rest after the app is %s', async (_title, interruptApp) => {
  await startFirstPayment();

  await interruptApp();
  await advanceTime(5 * RESPONSE_DELAY_MS);

  expect(listPaymentRequests()).toHaveLength(1);
});
