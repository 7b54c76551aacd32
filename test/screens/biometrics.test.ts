import { fireEvent, screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  getButton,
  launchSignedIn,
  MINUTE_MS,
  openSetting,
  PIN,
  pressButton,
  pressKeys,
  queryAlert,
  queryHeading,
  restartApp,
  runAndFlush,
  scanMerchantCode,
  services,
  setAppState,
  setConnected,
  shiftSystemTime,
  startPayment,
  submitPayment,
  suspendApp,
} from '../support';

const LOCK_TITLE = 'Jikapay is locked';

beforeEach(() => launchSignedIn({ hasBiometrics: true }));

describe('the lock', () => {
  beforeEach(() => {
    services.biometrics.sensorState = 'cancelled';
  });

  test('hides the accounts at launch', async () => {
    await restartApp();

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Everyday')).not.toBeOnTheScreen();
  });

  test('engages after five minutes in the background', async () => {
    await suspendApp(5 * MINUTE_MS);

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('does not engage after four minutes', async () => {
    await suspendApp(4 * MINUTE_MS);

    expect(queryHeading(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  test('engages if the clock was set back in the background', async () => {
    await suspendApp(-MINUTE_MS);

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("is not engaged by the system's biometric prompt", async () => {
    await setAppState('inactive');
    shiftSystemTime(10 * MINUTE_MS);

    await setAppState('active');

    expect(queryHeading(LOCK_TITLE)).not.toBeOnTheScreen();
  });

  test('hides an open sheet', async () => {
    await startPayment();

    await suspendApp(5 * MINUTE_MS);

    expect(
      screen.queryByText('Pay ¥1,200 to Komugi Bakery', {
        includeHiddenElements: true,
      })
    ).not.toBeOnTheScreen();
  });

  test('does not authorize an open payment by unlocking', async () => {
    await startPayment();
    services.biometrics.sensorState = 'verified';

    await suspendApp(5 * MINUTE_MS);

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
    expect(api.listRequests('POST /payments')).toHaveLength(0);
  });
});

describe('a locked app', () => {
  beforeEach(async () => {
    services.biometrics.sensorState = 'unavailable';
    await suspendApp(5 * MINUTE_MS);
  });

  test('unlocks with biometrics while offline', async () => {
    await setConnected(false);
    services.biometrics.sensorState = 'verified';

    await pressButton('Use biometrics');

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('unlocks with the PIN', async () => {
    await enterPin();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('does not unlock with the PIN while offline', async () => {
    await setConnected(false);

    await enterPin();

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('does not unlock with a wrong PIN', async () => {
    api.setFault('POST /me/pin/verify', createRefusal('PIN_INCORRECT'));

    await enterPin();

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('takes the PIN again when a lockout has ended', async () => {
    api.setFault(
      'POST /me/pin/verify',
      createRefusal('PIN_LOCKED', { retryAfterSeconds: 1800 })
    );
    await enterPin();
    api.clearFault('POST /me/pin/verify');
    await suspendApp(30 * MINUTE_MS);
    await advanceTime(1000);

    await enterPin();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });
});

describe('a payment', () => {
  test('sends the biometric secret instead of a PIN', async () => {
    await startPayment();

    expect(api.listRequests('POST /payments')).toMatchObject([
      { body: { biometricSecret: api.state.biometricSecret } },
    ]);
  });

  test.each(['cancelled', 'unavailable'] as const)(
    'falls back to the PIN if the check is %s',
    async (sensorState) => {
      services.biometrics.sensorState = sensorState;

      await submitPayment();

      expect(api.listRequests('POST /payments')).toMatchObject([
        { body: { pin: PIN } },
      ]);
    }
  );

  test('asks for the PIN if the server refuses the secret', async () => {
    api.setFault('POST /payments', createRefusal('BIOMETRIC_SECRET_INVALID'));

    await startPayment();

    expect(queryAlert(en.errors.BIOMETRIC_SECRET_INVALID)).toBeOnTheScreen();
  });

  test('is sent once after a double tap on Pay', async () => {
    await scanMerchantCode();
    await pressKeys('1200');
    const payButton = getButton('Pay');

    fireEvent.press(payButton);
    fireEvent.press(payButton);
    await runAndFlush();

    expect(api.listRequests('POST /payments')).toHaveLength(1);
  });

  test('is not authorized before the duplicate warning is confirmed', async () => {
    api.state.transactions = [createPayment({ status: 'pending' })];
    await restartApp();

    await startPayment();

    expect(api.listRequests('POST /payments')).toHaveLength(0);
  });
});

describe('a PIN change', () => {
  async function changePin(): Promise<void> {
    await openSetting('Change PIN');
    await enterPin();
    await pressKeys('508316');
    await pressKeys('508316');
  }

  test('stores a new secret', async () => {
    api.state.biometricSecret = 'renewed-secret';

    await changePin();

    expect(await services.biometrics.readSecret()).toMatchObject({
      secret: 'renewed-secret',
    });
  });

  test('says that biometrics are off if no new secret arrives', async () => {
    api.setFault('POST /me/biometrics', createRefusal('RATE_LIMITED'));

    await changePin();

    expect(queryAlert(en.pin.biometricsTurnedOff)).toBeOnTheScreen();
  });
});
