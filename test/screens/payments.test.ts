import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { getById } from '../../dev/api/state';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  emitPushEvent,
  enterPin,
  getButton,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  MINUTE_MS,
  PIN,
  pressButton,
  pressKeys,
  queryAlert,
  queryButton,
  queryHeading,
  restartApp,
  scanMerchantCode,
  selectOption,
  selectSecondAccount,
  submitPayment,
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

  test('leaves no stored submission', async () => {
    api.setFault('POST /payments', createRefusal('MERCHANT_CLOSED'));
    await submitPayment();

    await restartApp();

    expect(screen.queryByText('Komugi Bakery')).not.toBeOnTheScreen();
  });
});

describe('a failed payment', () => {
  test.each([
    ['INSUFFICIENT_FUNDS', 'Use another account'],
    ['BANK_LIMIT_EXCEEDED', 'Use another account'],
    ['BANK_UNAVAILABLE', 'Use another account'],
    ['CONSENT_REVOKED', 'Use another account'],
    ['NOT_RECEIVED', 'Try again'],
    ['FRAUD_BLOCKED', 'Contact support'],
  ] as const)(
    'explains %s and offers "%s"',
    async (failureCode, expectedAction) => {
      api.state.submissionOutcome = { status: 'failed', failureCode };

      await submitPayment();

      expect(queryAlert(en.failures[failureCode])).toBeOnTheScreen();
      expect(getButton(expectedAction)).toBeEnabled();
    }
  );

  test('is repeated from another account with the same amount', async () => {
    api.state.submissionOutcome = {
      status: 'failed',
      failureCode: 'INSUFFICIENT_FUNDS',
    };
    await submitPayment();

    await pressButton('Use another account');
    await selectOption(/Travel/);
    await pressButton('Pay');
    await enterPin();

    expect(api.state.transactions[0]).toMatchObject({
      accountId: 'second',
      amountYen: 1200,
    });
  });
});
