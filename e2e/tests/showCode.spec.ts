import { decodeScreenshot } from '../support/decodeScreenshot';
import { expect, test } from '../support/fixtures';

const CODE_LIFETIME_MS = 5 * 60_000;
const DIGITS_PATTERN = /^\d{4}( \d{4}){4}$/;

let user;
let merchant;
let shownDigits;

test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ app, sandbox, page }) => {
  user = await sandbox.createUser({ accountCount: 2 });
  merchant = await sandbox.createMerchant({ storeName: '見本商店' });
  await page.clock.install();
  await app.launchSignedIn(user);
  await app.pressButton('Show Code');
  await app.enterPin(user.pin);
  shownDigits = await app.getText(DIGITS_PATTERN).innerText();
});

function postCharge(sandbox, token: string) {
  return sandbox.callApi(merchant.apiKey, 'POST', '/merchant/charges', {
    token,
    amountYen: 780,
  });
}

test('completes a charge of the QR code in a screenshot', async ({
  app,
  sandbox,
  page,
}) => {
  await postCharge(sandbox, await decodeScreenshot(page, 'QRCode'));

  await expect(app.getText('Payment Complete')).toBeVisible();
  await expect(app.getText('¥780')).toBeVisible();
});

test('encodes the shown digits in the barcode', async ({ page }) => {
  expect(await decodeScreenshot(page, 'Code128')).toBe(
    shownDigits.replaceAll(' ', '')
  );
});

test('replaces the code after five minutes and refuses the old one', async ({
  app,
  sandbox,
  page,
}) => {
  await sandbox.post('/clock', { advanceMs: CODE_LIFETIME_MS });
  await page.clock.fastForward(CODE_LIFETIME_MS);

  await expect(app.getText(DIGITS_PATTERN)).not.toHaveText(shownDigits);
  expect((await postCharge(sandbox, shownDigits)).body.code).toBe(
    'PRESENT_CODE_EXPIRED'
  );
});

test('debits the account that was picked after the code appeared', async ({
  app,
  sandbox,
  page,
}) => {
  await app.pressButton(/生活費.*Change/);
  await page.getByRole('radio', { name: /税金用/ }).click();
  await expect(app.getText(DIGITS_PATTERN)).not.toHaveText(shownDigits);

  await postCharge(sandbox, await app.getText(DIGITS_PATTERN).innerText());

  expect(await sandbox.listLedgerEntries(user.accountIds[1])).toHaveLength(1);
});

test('cancels the code when the screen closes', async ({
  app,
  sandbox,
  page,
}) => {
  const cancellation = page.waitForResponse(
    (response) => response.request().method() === 'DELETE'
  );

  await app.pressButton('Close');
  await cancellation;

  expect((await postCharge(sandbox, shownDigits)).body.code).toBe(
    'PRESENT_CODE_EXPIRED'
  );
});

test('shows why a charge was declined', async ({ app, sandbox }) => {
  await sandbox.post('/faults', {
    accountId: user.accountIds[0],
    mode: 'unavailable',
  });

  await postCharge(sandbox, shownDigits);

  await expect(
    app.getText('This bank is temporarily unavailable')
  ).toBeVisible();
});

test('opens a refunded payment from its notification', async ({
  app,
  sandbox,
}) => {
  const { body: payment } = await postCharge(sandbox, shownDigits);
  await app.pressButton('Done');

  await sandbox.callApi(
    merchant.apiKey,
    'POST',
    `/merchant/payments/${payment.id}/refund`
  );
  await app.pressButton(/^Payment refunded/);

  await expect(
    app.getText(app.texts.transactions.explanations.refunded)
  ).toBeVisible();
});
