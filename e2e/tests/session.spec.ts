import { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import { enableBiometrics, enterNewPin, verifyPhone } from '../support/flows';
import { submitIdentity } from '../support/identity';

const NEW_PIN = '902817';

let user;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser({ hasHistory: true });
  await app.launchSignedIn(user);
  await app.getText('生活費').waitFor();
});

test('signs the old phone out when a new phone signs in', async ({
  app,
  sandbox,
  browser,
}) => {
  const newPhone = new AppPage(await browser.newPage(), 'en');
  await newPhone.launch({ deviceId: 'new-phone', biometrics: 'unsupported' });

  await verifyPhone(newPhone, sandbox, user.phone);
  await newPhone.enterPin(user.pin);

  await expect(newPhone.getText('生活費')).toBeVisible();
  await expect(app.getText(app.texts.errors.SESSION_REPLACED)).toBeVisible();
  await newPhone.page.close();
});

test('leaves only the token to revoke on the device after an offline sign-out', async ({
  app,
  context,
  page,
}) => {
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('生活費')
  );
  await context.setOffline(true);
  await app.openTab('Settings');

  await app.pressButton('Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(
      /keychain:(?!jikapay.pendingSignOut)|生活費|transactionNumber|\+81/
    );
});

test('unlocks with the PIN after a cancelled biometric check', async ({
  app,
}) => {
  await enableBiometrics(app, user.pin);
  await app.launch({ biometrics: 'cancelled' });
  await app.getText(app.texts.auth.lock.title).waitFor();
  await expect(app.getButton('Scan')).toBeHidden();

  await app.enterPin(user.pin);

  await expect(app.getButton('Scan')).toBeVisible();
});

test('pays with a changed PIN', async ({ app, sandbox }) => {
  await app.openTab('Settings');
  await app.pressButton('Change PIN');
  await app.enterPin(user.pin);
  await app.getText(app.texts.pin.enterNew).waitFor();
  await enterNewPin(app, NEW_PIN);
  await app.pressButton('Done');
  await app.openTab('Home');

  await app.payByScan(await sandbox.createMerchant(), 300, NEW_PIN);

  await expect(app.getText('Payment Complete')).toBeVisible();
});

test('resets a forgotten PIN with an SMS code and a new identity case', async ({
  app,
  sandbox,
}) => {
  await app.pressButton('Show Code');
  await app.pressButton('Forgot your PIN?');
  await app.pressButton(app.texts.pin.resetAction);

  await verifyPhone(app, sandbox, user.phone);
  await submitIdentity(app);
  await enterNewPin(app, NEW_PIN);
  await app.pressButton('Not now');
  await app.payByScan(await sandbox.createMerchant(), 300, NEW_PIN);

  await expect(app.getText('Payment Complete')).toBeVisible();
});

test('shows nothing old when the number of a deleted user signs up again', async ({
  app,
  sandbox,
}) => {
  await app.openTab('Settings');
  await app.pressButton('Delete account');
  await app.getText(app.texts.deletion.description).waitFor();
  await app.pressButton('Delete account');
  await app.enterPin(user.pin);
  await app.getText(app.texts.auth.signOutReasons.deleted).waitFor();

  await verifyPhone(app, sandbox, user.phone);
  await enterNewPin(app, NEW_PIN);
  await app.pressButton('Not now');
  await app.pressButton('Close');

  await expect(app.getText('No transactions yet')).toBeVisible();
  await expect(app.getText('生活費')).toBeHidden();
});
