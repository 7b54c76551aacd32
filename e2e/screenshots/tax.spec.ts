import { PROPERTY_TAX_ITEM_NUMBER } from '../support/taxSlips';
import { test } from './support/fixtures';

const RESOLVE_URL = /\/api\/tax-slips\/resolve/;
const UNSUPPORTED_TAX_ITEM_NUMBER = '999';
const PAST_DUE_SLIP = { fiscalYear: 2025, dueDate: '2025-06-02' };

let user;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await app.pressButton(app.texts.home.payTax);
});

test('a completed tax payment', async ({ app, screens, sandbox }) => {
  const { common, errors, results, scan, tax } = app.texts;
  const { qrPayload } = await sandbox.post('/tax-slips');
  await screens.captureState('tax-scan', scan.instructions.taxSlip);

  await screens.captureQueryStates('tax-confirm', RESOLVE_URL, () =>
    app.presentToCamera(qrPayload)
  );
  await screens.captureState('tax-confirm', tax.fixedAmount);

  await app.pressButton(tax.pay);
  await app.enterPin(user.pin);
  await screens.captureState(
    'tax-complete',
    results.completedTitles.taxPayment
  );

  await app.pressButton(tax.openReceipt);
  await screens.captureState('tax-receipt', tax.receiptHeading);

  await app.pressButton(common.back);
  await app.pressButton(tax.scanNext);
  await app.presentToCamera(qrPayload);
  await screens.captureState('tax-already-paid', errors.TAX_SLIP_ALREADY_PAID);
});

test('a large slip that is past due', async ({ app, screens, sandbox }) => {
  const { qrPayload } = await sandbox.post('/tax-slips', {
    ...PAST_DUE_SLIP,
    lastAcceptedDate: '2099-12-31',
    taxItemNumber: PROPERTY_TAX_ITEM_NUMBER,
    period: '3',
    amountYen: 12_480_000,
  });
  await app.presentToCamera(qrPayload);
  await screens.captureState('tax-confirm-past-due', app.texts.tax.pastDue);
});

test('slips that cannot be paid', async ({ app, screens, sandbox, page }) => {
  const { errors, tax } = app.texts;
  const unsupportedSlip = await sandbox.post('/tax-slips', {
    taxItemNumber: UNSUPPORTED_TAX_ITEM_NUMBER,
  });
  const expiredSlip = await sandbox.post('/tax-slips', {
    ...PAST_DUE_SLIP,
    lastAcceptedDate: '2025-12-31',
  });
  const validSlip = await sandbox.post('/tax-slips');

  await app.presentToCamera(unsupportedSlip.qrPayload);
  await screens.captureState('tax-unsupported', errors.TAX_TYPE_UNSUPPORTED);

  await app.pressButton(tax.scanAnother);
  await app.presentToCamera(expiredSlip.qrPayload);
  await screens.captureState('tax-refused', errors.TAX_SLIP_REFUSED);

  await app.pressButton(tax.scanAnother);
  await app.presentToCamera(validSlip.qrPayload.slice(0, -1));
  await screens.captureState('tax-damaged', errors.TAX_SLIP_DAMAGED);

  await page.route(RESOLVE_URL, (route) =>
    route.fulfill({ status: 409, json: { code: 'TAX_SLIP_IN_PROGRESS' } })
  );
  await app.pressButton(tax.scanAnother);
  await app.presentToCamera(validSlip.qrPayload);
  await screens.captureState('tax-in-progress', errors.TAX_SLIP_IN_PROGRESS);

  await page.route(RESOLVE_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'GATEWAY_UNAVAILABLE' } })
  );
  await app.pressButton(tax.scanAnother);
  await app.presentToCamera(validSlip.qrPayload);
  await screens.captureState('tax-outage', tax.outageTitle);
});
