import { expect, test } from '../support/fixtures';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const CACHED_ROW = /サトウ ハナコ.*¥5,000/;

test.beforeEach(async ({ app, sandbox }) => {
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.getButton(CACHED_ROW).waitFor();
});

test('shows the banner, disabled money buttons and cached history in airplane mode', async ({
  app,
  context,
}) => {
  await context.setOffline(true);

  await expect(app.getText(app.texts.common.offlineBanner)).toBeVisible();
  for (const label of ['Scan', 'Show Code', 'Send', 'Pay Tax']) {
    await expect(app.getButton(label)).toBeDisabled();
  }
  await expect(app.getButton(CACHED_ROW)).toBeVisible();
});

test('starts from the cache a week later while the server is unreachable', async ({
  app,
  page,
}) => {
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('transactionNumber')
  );
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.install({ time: Date.now() + WEEK_MS });

  await app.launch();

  await expect(app.getText(/^Last updated/)).toBeVisible();
  await expect(app.getButton(CACHED_ROW)).toBeVisible();
});

test('enables the money buttons again after reconnecting', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.getText(app.texts.common.offlineBanner).waitFor();

  await context.setOffline(false);

  await expect(app.getButton('Scan')).toBeEnabled();
});
