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

test('a month, a search and the export', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { history } = app.texts;
  await app.launchSignedIn(
    await sandbox.createUser({ accountCount: 3, hasHistory: true })
  );
  await app.openTab('History');
  await page
    .getByRole('radiogroup', { name: history.chart })
    .getByRole('radio')
    .nth(4)
    .click();
  await screens.captureState('history-month', app.getButton(/^喫茶こもれび/));

  await app.pressButton(history.search);
  await app.fillField(history.searchLabel, 'コモレビ');
  await app
    .getButton(/^まるや青果/)
    .first()
    .waitFor({ state: 'hidden' });
  await screens.captureState('history-search', app.getButton(/^喫茶こもれび/));

  await app.pressButton(history.export.title);
  await screens.captureState('history-export', history.export.share);
  await screens.captureOfflineState('history-export');

  await page.getByRole('radio', { name: history.periods.range }).click();
  await app.fillField(history.export.dates.to, '20200131');
  await screens.captureState(
    'history-export-range',
    history.export.reversedRange
  );

  await app.fillField(history.export.dates.from, '20200101');
  await app.pressButton(history.export.share);
  await screens.captureState('history-export-empty', history.export.empty);
});

test('the chart without its totals', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const failRequests = await holdRequests(page, /monthly-totals/);
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.openTab('History');
  await screens.captureState('history-chart-loading', app.texts.history.all);

  failRequests();
  await screens.captureState(
    'history-chart-error',
    app.texts.history.totalUnavailable
  );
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
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await screens.captureState(
    'history-next-page-loading',
    page.getByRole('progressbar')
  );

  failRequests();
  await app.getButton(app.texts.common.retry).scrollIntoViewIfNeeded();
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

  await app.openTab('History');
  await app.pressButton(/^みどり薬局/);
  await screens.captureState('detail-partly-refunded', history.receipt.open);

  await app.pressButton(history.memo);
  await app.fillField(history.memoLabel, '忘年会 5人');
  await screens.captureKeyboardState('detail-memo', history.memoLabel);
  await app.pressButton(common.save);
  await app.getButton(common.save).waitFor({ state: 'hidden' });
  await screens.captureState('detail-memo-saved', '忘年会 5人');

  await app.pressButton(history.receipt.open);
  await screens.captureState('receipt', history.receipt.disclaimer);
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
  await screens.captureState(
    'home-attention',
    app.texts.home.attention.underReview.title
  );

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
