import { expect, test } from '../support/fixtures';
import {
  decideAtBank,
  enterNewPin,
  fillBankAccount,
  generatePhone,
  requestSmsCode,
  verifyPhone,
} from '../support/flows';
import {
  chooseDocument,
  completeStep,
  fillDeclaration,
  presentCard,
  submitCardPassword,
  submitPhotos,
} from '../support/identity';

test('takes a new user from sign-up to one debit with a card', async ({
  app,
  sandbox,
  page,
}) => {
  const merchant = await sandbox.createMerchant();
  await app.launch();

  await verifyPhone(app, sandbox, generatePhone());
  await enterNewPin(app, '481592');
  await app.pressButton('Not now');
  await app.pressButton('Start verification');
  await completeStep(app, 'method');
  await fillDeclaration(app);
  await completeStep(app, 'declaration');
  await app.fillField('Name in kana', 'やまだ　たろう');
  await submitCardPassword(app);
  const caseResponse = page.waitForResponse('**/kyc/card-verifications');
  await presentCard(app);
  await app.pressButton('Link a bank account');
  await fillBankAccount(app);
  const linkResponse = page.waitForResponse('**/accounts/link');
  await app.pressButton(app.texts.accounts.continueToBank);
  await decideAtBank(app, 'Approve');
  await app.pressButton('Done');
  await app.payByScan(merchant, 1200, '481592');
  await app.pressButton('Done');
  await app.openTab('History');

  await expect(
    app.getButton(/喫茶こもれび 神田店.*¥1,200 Completed/)
  ).toBeVisible();
  expect((await (await caseResponse).json()).status).toBe('approved');
  const { accountId } = await (await linkResponse).json();
  expect(await sandbox.listLedgerEntries(accountId)).toMatchObject([
    { direction: 'debit', amountYen: 1200 },
  ]);
});

test('locks the SMS code after three wrong tries, and offers a new one after 60 s', async ({
  app,
  sandbox,
  page,
}) => {
  const phone = generatePhone();
  await page.clock.install();
  await app.launch();
  await requestSmsCode(app, phone);
  const wrongCode =
    (await sandbox.readLatestCode(phone)) === '000000' ? '000001' : '000000';

  for (const expectedMessage of [
    /Tries left: 2/,
    /Tries left: 1/,
    /code is locked/,
  ]) {
    await app.fillField('Verification code', wrongCode);
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  await expect(app.getButton('Request new code')).toBeHidden();
  await page.clock.fastForward(60_000);

  await expect(app.getButton('Request new code')).toBeVisible();
});

test('blocks Scan while the identity case is pending', async ({
  app,
  sandbox,
  page,
}) => {
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'pending' }));
  await app.getButton('View status').waitFor();

  await app.pressButton('Scan');

  await expect(page.getByRole('dialog')).toContainText(
    'Identity verification in progress'
  );
});

test('fills in the address from the postal code', async ({
  app,
  sandbox,
  page,
}) => {
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'none' }));
  await app.pressButton(app.texts.prerequisites.none.action);
  await app.pressButton(app.texts.kyc.start);
  await chooseDocument(app);
  await fillDeclaration(app);
  await completeStep(app, 'declaration');

  await app.fillField('Postal code', '２３１ー０００５');

  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(
    '神奈川県横浜市中区本町'
  );
});

test('resubmits a rejected identity case without retyping', async ({
  app,
  sandbox,
}) => {
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'rejected' }));
  await app.pressButton(app.texts.prerequisites.rejected.action);

  await app.pressButton(app.texts.kyc.resubmit);
  await chooseDocument(app);
  await completeStep(app, 'declaration');
  await completeStep(app, 'applicant');
  await submitPhotos(app);

  await expect(
    app.getText(app.texts.kyc.statuses.approved.title)
  ).toBeVisible();
});
