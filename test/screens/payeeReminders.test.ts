import { createPayee } from '../../dev/api/transferFactories';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  closeApp,
  enterPin,
  fillField,
  launchSignedIn,
  listNotificationTitles,
  openSetting,
  pressButton,
  pressControl,
  queryAlert,
  queryHeading,
  runAndFlush,
  selectOption,
  selectSecondAccount,
  services,
  signIn,
  signOut,
} from '../support';

const { notificationTitle } = en.reminders;

/** Returns the titles of what the system has shown by `japanTime`. */
function listRemindersShownBy(japanTime: string): string[] {
  jest.setSystemTime(new Date(`${japanTime}+09:00`));
  services.notifications.showDueNotifications();
  return listNotificationTitles();
}

beforeEach(async () => {
  api.state.payees = [createPayee()];
  await launchSignedIn();
  await openSetting('Saved Payees');
});

describe('the reminder form', () => {
  test("uses a shorter month's last day", async () => {
    await pressButton(/^Monthly reminder for/);
    await fillField(en.reminders.amount, '85000');
    await pressButton(/^Remind me every month/);
    await selectOption(en.reminders.endOfMonth);

    await pressButton('Save');

    expect(listRemindersShownBy('2026-06-30T09:00')).toHaveLength(2);
  });

  test('closes no other screen if its response arrives after Back', async () => {
    api.setFault('PUT /payees/{id}/reminder', { mode: 'delay', delayMs: 2000 });
    await pressButton(/^Monthly reminder for/);
    await fillField(en.reminders.amount, '85000');
    await pressButton('Save');
    await pressButton('Back');

    await advanceTime(2000);

    expect(queryHeading('Saved Payees')).toBeOnTheScreen();
  });

  test('says so if notifications are denied', async () => {
    services.notifications.status = 'denied';

    await pressButton(/^Monthly reminder for/);

    expect(queryAlert(en.common.notificationsOff)).toBeOnTheScreen();
  });
});

describe('a reminder on the 25th', () => {
  beforeEach(async () => {
    await pressButton(/^Monthly reminder for/);
    await fillField(en.reminders.amount, '85,000');
    await fillField(en.transfers.optionalMessage, '家賃');
    await selectSecondAccount();
    await pressButton('Save');
  });

  test('is not shown before 9:00 in Japan', () => {
    expect(listRemindersShownBy('2026-05-25T08:59')).toEqual([]);
  });

  test('is shown every month while the app is closed', () => {
    closeApp();

    expect(listRemindersShownBy('2026-06-25T09:00')).toEqual([
      notificationTitle,
      notificationTitle,
    ]);
  });

  test('sends nothing when it is tapped', async () => {
    listRemindersShownBy('2026-05-25T09:00');

    await runAndFlush(() => services.notifications.pressLatestNotification());

    expect(api.listRequests('POST /transfers')).toEqual([]);
  });

  test('opens the filled-in transfer', async () => {
    listRemindersShownBy('2026-05-25T09:00');
    await runAndFlush(() => services.notifications.pressLatestNotification());

    await pressButton(en.transfers.confirmName);
    await pressButton('Confirm');
    await pressButton('Send money');
    await enterPin();

    expect(api.listRequests('POST /transfers')).toMatchObject([
      { body: { accountId: 'second', amountYen: 85_000, message: '家賃' } },
    ]);
  });

  test('stops when it is turned off, after asking', async () => {
    await pressButton(/^Monthly reminder for/);
    await pressButton(en.reminders.remove);

    await pressButton(en.reminders.removeAction);

    expect(listRemindersShownBy('2026-05-25T09:00')).toEqual([]);
  });

  test('stops when its payee is deleted', async () => {
    await pressButton('Delete サトウ ハナコ');

    await pressButton('Delete');

    expect(listRemindersShownBy('2026-05-25T09:00')).toEqual([]);
  });

  test('stops when notifications are turned off', async () => {
    await pressButton('Back');

    await pressControl('switch', 'Notifications');

    expect(listRemindersShownBy('2026-05-25T09:00')).toEqual([]);
  });

  test('is cleared by a sign-out', async () => {
    await pressButton('Back');

    await signOut();

    expect(listRemindersShownBy('2026-05-25T09:00')).toEqual([]);
  });

  test('returns after a sign-in', async () => {
    await pressButton('Back');
    await signOut();

    await signIn();

    expect(listRemindersShownBy('2026-05-25T09:00')).toEqual([
      notificationTitle,
    ]);
  });
});
