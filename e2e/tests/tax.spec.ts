import { expect, test } from '../support/fixtures';

const PROPERTY_TAX_ITEM_NUMBER = '904';

let user;
let qrPayload;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser({ accountCount: 2 });
  ({ qrPayload } = await sandbox.post('/tax-slips', {
    fiscalYear: 2098,
    dueDate: '2098-06-02',
  }));
  await app.launchSignedIn(user);
});

async function paySlip(app, slipPayload: string) {
  await app.presentToCamera(slipPayload);
  await app.pressButton(app.texts.tax.pay);
  await app.enterPin(user.pin);
  await app.getText('Tax Paid').waitFor();
}

test('pays a light vehicle tax slip at its fixed amount and shows a receipt number', async ({
  app,
  page,
}) => {
  await app.pressButton('Scan');
  await app.presentToCamera(qrPayload);
  for (const text of [
    'Light vehicle tax',
    '¥10,800',
    '神奈川県 横浜市',
    'Jun 2, 2098',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await expect(page.getByRole('textbox').or(app.getButton('1'))).toHaveCount(0);

  await app.pressButton(app.texts.tax.pay);
  await app.enterPin(user.pin);

  await expect(app.getText('Receipt no.').locator('..')).toHaveText(/\d{4}/);
});

test('shows Already paid for a slip that is scanned again', async ({ app }) => {
  await app.pressButton('Pay Tax');
  await paySlip(app, qrPayload);

  await app.pressButton('Scan next slip');
  await app.presentToCamera(qrPayload);

  await expect(app.getText('Already paid')).toBeVisible();
});

test('pays four instalments in a row from the account in view', async ({
  app,
  sandbox,
}) => {
  await app.pressButton(/^Next account/);
  await app.getButton(/showing 2 of 2/).waitFor();
  await app.pressButton('Pay Tax');

  for (const period of ['1', '2', '3', '4']) {
    const slip = await sandbox.post('/tax-slips', {
      taxItemNumber: PROPERTY_TAX_ITEM_NUMBER,
      amountYen: 132_000,
      period,
    });
    await paySlip(app, slip.qrPayload);
    await app.pressButton('Scan next slip');
  }

  expect(await sandbox.listLedgerEntries(user.accountIds[1])).toHaveLength(4);
});

test('saves the receipt as an image from History', async ({ app, page }) => {
  await app.pressButton('Pay Tax');
  await paySlip(app, qrPayload);
  await app.pressButton('Done');
  await app.openTab('History');
  await app.pressButton(/^Light vehicle tax/);
  await app.pressButton(app.texts.history.receipt.open);
  const download = page.waitForEvent('download');

  await app.pressButton(app.texts.tax.shareReceipt);

  expect((await download).suggestedFilename()).toMatch(
    /^tax-receipt-\d{12}\.png$/
  );
});

test('routes a store code from Pay Tax to Enter Amount', async ({
  app,
  sandbox,
}) => {
  const merchant = await sandbox.createMerchant();
  await app.pressButton('Pay Tax');

  await app.presentToCamera(merchant.qrPayload);

  await expect(app.getText('Enter Amount')).toBeVisible();
});
