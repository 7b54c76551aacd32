import { expect, test } from './support/fixtures';

const MERCHANT_NAME =
  '北海道産直海鮮と炭火焼きの店 さかなや本舗 横浜みなとみらいランドマークタワー店';
const NICKNAME = '家族みんなの旅行と帰省のための積み立て用';
const BANK_BRANCH = { bankCode: '0485', branchCode: '001' };

test('the longest names and a large amount', async ({
  app,
  screens,
  sandbox,
  request,
}) => {
  const { accounts, common, history, home, payments, pin, results } = app.texts;
  const user = await sandbox.createUser({ accountCount: 0 });
  const merchant = await sandbox.createMerchant({ storeName: MERCHANT_NAME });
  const { body: link } = await sandbox.callApi(
    user.token,
    'POST',
    '/accounts/link',
    {
      ...BANK_BRANCH,
      accountType: 'ordinary',
      accountNumber: user.phone.slice(-7),
    }
  );
  await request.post(link.authorizationUrl, { form: { decision: 'approve' } });
  await sandbox.callApi(user.token, 'GET', `/account-links/${link.id}`);
  await sandbox.callApi(user.token, 'PATCH', `/accounts/${link.accountId}`, {
    nickname: NICKNAME,
  });
  await app.launchSignedIn(user);

  await app.pressButton(home.scan);
  await app.presentToCamera(merchant.qrPayload);
  await expect.soft(app.getButton('0')).toBeInViewport({ ratio: 1 });
  await app.pressKeys('98800');
  await screens.captureState('long-amount', '¥98,800');

  await app.pressButton(payments.pay);
  await screens.captureState('long-pin', pin.enterTitle);

  await app.enterPin(user.pin);
  await screens.captureState('long-complete', results.faceStaff);

  await app.pressButton(common.done);
  await screens.captureState('long-home', NICKNAME);

  await app.getText(MERCHANT_NAME).click();
  await screens.captureState('long-detail', history.reportProblem);

  await app.pressButton(common.back);
  await app.openTab('Accounts');
  await screens.captureState('long-accounts', accounts.add);

  await app.pressButton(accounts.menu.replace('{{name}}', NICKNAME));
  await screens.captureState('long-account-menu', accounts.rename);
});
