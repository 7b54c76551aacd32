import { enterNewPin } from '../support/flows';
import { test } from './support/fixtures';
import { toPattern } from './support/texts';

let user;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser({ accountCount: 3 });
  await app.launchSignedIn(user);
  await app.openTab('Settings');
});

test('Settings and its sheets', async ({ app, screens, page }) => {
  const { common, payees, settings, support } = app.texts;
  const defaultAccountButton = app.getButton(
    `${settings.defaultAccount} 生活費`
  );
  await screens.captureState('settings', defaultAccountButton);

  await defaultAccountButton.click();
  await screens.captureState(
    'settings-default-account',
    page.getByRole('dialog')
  );

  await app.pressButton(common.close);
  await app.pressButton(payees.title);
  await screens.captureState('payees-empty', payees.emptyTitle);

  await app.pressButton(common.back);
  await page.getByRole('switch', { name: settings.biometrics }).click();
  await screens.captureState(
    'settings-biometrics',
    settings.biometricsPinDescription
  );

  await app.pressButton(common.close);
  await app.getText(settings.language).click();
  await screens.captureState('settings-language', page.getByRole('dialog'));

  await app.pressButton(common.close);
  await app.pressButton(settings.support);
  await screens.captureState('settings-support', support.lostPhone.title);

  await app.pressButton(common.back);
  const version = app.getText(toPattern(settings.version));
  await version.scrollIntoViewIfNeeded();
  await screens.captureState('settings-scrolled', version);

  await app.pressButton(settings.signOut);
  await screens.captureState('settings-sign-out', settings.signOutTitle);
});

test('Settings without biometrics or notifications', async ({
  app,
  screens,
}) => {
  await app.launch({ biometrics: 'unsupported', notifications: 'denied' });
  await app.openTab('Settings');
  const explanation = app.getText(app.texts.settings.notificationsDenied);
  await explanation.scrollIntoViewIfNeeded();
  await screens.captureState('settings-denied', explanation);
});

test('changing the PIN', async ({ app, screens, page }) => {
  const { pin, settings } = app.texts;
  await app.pressButton(settings.changePin);
  await screens.captureState('settings-change-pin', pin.enterCurrent);

  await app.enterPin(user.pin);
  await app.getText(pin.enterNew).waitFor();
  // The server changes the PIN, but no response reaches the app.
  await page.route('**/api/me/pin', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await enterNewPin(app, '902817');
  await screens.captureState(
    'settings-change-pin-unconfirmed',
    pin.unconfirmedTitle
  );

  await page.unroute('**/api/me/pin');
  await app.pressButton(pin.checkResult);
  await screens.captureState('settings-change-pin-done', pin.changedTitle);
});

test('deleting the account', async ({ app, screens }) => {
  const { auth, deletion } = app.texts;
  await app.pressButton(deletion.action);
  await screens.captureState('settings-delete', deletion.description);

  await app.pressButton(deletion.action);
  await screens.captureState('settings-delete-pin', deletion.pinDescription);

  await app.enterPin(user.pin);
  await screens.captureState(
    'auth-welcome-deleted',
    auth.signOutReasons.deleted
  );
});
