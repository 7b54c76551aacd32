import { test } from './support/fixtures';
import { toPattern } from './support/texts';

test('an unconfirmed alias, and removing its account', async ({
  app,
  screens,
  sandbox,
}) => {
  const { accounts, aliases, common } = app.texts;
  const user = await sandbox.createUser();
  await sandbox.post('/settings', { unreachableNetworks: ['transfer'] });
  await sandbox.callApi(user.token, 'POST', '/aliases', {
    kind: 'phone',
    accountId: user.accountIds[0],
  });
  const { body: aliasList } = await sandbox.callApi(
    user.token,
    'GET',
    '/aliases'
  );
  await sandbox.post('/settings', { unreachableNetworks: [] });
  // The outbox would confirm the alias during the capture.
  await app.page.route('**/api/aliases', (route) =>
    route.fulfill({ json: aliasList })
  );
  await app.launchSignedIn(user);
  await app.openTab('Settings');
  await app.getText(aliases.title).click();
  await screens.captureState('aliases-registering', aliases.registering);

  await app.pressButton(common.back);
  await app.openTab('Accounts');
  await app.pressButton(toPattern(accounts.menu));
  await app.pressButton(accounts.remove);
  await screens.captureState(
    'accounts-remove-with-alias',
    app.page.getByRole('dialog').getByRole('alert')
  );
});

test('signing out before a result is known', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { results, settings } = app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await page.route(/\/api\/(payments|submissions)/, (route) => route.abort());
  await app.payByScan(await sandbox.createMerchant(), 500, user.pin);
  await app.pressButton(results.viewHistory);
  await app.openTab('Settings');
  await app.pressButton(settings.signOut);
  await screens.captureState(
    'settings-sign-out-pending',
    settings.signOutPendingWarning
  );
});
