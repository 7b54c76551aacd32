import { screen } from '@testing-library/react-native';
import { createTransfer, getTimestamp } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  api,
  enterPin,
  launchApp,
  launchSignedIn,
  MINUTE_MS,
  openAppLink,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  scanCode,
  services,
  signIn,
  suspendApp,
} from '../support';

const REQUEST_TOKEN = '0123456789abcdef'.repeat(2);
const REQUEST_URL = `https://jikapay.example/r/${REQUEST_TOKEN}`;
const DESTINATION = { method: 'request', requestToken: REQUEST_TOKEN } as const;

beforeEach(() => {
  Object.assign(api.state.recipient, {
    destination: DESTINATION,
    amountYen: 3100,
    message: '忘年会',
  });
});

describe('a request link', () => {
  test('opens on a cold start', async () => {
    services.browser.launchUrl = REQUEST_URL;

    await launchSignedIn();

    expect(screen.getByText('¥3,100')).toBeOnTheScreen();
  });

  test('opens after the sign-in that it waited for', async () => {
    services.browser.launchUrl = REQUEST_URL;
    await launchApp();

    await signIn();

    expect(screen.getByText('¥3,100')).toBeOnTheScreen();
  });

  test('opens behind the lock', async () => {
    await launchSignedIn({ hasBiometrics: true });
    services.biometrics.sensorState = 'cancelled';
    await suspendApp(10 * MINUTE_MS);
    await openAppLink(REQUEST_URL);

    await enterPin();

    expect(screen.getByText('¥3,100')).toBeOnTheScreen();
  });
});

describe('Scan', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressButton('Scan');
  });

  test('resolves the token of a receive code', async () => {
    await scanCode(REQUEST_URL);

    expect(api.listRequests('GET /recipients/resolve')).toMatchObject([
      { query: DESTINATION },
    ]);
  });

  test("does not take another site's address for one", async () => {
    await scanCode('https://example.com/r/recipes');

    expect(queryAlert(en.errors.UNSUPPORTED_CODE)).toBeOnTheScreen();
  });
});

describe('paying a request', () => {
  beforeEach(() => launchSignedIn());

  test('sends its amount and message without an amount step', async () => {
    await openAppLink(REQUEST_URL);
    await pressButton(en.transfers.confirmRequester);

    await pressButton('Send money');
    await enterPin();

    expect(api.listRequests('POST /transfers')).toMatchObject([
      { body: { amountYen: 3100, message: '忘年会' } },
    ]);
  });

  test('asks for the amount if it has none', async () => {
    api.state.recipient.amountYen = null;
    await openAppLink(REQUEST_URL);

    await pressButton(en.transfers.confirmName);

    expect(queryHeading(en.payments.enterAmount)).toBeOnTheScreen();
  });

  test('is disabled above what is left of the daily limit', async () => {
    api.state.dailyLimits.dailyTransferLimitYen = 3000;
    await openAppLink(REQUEST_URL);

    await pressButton(en.transfers.confirmRequester);

    expect(queryAlert(en.dailyLimits.exceeded)).toBeOnTheScreen();
    expect(queryButton('Send money')).toBeDisabled();
  });

  test('warns against strangers the first time', async () => {
    await openAppLink(REQUEST_URL);

    expect(queryAlert(en.transfers.strangerWarning)).toBeOnTheScreen();
  });

  test('does not warn after an earlier payment to the same account', async () => {
    api.state.recipient.lastTransfer = {
      amountYen: 500,
      completedAt: getTimestamp(),
    };

    await openAppLink(REQUEST_URL);

    expect(screen.getByText(/¥500$/)).toBeOnTheScreen();
    expect(queryAlert(en.transfers.strangerWarning)).not.toBeOnTheScreen();
  });

  test('asks before a second share', async () => {
    api.state.recipient.hasOwnShare = true;
    await openAppLink(REQUEST_URL);
    await pressButton(en.transfers.confirmRequester);

    await pressButton(en.transfers.secondShare.action);

    expect(queryHeading(en.transfers.confirmTitle)).toBeOnTheScreen();
  });

  test('leads home if another payer has just taken the last share', async () => {
    api.setFault('POST /transfers', createRefusal('PAYMENT_REQUEST_PAID'));
    await openAppLink(REQUEST_URL);
    await pressButton(en.transfers.confirmRequester);

    await pressButton('Send money');
    await enterPin();

    expect(queryAlert(/Every share has been paid/)).toBeOnTheScreen();
    expect(queryButton(en.common.goHome)).toBeOnTheScreen();
  });

  test.each([
    'PAYMENT_REQUEST_EXPIRED',
    'PAYMENT_REQUEST_CANCELLED',
    'PAYMENT_REQUEST_PAID',
    'PAYMENT_REQUEST_OWN',
    'PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE',
  ] as const)('explains %s', async (code) => {
    api.setFault('GET /recipients/resolve', createRefusal(code));

    await openAppLink(REQUEST_URL);

    expect(queryHeading(en.transfers.refusalTitles[code])).toBeOnTheScreen();
  });
});

test('the payment of a request does not offer to be sent again', async () => {
  api.state.transactions = [createTransfer({ destination: DESTINATION })];
  await launchSignedIn();

  await pressButton(/サトウ ハナコ/);

  expect(screen.getByText(en.transfers.request)).toBeOnTheScreen();
  expect(queryButton('Send again')).not.toBeOnTheScreen();
});
