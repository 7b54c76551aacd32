import { expect, test } from '../support/fixtures';
import { pickQrPhoto } from '../support/qrPhotos';
import { createHouseholdSlips, DAY_MS } from '../support/taxSlips';

let user;
let qrPayloads;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser();
  qrPayloads = await createHouseholdSlips(sandbox);
  await app.launchSignedIn(user);
  await app.pressButton('Pay Tax');
});

test('saves five slips, pays two with one PIN, and opens the third from its reminder', async ({
  app,
  sandbox,
  page,
}) => {
  await app.pressButton('Save several');
  for (const [index, qrPayload] of qrPayloads.entries()) {
    await app.presentToCamera(qrPayload);
    await app.getText(`Added: ${index + 1}`).waitFor();
  }
  await app.pressButton('Done');
  await app.pressButton('Review payment');
  await app.pressButton('Pay 2 slips');
  await app.enterPin(user.pin);
  await app.getText('2 slips paid').waitFor();
  await app.pressButton('Done');

  await page.clock.setFixedTime(Date.now() + 65 * DAY_MS);
  await page.getByText('Tax due in a week').click();

  await expect(app.getText(/^FY\d{4} \(period\s2\)$/)).toBeVisible();
  expect(await sandbox.listLedgerEntries(user.accountIds[0])).toHaveLength(2);
});

test('saves the slips of one photo', async ({ app, page }) => {
  await pickQrPhoto(app, 'Photo', qrPayloads.slice(0, 2));

  await app.pressButton('Save 2 slips for later');

  await expect(page.getByRole('checkbox')).toHaveCount(2);
});
