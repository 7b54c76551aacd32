import { openConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import {
  enterNewPin,
  lookUpAlias,
  sendToRecipient,
  verifyPhone,
} from '../support/flows';
import { resetPinByCard } from '../support/identity';

const NEW_PIN = '902817';

test('stops an open code and a held transfer from the web page, and recovers with the card', async ({
  app,
  sandbox,
  stack,
  browser,
  page,
}) => {
  const { common, errors, results } = app.texts;
  const user = await sandbox.createUser();
  const merchant = await sandbox.createMerchant();
  await app.launchSignedIn(user);
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 60_000, user.pin);
  await page.getByRole('heading', { name: 'Under review' }).waitFor();
  const history = await sandbox.callApi(user.token, 'GET', '/history');
  await app.launch();
  await app.pressButton('Show Code');
  await app.enterPin(user.pin);
  const token = await app.getText(/^\d{4}( \d{4}){4}$/).innerText();

  const webPage = await browser.newPage();
  await webPage.goto(`${stack.apiUrl}/freeze`);
  await webPage.getByLabel('Mobile number').fill(user.phone);
  await webPage.getByLabel('Date of birth').fill('1990/4/5');
  await webPage.getByLabel('PIN').fill(user.pin);
  await webPage.getByRole('button', { name: 'Freeze account' }).click();
  await app.getText(errors.SESSION_FROZEN).waitFor();

  await sandbox.callApi(merchant.apiKey, 'POST', '/merchant/charges', {
    token,
    amountYen: 780,
  });
  const approval = await sandbox.post('/hold-decisions', {
    transactionId: history.body.items[0].id,
    decision: 'approve',
  });
  expect(approval).toEqual({ isDecided: false });
  expect(await sandbox.listLedgerEntries(user.accountIds[0])).toEqual([]);

  await verifyPhone(app, sandbox, user.phone);
  await resetPinByCard(app);
  await enterNewPin(app, NEW_PIN);
  await app.pressButton(common.notNow);
  await app.payByScan(merchant, 1200, NEW_PIN);
  await expect(app.getText(results.completedTitles.payment)).toBeVisible();
});

test('takes a claim from the app to the console, and its answer back', async ({
  app,
  sandbox,
  stack,
  browser,
  page,
}) => {
  const { claims, common, history, inbox, notifications } = app.texts;
  const user = await sandbox.createUser();
  const merchant = await sandbox.createMerchant({ storeName: '二重堂' });
  await sandbox.callApi(user.token, 'POST', '/payments', {
    qrPayload: merchant.qrPayload,
    accountId: user.accountIds[0],
    amountYen: 1200,
    pin: user.pin,
  });
  await app.launchSignedIn(user, { notifications: 'denied' });
  await app.pressButton(/^二重堂/);
  await app.pressButton(history.reportProblem);
  await page.getByRole('radio', { name: 'Paid twice' }).click();
  await app.pressButton(claims.submit);
  await app.getText(claims.headings.open).waitFor();
  await app.pressButton(common.back);
  await app.getText(claims.viewClaim).waitFor();
  await app.pressButton(common.back);

  const consolePage = await openConsole(browser, stack);
  await consolePage.getByRole('link', { name: '取引の報告' }).click();
  await consolePage.getByRole('link', { name: '二重堂' }).click();
  await consolePage
    .getByLabel('利用者への回答')
    .fill('The store will refund it.');
  await consolePage.getByRole('button', { name: '回答して完了にする' }).click();

  await app.pressButton(inbox.bellWithUnread);
  await app.pressButton(new RegExp(`^${notifications.titles.claimAnswered}`));
  await expect(app.getText('The store will refund it.')).toBeVisible();
  await expect(app.getText(claims.headings.closed)).toBeVisible();
});
