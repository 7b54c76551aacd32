import {
  decideAtBank,
  fillBankAccount,
  pickDirectoryItem,
} from '../support/flows';
import { test } from './support/fixtures';

test('the account list and its menu', async ({ app, screens, sandbox }) => {
  const { accounts, common, errors } = app.texts;
  const user = await sandbox.createUser({ accountCount: 3 });
  await screens.captureQueryStates('accounts', '**/api/accounts', async () => {
    await app.launchSignedIn(user);
    await app.openTab('Accounts');
  });
  await sandbox.post('/consent-revocations', { accountId: user.accountIds[2] });
  await screens.captureState('accounts', accounts.relink.suspended.action);

  await app.pressButton(accounts.menu.replace('{{name}}', '生活費'));
  await screens.captureState('accounts-menu-default', accounts.rename);

  await app.pressButton(accounts.rename);
  await screens.captureState('accounts-rename', accounts.nicknameHint);
  await screens.captureKeyboardState('accounts-rename', accounts.nickname);

  await app.fillField(accounts.nickname, 'あ'.repeat(21));
  await screens.captureState('accounts-rename-invalid', errors.TEXT_TOO_LONG);

  await app.pressButton(common.close);
  await app.pressButton(accounts.menu.replace('{{name}}', '税金用'));
  await screens.captureState('accounts-menu', accounts.makeDefault);

  await app.pressButton(accounts.remove);
  await screens.captureState('accounts-remove', common.remove);
});

test('the limit of eight accounts', async ({ app, screens, sandbox }) => {
  const { accounts, errors } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ accountCount: 8 }));
  await app.openTab('Accounts');
  await app.getButton(accounts.add).scrollIntoViewIfNeeded();
  await screens.captureState('accounts-limit', errors.ACCOUNT_LIMIT_REACHED);
});

test('the Link Account form', async ({ app, screens, sandbox, page }) => {
  const { accounts, bank, common, errors } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ accountCount: 0 }));
  await app.openTab('Accounts');
  await screens.captureState('accounts-empty', accounts.emptyTitle);

  await screens.captureQueryStates('link-banks', /\/api\/banks/, async () => {
    await app.pressButton(accounts.add);
    await app.pressButton(`${bank.bank}: ${common.choose}`);
  });
  await screens.captureState('link-banks', 'みずほ銀行');
  await screens.captureKeyboardState('link-banks', bank.searchLabel);

  await app.fillField(bank.searchLabel, 'zzzz');
  await screens.captureState('link-banks-no-match', common.noMatches);

  await app.pressButton(common.close);
  await screens.captureState('link-form', accounts.linkNotice);

  await app.pressButton(accounts.continueToBank);
  await screens.captureState('link-form-invalid', errors.FIELD_REQUIRED);

  await fillBankAccount(app);
  await screens.captureState('link-form-filled', '渋谷支店');

  await pickDirectoryItem(app, bank.bank, 'yucho', /^ゆうちょ銀行/);
  await screens.captureState('link-form-passbook-guide', bank.passbookGuide);

  await app.fillField(bank.passbookCode, '10530');
  await app.fillField(bank.passbookNumber, '12345671');
  await screens.captureState('link-form-japan-post', bank.passbookCodeHint);

  await page.route('**/api/accounts/link', (route) =>
    route.fulfill({ status: 409, json: { code: 'ACCOUNT_ALREADY_LINKED' } })
  );
  await app.pressButton(accounts.continueToBank);
  await screens.captureState(
    'link-form-duplicate',
    errors.ACCOUNT_ALREADY_LINKED
  );
});

test('the results of linking', async ({ app, screens, sandbox }) => {
  const { accounts, common, prerequisites } = app.texts;
  const { pending, refused, holderMismatch, linked } = accounts.linkResults;
  await app.launchSignedIn(await sandbox.createUser({ accountCount: 0 }));
  await app.pressButton(prerequisites.noAccount.action);
  await fillBankAccount(app);

  await app.pressButton(accounts.continueToBank);
  await app.pressButton('Dismiss browser');
  await screens.captureState('link-result-pending', pending.title);

  await app.pressButton(accounts.reopenBankPage);
  await decideAtBank(app, 'Refuse');
  await screens.captureState('link-result-refused', refused.title);

  await app.pressButton(common.retry);
  await app.pressButton(accounts.continueToBank);
  await decideAtBank(app, 'Other holder');
  await screens.captureState('link-result-mismatch', holderMismatch.title);

  await app.pressButton(common.retry);
  await app.pressButton(accounts.continueToBank);
  await decideAtBank(app, 'Approve');
  await screens.captureState('link-result-linked', linked.title);
});

test('an unfinished and an expired link', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { accounts, common } = app.texts;
  await app.launchSignedIn(await sandbox.createUser());
  await page.route('**/api/account-links/*', (route) =>
    route.fulfill({ json: { status: 'expired' } })
  );
  await app.openTab('Accounts');
  await app.pressButton(accounts.add);
  await fillBankAccount(app);
  await app.pressButton(accounts.continueToBank);
  await app.pressButton('Dismiss browser');
  await screens.captureState(
    'link-result-expired',
    accounts.linkResults.expired.title
  );

  await app.pressButton(common.close);
  await screens.captureState(
    'accounts-linking',
    accounts.relink.linking.action
  );
});
