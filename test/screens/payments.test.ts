import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { getById } from '../../dev/api/state';
import {
  advanceTime,
  api,
  emitPushEvent,
  enterPin,
  getButton,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  MINUTE_MS,
  openTab,
  PIN,
  pressButton,
  pressControl,
  pressKeys,
  queryAlert,
  queryButton,
  queryHeading,
  restartApp,
  scanMerchantCode,
  selectSecondAccount,
  services,
  submitPayment,
  suspendApp,
} from '../support';

beforeEach(() => launchSignedIn());

describe('Enter Amount', () => {
  test('disables Pay at ¥0', async () => {
    await scanMerchantCode();

    expect(getButton('Pay')).toBeDisabled();
  });

  test("disables Pay over the bank's limit", async () => {
    await scanMerchantCode();

    await pressKeys('500001');

    expect(getButton('Pay')).toBeDisabled();
    expect(queryAlert(/¥500,000/)).toBeOnTheScreen();
  });

  test('has no keypad for a fixed amount', async () => {
    api.state.merchant.amountYen = 880;

    await scanMerchantCode();

    expect(screen.getByText('¥880')).toBeOnTheScreen();
    expect(queryButton('1')).not.toBeOnTheScreen();
  });

  test('sends the amount, the selected account and the PIN', async () => {
    await scanMerchantCode();
    await pressKeys('1200');
    await selectSecondAccount();

    await pressButton('Pay');
    await enterPin();

    expect(api.listRequests('POST /payments')).toMatchObject([
      {
        body: {
          qrPayload: MERCHANT_QR_PAYLOAD,
          accountId: 'second',
          amountYen: 1200,
          pin: PIN,
        },
      },
    ]);
  });

  test('disables Pay when the selected account is suspended', async () => {
    await scanMerchantCode();
    await pressKeys('1200');
    getById(api.state.accounts, 'main').status = 'suspended';

    await emitPushEvent('accountSuspended');

    expect(getButton('Pay')).toBeDisabled();
  });
});

describe('Payment Complete', () => {
  test('shows the merchant, the amount and the transaction number', async () => {
    api.state.submissionOutcome = { transactionNumber: '123456789012' };

    await submitPayment();

    expect(screen.getByText('Komugi Bakery')).toBeOnTheScreen();
    expect(screen.getByText('¥1,200')).toBeOnTheScreen();
    expect(screen.getByText('1234 5678 9012')).toBeOnTheScreen();
  });

  test('counts the elapsed time on a phone whose clock is wrong', async () => {
    api.state.clockOffsetMs = -60 * MINUTE_MS;
    await restartApp();
    await submitPayment();

    await advanceTime(5500);

    expect(screen.getByRole('timer')).toHaveTextContent('Paid 5 s ago');
  });
});

describe('the chime', () => {
  let playChime: jest.SpyInstance;

  beforeEach(() => {
    playChime = jest.spyOn(services.sound, 'playChime');
  });

  test('plays once on Payment Complete', async () => {
    await submitPayment();

    expect(playChime).toHaveBeenCalledTimes(1);
  });

  test('does not play after Settings turned it off', async () => {
    await openTab('Settings');
    await pressControl('switch', 'Payment sound');
    await openTab('Home');

    await submitPayment();

    expect(playChime).not.toHaveBeenCalled();
  });

  test('does not play again on a reopened result', async () => {
    await submitPayment();
    await pressButton('Done');

    await pressButton(/Komugi Bakery/);
    await pressButton('Show to staff');

    expect(playChime).toHaveBeenCalledTimes(1);
  });
});

describe('a payment whose result was closed', () => {
  beforeEach(async () => {
    await submitPayment();
    await pressButton('Done');
  });

  test('reopens the screen for staff, with its age', async () => {
    await suspendApp(2.5 * MINUTE_MS);

    await pressButton(/Komugi Bakery/);
    await pressButton('Show to staff');

    expect(screen.getByRole('timer')).toHaveTextContent(/Paid 2 min/);
  });

  test('cannot be shown to staff after 30 minutes', async () => {
    await suspendApp(31 * MINUTE_MS);

    await pressButton(/Komugi Bakery/);

    expect(queryButton('Show to staff')).not.toBeOnTheScreen();
  });
});

describe('a refused payment', () => {
  test('shows the remaining attempts after a wrong PIN', async () => {
    api.setFault(
      'POST /payments',
      createRefusal('PIN_INCORRECT', { remainingAttemptCount: 4 })
    );

    await submitPayment();

    expect(queryAlert('Wrong PIN. Tries left: 4')).toBeOnTheScreen();
  });

  test('completes with the right PIN after a wrong one', async () => {
    api.setFault('POST /payments', createRefusal('PIN_INCORRECT'));
    await submitPayment();
    api.clearFault('POST /payments');

    await enterPin();

    expect(queryHeading('Payment Complete')).toBeOnTheScreen();
  });

  test('shows the duration of a lockout', async () => {
    api.setFault(
      'POST /payments',
      createRefusal('PIN_LOCKED', { retryAfterSeconds: 1800 })
    );

    await submitPayment();

    expect(queryHeading('Your PIN is locked')).toBeOnTheScreen();
    expect(screen.getByText(/30 min/)).toBeOnTheScreen();
  });

  test('says that no money moved', async () => {
    api.setFault('POST /payments', createRefusal('MERCHANT_CLOSED'));

    await submitPayment();

    expect(
      queryAlert(/no longer accepts Jikapay\sNo money moved/)
    ).toBeOnTheScreen();
  });

  test('offers Home instead of Pay if the merchant has closed', async () => {
    api.setFault('POST /payments', createRefusal('MERCHANT_CLOSED'));

    await submitPayment();

    expect(queryButton('Pay')).not.toBeOnTheScreen();
    expect(getButton('Go to Home')).toBeEnabled();
  });

  test('leaves no stored submission', async () => {
    api.setFault('POST /payments', createRefusal('MERCHANT_CLOSED'));
    await submitPayment();

    await restartApp();

    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });
});
