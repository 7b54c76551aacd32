import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  getButton,
  launchSignedIn,
  lookUpAlias,
  MERCHANT_QR_PAYLOAD,
  openAppLink,
  openSetting,
  openTab,
  PIN,
  pressButton,
  pressKeys,
  queryAlert,
  REQUEST_TIMEOUT_MS,
  scanCode,
  scanMerchantCode,
  submitPayment,
} from '../support';

beforeEach(() => launchSignedIn());

async function openPaymentLimit(): Promise<void> {
  await openSetting(en.security.menuTitle);
  await pressButton(/Store payments/);
}

function listSavedLimits() {
  return api.listRequests('PUT /me/limits').map(({ body }) => body);
}

describe('a first limit', () => {
  beforeEach(async () => {
    await openPaymentLimit();
    await pressKeys('30000');
    await pressButton(en.dailyLimits.save);
  });

  test('warns that raising it takes the PIN and 24 hours', () => {
    expect(screen.getByText(/your PIN and a 24-hour wait/)).toBeOnTheScreen();
  });

  test('is saved without the PIN', async () => {
    await pressButton('Set limit');

    expect(listSavedLimits()).toEqual([{ dailyPaymentLimitYen: 30_000 }]);
    expect(getButton('Store payments')).toHaveTextContent(/¥30,000/);
  });

  test('reaches Enter Amount although its responses were lost', async () => {
    api.setFault('PUT /me/limits', { mode: 'dropResponse' });
    api.setFault('GET /me/limits', createRefusal('RATE_LIMITED'));
    await pressButton('Set limit');
    await advanceTime(2 * REQUEST_TIMEOUT_MS + 2000);
    api.clearFault('GET /me/limits');

    await openAppLink('jikapay://scan');
    await scanCode(MERCHANT_QR_PAYLOAD);

    expect(screen.getByText("¥30,000 left of today's limit")).toBeOnTheScreen();
  });
});

describe('with a limit of ¥3,000, of which ¥1,000 is used', () => {
  beforeEach(() => {
    Object.assign(api.state.dailyLimits, {
      dailyPaymentLimitYen: 3000,
      dailyTransferLimitYen: 3000,
      usedYen: { payment: 1000, transfer: 1000 },
    });
  });

  async function removePaymentLimit(): Promise<void> {
    await openPaymentLimit();
    await pressButton('Remove limit');
    await pressButton('Schedule change');
    await enterPin();
  }

  test('a raise takes the PIN', async () => {
    await openPaymentLimit();

    await pressKeys('0');
    await pressButton(en.dailyLimits.save);
    await pressButton('Schedule change');
    await enterPin();

    expect(listSavedLimits()).toEqual([
      { dailyPaymentLimitYen: 30_000, pin: PIN },
    ]);
  });

  test('a removal shows when it takes effect', async () => {
    await removePaymentLimit();

    expect(screen.getByText('No limit from May 16, 12:00')).toBeOnTheScreen();
  });

  test('a scheduled change can be cancelled', async () => {
    await removePaymentLimit();

    await pressButton('Cancel this change');

    expect(screen.queryByText(/No limit from/)).toBeNull();
  });

  test('Enter Amount shows what is left', async () => {
    await scanMerchantCode();

    expect(screen.getByText("¥2,000 left of today's limit")).toBeOnTheScreen();
  });

  test('a transfer above what is left cannot be confirmed', async () => {
    await lookUpAlias();
    await pressButton('Yes, enter amount');

    await pressKeys('2001');

    expect(queryAlert('Over your daily limit')).toBeOnTheScreen();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('an outdated figure does not block a payment', async () => {
    await openSetting(en.security.menuTitle);
    await pressButton('Back');
    api.setFault('GET /me/limits', { mode: 'dropResponse' });
    await openTab('Home');

    await scanMerchantCode();
    await pressKeys('2500');

    expect(getButton('Pay')).toBeEnabled();
  });
});

test('a user without a limit requests the limits for the first payment only', async () => {
  await submitPayment();
  await pressButton('Done');

  await scanMerchantCode();

  expect(api.listRequests('GET /me/limits')).toHaveLength(1);
});
