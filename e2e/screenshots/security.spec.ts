import { verifyPhone } from '../support/flows';
import { test } from './support/fixtures';
import { toPattern } from './support/texts';

const BIRTH_DATE = '19900405';

test('daily limits and recent activity', async ({ app, screens, sandbox }) => {
  const { activity, common, dailyLimits, home, security } = app.texts;
  const user = await sandbox.createUser();
  const merchant = await sandbox.createMerchant();
  const paymentLimit = new RegExp(`^${dailyLimits.types.payment}`);
  await sandbox.callApi(user.token, 'POST', '/payments', {
    qrPayload: merchant.qrPayload,
    accountId: user.accountIds[0],
    amountYen: 12_400,
    pin: user.pin,
  });
  await app.launchSignedIn(user);
  await app.openTab('Settings');
  await screens.captureQueryStates('security', '**/me/limits', () =>
    app.pressButton(security.menuTitle)
  );
  await screens.captureState('security-no-limits', dailyLimits.none);

  await sandbox.callApi(user.token, 'PUT', '/me/limits', {
    dailyTransferLimitYen: 100_000,
  });
  await app.pressButton(paymentLimit);
  await app.pressKeys('30000');
  await screens.captureState('security-limit', dailyLimits.hint);

  await app.pressButton(dailyLimits.save);
  await screens.captureState('security-limit-lower', dailyLimits.lowerMessage);

  await app.pressButton(dailyLimits.lowerAction);
  await screens.captureState('security', '¥100,000');

  await app.pressButton(paymentLimit);
  await screens.captureState('security-limit-set', dailyLimits.remove);

  await app.pressButton(dailyLimits.remove);
  await screens.captureState('security-limit-raise', dailyLimits.raiseMessage);

  await app.pressButton(dailyLimits.raiseAction);
  await screens.captureState(
    'security-limit-pin',
    toPattern(dailyLimits.pinDescription)
  );

  await app.enterPin(user.pin);
  await screens.captureState('security-scheduled', dailyLimits.cancelChange);

  await app.pressButton(common.seeAll);
  await screens.captureState('security-activity', activity.signedInHere);

  await app.launch();
  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await screens.captureState(
    'payment-daily-limit',
    toPattern(dailyLimits.remaining)
  );

  await app.pressKeys('18000');
  await screens.captureState('payment-over-daily-limit', dailyLimits.exceeded);

  await app.launch();
  await app.pressButton(home.showCode);
  await app.enterPin(user.pin);
  await screens.captureState(
    'show-code-daily-limit',
    toPattern(dailyLimits.remaining)
  );
});

test('freezing', async ({ app, screens, sandbox }) => {
  const { auth, common, errors, freeze, security } = app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await app.openTab('Settings');
  await app.pressButton(security.menuTitle);
  await app.pressButton(new RegExp(`^${freeze.menuTitle}`));
  await screens.captureState('freeze', freeze.heading);

  await app.pressButton(freeze.action);
  await screens.captureState('freeze-confirm', freeze.confirmTitle);

  await app.pressButton(freeze.action);
  await screens.captureState('auth-welcome-frozen', errors.SESSION_FROZEN);

  await app.pressButton(freeze.lostPhone);
  await screens.captureState('freeze-form', freeze.formDescription);
  await screens.captureKeyboardState('freeze-form', freeze.pin);

  await app.fillField(auth.phone, user.phone);
  await app.fillField(freeze.birthDate, BIRTH_DATE);
  await app.fillField(freeze.pin, '902817');
  await app.pressButton(freeze.action);
  await screens.captureState('freeze-mismatch', errors.FREEZE_DETAILS_MISMATCH);

  await app.fillField(freeze.pin, user.pin);
  await app.pressButton(freeze.action);
  await screens.captureState('freeze-done', freeze.frozenTitle);

  await app.pressButton(common.done);
  await verifyPhone(app, sandbox, user.phone);
  await screens.captureState('freeze-recovery', freeze.resetNotice);
});

test('a PIN reset on another phone', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { activity, pinResetAlert } = app.texts;
  const user = await sandbox.createUser();

  function respondWithRequest(url: string, status: string) {
    const json = {
      unreadEventCount: 1,
      unreadAnnouncementCount: 0,
      pinResetRequest: { status, submittedAt: new Date() },
    };
    return page.route(url, (route) => route.fulfill({ json }));
  }

  await app.launchSignedIn(user, { link: 'jikapay://pin-reset-request' });
  await screens.captureState('pin-reset-alert-ended', pinResetAlert.endedTitle);

  await page.route('**/me/activities', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } })
  );
  await app.pressButton(activity.title);
  await screens.captureState('security-activity-empty', activity.emptyTitle);

  await app.launch({ link: 'jikapay://security' });
  await screens.captureState('security-no-activity', activity.emptyTitle);

  await respondWithRequest('**/me/alerts', 'approved');
  await app.launch({ link: 'jikapay://pin-reset-request' });
  await screens.captureState(
    'pin-reset-alert-approved',
    pinResetAlert.approved.title
  );

  await respondWithRequest('**/me/alerts', 'pending');
  await app.launch();
  await screens.captureState('home-pin-reset', pinResetAlert.attentionTitle);

  await app.pressButton(new RegExp(`^${pinResetAlert.attentionTitle}`));
  await screens.captureState('pin-reset-alert', pinResetAlert.pending.title);

  await respondWithRequest('**/me/pin-reset-objections', 'objected');
  await app.pressButton(pinResetAlert.object);
  await screens.captureState(
    'pin-reset-alert-objected',
    pinResetAlert.objected.title
  );
});
