import { expect, test } from './support/fixtures';
import { toPattern } from './support/texts';

const WRONG_PIN = '000001';
const BANK_DELAY_MS = 10 * 60_000;

let user;
let merchant;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser({ accountCount: 3 });
  merchant = await sandbox.createMerchant();
  await app.launchSignedIn(user);
});

test('a completed payment', async ({ app, screens }) => {
  const { accounts, common, home, payments, pin, results } = app.texts;
  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await screens.captureState('payment-amount-empty', '¥0');

  await app.pressKeys('1200');
  await screens.captureState('payment-amount', '¥1,200');

  await app.getText(common.change).click();
  await screens.captureState('payment-account-picker', accounts.choose);

  await app.pressButton(common.close);
  await app.pressButton(payments.pay);
  await app.enterPin(user.pin.slice(0, 4));
  await screens.captureState('payment-pin', pin.enterTitle);

  await app.pressKeys(user.pin.slice(4));
  await screens.captureState('payment-complete', results.faceStaff);

  await app.pressButton(results.faceStaff);
  await screens.captureState('payment-complete-rotated', results.faceMe);
});

test('an amount that cannot be paid', async ({ app, screens, sandbox }) => {
  const { errors, home, payments } = app.texts;
  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await app.pressKeys('8888');
  await screens.captureOfflineState('payment-amount');

  await app.pressKeys('8888');
  await screens.captureState(
    'payment-amount-over-limit',
    toPattern(payments.overLimit)
  );

  await sandbox.post('/consent-revocations', { accountId: user.accountIds[0] });
  await screens.captureState(
    'payment-amount-suspended',
    errors.ACCOUNT_NOT_ACTIVE
  );
});

test('a fixed amount and wrong PINs', async ({ app, screens, sandbox }) => {
  const { errors, home, payments, pin } = app.texts;
  const { qrPayload } = await sandbox.createMerchant({ amountYen: 864 });
  await app.pressButton(home.scan);
  await app.presentToCamera(qrPayload);
  await screens.captureState('payment-amount-fixed', payments.fixedAmount);

  await app.pressButton(payments.pay);
  await app.enterPin(WRONG_PIN);
  await screens.captureState(
    'payment-pin-wrong',
    toPattern(errors.PIN_INCORRECT)
  );

  for (let attemptCount = 1; attemptCount < 4; attemptCount++) {
    await sandbox.callApi(user.token, 'POST', '/me/pin/verify', {
      pin: WRONG_PIN,
    });
  }
  await app.enterPin(WRONG_PIN);
  await screens.captureState('payment-pin-locked', pin.lockedTitle);

  await app.pressButton(pin.forgotten);
  await screens.captureState('payment-pin-forgotten', pin.resetMessage);
});

test('payments that the bank refuses', async ({ app, screens, sandbox }) => {
  const { common, failures } = app.texts;
  const [accountId] = user.accountIds;
  await sandbox.post('/faults', { accountId, mode: 'unavailable' });
  await app.payByScan(merchant, 1200, user.pin);
  await screens.captureState(
    'result-bank-unavailable',
    failures.BANK_UNAVAILABLE
  );

  await app.pressButton(common.goHome);
  await sandbox.post('/balances', { accountId, balanceYen: 0 });
  await app.payByScan(merchant, 980, user.pin);
  await screens.captureState(
    'result-insufficient-funds',
    failures.INSUFFICIENT_FUNDS
  );

  await app.pressButton(common.goHome);
  await app.pressButton(/^喫茶こもれび.*¥980/);
  await screens.captureState('detail-failed', app.texts.history.reportProblem);
});

test('a pending payment', async ({ app, screens, sandbox, page }) => {
  const {
    common,
    errors,
    deletion,
    history,
    home,
    payments,
    results,
    submission,
  } = app.texts;
  await sandbox.post('/faults', {
    accountId: user.accountIds[0],
    mode: 'delay',
    delayMs: BANK_DELAY_MS,
  });
  await app.payByScan(merchant, 1200, user.pin);
  await screens.captureState(
    'payment-pin-submitting',
    page.getByRole('img', { name: common.processing })
  );

  // A relaunch shows the pending result without waiting for the request's timeout.
  await expect
    .poll(
      async () =>
        (await sandbox.callApi(user.token, 'GET', '/history')).body.items
    )
    .toHaveLength(1);
  await app.launch();
  await screens.captureState('result-pending', results.pendingTitle);

  await app.pressButton(results.viewHistory);
  await app.pressButton(/^喫茶こもれび/);
  await screens.captureState('detail-pending', history.reportProblem);

  await app.pressButton(common.back);
  await app.openTab('Settings');
  await app.pressButton(deletion.action);
  await screens.captureState(
    'settings-delete-blocked',
    errors.PENDING_TRANSACTIONS_EXIST
  );

  await app.pressButton(common.back);
  await app.openTab('Home');
  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await app.pressKeys('1200');
  await app.pressButton(payments.pay);
  await screens.captureState('payment-duplicate', submission.duplicateTitle);
});

test('a payment that was not sent', async ({ app, screens, page }) => {
  await page.route('**/api/payments', (route) => route.abort());
  await app.payByScan(merchant, 1200, user.pin);
  await screens.captureState(
    'result-not-sent',
    app.texts.results.notSentReason
  );
});
