import { screen } from '@testing-library/react-native';
import { createPayment } from '../../dev/api/factories';
import { en } from '../../src/i18n/en';
import {
  api,
  enterPin,
  fillField,
  getButton,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  openAppLink,
  pressButton,
  pressKeys,
  queryHeading,
  restartApp,
  runAndFlush,
  scanCode,
  services,
  signIn,
  signOut,
} from '../support';

describe('deep links', () => {
  beforeEach(() => launchSignedIn());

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

  test('can be web links', async () => {
    await openAppLink('https://jikapay.example/history');

    expect(queryHeading('History')).toBeOnTheScreen();
  });

  test('open nothing while signed out', async () => {
    await signOut();

    await openAppLink('jikapay://history');

    expect(getButton('Send me a code')).toBeOnTheScreen();
  });

  test('wait for the sign-in', async () => {
    await signOut();
    await openAppLink('jikapay://account-links/link');

    await signIn();

    expect(queryHeading('Waiting for your bank')).toBeOnTheScreen();
  });
});

describe('a link that launches a locked app', () => {
  beforeEach(async () => {
    services.biometrics.sensorState = 'cancelled';
    services.browser.launchUrl = 'jikapay://account-links/link';
    await launchSignedIn({ hasBiometrics: true });
  });

  test('opens after unlocking', async () => {
    await enterPin();

    expect(queryHeading('Waiting for your bank')).toBeOnTheScreen();
  });

  test('does not open for the next user', async () => {
    await runAndFlush(() =>
      services.push.emitMessage({
        type: 'sessionEnded',
        code: 'SESSION_REPLACED',
      })
    );

    await signIn();

    expect(queryHeading('Recent activity')).toBeOnTheScreen();
  });
});

describe('a payment that a link starts shows its result', () => {
  beforeEach(() => launchSignedIn());

  async function payFromLink(): Promise<void> {
    await openAppLink('jikapay://scan');
    await scanCode(MERCHANT_QR_PAYLOAD);
    await pressKeys('1200');
    await pressButton('Pay');
    await enterPin();
  }

  test('above an unfinished claim', async () => {
    api.state.transactions = [createPayment({ id: 'payment' })];
    await openAppLink('jikapay://transactions/payment');
    await pressButton(en.history.reportProblem);
    await fillField(en.claims.comment, 'Charged again');

    await payFromLink();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('above an unfinished identity form', async () => {
    await openAppLink('jikapay://profile');
    await pressButton(/^Name and address/);
    await enterPin();
    await pressButton(en.common.next);

    await payFromLink();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });
});
