import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  captureCrashReports,
  emitPushEvent,
  enterPin,
  launchSignedIn,
  openAppLink,
  openSetting,
  PIN,
  pressBackOnSheet,
  pressButton,
  pressKeys,
  queryAlert,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  runAndFlush,
  services,
  setConnected,
  signIn,
  startPayment,
  submitPayment,
  submitTaxPayment,
  submitTransfer,
} from '../support';

const FINALIZE_ROUTE = 'POST /submissions/{idempotencyKey}/finalize';

beforeEach(() => launchSignedIn());

describe('before the request', () => {
  test('sends nothing if the submission cannot be stored', async () => {
    await startPayment();
    captureCrashReports();
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await enterPin();

    expect(queryAlert(/No money moved/)).toBeOnTheScreen();
    expect(api.listRequests('POST /payments')).toHaveLength(0);
  });

  test('sends one request if the PIN is entered twice before a render', async () => {
    await startPayment();

    await pressKeys(PIN + PIN);

    expect(api.listRequests('POST /payments')).toHaveLength(1);
  });
});

describe('while the request is in flight', () => {
  beforeEach(async () => {
    api.setFault('POST /payments', { mode: 'delay', delayMs: 10_000 });
    await submitPayment();
  });

  test('ignores Back', async () => {
    await pressBackOnSheet();

    expect(screen.getByLabelText('Processing')).toBeOnTheScreen();
  });

  test('shows the result even if a link has closed the form', async () => {
    await openAppLink('jikapay://accounts');

    await advanceTime(10_000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('shows the result even if storage fails after the request', async () => {
    captureCrashReports();
    jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    await advanceTime(10_000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('shows the result after a restart, without resending', async () => {
    await restartApp();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
    expect(api.listRequests('POST /payments')).toHaveLength(1);
  });

  test('shows the recovered result at one launch only', async () => {
    await restartApp();

    await restartApp();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('shows the next session nothing of a submission that outlived its own', async () => {
    await runAndFlush(() =>
      services.push.emitMessage({
        type: 'sessionEnded',
        code: 'SESSION_REPLACED',
      })
    );
    api.state.transactions = [];
    api.state.signInProgress.token = 'token-of-next-user';
    await signIn();

    await advanceTime(10_000);

    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
    expect(api.listRequests(FINALIZE_ROUTE)).toHaveLength(0);
  });
});

describe('when the response is lost', () => {
  test.each([
    ['POST /payments', submitPayment, 'Payment Complete'],
    ['POST /transfers', submitTransfer, 'Transfer Complete'],
    ['POST /tax-payments', submitTaxPayment, 'Tax Paid'],
  ] as const)(
    'finalizes %s after the timeout instead of resending it',
    async (route, submitRequest, expectedTitle) => {
      api.setFault(route, { mode: 'dropResponse' });
      await submitRequest();

      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(queryHeading(expectedTitle)).toBeOnTheScreen();
      expect(api.listRequests(route)).toHaveLength(1);
    }
  );

  test('does not finalize before the timeout', async () => {
    api.setFault('POST /payments', { mode: 'dropResponse' });
    await submitPayment();

    await advanceTime(REQUEST_TIMEOUT_MS - 1000);

    expect(api.listRequests(FINALIZE_ROUTE)).toHaveLength(0);
  });

  test('treats a 5xx as an unknown outcome', async () => {
    api.setFault(
      'POST /payments',
      createRefusal('INTERNAL_ERROR', { status: 500 })
    );
    api.setFault(FINALIZE_ROUTE, { mode: 'dropRequest' });

    await submitPayment();

    expect(queryHeading('Checking the result')).toBeOnTheScreen();
  });
});

describe('while the finalize call is unanswered', () => {
  beforeEach(async () => {
    api.setFault('POST /payments', { mode: 'dropResponse' });
    api.setFault(
      FINALIZE_ROUTE,
      createRefusal('RATE_LIMITED', { status: 429 })
    );
    await submitPayment();
    await advanceTime(REQUEST_TIMEOUT_MS);
  });

  test('repeats the call until it is answered', async () => {
    await advanceTime(20_000);
    api.clearFault(FINALIZE_ROUTE);

    await advanceTime(2000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('stays pending across a restart', async () => {
    await restartApp();

    expect(queryHeading('Checking the result')).toBeOnTheScreen();
  });

  test('finalizes on reconnecting after an offline restart', async () => {
    await setConnected(false);
    await restartApp();
    api.clearFault(FINALIZE_ROUTE);

    await setConnected(true);
    await advanceTime(2000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
    expect(api.listRequests('POST /payments')).toHaveLength(1);
  });

  test('shows a result that arrives by push', async () => {
    await emitPushEvent(
      'transactionCompleted',
      api.updateLatestTransaction({ status: 'completed' })
    );

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('lists the submission and its server row as one entry', async () => {
    await restartApp();

    await pressButton('View History');

    expect(screen.getAllByText('Komugi Bakery')).toHaveLength(1);
  });

  test('warns before a sign-out', async () => {
    await pressButton('View History');

    await openSetting('Sign out');

    expect(queryAlert(en.settings.signOutPendingWarning)).toBeOnTheScreen();
  });
});
