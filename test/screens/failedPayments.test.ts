import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { getById } from '../../dev/api/state';
import { en } from '../../src/i18n/en';
import type { Schemas } from '../../src/types/api';
import {
  api,
  enterPin,
  getButton,
  launchSignedIn,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  scanMerchantCode,
  selectOption,
  submitPayment,
} from '../support';

async function failPayment(failureCode: Schemas['FailureCode']): Promise<void> {
  api.state.submissionOutcome = { status: 'failed', failureCode };
  await launchSignedIn();
  await submitPayment();
}

describe('with an account at another bank', () => {
  beforeEach(() => {
    getById(api.state.accounts, 'second').bankCode = '0005';
  });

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
      await failPayment(failureCode);

      expect(queryAlert(en.failures[failureCode])).toBeOnTheScreen();
      expect(getButton(expectedAction)).toBeEnabled();
    }
  );

  test('repeats the payment from that account with the same amount', async () => {
    await failPayment('INSUFFICIENT_FUNDS');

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

describe('with one account', () => {
  beforeEach(() => {
    api.state.accounts = [getById(api.state.accounts, 'main')];
  });

  test.each([
    ['INSUFFICIENT_FUNDS', /Add money/, 'Link another account'],
    ['BANK_LIMIT_EXCEEDED', /raise the limit/, 'Link another account'],
    ['BANK_UNAVAILABLE', /Try later/, 'Link another account'],
    ['DECLINED', /Ask your bank/, 'Link another account'],
    ['CONSENT_REVOKED', /Link this account again/, 'Open Accounts'],
  ] as const)(
    'after %s, advises %s and offers "%s"',
    async (failureCode, expectedAdvice, expectedAction) => {
      await failPayment(failureCode);

      expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
      expect(getButton(expectedAction)).toBeEnabled();
    }
  );

  test('offers no retry of an amount over the limit', async () => {
    await failPayment('BANK_LIMIT_EXCEEDED');

    expect(queryButton('Try again')).not.toBeOnTheScreen();
  });

  test('keeps the amount for a retry after adding money', async () => {
    await failPayment('INSUFFICIENT_FUNDS');

    await pressButton('Try again');

    expect(getButton('Pay')).toBeEnabled();
  });
});

describe('a bank outage', () => {
  beforeEach(() => failPayment('BANK_UNAVAILABLE'));

  test("is said not to be the user's fault", () => {
    expect(queryHeading("Your bank isn't responding")).toBeOnTheScreen();
    expect(screen.getByText(/Your account is fine/)).toBeOnTheScreen();
  });

  test('offers no other account at the same bank', () => {
    expect(queryButton('Use another account')).not.toBeOnTheScreen();
  });
});

test("a closed merchant's code offers only the way Home", async () => {
  api.setFault('GET /merchants/resolve', createRefusal('MERCHANT_CLOSED'));
  await launchSignedIn();

  await scanMerchantCode();

  expect(screen.getByText(/pay another way/)).toBeOnTheScreen();
  expect(queryButton(/Scan again|Show Code/)).not.toBeOnTheScreen();
  expect(getButton('Go to Home')).toBeEnabled();
});
