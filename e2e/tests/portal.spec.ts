import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { PortalPage } from '../support/PortalPage';

test('an invited owner sees a payment arrive and refunds part of it', async ({
  app,
  sandbox,
  stack,
  context,
}) => {
  const ownerEmail = `${randomUUID()}@example.com`;
  const merchant = await sandbox.createMerchant({
    storeName: '見本商店',
    ownerEmail,
  });
  const user = await sandbox.createUser();
  const portal = new PortalPage(await context.newPage(), stack.apiUrl);
  await portal.requestCode(ownerEmail);
  await portal.enterMailedCode(sandbox, ownerEmail);

  await app.launchSignedIn(user);
  await app.payByScan(merchant, 650, user.pin);
  const transactionNumber = await app
    .getText(/^\d{4} \d{4} \d{4}$/)
    .innerText();
  await portal.followLink(`…${transactionNumber.slice(-4)} ¥650`);
  await portal.followLink('返金へ進む');
  await portal.fillField('返金する金額', '200');
  await app.pressButton('Done');
  await portal.pressButton('¥200を返金する');
  await expect(portal.getText('¥200を返金しました')).toBeVisible();

  await expect(app.getButton(/見本商店.*¥650.*¥200/)).toBeVisible();
  expect(await sandbox.listLedgerEntries(user.accountIds[0])).toMatchObject([
    { direction: 'debit', amountYen: 650 },
    { direction: 'credit', amountYen: 200 },
  ]);
  await portal.followLink('戻る');
  await expect(portal.page.getByRole('main')).toContainText('本日の売上¥450');
});
