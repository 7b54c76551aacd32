import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  enterPin,
  getButton,
  launchSignedIn,
  listNotificationTitles,
  MINUTE_MS,
  openAppLink,
  openTab,
  pressButton,
  queryAlert,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  setConnected,
  startPayment,
  submitPayment,
} from '../support';

beforeEach(() => launchSignedIn());

describe('a request that never arrived', () => {
  beforeEach(async () => {
    await startPayment();
    api.isReachable = false;
    await enterPin();
  });

  test('is pending in History while offline', async () => {
    await pressButton('View History');

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Pending/);
  });

  test('is not submitted on reconnecting', async () => {
    await setConnected(true);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(api.state.transactions).toHaveLength(0);
  });

  test('is shown as not sent on reconnecting', async () => {
    await setConnected(true);

    expect(queryHeading('Not sent. No money moved')).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });

  test('is retried with the same amount and a new idempotency key', async () => {
    await setConnected(true);

    await pressButton('Try again');
    await pressButton('Pay');
    await enterPin();

    const [firstRequest, secondRequest] = api.listRequests('POST /payments');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(secondRequest?.idempotencyKey).not.toBe(
      firstRequest?.idempotencyKey
    );
  });

  test('notifies a user who has left the result screen', async () => {
    await pressButton('View History');

    await setConnected(true);

    expect(listNotificationTitles()).toEqual(['Not sent. No money moved']);
  });

  test('is shown at the next launch if its result was not seen', async () => {
    await pressButton('View History');
    await setConnected(true);

    await restartApp();

    expect(queryHeading('Not sent. No money moved')).toBeOnTheScreen();
  });

  test('leaves the list once its result was seen', async () => {
    await setConnected(true);

    await pressButton('Go to Home');

    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });
});

test('a submission that is finalized in flight stays not sent after its timeout', async () => {
  api.setFault('POST /payments', { mode: 'dropRequest' });
  await submitPayment();
  await openAppLink('jikapay://history');
  await pressButton(/Komugi Bakery/);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(queryHeading('Not sent. No money moved')).toBeOnTheScreen();
});

describe('a pending payment whose answer takes over 30 s', () => {
  beforeEach(async () => {
    api.state.submissionOutcome = { status: 'pending' };
    api.setFault('POST /payments', { mode: 'delay', delayMs: 35_000 });
    await submitPayment();
    await advanceTime(REQUEST_TIMEOUT_MS);
    api.clearFault('POST /payments');
  });

  test('completes on the result screen by polling', async () => {
    api.updateLatestTransaction({ status: 'completed' });

    await advanceTime(3000);

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('is listed once in History, as pending', async () => {
    await pressButton('View History');

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Pending/);
  });

  test('completes in History by polling', async () => {
    await pressButton('View History');
    api.updateLatestTransaction({ status: 'completed' });

    await advanceTime(5000);

    expect(getButton(/Komugi Bakery/)).toHaveTextContent(/Completed/);
  });

  describe('a second payment', () => {
    beforeEach(async () => {
      await pressButton('View History');
      await openTab('Home');
    });

    test('to the same merchant asks first', async () => {
      await startPayment();

      expect(queryHeading('An earlier payment is pending')).toBeOnTheScreen();
    });

    test('is sent once the user confirms it', async () => {
      await startPayment();

      await pressButton('Make another payment');
      await enterPin();

      expect(api.state.transactions).toHaveLength(2);
    });

    test('to another merchant does not ask', async () => {
      api.state.merchant = { merchantCode: 'cafe', storeName: 'Aoba Cafe' };

      await startPayment();

      expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
    });
  });
});

test('a late pending response does not replace a pushed completion', async () => {
  api.state.submissionOutcome = { status: 'pending' };
  api.setFault('POST /payments', { mode: 'delay', delayMs: 2000 });
  await submitPayment();
  await emitPushEvent(
    'transactionCompleted',
    api.updateLatestTransaction({ status: 'completed' })
  );

  await advanceTime(2000);

  expect(queryHeading('Payment Complete')).toBeOnTheScreen();
});

describe('a held payment', () => {
  beforeEach(async () => {
    api.state.submissionOutcome = {
      status: 'pending',
      isUnderReview: true,
      reviewExpiresAt: getTimestamp(5 * MINUTE_MS),
    };
    await submitPayment();
  });

  test('is under review, with its deadline', () => {
    expect(queryHeading('Under review')).toBeOnTheScreen();
    expect(screen.getByText(/Today 12:05/)).toBeOnTheScreen();
  });

  test('is cancelled after a confirmation', async () => {
    await pressButton('Cancel this transaction');

    await pressButton('Yes, cancel it');

    expect(queryHeading('Cancelled')).toBeOnTheScreen();
  });

  test('explains a cancellation that lost the race with the approval', async () => {
    api.setFault(
      'POST /transactions/{id}/cancel',
      createRefusal('TRANSACTION_NOT_UNDER_REVIEW')
    );
    await pressButton('Cancel this transaction');

    await pressButton('Yes, cancel it');

    expect(
      queryAlert(en.errors.TRANSACTION_NOT_UNDER_REVIEW)
    ).toBeOnTheScreen();
  });

  test('becomes pending on approval', async () => {
    await emitPushEvent(
      'holdApproved',
      api.updateLatestTransaction({ isUnderReview: false })
    );

    expect(queryHeading('Checking the result')).toBeOnTheScreen();
  });

  test.each(['REVIEW_DECLINED', 'REVIEW_EXPIRED'] as const)(
    'shows the failure %s',
    async (failureCode) => {
      await emitPushEvent(
        'transactionFailed',
        api.updateLatestTransaction({
          status: 'failed',
          isUnderReview: false,
          failureCode,
        })
      );

      expect(queryAlert(en.failures[failureCode])).toBeOnTheScreen();
    }
  );
});
