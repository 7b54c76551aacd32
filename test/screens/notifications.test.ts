import { screen } from '@testing-library/react-native';
import {
  createIncomingTransfer,
  createTransfer,
} from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  getButton,
  launchSignedIn,
  listNotificationTitles,
  openAppLink,
  openTab,
  pressControl,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  restartApp,
  runAndFlush,
  services,
  setAppState,
  signOut,
  submitPayment,
} from '../support';

function pressNotification(): Promise<void> {
  return runAndFlush(() => services.notifications.pressLatestNotification());
}

beforeEach(() => launchSignedIn());

describe('notifications', () => {
  test('name the sender and the amount of a received transfer', async () => {
    await emitPushEvent(
      'transferReceived',
      createIncomingTransfer({ amountYen: 3000 })
    );

    expect(services.notifications.shownNotifications).toMatchObject([
      { title: 'Money received', body: 'タナカ ユイ ¥3,000' },
    ]);
  });

  test('open their transaction on a tap', async () => {
    const transfer = createTransfer({ status: 'returned' });
    api.state.transactions = [transfer];
    await emitPushEvent('transferReturned', transfer);

    await pressNotification();

    expect(
      screen.getByText(en.transactions.explanations.returned)
    ).toBeOnTheScreen();
  });

  test.each([
    ['kycApproved', 'Your identity is verified'],
    ['accountSuspended', 'Accounts'],
  ] as const)('of %s open "%s" on a tap', async (eventType, expectedTitle) => {
    await emitPushEvent(eventType);

    await pressNotification();

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  test('are not shown after the user turns them off', async () => {
    await openTab('Settings');
    await pressControl('switch', 'Notifications');

    await emitPushEvent('kycApproved');

    expect(listNotificationTitles()).toEqual([]);
  });
});

describe("the notification of the user's own payment", () => {
  function emitCompletion(): Promise<void> {
    return emitPushEvent(
      'transactionCompleted',
      api.updateLatestTransaction({ status: 'completed' })
    );
  }

  test('does not cover its result screen', async () => {
    await submitPayment();

    await emitCompletion();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('does not cover its result while the biometric prompt closes', async () => {
    await submitPayment();
    await setAppState('inactive');

    await emitCompletion();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('does not cover the result of a lost response', async () => {
    api.setFault('POST /payments', { mode: 'dropResponse' });
    await submitPayment();
    await advanceTime(REQUEST_TIMEOUT_MS);

    await emitCompletion();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('is not shown if it arrives before the response', async () => {
    api.setFault('POST /payments', { mode: 'delay', delayMs: 1000 });
    await submitPayment();

    await emitCompletion();

    expect(listNotificationTitles()).toEqual([]);
  });

  test('is shown while the app is in the background', async () => {
    await submitPayment();
    await setAppState('background');

    await emitCompletion();

    expect(listNotificationTitles()).toEqual(['Transaction completed']);
  });
});

describe('deep links', () => {
  test('open their screen on a cold start', async () => {
    api.state.accountLink.status = 'linked';
    services.browser.launchUrl = 'jikapay://account-links/link';

    await restartApp();

    expect(queryHeading('Your account is linked')).toBeOnTheScreen();
  });

  test('cannot assert the result of a link', async () => {
    await openAppLink('jikapay://account-links/link?status=linked');

    expect(queryHeading('Waiting for your bank')).toBeOnTheScreen();
  });

  test('to an unknown transaction show an error', async () => {
    await openAppLink('jikapay://transactions/unknown');

    expect(screen.getByText(en.errors.NOT_FOUND)).toBeOnTheScreen();
  });

  test('to an unknown transaction offer no retry', async () => {
    await openAppLink('jikapay://transactions/unknown');

    expect(screen.queryByRole('button', { name: en.common.retry })).toBeNull();
  });

  test('to an unknown resource are ignored', async () => {
    await openAppLink('jikapay://payments/1?amountYen=1200');

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('are ignored while signed out', async () => {
    await signOut();

    await openAppLink('jikapay://history');

    expect(getButton('Send me a code')).toBeOnTheScreen();
  });
});
