import { screen } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import { sleep } from '../../src/utils/sleep';
import {
  advanceTime,
  api,
  enterPin,
  launchApp,
  launchSignedIn,
  listNotificationTitles,
  openAppLink,
  pressButton,
  queryHeading,
  runAndFlush,
  services,
  signIn,
} from '../support';
import { createPropertySlip } from '../support/taxSlips';

function showRemindersAt(time: string): void {
  jest.setSystemTime(new Date(time));
  services.notifications.showDueNotifications();
}

describe('reminders', () => {
  beforeEach(() => {
    api.state.savedTaxSlips = [createPropertySlip(2, '2026-07-31')];
  });

  test.each([
    ['2026-07-24T08:59:00+09:00', []],
    ['2026-07-24T09:00:00+09:00', ['Tax due in a week']],
    ['2026-07-31T09:00:00+09:00', ['Tax due in a week', 'Tax due today']],
  ])('by %s are %j', async (time, expectedTitles) => {
    await launchSignedIn();

    showRemindersAt(time);

    expect(listNotificationTitles()).toEqual(expectedTitles);
  });

  test('name the slip and no amount', async () => {
    await launchSignedIn();

    showRemindersAt('2026-07-25');

    expect(services.notifications.shownNotifications[0]?.body).toBe(
      'Tap to pay: Property tax (period\u00A02)'
    );
  });

  test('open their slip', async () => {
    await launchSignedIn();
    showRemindersAt('2026-07-25');

    await runAndFlush(() => services.notifications.pressLatestNotification());

    expect(screen.getByText('FY2026 (period 2)')).toBeOnTheScreen();
  });

  test('stop when the slip is paid, even if the list cannot be refetched', async () => {
    await launchSignedIn();
    api.setFault('GET /tax-slips', { mode: 'dropRequest' });
    await pressButton(/period 2/);
    await pressButton('Pay tax');
    await enterPin();

    showRemindersAt('2026-08-01');

    expect(listNotificationTitles()).toEqual([]);
  });

  test('return after a sign-in on a new phone', async () => {
    await launchApp();
    await signIn();

    showRemindersAt('2026-08-01');

    expect(listNotificationTitles()).toHaveLength(2);
  });

  test('are scheduled once the first permission prompt is accepted', async () => {
    const { notifications } = services;
    notifications.status = 'denied';
    jest
      .spyOn(notifications, 'requestPermission')
      .mockImplementation(() => sleep(1000).then(() => notifications.status));
    await launchSignedIn();
    const scheduleNotifications = jest.spyOn(
      notifications,
      'scheduleNotifications'
    );

    notifications.status = 'granted';
    await advanceTime(1000);

    expect(scheduleNotifications).toHaveBeenCalledWith('taxSlips', [
      expect.anything(),
      expect.anything(),
    ]);
  });

  test('say so if their slip has left the list', async () => {
    await launchSignedIn();

    await openAppLink('jikapay://tax-slips/paid');

    expect(queryHeading(en.tax.saved.missingTitle)).toBeOnTheScreen();
  });
});
