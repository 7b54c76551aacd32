import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  fillIdentityCase,
  launchApp,
  launchSignedIn,
  MINUTE_MS,
  PIN,
  pressButton,
  pressKeys,
  queryAlert,
  queryButton,
  queryHeading,
  requestSmsCode,
  restartApp,
  services,
  signIn,
  verifyPhone,
} from '../support';

describe('the SMS code', () => {
  beforeEach(launchApp);

  test('is not sent to an invalid number', async () => {
    api.setFault(
      'POST /auth/sms/start',
      createRefusal('INVALID_PHONE', { field: 'phone' })
    );

    await requestSmsCode();

    expect(queryAlert(en.errors.INVALID_PHONE)).toBeOnTheScreen();
  });

  test('can still be entered during a cooldown', async () => {
    api.setFault(
      'POST /auth/sms/start',
      createRefusal('CODE_COOLDOWN', { retryAfterSeconds: 40 })
    );

    await requestSmsCode();

    expect(screen.getByLabelText('Verification code')).toBeEnabled();
    expect(screen.getByText(/40 s/)).toBeOnTheScreen();
  });

  test('shows the remaining attempts when it is wrong', async () => {
    api.setFault(
      'POST /auth/sms/verify',
      createRefusal('CODE_INCORRECT', { remainingAttemptCount: 2 })
    );

    await verifyPhone();

    expect(queryAlert('Wrong code. Tries left: 2')).toBeOnTheScreen();
  });

  test('disables its field when it is locked', async () => {
    api.setFault('POST /auth/sms/verify', createRefusal('CODE_LOCKED'));

    await verifyPhone();

    expect(screen.getByLabelText('Verification code')).toBeDisabled();
    expect(queryButton('Request new code')).not.toBeOnTheScreen();
  });

  test('can be replaced 60 s after it was sent', async () => {
    api.setFault('POST /auth/sms/verify', createRefusal('CODE_LOCKED'));
    await verifyPhone();
    await advanceTime(MINUTE_MS);

    await pressButton('Request new code');

    expect(screen.getByLabelText('Verification code')).toBeEnabled();
  });
});

describe('a new user', () => {
  beforeEach(async () => {
    api.state.signInProgress.nextStep = 'createPin';
    api.state.user.kycStatus = 'none';
    await launchApp();
    await verifyPhone();
    await enterPin();
  });

  test('starts over if the two PINs differ', async () => {
    await pressKeys('918273');

    expect(queryAlert(en.pin.mismatch)).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/pin')).toHaveLength(0);
  });

  test('is told that a PIN is too weak', async () => {
    api.setFault('POST /auth/pin', createRefusal('PIN_TOO_WEAK'));

    await enterPin();

    expect(queryAlert(en.errors.PIN_TOO_WEAK)).toBeOnTheScreen();
  });

  test('verifies a PIN that an unanswered request has set', async () => {
    api.setFault('POST /auth/pin', createRefusal('PIN_ALREADY_SET'));

    await enterPin();

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
  });

  test('reaches Identity Verification after the biometric offer', async () => {
    await enterPin();

    await pressButton('Use biometrics');

    expect(queryHeading('Verify your identity')).toBeOnTheScreen();
  });

  test('is not offered biometrics on a device without a sensor', async () => {
    services.biometrics.sensorState = 'unsupported';

    await enterPin();

    expect(queryHeading('Verify your identity')).toBeOnTheScreen();
  });
});

describe('a returning user', () => {
  beforeEach(launchApp);

  test('reaches Home with an SMS code and the PIN', async () => {
    await signIn();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });

  test('cannot skip the PIN by restarting', async () => {
    await verifyPhone();

    await restartApp();

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
    expect(api.listRequests('GET /accounts')).toHaveLength(0);
  });
});

describe('a forgotten PIN', () => {
  async function openPinReset(): Promise<void> {
    await launchApp();
    await verifyPhone();
    await pressButton('Forgot your PIN?');
  }

  test('takes a signed-in user through an SMS code to the reset', async () => {
    await launchSignedIn();
    await pressButton('Show Code');

    await pressButton('Forgot your PIN?');
    await pressButton('Sign out and reset');
    await verifyPhone();

    expect(queryHeading('Reset your PIN')).toBeOnTheScreen();
  });

  test('submits a new identity case', async () => {
    await openPinReset();
    await fillIdentityCase();

    await pressButton('Submit');

    expect(api.listRequests('POST /auth/pin-reset')).toHaveLength(1);
    expect(queryHeading('Identity verification in progress')).toBeOnTheScreen();
  });

  test('is replaced once the case is approved, also after a restart', async () => {
    api.state.pinReset.status = 'pending';
    await openPinReset();
    await restartApp();
    api.state.pinReset.status = 'approved';
    await advanceTime(3000);

    await enterPin();
    await enterPin();

    expect(api.listRequests('POST /auth/pin-reset/complete')).toMatchObject([
      { body: { pin: PIN } },
    ]);
  });

  test('lets a user who was never approved start over', async () => {
    api.state.pinReset.method = 'restart';
    await openPinReset();

    await pressButton('Start over');

    expect(queryHeading('Create your PIN')).toBeOnTheScreen();
  });
});
