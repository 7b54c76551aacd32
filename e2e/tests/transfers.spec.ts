import { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';
import {
  fillBankAccount,
  lookUpAlias,
  sendToRecipient,
} from '../support/flows';

let user;

test.beforeEach(async ({ app, sandbox }) => {
  user = await sandbox.createUser();
  await app.launchSignedIn(user);
});

async function listTransactions(sandbox) {
  return (await sandbox.callApi(user.token, 'GET', '/history')).body.items;
}

test('disables Confirm at 100,001 yen', async ({ app }) => {
  await lookUpAlias(app, '０８０ー１１１１ー０００３');
  await app.pressButton(app.texts.transfers.confirmName);

  await app.pressKeys('100001');

  await expect(app.getText('Maximum 100,000 yen per transfer')).toBeVisible();
  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('creates no transfer for an unregistered e-mail address', async ({
  app,
  sandbox,
}) => {
  await lookUpAlias(app, 'nobody@example.com');

  await expect(
    app.getText('No account registered for this number/address')
  ).toBeVisible();
  expect(await listTransactions(sandbox)).toEqual([]);
});

test('sends by provider ID and saves the payee', async ({ app, page }) => {
  await app.pressButton('Send');
  await page
    .getByRole('radio', { name: app.texts.transfers.methods.providerId })
    .click();
  await app.pressButton(/^Provider:/);
  await page.getByRole('radio', { name: 'ことりウォレット' }).click();
  await app.fillField('Payee ID', 'mio2001');
  await app.pressButton(app.texts.transfers.lookUp);
  await expect(app.getText('イトウ ミ＊')).toBeVisible();

  await sendToRecipient(app, 5000, user.pin);

  await expect(app.getText('Transfer Complete')).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('Settings');
  await app.pressButton('Saved Payees');
  await expect(app.getButton(/^イトウ ミ＊.*mio2001/)).toBeVisible();
});

test('sends to a bank account', async ({ app, sandbox, page }) => {
  await app.pressButton('Send');
  await page
    .getByRole('radio', { name: app.texts.transfers.methods.account })
    .click();
  await fillBankAccount(app, '45678');
  await app.pressButton(app.texts.transfers.lookUp);

  await sendToRecipient(app, 3000, user.pin);
  await app.getText('Transfer Complete').waitFor();

  expect(await listTransactions(sandbox)).toMatchObject([
    { destination: { branchName: '渋谷支店', accountNumber: '0045678' } },
  ]);
});

test('resolves a recipient picked from contacts', async ({ app }) => {
  await app.pressButton('Send');

  await app.pressButton('Choose from contacts');
  await app.pressButton(/^山本 健/);

  await expect(app.getText('ヤマモト ケン')).toBeVisible();
});

test('points out a changed name when sending again', async ({
  app,
  sandbox,
}) => {
  const aliasValue = `${user.userId}@example.com`;
  await sandbox.post('/external-aliases', { aliasValue, name: 'キムラ アイ' });
  await lookUpAlias(app, aliasValue);
  await sendToRecipient(app, 1000, user.pin);
  await app.pressButton('Done');
  await sandbox.post('/external-aliases', { aliasValue, name: 'ハヤシ ダイ' });

  await app.pressButton(/^キムラ アイ/);
  await app.pressButton('Send again');

  await expect(app.getText(/name has changed.*キムラ アイ/)).toBeVisible();
});

test('completes a held transfer when an operator approves it', async ({
  app,
  sandbox,
  page,
}) => {
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 60_000, user.pin);
  await page.getByRole('heading', { name: 'Under review' }).waitFor();
  const [transfer] = await listTransactions(sandbox);

  await sandbox.post('/hold-decisions', {
    transactionId: transfer.id,
    decision: 'approve',
  });

  await expect(app.getText('Transfer Complete')).toBeVisible();
});

test('cancels a held transfer without a debit', async ({
  app,
  sandbox,
  page,
}) => {
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 60_000, user.pin);

  await app.pressButton(app.texts.results.cancelHold);
  await app.pressButton(app.texts.results.cancelHoldAction);

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  expect(await sandbox.listLedgerEntries(user.accountIds[0])).toEqual([]);
});

test('notifies the sender of a returned transfer', async ({ app, sandbox }) => {
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 2000, user.pin);
  await app.pressButton('Done');
  const [transfer] = await listTransactions(sandbox);

  await sandbox.post('/returns', { reference: transfer.id });

  await expect(app.getButton(/^Transfer returned/)).toBeVisible();
});

test('delivers a transfer to an e-mail alias that another user registered', async ({
  app,
  sandbox,
  browser,
}) => {
  const recipient = await sandbox.createUser({ fullNameKana: 'モリ サクラ' });
  const email = `${recipient.userId}@example.com`;
  const recipientApp = new AppPage(await browser.newPage(), 'en');
  await recipientApp.launchSignedIn(recipient);
  await recipientApp.openTab('Settings');
  await recipientApp.pressButton('Receive Settings');
  await recipientApp.pressButton(app.texts.aliases.add.email);
  await recipientApp.fillField('E-mail address', email.toUpperCase());
  await recipientApp.pressButton(app.texts.auth.requestCode);
  await recipientApp.getText(app.texts.verification.title).waitFor();
  await recipientApp.fillField(
    'Verification code',
    await sandbox.readLatestCode(email)
  );
  await recipientApp.getText(email).waitFor();

  await lookUpAlias(app, email);
  await sendToRecipient(app, 3400, user.pin, 'チケット代');
  await recipientApp.pressButton(/^Money received/);

  await expect(app.getText('Transfer Complete')).toBeVisible();
  await expect(app.getText('モリ サクラ')).toBeVisible();
  await expect(recipientApp.getText('ヤマダ タロウ')).toBeVisible();
  await expect(recipientApp.getText('チケット代')).toBeVisible();
  await recipientApp.page.close();
});
