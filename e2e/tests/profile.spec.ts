import { expect, test } from '../support/fixtures';
import { generatePhone, verifyPhone } from '../support/flows';
import {
  completeStep,
  presentCard,
  submitCardPassword,
} from '../support/identity';

test('corrects the kana, changes the number and signs in with it', async ({
  app,
  sandbox,
}) => {
  const user = await sandbox.createUser({ fullNameKana: 'ヤマタ タロウ' });
  const newPhone = generatePhone();
  await app.launchSignedIn(user);
  await app.openTab('Settings');
  await app.pressButton(/^Profile/);

  await app.pressButton(/^Name and address/);
  await app.enterPin(user.pin);
  await completeStep(app, 'method');
  await app.fillField('Name in kana', 'やまだ たろう');
  await submitCardPassword(app);
  await presentCard(app);
  await app.getButton(/ヤマダ タロウ/).waitFor();

  await app.pressButton(/^Mobile number/);
  await app.enterPin(user.pin);
  await app.fillField('New mobile number', newPhone);
  await app.pressButton('Send me a code');
  await app.getText('Enter the code').waitFor();
  await app.fillField(
    'Verification code',
    await sandbox.readLatestCode(newPhone)
  );
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await verifyPhone(app, sandbox, newPhone);
  await app.enterPin(user.pin);
  await app.pressButton('Not now');
  await app.openTab('Settings');
  await app.pressButton(/^Profile/);

  await expect(app.getButton(/ヤマダ タロウ/)).toBeVisible();
});
