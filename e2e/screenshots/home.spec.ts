import { test } from './support/fixtures';

test('Home with accounts and history', async ({ app, screens, sandbox }) => {
  const user = await sandbox.createUser({ accountCount: 3, hasHistory: true });
  await screens.captureQueryStates('home', /\/api\/(accounts|history)/, () =>
    app.launchSignedIn(user)
  );
  await app.getText('生活費').waitFor();
  await screens.captureState('home', app.texts.common.seeAll);
  await screens.captureOfflineState('home');
});

test('Home without an account', async ({ app, screens, sandbox, page }) => {
  const { history, home, prerequisites } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ accountCount: 0 }));
  await app.getText(history.emptyTitle).waitFor();
  await screens.captureState('home-empty', prerequisites.noAccount.action);

  await app.pressButton(home.scan);
  await screens.captureState('home-empty-sheet', page.getByRole('dialog'));
});

test('Home with a suspended account', async ({ app, screens, sandbox }) => {
  const { accounts, home, prerequisites } = app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await sandbox.post('/consent-revocations', { accountId: user.accountIds[0] });
  await screens.captureState('home-suspended', accounts.statuses.suspended);

  await app.pressButton(home.scan);
  await screens.captureState(
    'home-suspended-sheet',
    prerequisites.noActiveAccount.title
  );
});
