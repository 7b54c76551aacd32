import { test } from './support/fixtures';

const DINNER = {
  message: '忘年会',
  split: { totalYen: 15_502, participantCount: 5 },
};

async function createRequest(sandbox, { token, accountIds }, fields = {}) {
  const { body } = await sandbox.callApi(token, 'POST', '/payment-requests', {
    accountId: accountIds[0],
    ...fields,
  });
  return body;
}

async function payLatestRequest(sandbox, { token }, fullNameKana: string) {
  const { body } = await sandbox.callApi(token, 'GET', '/payment-requests');
  await sandbox.post('/request-payments', {
    requestToken: body.items[0].token,
    fullNameKana,
  });
}

test('a receive code', async ({ app, screens, sandbox, page }) => {
  const { errors, receive, transfers } = app.texts;
  const user = await sandbox.createUser({ accountCount: 2 });
  await app.launchSignedIn(user);
  await screens.captureQueryStates('receive', '**/api/payment-requests', () =>
    app.pressButton(receive.title)
  );
  await screens.captureState('receive', receive.addTerms);

  await payLatestRequest(sandbox, user, 'タナカ ユイ');
  await screens.captureState('receive-arrival', 'タナカ ユイ');

  await app.pressButton(receive.addTerms);
  await app.fillField(receive.optionalAmount, '100001');
  await screens.captureState(
    'receive-terms-invalid',
    errors.TRANSFER_LIMIT_EXCEEDED
  );

  await app.fillField(receive.optionalAmount, '3100');
  await app.fillField(transfers.optionalMessage, '映画のチケット代');
  await screens.captureKeyboardState('receive-terms', receive.optionalAmount);

  await app.pressButton(receive.showCode);
  await screens.captureState('receive-amount', receive.changeTerms);

  await payLatestRequest(sandbox, user, 'サトウ ハナコ');
  await screens.captureState('receive-paid', receive.statuses.paid);

  await app.pressButton(receive.newCode);
  await app.pressButton(receive.cancellation.code.action);
  await screens.captureState('receive-cancel', receive.cancellation.code.title);

  await app.pressButton(receive.cancellation.code.action);
  await screens.captureState('receive-cancelled', receive.statuses.cancelled);

  await page.route('**/api/payment-requests/*', async (route) => {
    const request = await (await route.fetch()).json();
    await route.fulfill({ json: { ...request, status: 'expired' } });
  });
  await app.pressButton(receive.newCode);
  await screens.captureState('receive-expired', receive.statuses.expired);

  await page.unrouteAll();
  await app.pressButton(receive.newCode);
  await app.pressButton(receive.addTerms);
  await app.fillField(receive.optionalAmount, '50000');
  await app.pressButton(receive.showCode);
  await app.getText(receive.changeTerms).waitFor();
  await payLatestRequest(sandbox, user, 'スズキ イチロウ');
  await sandbox.post('/consent-revocations', { accountId: user.accountIds[0] });
  await screens.captureState(
    'receive-account-unavailable',
    receive.statuses.accountUnavailable
  );
});

test('a split, and the open requests', async ({ app, screens, sandbox }) => {
  const { common, receive, splits, transfers } = app.texts;
  const user = await sandbox.createUser();
  const code = await createRequest(sandbox, user);
  await app.launchSignedIn(user);
  await app.pressButton(receive.title);
  await app.pressButton(splits.start);
  await screens.captureState('split-new-empty', splits.create);

  await app.fillField(splits.total, '15502');
  await app.getButton(splits.addParticipant).click({ clickCount: 3 });
  await app.fillField(transfers.optionalMessage, DINNER.message);
  await screens.captureState('split-new', '¥3,100');

  await app.pressButton(splits.create);
  await app.getText(splits.you).waitFor();
  await payLatestRequest(sandbox, user, 'スズキ イチロウ');
  await payLatestRequest(sandbox, user, 'サトウ ハナコ');
  await screens.captureState('split', '¥6,200');

  await app.pressButton(splits.showCode);
  await screens.captureState('split-code', receive.code);

  await app.pressButton(common.close);
  await app.pressButton(new RegExp(`^${splits.shareStatuses.awaited}`));
  await screens.captureState('split-cash', splits.cash.mark.title);

  await app.pressButton(splits.cash.mark.action);
  await app.getText(splits.paidInCash).waitFor();
  await app.pressButton(common.back);
  await app.pressButton(receive.openList);
  await screens.captureState('requests', DINNER.message);

  await app.pressButton(new RegExp(`^${DINNER.message}`));
  await app.pressButton(receive.cancellation.split.action);
  await screens.captureState('split-close', receive.cancellation.split.title);

  await app.pressButton(receive.cancellation.split.action);
  await screens.captureState('split-closed', splits.statuses.cancelled);

  await sandbox.callApi(user.token, 'DELETE', `/payment-requests/${code.id}`);
  await app.pressButton(new RegExp(`^${splits.shareStatuses.unpaid}`));
  await app.pressButton(splits.cash.mark.action);
  await screens.captureState('split-paid', splits.statuses.paid);

  await app.pressButton(common.done);
  await screens.captureState('requests-empty', receive.emptyTitle);
});

test('paying a request', async ({ app, screens, sandbox, page }) => {
  const { common, home, transfers } = app.texts;
  const user = await sandbox.createUser();
  const requester = await sandbox.createUser({ fullNameKana: 'サトウ ハナコ' });
  const { url } = await createRequest(sandbox, requester, DINNER);
  await app.launchSignedIn(user, { link: url });
  await screens.captureState('request-check', transfers.strangerWarning);

  await app.pressButton(transfers.confirmRequester);
  await screens.captureState('request-confirm', transfers.confirmTitle);

  await app.pressButton(transfers.send);
  await app.enterPin(user.pin);
  await app.pressButton(common.done);
  await app.pressButton(home.scan);
  await app.presentToCamera(url);
  await app.pressButton(transfers.confirmRequester);
  await screens.captureState(
    'request-second-share',
    transfers.secondShare.title
  );

  for (const [code, title] of Object.entries(transfers.refusalTitles)) {
    await page.route(/\/api\/recipients/, (route) =>
      route.fulfill({ status: 409, json: { code } })
    );
    await app.launch({ link: url });
    await screens.captureState(
      `recipient-${code.toLowerCase().replaceAll('_', '-')}`,
      title
    );
  }
});

test('a monthly reminder', async ({ app, screens, sandbox, page }) => {
  const { common, payees, reminders, transfers } = app.texts;
  const user = await sandbox.createUser({ hasHistory: true });
  await app.launchSignedIn(user, { notifications: 'denied' });
  await app.openTab('Settings');
  await app.pressButton(payees.title);
  const editLabel = reminders.editLabel.replace('{{name}}', 'スズキ イチロウ');
  await app.pressButton(editLabel);
  await app.fillField(reminders.amount, '85000');
  await app.fillField(transfers.optionalMessage, '家賃');
  await screens.captureState('reminder', common.notificationsOff);

  await app.pressButton(new RegExp(`^${reminders.dayOfMonth}:`));
  await screens.captureState('reminder-days', reminders.endOfMonth);

  await page.getByRole('radio', { name: reminders.endOfMonth }).click();
  await app.pressButton(common.save);
  await screens.captureState('reminder-payees', 'hanako@example.com');

  await app.pressButton(editLabel);
  await app.pressButton(reminders.remove);
  await screens.captureState('reminder-removal', reminders.removeMessage);

  const { body } = await sandbox.callApi(user.token, 'GET', '/payee-reminders');
  await app.launch({
    link: `jikapay://payee-reminders/${body.items[0].payeeId}`,
  });
  await screens.captureState('reminder-transfer', transfers.registeredName);

  await app.launch({ link: 'jikapay://payee-reminders/deleted' });
  await screens.captureState('reminder-removed', reminders.removed);
});
