import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, sandbox }) => {
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.openTab('History');
});

test('filters by type', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Tax' }).click();

  await expect(app.getButton(/¥/)).toHaveText([
    /Fixed property tax/,
    /Fixed property tax/,
  ]);
});

test('filters by status', async ({ app, page }) => {
  await app.pressButton('Filter');
  await page.getByRole('radio', { name: 'Refunded' }).click();
  await app.pressButton(app.texts.history.showResults);

  await expect(app.getButton(/¥/)).toHaveText([/あおば書店.*¥1,980/]);
});

test('copies the transaction number', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.pressButton(/^サトウ ハナコ/);

  await app.pressButton(/^Copy transaction number/);

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^\d{12}$/);
});
