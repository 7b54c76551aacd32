import { openConsole } from '../support/console';
import { test } from './support/fixtures';

test('claims and the inbox', async ({
  app,
  screens,
  sandbox,
  stack,
  browser,
  page,
}) => {
  const { claims, common, history, inbox, notifications, settings } = app.texts;
  const user = await sandbox.createUser();
  const merchant = await sandbox.createMerchant({ storeName: '炭火焼 とり松' });
  const { body: payment } = await sandbox.callApi(
    user.token,
    'POST',
    '/payments',
    {
      qrPayload: merchant.qrPayload,
      accountId: user.accountIds[0],
      amountYen: 15_502,
      pin: user.pin,
    }
  );

  async function openClaims() {
    await app.openTab('Settings');
    await app.pressButton(settings.support);
    await app.pressButton(claims.listTitle);
  }

  await app.launchSignedIn(user, { notifications: 'denied' });
  await screens.captureQueryStates('claims', '**/claims', openClaims);
  await screens.captureState('claims-empty', claims.emptyTitle);

  await app.launch({
    link: `jikapay://transactions/${payment.id}`,
    notifications: 'denied',
  });
  await app.pressButton(history.reportProblem);
  await screens.captureState('claim-form', claims.question);

  await page.getByRole('radio', { name: claims.reasons.notMine }).click();
  await screens.captureState('claim-freeze-offer', claims.freezeTitle);

  await app.pressButton(claims.skipFreeze);
  await page.getByRole('radio', { name: claims.reasons.paidTwice }).click();
  await app.fillField(claims.comment, 'レジで2回読み取られたようです。');
  await screens.captureKeyboardState('claim-form', claims.comment);

  await app.pressButton(common.back);
  await screens.captureState('claim-discard', claims.discardTitle);

  await app.pressButton(common.cancel);
  await app.pressButton(claims.submit);
  await screens.captureState('claim-open', claims.headings.open);

  const claimList = await sandbox.callApi(user.token, 'GET', '/claims');
  const consolePage = await openConsole(browser, stack);
  await consolePage.goto(`/claims/${claimList.body.items[0].id}`);
  await consolePage
    .getByLabel('利用者への回答')
    .fill('お店に確認したところ、二重のお支払いでした。本日中に返金されます。');
  await consolePage.getByRole('button', { name: '回答する' }).click();
  await screens.captureState('claim-answered', claims.headings.answered);

  await consolePage.getByRole('button', { name: '完了にする' }).click();
  await app.getText(claims.reportAgain).scrollIntoViewIfNeeded();
  await screens.captureState('claim-closed', claims.reportAgain);

  await sandbox.callApi(
    merchant.apiKey,
    'POST',
    `/merchant/payments/${payment.id}/refund`
  );
  await app.launch({ notifications: 'denied' });
  await screens.captureQueryStates('inbox', '**/inbox/events', () =>
    app.pressButton(inbox.bellWithUnread)
  );
  await screens.captureState('inbox', notifications.titles.paymentRefunded);

  await page.getByRole('radio', { name: inbox.tabs.announcements }).click();
  await screens.captureState('inbox-announcements', /利用上限|daily limits/);

  await app.pressButton(common.back);
  await openClaims();
  await screens.captureState('claims', claims.statuses.closed);
});

test('an empty inbox', async ({ app, screens, sandbox }) => {
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'pending' }));
  await app.pressButton(app.texts.inbox.title);
  await screens.captureState('inbox-empty', app.texts.inbox.emptyTitle);
});
