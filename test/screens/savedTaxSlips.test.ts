import { screen } from '@testing-library/react-native';
import { createTaxPayment } from '../../dev/api/factories';
import { createRefusal } from '../../dev/api/FakeApi';
import { en } from '../../src/i18n/en';
import {
  advanceTime,
  api,
  getButton,
  launchSignedIn,
  MERCHANT_QR_PAYLOAD,
  pressButton,
  queryAlert,
  queryButton,
  restartApp,
  scanCode,
  scanTaxSlip,
  services,
  TAX_SLIP_QR_PAYLOAD,
  waitForCacheWrite,
} from '../support';
import { createPropertySlip, querySlip, toggleSlip } from '../support/taxSlips';

// The test clock starts on 15 May 2026.
const FIRST_DUE_DATE = '2026-05-20';
const SECOND_DUE_DATE = '2026-07-31';

function saveTwoPeriods(): void {
  api.state.savedTaxSlips = [
    createPropertySlip(1, FIRST_DUE_DATE),
    createPropertySlip(2, SECOND_DUE_DATE),
  ];
}

async function openSavedSlips(): Promise<void> {
  await launchSignedIn();
  await pressButton('Pay Tax');
}

describe('Pay later', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await scanTaxSlip();
  });

  test('saves the slip and lists it', async () => {
    await pressButton('Pay later');

    expect(querySlip(/Light vehicle tax/)).toBeOnTheScreen();
    expect(api.listRequests('POST /tax-payments')).toHaveLength(0);
  });

  test('shows a refusal and keeps the slip payable', async () => {
    api.setFault('POST /tax-slips', createRefusal('TAX_SLIP_LIMIT_REACHED'));

    await pressButton('Pay later');

    expect(queryAlert(en.errors.TAX_SLIP_LIMIT_REACHED)).toBeOnTheScreen();
    expect(getButton('Pay tax')).toBeEnabled();
  });
});

describe('adding several slips', () => {
  beforeEach(async () => {
    await openSavedSlips();
    await pressButton('Save several');
  });

  test('counts each slip, with a haptic', async () => {
    const playFeedback = jest.spyOn(services.haptics, 'playFeedback');

    await scanCode(`${TAX_SLIP_QR_PAYLOAD}1`);
    await scanCode(`${TAX_SLIP_QR_PAYLOAD}2`);

    expect(screen.getByText('Added: 2')).toBeOnTheScreen();
    expect(playFeedback.mock.calls).toEqual([['success'], ['success']]);
  });

  test('adds a slip that stays in view once', async () => {
    await scanCode(TAX_SLIP_QR_PAYLOAD);

    await scanCode(TAX_SLIP_QR_PAYLOAD);

    expect(api.listRequests('POST /tax-slips')).toHaveLength(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('says that a slip was saved earlier', async () => {
    await scanCode(TAX_SLIP_QR_PAYLOAD);
    await pressButton('Done');
    await pressButton('Camera');

    await scanCode(TAX_SLIP_QR_PAYLOAD);

    expect(queryAlert('Light vehicle tax is already saved')).toBeOnTheScreen();
  });

  test('stays on the camera for a code that is not a slip', async () => {
    await scanCode(MERCHANT_QR_PAYLOAD);

    expect(queryAlert(en.scan.slips.notTaxSlip)).toBeOnTheScreen();
  });

  test('reads a slip again after its request was refused', async () => {
    api.setFault('POST /tax-slips', createRefusal('TAX_SLIP_IN_PROGRESS'));
    await scanCode(TAX_SLIP_QR_PAYLOAD);
    api.clearFault('POST /tax-slips');

    await pressButton('Scan again');
    await scanCode(TAX_SLIP_QR_PAYLOAD);

    expect(screen.getByText('Added: 1')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  beforeEach(saveTwoPeriods);

  test('starts with only the slips that are due within a week selected', async () => {
    await openSavedSlips();

    expect(querySlip(/period 1/)).toBeChecked();
    expect(querySlip(/period 2/)).not.toBeChecked();
  });

  test("deselects a bill's periods when its whole year is selected", async () => {
    api.state.savedTaxSlips.push(createPropertySlip(0, FIRST_DUE_DATE));
    await openSavedSlips();
    await toggleSlip(/period 1/);
    await toggleSlip(/period 2/);

    await toggleSlip(/full year/);

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      querySlip(/full year/),
    ]);
  });

  test('deletes a slip after asking', async () => {
    await openSavedSlips();
    await pressButton('Edit');
    await pressButton('Delete Property tax (period 1)');

    await pressButton('Delete');

    expect(screen.queryByText(/period 1/)).not.toBeOnTheScreen();
    expect(api.state.savedTaxSlips).toHaveLength(1);
  });

  test('offers a slip only after its pending payment has failed', async () => {
    api.state.transactions = [
      createTaxPayment({ ...api.state.savedTaxSlips[0], status: 'pending' }),
    ];
    await openSavedSlips();
    expect(querySlip(/period 1/)).not.toBeOnTheScreen();

    api.updateLatestTransaction({ status: 'failed' });
    await advanceTime(5000);

    expect(querySlip(/period 1/)).toBeOnTheScreen();
  });

  test('says that no reminder comes without the notification permission', async () => {
    jest
      .spyOn(services.notifications, 'getPermission')
      .mockResolvedValue('denied');

    await openSavedSlips();

    expect(screen.getByText(en.common.notificationsOff)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  beforeEach(async () => {
    saveTwoPeriods();
    await launchSignedIn();
  });

  test('opens the next due slip from its attention row', async () => {
    await pressButton('Due May 20 · in 5 days');

    expect(screen.getByText('FY2026 (period 1)')).toBeOnTheScreen();
  });

  test('shows the next due slip after a restart without a connection', async () => {
    await waitForCacheWrite();
    api.isReachable = false;

    await restartApp();

    expect(queryButton(/period 1/)).toBeOnTheScreen();
  });

  test('leads to the deletion of a slip that the network no longer accepts', async () => {
    api.setFault('GET /tax-slips/resolve', createRefusal('TAX_SLIP_REFUSED'));
    await pressButton(/period 1/);
    await pressButton(en.tax.saved.remove);

    await pressButton('Delete');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });
});

describe('the account last used for tax', () => {
  beforeEach(() => {
    api.state.transactions = [createTaxPayment({ accountId: 'second' })];
  });

  test('is the account that a slip starts with', async () => {
    await launchSignedIn();

    await scanTaxSlip();

    expect(queryButton(/Travel/)).toBeOnTheScreen();
  });

  test('gives way to the default account while it is suspended', async () => {
    Object.assign(api.state.accounts[1]!, { status: 'suspended' });
    await launchSignedIn();

    await scanTaxSlip();

    expect(queryButton(/Everyday/)).toBeOnTheScreen();
  });
});
