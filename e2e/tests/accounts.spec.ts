import { expect, test } from '../support/fixtures';
import {
  decideAtBank,
  fillBankAccount,
  pickDirectoryItem,
} from '../support/flows';

test('disables Add at eight accounts until one is removed', async ({
  app,
  sandbox,
}) => {
  await app.launchSignedIn(await sandbox.createUser({ accountCount: 8 }));
  await app.openTab('Accounts');
  await expect(app.getText(/up to 8 accounts/)).toBeVisible();
  await expect(app.getButton('Add account')).toBeDisabled();

  await app.pressButton('Options for 税金用');
  await app.pressButton('Remove account');
  await app.pressButton('Remove');

  await expect(app.getButton('Add account')).toBeEnabled();
});

test('stores the order that a drag gives the accounts', async ({
  app,
  sandbox,
  page,
}) => {
  const user = await sandbox.createUser({ accountCount: 3 });
  await app.launchSignedIn(user);
  await app.openTab('Accounts');
  const firstRow = await app.getButton('Options for 生活費').boundingBox();
  const lastRow = await app.getButton('Options for おこづかい').boundingBox();
  const handleX = 46;

  await page.mouse.move(handleX, firstRow.y + firstRow.height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, lastRow.y + lastRow.height / 2, { steps: 30 });
  await page.mouse.up();

  await expect
    .poll(async () =>
      (await sandbox.callApi(user.token, 'GET', '/accounts')).body.items.map(
        ({ nickname }) => nickname
      )
    )
    .toEqual(['税金用', 'おこづかい', '生活費']);
});

test('relinks an account whose consent the bank revoked', async ({
  app,
  sandbox,
}) => {
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await app.openTab('Accounts');
  await sandbox.post('/consent-revocations', { accountId: user.accountIds[0] });

  await app.pressButton('Link again');
  await decideAtBank(app, 'Approve');

  await expect(app.getText('Your account is linked')).toBeVisible();
});

test.describe('Link Account', () => {
  test.beforeEach(async ({ app, sandbox }) => {
    await app.launchSignedIn(await sandbox.createUser({ accountCount: 0 }));
    await app.pressButton('Link your first bank account');
  });

  test('links a Japan Post account by its passbook numbers', async ({
    app,
  }) => {
    await pickDirectoryItem(app, 'Bank', 'yucho', /^ゆうちょ銀行/);
    await app.fillField(app.texts.bank.passbookCode, '10530');
    await app.fillField(app.texts.bank.passbookNumber, '12345671');

    await app.pressButton(app.texts.accounts.continueToBank);
    await decideAtBank(app, 'Approve');
    await app.pressButton('Done');

    await expect(app.getText(/^ゆうちょ銀行 Ordinary.*4567/)).toBeVisible();
  });

  for (const [decision, status] of [
    ['Refuse', 'refused'],
    ['Other holder', 'holderMismatch'],
  ]) {
    test(`shows the result ${status}`, async ({ app }) => {
      await fillBankAccount(app);

      await app.pressButton(app.texts.accounts.continueToBank);
      await decideAtBank(app, decision);

      await expect(
        app.getText(app.texts.accounts.linkResults[status].title)
      ).toBeVisible();
    });
  }

  test('completes a link that was approved while the app was closed', async ({
    app,
    page,
    request,
  }) => {
    await fillBankAccount(app);
    await app.pressButton(app.texts.accounts.continueToBank);
    const authorizationUrl = await page
      .getByTitle('In-app browser')
      .getAttribute('src');
    await page.goto('about:blank');

    await request.post(authorizationUrl, { form: { decision: 'approve' } });
    await app.launch();

    await expect(app.getText('Default')).toBeVisible();
  });
});
