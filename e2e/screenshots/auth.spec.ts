import {
  enableBiometrics,
  generatePhone,
  requestSmsCode,
  verifyPhone,
} from '../support/flows';
import { submitIdentity } from '../support/identity';
import { test } from './support/fixtures';
import { toPattern } from './support/texts';

const NEW_PIN = '481592';
const WRONG_PIN = '000001';

test('Welcome and the SMS code', async ({ app, screens, sandbox, page }) => {
  const { auth, errors, verification } = app.texts;
  const phone = generatePhone();
  await page.clock.install();
  await app.launch();
  await screens.captureState('auth-welcome', auth.requestCode);
  await screens.captureOfflineState('auth-welcome');

  await app.fillField(auth.phone, '03-1234');
  await app.pressButton(auth.requestCode);
  await screens.captureState('auth-welcome-invalid', errors.INVALID_PHONE);
  await screens.captureKeyboardState('auth-welcome', auth.phone);

  await requestSmsCode(app, phone);
  await screens.captureState('auth-code', verification.hint);

  await app.fillField(verification.code, '4829');
  await screens.captureKeyboardState('auth-code', verification.code);

  const wrongCode =
    (await sandbox.readLatestCode(phone)) === '000000' ? '000001' : '000000';
  for (const count of ['2', '1']) {
    await app.fillField(verification.code, wrongCode);
    await app
      .getText(
        errors.CODE_INCORRECT.replace('{{remainingAttemptCount}}', count)
      )
      .waitFor();
  }
  await screens.captureState(
    'auth-code-wrong',
    toPattern(errors.CODE_INCORRECT)
  );

  await app.fillField(verification.code, wrongCode);
  await app.getText(errors.CODE_LOCKED).waitFor();
  await page.clock.fastForward(60_000);
  await screens.captureState('auth-code-locked', verification.resend);
});

test('creating a PIN', async ({ app, screens, sandbox }) => {
  const { auth, pin } = app.texts;
  await app.launch();
  await verifyPhone(app, sandbox, generatePhone());
  await screens.captureState('auth-new-pin', pin.enterNew);

  await app.enterPin(NEW_PIN);
  await screens.captureState('auth-new-pin-repeat', pin.repeatNew);

  await app.enterPin(WRONG_PIN);
  await screens.captureState('auth-new-pin-mismatch', pin.mismatch);

  await app.enterPin(NEW_PIN);
  await app.enterPin(NEW_PIN);
  await screens.captureState('auth-biometric-offer', auth.biometricOffer.title);
});

test('signing in without an approved identity', async ({
  app,
  screens,
  sandbox,
}) => {
  const { auth, pin } = app.texts;
  const user = await sandbox.createUser({ kycStatus: 'none' });
  await app.launch();
  await screens.captureQueryStates(
    'auth-pin-reset',
    '**/api/auth/pin-reset',
    async () => {
      await verifyPhone(app, sandbox, user.phone);
      await screens.captureState('auth-sign-in', auth.signInPin);
      await app.pressButton(pin.forgotten);
    }
  );
  await screens.captureState('auth-pin-reset-restart', pin.restartTitle);
});

test('the lock screen and a forgotten PIN', async ({
  app,
  screens,
  sandbox,
}) => {
  const { auth, errors, pin } = app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await enableBiometrics(app, user.pin);

  await app.launch({ biometrics: 'cancelled' });
  await screens.captureState('auth-lock', auth.lock.description);
  await screens.captureOfflineState('auth-lock');

  await app.enterPin(WRONG_PIN);
  await screens.captureState(
    'auth-lock-wrong-pin',
    toPattern(errors.PIN_INCORRECT)
  );

  await app.pressButton(pin.forgotten);
  await screens.captureState('auth-lock-forgotten-pin', pin.resetMessage);

  await app.pressButton(pin.resetAction);
  await screens.captureState(
    'auth-welcome-pin-reset',
    auth.signOutReasons.forgottenPin
  );

  await verifyPhone(app, sandbox, user.phone);
  await screens.captureState('auth-pin-reset', pin.resetAfterReview);

  await sandbox.post('/settings', { isReviewerEnabled: false });
  await submitIdentity(app);
  await screens.captureState(
    'auth-pin-reset-pending',
    app.texts.kyc.statuses.pending.title
  );

  await app.pressButton(app.texts.common.back);
  await app.pressButton(app.texts.common.close);
  await screens.captureState('auth-pin-reset-discard', pin.abandonResetTitle);

  await app.pressButton(app.texts.common.cancel);
  await app.pressButton(pin.forgotten);
  await sandbox.post('/kyc-decisions', {
    userId: user.userId,
    status: 'approved',
  });
  await screens.captureState('auth-pin-reset-approved', pin.enterNew);
});

test('a session that another phone replaced', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  await page.route('**/api/me', (route) =>
    route.fulfill({ status: 401, json: { code: 'SESSION_REPLACED' } })
  );
  await app.launchSignedIn(await sandbox.createUser());
  await screens.captureState(
    'auth-welcome-session-replaced',
    app.texts.errors.SESSION_REPLACED
  );
});
