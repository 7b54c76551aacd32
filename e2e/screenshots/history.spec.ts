import { test } from './support/fixtures';
import { holdRequests } from './support/network';

test('the list and its filters', async ({ app, screens, sandbox, page }) => {
  const { history, transactions } = app.texts;
  const user = await sandbox.createUser({ accountCount: 3, hasHistory: true });
  await screens.captureQueryStates('history', /\/api\/history/, async () => {
    await app.launchSignedIn(user);
    await app.openTab('History');
  });
  await screens.captureState('history', new RegExp(`^${history.spent}`));
  await screens.captureOfflineState('history');

  await app.pressButton(history.filter);
  await screens.captureState('history-filter', history.showResults);

  await page.getByRole('radio', { name: transactions.statuses.failed }).click();
  await app.pressButton(history.showResults);
  await screens.captureState('history-no-match', history.noMatchTitle);
});

test('the next page', async ({ app, screens, sandbox, page }) => {
  const user = await sandbox.createUser({ hasHistory: true });
  const { body: shortPage } = await sandbox.callApi(
    user.token,
    'GET',
    '/history?limit=2'
  );
  await page.route(/\/api\/history\?/, (route) =>
    route.fulfill({ json: shortPage })
  );
  await app.launchSignedIn(user);
  const failRequests = await holdRequests(page, /\/api\/history\?.*cursor=/);
  await app.openTab('History');
  await app
    .getText(new RegExp(`^${app.texts.history.spent}`))
    .first()
    .waitFor();
  await screens.captureState(
    'history-next-page-loading',
    page.getByRole('progressbar')
  );

  failRequests();
  await screens.captureState(
    'history-next-page-error',
    app.texts.common.loadFailed
  );
  await screens.captureOfflineState('history-next-page');
});

test('an empty History', async ({ app, screens, sandbox }) => {
  await app.launchSignedIn(await sandbox.createUser());
  await app.openTab('History');
  await screens.captureState('history-empty', app.texts.payments.scanToPay);
});

test('the detail of each outgoing type', async ({ app, screens, sandbox }) => {
  const { common, history } = app.texts;
  const rowNames = {
    'detail-payment': /^喫茶こもれび/,
    'detail-transfer': /^サトウ ハナコ/,
    'detail-tax': /¥32,000/,
    'detail-refunded': /^あおば書店/,
  };
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  for (const [name, rowName] of Object.entries(rowNames)) {
    await app.pressButton(rowName);
    await screens.captureState(name, history.reportProblem);
    await app.pressButton(common.back);
  }
});

async function postTransfer(
  sandbox,
  sender,
  aliasValue: string,
  amountYen: number
) {
  const query = new URLSearchParams({ method: 'alias', aliasValue });
  const { body } = await sandbox.callApi(
    sender.token,
    'GET',
    `/recipients/resolve?${query}`
  );
  await sandbox.callApi(sender.token, 'POST', '/transfers', {
    recipientId: body.recipientId,
    accountId: sender.accountIds[0],
    amountYen,
    message: 'チケット代',
    pin: sender.pin,
  });
}

test('a received and a held transfer', async ({ app, screens, sandbox }) => {
  const { common, history } = app.texts;
  const user = await sandbox.createUser({ hasHistory: true });
  const sender = await sandbox.createUser({ fullNameKana: 'モリ サクラ' });
  await sandbox.callApi(user.token, 'POST', '/aliases', {
    kind: 'phone',
    accountId: user.accountIds[0],
  });
  await postTransfer(sandbox, user, 'ken@example.com', 100_000);
  await postTransfer(sandbox, sender, user.phone, 3400);
  await app.launchSignedIn(user);

  await app.pressButton(/^モリ サクラ/);
  await screens.captureState('detail-received', history.reportProblem);

  await app.pressButton(common.back);
  await app.pressButton(/^ヤマモト ケン/);
  await screens.captureState('detail-under-review', history.reportProblem);

  await app.pressButton(common.back);
  await app.openTab('History');
  await screens.captureState(
    'history-statuses',
    new RegExp(`^${history.spent}`)
  );
});
