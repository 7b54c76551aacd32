import { expect, test } from '../support/fixtures';
import { enableBiometrics } from '../support/flows';

let user;
let merchant;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser({ accountCount: 2 });
  merchant = await sandbox.createMerchant({ storeName: '見本商店' });
  await app.launchSignedIn(user);
});

test('shows a scanned payment on Payment Complete and in History', async ({
  app,
}) => {
  await app.payByScan(merchant, 1200, user.pin);

  await expect(app.getText('Payment Complete')).toBeVisible();
  await expect(app.getText('見本商店')).toBeVisible();
  await expect(app.getText('¥1,200')).toBeVisible();
  await expect(app.getText(/^\d{4} \d{4} \d{4}$/)).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('History');
  await expect(app.getButton(/見本商店.*¥1,200 Completed/)).toBeVisible();
});

test('debits the account whose card was swiped into view', async ({
  app,
  sandbox,
  page,
}) => {
  const { y } = await app.getText('生活費').boundingBox();
  await page.mouse.move(320, y);
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 20 });
  await page.mouse.up();
  await app.getButton(/showing 2 of 2/).waitFor();

  await app.payByScan(merchant, 1200, user.pin);
  await app.getText('Payment Complete').waitFor();

  expect(await sandbox.listLedgerEntries(user.accountIds[1])).toHaveLength(1);
});

test('pays with biometrics instead of the PIN', async ({ app }) => {
  await enableBiometrics(app, user.pin);
  await app.pressButton('Scan');
  await app.presentToCamera(merchant.qrPayload);
  await app.pressKeys('500');

  await app.pressButton('Pay');

  await expect(app.getText('Payment Complete')).toBeVisible();
});

test('pays from another account after insufficient funds', async ({
  app,
  sandbox,
  page,
}) => {
  await sandbox.post('/balances', {
    accountId: user.accountIds[0],
    balanceYen: 0,
  });
  await app.payByScan(merchant, 1200, user.pin);

  await app.pressButton('Use another account');
  await page.getByRole('radio', { name: /税金用/ }).click();
  await app.pressButton('Pay');
  await app.enterPin(user.pin);
  await app.getText('Payment Complete').waitFor();

  expect(await sandbox.listLedgerEntries(user.accountIds[1])).toMatchObject([
    { amountYen: 1200 },
  ]);
});

test('locks payments after five wrong PINs', async ({ app }) => {
  await app.payByScan(merchant, 1200, '000001');

  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await app
      .getText(new RegExp(`Tries left: ${remainingAttemptCount}`))
      .waitFor();
    await app.enterPin('000001');
  }

  await expect(app.getText(/about 30 min/)).toBeVisible();
});

test('rejects a closed store before the amount', async ({ app, sandbox }) => {
  const closedMerchant = await sandbox.createMerchant({ isClosed: true });
  await app.pressButton('Scan');

  await app.presentToCamera(closedMerchant.qrPayload);

  await expect(app.getText(app.texts.errors.MERCHANT_CLOSED)).toBeVisible();
});
