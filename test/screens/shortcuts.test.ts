import { createPayment } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import {
  api,
  enterPin,
  getDisplayedCodeIndex,
  launchSignedIn,
  MINUTE_MS,
  openAppLink,
  PIN,
  pressButton,
  queryHeading,
  services,
  setAppState,
  shiftSystemTime,
} from '../support';

const SHOW_CODE_LINK = 'jikapay://show-code';
const ISSUE_ROUTE = 'POST /present-codes';

let readSecret: jest.SpyInstance;

function launchFromShortcut(url = SHOW_CODE_LINK): Promise<void> {
  services.browser.launchUrl = url;
  return launchSignedIn({ hasBiometrics: true });
}

/** Both systems deliver the link before the app becomes active. */
async function resumeFromShortcut(backgroundMs: number): Promise<void> {
  readSecret.mockClear();
  await setAppState('background');
  shiftSystemTime(backgroundMs);
  await openAppLink(SHOW_CODE_LINK);
  await setAppState('active');
}

beforeEach(() => {
  readSecret = jest.spyOn(services.biometrics, 'readSecret');
});

describe('the Show Code shortcut', () => {
  test('shows a code after one biometric check at a cold start', async () => {
    await launchFromShortcut();

    expect(getDisplayedCodeIndex()).toBe(0);
    expect(readSecret).toHaveBeenCalledTimes(1);
  });

  test.each([1, 10])(
    'shows a code after one biometric check, %i min after leaving the app',
    async (minuteCount) => {
      await launchSignedIn({ hasBiometrics: true });

      await resumeFromShortcut(minuteCount * MINUTE_MS);

      expect(getDisplayedCodeIndex()).toBe(0);
      expect(readSecret).toHaveBeenCalledTimes(1);
    }
  );

  test('takes one request if an expired code was left open', async () => {
    await launchFromShortcut();

    await resumeFromShortcut(20 * MINUTE_MS);

    expect(api.state.presentCodes).toHaveLength(2);
    expect(getDisplayedCodeIndex()).toBe(1);
  });

  test('maximizes the brightness', async () => {
    await launchFromShortcut();

    expect(services.brightness.isMaximized).toBe(true);
  });

  test('requests no code while the app stays locked', async () => {
    services.biometrics.sensorState = 'cancelled';

    await launchFromShortcut();

    expect(api.listRequests(ISSUE_ROUTE)).toHaveLength(0);
  });

  test('uses the PIN that unlocked the app', async () => {
    services.biometrics.sensorState = 'cancelled';
    await launchFromShortcut();

    await enterPin();

    expect(api.listRequests(ISSUE_ROUTE)).toMatchObject([
      { body: { pin: PIN } },
    ]);
  });

  test('takes a new check for the next code', async () => {
    await launchFromShortcut();
    await pressButton('Close');

    await pressButton('Show Code');

    expect(readSecret).toHaveBeenCalledTimes(2);
  });

  test('warns of a pending payment before it requests a code', async () => {
    api.state.transactions = [createPayment({ status: 'pending' })];
    await launchSignedIn({ hasBiometrics: true });

    await resumeFromShortcut(10 * MINUTE_MS);

    expect(queryHeading('An earlier payment is pending')).toBeOnTheScreen();
    expect(api.listRequests(ISSUE_ROUTE)).toHaveLength(0);
  });

  test('asks for the PIN if the server refuses the secret', async () => {
    api.setFault(ISSUE_ROUTE, createRefusal('BIOMETRIC_SECRET_INVALID'));

    await launchFromShortcut();

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
  });
});

test('the Scan shortcut opens the camera', async () => {
  await launchFromShortcut('jikapay://scan');

  expect(queryHeading('Scan')).toBeOnTheScreen();
});

test.each([SHOW_CODE_LINK, 'jikapay://scan'])(
  '%s names an identity check that is in progress',
  async (url) => {
    api.state.user.kycStatus = 'pending';
    api.state.accounts = [];
    await launchSignedIn();

    await openAppLink(url);

    expect(queryHeading('Identity verification in progress')).toBeOnTheScreen();
  }
);
