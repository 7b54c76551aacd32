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
  launchSignedIn,
  listNotificationTitles,
  openTab,
  pressControl,
  queryHeading,
  REQUEST_TIMEOUT_MS,
  runAndFlush,
  services,
  setAppState,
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
