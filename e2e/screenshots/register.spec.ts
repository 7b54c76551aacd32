import { enableBiometrics } from '../support/flows';
import { test } from './support/fixtures';
import { holdRequests } from './support/network';
import { toPattern } from './support/texts';

let user;
let merchant;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser();
  merchant = await sandbox.createMerchant();
  await app.launchSignedIn(user);
});

test('a weak signal', async ({ app, screens, page, context }) => {
  const { common, errors, home, payments } = app.texts;
  await holdRequests(page, '**/api/present-codes');
  await app.pressButton(home.showCode);
  await app.enterPin(user.pin);
  await screens.captureState('code-pin-slow', common.slowConnection);

  await app.pressButton(common.close);
  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await app.pressKeys('1200');
  await app.pressButton(payments.pay);
  await context.setOffline(true);
  await app.enterPin(user.pin);
  await screens.captureState('payment-pin-offline', new RegExp(errors.offline));
});

test('what to do next with one account', async ({ app, screens, sandbox }) => {
  const { common, payments } = app.texts;
  const [accountId] = user.accountIds;
  await app.payByScan(merchant, 500, user.pin);
  await app.pressButton(common.done);
  await app.pressButton(/¥500/);
  await screens.captureState('detail-recent-payment', payments.showToStaff);

  await app.pressButton(common.back);
  await sandbox.post('/faults', { accountId, mode: 'unavailable' });
  await app.payByScan(merchant, 800, user.pin);
  await screens.captureState(
    'result-outage-one-account',
    payments.advice.retryLater
  );

  await app.pressButton(common.goHome);
  await sandbox.post('/balances', { accountId, balanceYen: 0 });
  await app.payByScan(merchant, 980, user.pin);
  await screens.captureState(
    'result-no-funds-one-account',
    payments.advice.addMoney
  );
});

test('maintenance', async ({ app, screens, sandbox }) => {
  const { home, maintenance, payments } = app.texts;
  const { body } = await sandbox.callApi(user.token, 'GET', '/accounts');
  const { bankCode } = body.items[0];
  await sandbox.post('/maintenance-windows', { bankCode });
  await app.launch();
  await screens.captureState('home-maintenance', maintenance.badge);
  // The app keeps its copy of the window, and the worker's later tests have none.
  await sandbox.post('/maintenance-windows', { bankCode, durationMs: 0 });

  await app.pressButton(home.showCode);
  await screens.captureState('code-maintenance', toPattern(maintenance.until));

  await app.pressButton(payments.scanToPay);
  await app.presentToCamera(merchant.qrPayload);
  await screens.captureState('payment-amount-maintenance', '¥0');
});

test('a locked PIN and a required update', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { pin, update } = app.texts;
  await enableBiometrics(app, user.pin);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await sandbox.callApi(user.token, 'POST', '/me/pin/verify', {
      pin: '000001',
    });
  }
  await app.launch({ biometrics: 'cancelled' });
  await screens.captureState('lock-pin-locked', pin.lockedTitle);

  await app.launch({ link: 'jikapay://show-code' });
  await screens.captureState(
    'code-pin-locked',
    page.getByRole('dialog').getByRole('timer')
  );

  const updateUrls = { ios: 'https://apps.example' };
  await page.route('**/api/me', (route) =>
    route.fulfill({
      status: 426,
      json: { code: 'APP_UPDATE_REQUIRED', updateUrls },
    })
  );
  await app.launch();
  await screens.captureState('update-required', update.title);
});
