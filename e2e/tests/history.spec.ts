import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, sandbox }) => {
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.openTab('History');
});

test('filters by type', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Tax', exact: true }).click();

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

test('finds a transfer by its memo, and exports it', async ({ app, page }) => {
  const { history } = app.texts;
  await app.pressButton(/^サトウ ハナコ/);
  await app.pressButton(history.memo);
  await app.fillField(history.memoLabel, 'プレゼント');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.pressButton(history.search);
  await app.fillField(history.searchLabel, 'ぷれぜんと');
  await expect(app.getButton(/¥/)).toHaveText([/サトウ ハナコ/]);

  await app.pressButton(history.export.title);
  await page.getByRole('radio', { name: history.periods.range }).click();
  await app.fillField(history.export.dates.from, '20200101');
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton(history.export.share);
  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,.*,サトウ ハナコ,5000,[^\n]*プレゼント/s);
});
