import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  enterPin,
  getButton,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  pressButton,
  queryAlert,
  queryButton,
  queryHeading,
  scanCode,
  scanTaxSlip,
  selectSecondAccount,
  services,
  submitTaxPayment,
  TAX_SLIP_QR_PAYLOAD,
} from '../support';

beforeEach(() => launchSignedIn());

test('Scan routes a tax slip to its confirmation', async () => {
  await pressButton('Scan');

  await scanCode(TAX_SLIP_QR_PAYLOAD);

  expect(queryHeading(en.tax.confirmTitle)).toBeOnTheScreen();
});

test('Pay Tax routes a merchant code to Enter Amount', async () => {
  await pressButton('Pay Tax');

  await scanCode(MERCHANT_QR_PAYLOAD);

  expect(queryHeading('Enter Amount')).toBeOnTheScreen();
});

describe('the confirmation', () => {
  test("shows the slip's fields and no keypad", async () => {
    await scanTaxSlip();

    for (const text of [
      'Light vehicle tax',
      '横浜市',
      '¥10,800',
      'Jun 1, 2026',
      '1234 5678 9012 3456 7890',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(queryButton('1')).not.toBeOnTheScreen();
  });

  test('says that no official receipt is issued', async () => {
    await scanTaxSlip();

    expect(screen.getByText(/領収証書/)).toBeOnTheScreen();
  });

  test('warns about a past due slip and still takes it', async () => {
    api.state.taxSlip.isPastDue = true;

    await scanTaxSlip();

    expect(queryAlert(en.tax.pastDue)).toBeOnTheScreen();
    expect(getButton('Pay tax')).toBeEnabled();
  });

  test.each([
    ['TAX_SLIP_ALREADY_PAID', 'Already paid'],
    ['TAX_TYPE_UNSUPPORTED', "This tax type isn't supported"],
    ['TAX_SLIP_IN_PROGRESS', 'A payment is in progress'],
    ['TAX_SLIP_DAMAGED', 'This code is damaged'],
  ] as const)('is replaced on %s', async (code, expectedTitle) => {
    api.setFault('GET /tax-slips/resolve', createRefusal(code));

    await scanTaxSlip();

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    expect(queryButton('Pay tax')).not.toBeOnTheScreen();
  });

  test('names other places to pay an unsupported tax', async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_TYPE_UNSUPPORTED')
    );

    await scanTaxSlip();

    expect(screen.getByText(/Local Tax Payment Site/)).toBeOnTheScreen();
  });

  test("shows the network's refusal as returned", async () => {
    const networkMessage = '取扱期限を過ぎています';
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_SLIP_REFUSED', { networkMessage })
    );

    await scanTaxSlip();

    expect(screen.getByText(networkMessage)).toBeOnTheScreen();
  });
});

describe('an outage of the tax network', () => {
  beforeEach(async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('GATEWAY_UNAVAILABLE', { status: 503 })
    );
    await scanTaxSlip();
    await advanceTime(2000);
  });

  test('is shown as an outage, with other places to pay', () => {
    expect(queryHeading('The tax network is unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/Local Tax Payment Site/)).toBeOnTheScreen();
  });

  test('keeps the slip for a retry', async () => {
    api.clearFault('GET /tax-slips/resolve');

    await pressButton('Try again');

    expect(getButton('Pay tax')).toBeEnabled();
  });
});

test('an outage during the payment is not blamed on the connection', async () => {
  api.setFault(
    'POST /tax-payments',
    createRefusal('GATEWAY_UNAVAILABLE', { status: 503 })
  );

  await submitTaxPayment();

  expect(queryAlert(/not a problem with your phone/)).toBeOnTheScreen();
});

describe('a slip whose payment is pending', () => {
  beforeEach(async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_SLIP_IN_PROGRESS')
    );
    await scanTaxSlip();
  });

  test('changes to Already paid when the payment completes', async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_SLIP_ALREADY_PAID')
    );

    await advanceTime(3000);

    expect(queryHeading('Already paid')).toBeOnTheScreen();
  });

  test('becomes payable when the payment fails', async () => {
    api.clearFault('GET /tax-slips/resolve');

    await advanceTime(3000);

    expect(getButton('Pay tax')).toBeEnabled();
  });
});

describe('a completed tax payment', () => {
  beforeEach(async () => {
    await scanTaxSlip();
    await selectSecondAccount();
    await pressButton('Pay tax');
    await enterPin();
  });

  test('shows the receipt number', () => {
    expect(screen.getByText('R-0001')).toBeOnTheScreen();
  });

  test('continues to the next slip with the same account', async () => {
    await pressButton('Scan next slip');

    await scanCode(`${TAX_SLIP_QR_PAYLOAD}2`);

    expect(getButton(/Travel/)).toBeOnTheScreen();
  });

  test('makes a second scan of its slip ask the server again', async () => {
    api.setFault(
      'GET /tax-slips/resolve',
      createRefusal('TAX_SLIP_ALREADY_PAID')
    );
    await pressButton('Scan next slip');

    await scanCode(TAX_SLIP_QR_PAYLOAD);

    expect(queryHeading('Already paid')).toBeOnTheScreen();
  });

  test('shares its receipt later from its details', async () => {
    const shareViewAsImage = jest.spyOn(services.share, 'shareViewAsImage');
    await pressButton('Done');
    await pressButton(/Light vehicle tax/);
    await pressButton(en.history.receipt.open);

    await pressButton(en.tax.shareReceipt);

    expect(shareViewAsImage).toHaveBeenCalledTimes(1);
  });
});

test("a failed tax payment shows the network's message", async () => {
  const failureMessage = 'この納付書はお取り扱いできません';
  api.state.submissionOutcome = {
    status: 'failed',
    failureCode: 'TAX_SLIP_REFUSED',
    failureMessage,
  };

  await submitTaxPayment();

  expect(queryAlert(failureMessage)).toBeOnTheScreen();
});
