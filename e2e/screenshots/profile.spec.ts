import {
  decideAtBank,
  fillBankAccount,
  generatePhone,
  verifyPhone,
} from '../support/flows';
import {
  completeStep,
  fillDeclaration,
  presentCard,
  submitCardPassword,
} from '../support/identity';
import { test } from './support/fixtures';

function pressRow(app, label: string) {
  return app.pressButton(new RegExp(`^${label}`));
}

test('the profile and its changes', async ({ app, screens, sandbox }) => {
  const { auth, common, declaration, kyc, pin, profile, verification } =
    app.texts;
  const user = await sandbox.createUser({ hasDeclaration: false });
  await sandbox.post('/settings', { isReviewerEnabled: false });
  await app.launchSignedIn(user);
  await screens.captureState('profile-declaration-due', declaration.dueTitle);

  await pressRow(app, declaration.dueTitle);
  await fillDeclaration(app);
  await screens.captureState('profile-declaration', declaration.introduction);

  await app.pressButton(common.save);
  await app.openTab('Settings');
  await screens.captureQueryStates('profile', '**/api/me/profile', () =>
    pressRow(app, profile.title)
  );
  await screens.captureState('profile', profile.changeNote);

  await pressRow(app, profile.nameAndAddress);
  await screens.captureState('profile-pin', pin.enterCurrent);

  await app.enterPin(user.pin);
  await completeStep(app, 'method');
  await app.fillField(kyc.fields.fullNameKana, 'サトウ タロウ');
  await submitCardPassword(app);
  await presentCard(app, 'After a change of name');
  await screens.captureState('profile-pending', profile.underReview);

  await sandbox.post('/kyc-decisions', {
    userId: user.userId,
    status: 'rejected',
  });
  await screens.captureState('profile-rejected', /光の反射/);

  const phone = generatePhone();
  await pressRow(app, auth.phone);
  await app.enterPin(user.pin);
  await app.fillField(profile.newPhone, phone);
  await screens.captureKeyboardState('profile-phone', profile.newPhone);

  await app.pressButton(auth.requestCode);
  await app.getText(verification.title).waitFor();
  await app.fillField(verification.code, await sandbox.readLatestCode(phone));
  await screens.captureState(
    'profile-phone-changed',
    profile.phoneChangedTitle
  );
});

test('a new device', async ({ app, screens, sandbox }) => {
  const { auth, common, newDevice, profile } = app.texts;
  const user = await sandbox.createUser();
  await sandbox.post('/settings', { isReviewerEnabled: false });
  await app.launch({ deviceId: 'second-device' });
  await verifyPhone(app, sandbox, user.phone);
  await app.enterPin(user.pin);
  await app.pressButton(common.notNow);
  await screens.captureState('profile-new-device-home', newDevice.title);

  await app.openTab('Settings');
  await pressRow(app, profile.title);
  await pressRow(app, auth.phone);
  await screens.captureState('profile-phone-restricted', newDevice.showLimits);

  await app.pressButton(newDevice.showLimits);
  await screens.captureState('profile-new-device', newDevice.verify);

  await app.pressButton(newDevice.verify);
  await submitCardPassword(app);
  await presentCard(app, 'After a move');
  await screens.captureState(
    'profile-new-device-pending',
    newDevice.underReview
  );

  await sandbox.post('/kyc-decisions', {
    userId: user.userId,
    status: 'approved',
  });
  await screens.captureState(
    'profile-new-device-verified',
    newDevice.verifiedTitle
  );
});

test('a kana that the bank cannot confirm', async ({
  app,
  screens,
  sandbox,
}) => {
  const { accounts, kyc, prerequisites, profile } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'rejected' }));
  await app.openTab('Settings');
  await pressRow(app, profile.title);
  await screens.captureState('profile-unverified', profile.shownAfterApproval);

  await app.pressButton(prerequisites.rejected.action);
  await app.pressButton(kyc.resubmit);
  await completeStep(app, 'method');
  await completeStep(app, 'declaration');
  await submitCardPassword(app);
  await presentCard(app);
  await app.pressButton(accounts.link);
  await fillBankAccount(app);
  await app.pressButton(accounts.continueToBank);
  await decideAtBank(app, 'No name match');
  await screens.captureState(
    'profile-kana-unconfirmed',
    accounts.linkResults.kanaUnconfirmed.title
  );
});

test('a released number', async ({ app, screens, sandbox, page }) => {
  await page.route('**/api/me', async (route) => {
    const user = await (await route.fetch()).json();
    await route.fulfill({ json: { ...user, phoneVerified: false } });
  });
  await app.launchSignedIn(await sandbox.createUser());
  await screens.captureState(
    'profile-phone-released',
    app.texts.profile.phoneRequiredTitle
  );
});
