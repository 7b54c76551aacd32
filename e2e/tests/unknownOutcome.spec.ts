import { expect, test } from '../support/fixtures';

const BANK_DELAY_MS = 10 * 60_000;

let user;
let accountId;
let merchant;

test.beforeEach(async ({ app, sandbox, page }) => {
  user = await sandbox.createUser();
  [accountId] = user.accountIds;
  merchant = await sandbox.createMerchant({ storeName: '見本商店' });
  await page.clock.install();
  await app.launchSignedIn(user);
});

async function submitDelayedPayment({ app, sandbox }) {
  await sandbox.post('/faults', {
    accountId,
    mode: 'delay',
    delayMs: BANK_DELAY_MS,
  });
  await app.payByScan(merchant, 1200, user.pin);
  await expect
    .poll(
      async () =>
        (await sandbox.callApi(user.token, 'GET', '/history')).body.items
    )
    .toHaveLength(1);
}

test('lists a timed-out payment once as pending, and notifies when it completes', async ({
  app,
  sandbox,
  page,
}) => {
  await submitDelayedPayment({ app, sandbox });
  await page.clock.fastForward(30_000);
  await app.pressButton('View History');
  await expect(app.getButton(/^見本商店/)).toHaveText([/Pending/]);

  await sandbox.post('/clock', { advanceMs: BANK_DELAY_MS });

  await expect(app.getButton(/^Transaction completed/)).toBeVisible();
  await expect(app.getButton(/^見本商店/)).toHaveText([/Completed/]);
  expect(await sandbox.listLedgerEntries(accountId)).toHaveLength(1);
});

test('shows the result of a payment during which the app was closed', async ({
  app,
  sandbox,
}) => {
  await submitDelayedPayment({ app, sandbox });

  await app.launch();
  await app.getText(app.texts.results.pendingTitle).waitFor();
  await sandbox.post('/clock', { advanceMs: BANK_DELAY_MS });

  await expect(app.getText('Payment Complete')).toBeVisible();
  expect(await sandbox.listLedgerEntries(accountId)).toHaveLength(1);
});

test('shows the result of a payment whose response was lost', async ({
  app,
  sandbox,
  page,
}) => {
  await page.route('**/api/payments', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await app.payByScan(merchant, 1200, user.pin);

  await expect(app.getText('Payment Complete')).toBeVisible();
  expect(await sandbox.listLedgerEntries(accountId)).toHaveLength(1);
});

test('says that no money moved when the request was lost', async ({
  app,
  sandbox,
  page,
}) => {
  await page.route('**/api/payments', (route) => route.abort());

  await app.payByScan(merchant, 1200, user.pin);

  await expect(app.getText('Not sent. No money moved')).toBeVisible();
  expect(await sandbox.listLedgerEntries(accountId)).toEqual([]);
});
