import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  emitPushEvent,
  fillField,
  getButton,
  launchApp,
  launchSignedIn,
  listNotificationTitles,
  openSetting,
  PIN,
  pressButton,
  queryAlert,
  queryHeading,
  verifyPhone,
} from '../support';

describe('Security', () => {
  beforeEach(() => launchSignedIn());

  async function startFreeze(): Promise<void> {
    await openSetting(en.security.menuTitle);
    await pressButton(/Freeze my account/);
    await pressButton('Freeze account');
  }

  test('asks before it freezes', async () => {
    await startFreeze();

    expect(api.listRequests('POST /me/freeze')).toEqual([]);
  });

  test('returns to Welcome after a freeze, and says how to recover', async () => {
    await startFreeze();

    await pressButton('Freeze account');

    expect(queryAlert(en.errors.SESSION_FROZEN)).toBeOnTheScreen();
  });

  test('tells a sign-in on another phone from one on this phone', async () => {
    const createdAt = getTimestamp();
    api.state.activities = [
      { id: '2', type: 'signedIn', isCurrentDevice: true, createdAt },
      { id: '1', type: 'signedIn', isCurrentDevice: false, createdAt },
    ];

    await openSetting(en.security.menuTitle);

    expect(screen.getByText('Signed in on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Signed in on another phone')).toBeOnTheScreen();
  });
});

describe('Welcome', () => {
  beforeEach(launchApp);

  async function submitFreezeForm(): Promise<void> {
    await pressButton('Lost your phone?');
    await fillField('Mobile number', '09011110001');
    await fillField('Date of birth', '19900405');
    await fillField('PIN', PIN);
    await pressButton('Freeze account');
  }

  test('freezes with the number, birth date and PIN', async () => {
    await submitFreezeForm();

    expect(api.listRequests('POST /auth/freezes')).toMatchObject([
      { body: { phone: '09011110001', birthDate: '19900405', pin: PIN } },
    ]);
    expect(queryHeading('Your account is frozen')).toBeOnTheScreen();
  });

  test('offers support beside a mismatch', async () => {
    api.setFault(
      'POST /auth/freezes',
      createRefusal('FREEZE_DETAILS_MISMATCH')
    );

    await submitFreezeForm();

    expect(queryAlert(en.errors.FREEZE_DETAILS_MISMATCH)).toBeOnTheScreen();
    expect(getButton(/Contact support/)).toBeOnTheScreen();
  });

  test('leads a frozen user from the SMS code to the PIN reset', async () => {
    api.state.signInProgress.isFrozen = true;

    await verifyPhone();

    expect(queryHeading(en.pin.resetTitle)).toBeOnTheScreen();
  });
});

describe('a PIN reset on another phone', () => {
  beforeEach(async () => {
    await launchSignedIn();
    api.state.pinResetRequest = {
      status: 'pending',
      submittedAt: getTimestamp(),
    };
    await emitPushEvent('pinResetRequested');
  });

  test('is announced by a notification', () => {
    expect(listNotificationTitles()).toEqual([
      en.notifications.titles.pinResetRequested,
    ]);
  });

  test('can be objected to from Home', async () => {
    await pressButton(/PIN reset requested/);

    await pressButton("It wasn't me");

    expect(queryHeading("We've told the reviewer")).toBeOnTheScreen();
  });
});
