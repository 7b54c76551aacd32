import { screen } from '@testing-library/react-native';
import { getTimestamp } from '../../dev/api/factories';
import { getById } from '../../dev/api/state';
import {
  advanceTime,
  api,
  getButton,
  launchSignedIn,
  lookUpAlias,
  MINUTE_MS,
  pressButton,
  queryAlert,
  queryHeading,
  scanMerchantCode,
  selectSecondAccount,
  shiftSystemTime,
} from '../support';

const END_TIME = /ends Today 12:30/;

beforeEach(() => {
  getById(api.state.accounts, 'main').maintenance = {
    startsAt: getTimestamp(MINUTE_MS),
    endsAt: getTimestamp(30 * MINUTE_MS),
  };
  api.state.merchant.amountYen = 880;
  return launchSignedIn();
});

test('an account is not marked before its window', () => {
  expect(screen.queryByText('Maintenance')).not.toBeOnTheScreen();
});

describe('during its window', () => {
  beforeEach(() => {
    shiftSystemTime(MINUTE_MS);
    return advanceTime(1000);
  });

  test('Home marks the account', () => {
    expect(screen.getByText('Maintenance')).toBeOnTheScreen();
  });

  test('a payment states the end time and disables Pay', async () => {
    await scanMerchantCode();

    expect(queryAlert(END_TIME)).toBeOnTheScreen();
    expect(getButton('Pay')).toBeDisabled();
  });

  test('another account can pay', async () => {
    await scanMerchantCode();

    await selectSecondAccount();

    expect(getButton('Pay')).toBeEnabled();
  });

  test('a transfer states the end time before the amount', async () => {
    await lookUpAlias();

    await pressButton('Yes, enter amount');

    expect(screen.getByText(END_TIME)).toBeOnTheScreen();
  });

  test('Show Code takes a credential only after the end', async () => {
    await pressButton('Show Code');
    expect(queryHeading('Enter your PIN')).not.toBeOnTheScreen();

    shiftSystemTime(29 * MINUTE_MS);
    await advanceTime(1000);

    expect(queryHeading('Enter your PIN')).toBeOnTheScreen();
  });
});
