import { AppPage } from '../support/AppPage';
import { decodeScreenshot } from '../support/decodeScreenshot';
import { expect, test } from '../support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function payShare(app: AppPage, pin: string) {
  await app.getText('ヤマダ タロウ').waitFor();
  await app.pressButton(app.texts.transfers.confirmRequester);
  await app.pressButton(app.texts.transfers.send);
  await app.enterPin(pin);
  await app.pressButton('Done');
}

test('splits a payment among five, of whom one pays by code and one by link', async ({
  app,
  sandbox,
  page,
  browser,
}) => {
  test.slow();
  const { receive, splits, transfers } = app.texts;
  const organizer = await sandbox.createUser();
  const codePayer = await sandbox.createUser({
    fullNameKana: 'スズキ イチロウ',
  });
  const linkPayer = await sandbox.createUser({ fullNameKana: 'サトウ ハナコ' });
  const codeApp = new AppPage(await browser.newPage(), 'en');
  const linkApp = new AppPage(await browser.newPage(), 'en');
  const { qrPayload } = await sandbox.createMerchant({ storeName: 'とり松' });
  await sandbox.callApi(organizer.token, 'POST', '/payments', {
    qrPayload,
    accountId: organizer.accountIds[0],
    amountYen: 15_502,
    pin: organizer.pin,
  });
  await app.launchSignedIn(organizer);

  await app.pressButton(/^とり松/);
  await app.pressButton(splits.start);
  await app.getButton(splits.addParticipant).click({ clickCount: 3 });
  await app.fillField(transfers.optionalMessage, '忘年会');
  await app.pressButton(splits.create);
  // The preview shares a text by copying it.
  await app.pressButton(receive.sendLink);
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  await app.pressButton(splits.showCode);
  await codeApp.launchSignedIn(codePayer);
  await codeApp.pressButton('Scan');
  await codeApp.presentToCamera(await decodeScreenshot(page, 'QRCode'));
  await payShare(codeApp, codePayer.pin);
  await linkApp.launchSignedIn(linkPayer, {
    link: /https:\S+/.exec(sharedText)[0],
  });
  await payShare(linkApp, linkPayer.pin);
  await app.pressButton('Close');

  await expect(app.getText('¥6,200')).toBeVisible();
  await expect(app.getText('¥3,102')).toBeVisible();
  await expect(app.getText('スズキ イチロウ')).toBeVisible();
  await expect(app.getText('サトウ ハナコ')).toBeVisible();
  for (const payerApp of [codeApp, linkApp]) {
    await expect(payerApp.getButton(/^ヤマダ タロウ.*¥3,100/)).toBeVisible();
    await payerApp.page.close();
  }
  expect(
    await sandbox.listLedgerEntries(organizer.accountIds[0])
  ).toMatchObject([
    { direction: 'debit', amountYen: 15_502 },
    { direction: 'credit', amountYen: 3100 },
    { direction: 'credit', amountYen: 3100 },
  ]);
});
