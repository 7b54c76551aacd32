import {
  fillBankAccount,
  lookUpAlias,
  sendToRecipient,
  verifyPhone,
} from '../support/flows';
import { test } from './support/fixtures';
import { toPattern } from './support/texts';

test('the three ways to address a transfer', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { common, errors, home, payees, transfers } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.pressButton(home.send);
  await screens.captureState('send', payees.recent);

  await app.fillField(transfers.alias, 'nobody@example.com');
  await app.pressButton(transfers.lookUp);
  await screens.captureState('send-unregistered', errors.ALIAS_NOT_REGISTERED);
  await screens.captureKeyboardState('send', transfers.alias);

  await app.pressButton(transfers.contacts.pick);
  await screens.captureState('send-contacts', '佐藤 花子');

  await app.pressButton(/^佐藤 花子/);
  await screens.captureState('send-alias-resolved', transfers.confirmName);

  await page.getByRole('radio', { name: transfers.methods.account }).click();
  await fillBankAccount(app);
  await screens.captureState('send-account', '渋谷支店');

  await page.getByRole('radio', { name: transfers.methods.providerId }).click();
  await app.pressButton(`${transfers.provider}: ${common.choose}`);
  await screens.captureState('send-providers', 'ことりウォレット');

  await page.getByRole('radio', { name: 'ことりウォレット' }).click();
  await app.fillField(transfers.providerUserId, 'mio2001');
  await app.pressButton(transfers.lookUp);
  await screens.captureState('send-provider-resolved', transfers.confirmName);
});

test('Send without payees or the contacts permission', async ({
  app,
  screens,
  sandbox,
}) => {
  const { home, transfers } = app.texts;
  await app.launchSignedIn(await sandbox.createUser(), { contacts: 'denied' });
  await app.pressButton(home.send);
  await screens.captureState('send-first-use', transfers.introduction);

  await app.pressButton(transfers.contacts.pick);
  await screens.captureState('send-contacts-denied', transfers.contacts.denied);
});

test('a completed transfer that is returned', async ({
  app,
  screens,
  sandbox,
}) => {
  const { common, errors, history, results, transactions, transfers } =
    app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await lookUpAlias(app, 'hanako@example.com');
  await app.pressButton(transfers.confirmName);
  await app.pressKeys('100001');
  await screens.captureState(
    'transfer-amount-over-limit',
    errors.TRANSFER_LIMIT_EXCEEDED
  );

  await app.pressButton(common.deleteDigit);
  await screens.captureState('transfer-amount', '¥10,000');

  await app.pressButton(transfers.confirm);
  await screens.captureState('transfer-confirm', transfers.confirmTitle);

  await app.fillField(transfers.optionalMessage, 'あ'.repeat(21));
  await screens.captureState('transfer-confirm-invalid', errors.TEXT_TOO_LONG);

  await app.fillField(
    transfers.optionalMessage,
    '旅行の立て替え分です。ありがとう！'
  );
  await screens.captureKeyboardState(
    'transfer-confirm',
    transfers.optionalMessage
  );

  await app.pressButton(transfers.send);
  await app.enterPin(user.pin);
  await screens.captureState(
    'transfer-complete',
    results.completedTitles.transfer
  );

  const { body } = await sandbox.callApi(user.token, 'GET', '/history');
  await sandbox.post('/returns', { reference: body.items[0].id });
  await screens.captureState(
    'result-returned',
    transactions.explanations.returned
  );

  await app.pressButton(results.viewHistory);
  await app.pressButton(/^サトウ ハナコ/);
  await screens.captureState('detail-returned', history.reportProblem);
});

test('a held transfer that is cancelled', async ({ app, screens, sandbox }) => {
  const { results } = app.texts;
  const user = await sandbox.createUser();
  await app.launchSignedIn(user);
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 100_000, user.pin);
  await screens.captureState(
    'result-under-review',
    results.underReviewDescription
  );

  await app.pressButton(results.cancelHold);
  await screens.captureState(
    'result-under-review-cancel',
    results.cancelHoldMessage
  );

  await app.pressButton(results.cancelHoldAction);
  await screens.captureState('result-cancelled', results.cancelledTitle);
});

test('a large transfer from a new phone, which is blocked', async ({
  app,
  screens,
  sandbox,
}) => {
  const user = await sandbox.createUser();
  await app.launch({ deviceId: 'new-phone', biometrics: 'unsupported' });
  await verifyPhone(app, sandbox, user.phone);
  await app.enterPin(user.pin);
  await lookUpAlias(app, 'hanako@example.com');
  await sendToRecipient(app, 60_000, user.pin);
  await screens.captureState(
    'result-blocked',
    app.texts.failures.FRAUD_BLOCKED
  );
});

test('an expired confirmation and a changed name', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { transfers } = app.texts;
  const user = await sandbox.createUser();
  const aliasValue = `${user.userId}@example.com`;
  await sandbox.post('/external-aliases', { aliasValue, name: 'キムラ アイ' });
  await page.route('**/api/transfers', (route) =>
    route.fulfill({ status: 422, json: { code: 'RECIPIENT_EXPIRED' } })
  );
  await app.launchSignedIn(user);
  await lookUpAlias(app, aliasValue);
  await sendToRecipient(app, 500, user.pin);
  await screens.captureState('transfer-confirm-expired', transfers.lookUp);

  await sandbox.post('/external-aliases', { aliasValue, name: 'ハヤシ ダイ' });
  await screens.captureQueryStates('send-again', /\/api\/recipients/, () =>
    app.pressButton(transfers.lookUp)
  );
  await screens.captureState(
    'send-again-name-changed',
    toPattern(transfers.nameChanged)
  );
});

test('Saved Payees', async ({ app, screens, sandbox }) => {
  const { common, payees, transfers } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ hasHistory: true }));
  await app.openTab('Settings');
  await screens.captureQueryStates('payees', '**/api/payees', () =>
    app.pressButton(payees.title)
  );
  await screens.captureState('payees', 'hanako@example.com');

  await app.pressButton(
    payees.deleteLabel.replace('{{name}}', 'サトウ ハナコ')
  );
  await screens.captureState('payees-delete', payees.deleteTitle);

  await app.pressButton(common.cancel);
  await app.getText('hanako@example.com').click();
  await screens.captureState('send-again', transfers.registeredName);
});

test('Receive Settings', async ({ app, screens, sandbox, page }) => {
  const { aliases, auth, verification } = app.texts;
  const user = await sandbox.createUser({ accountCount: 2 });
  const email = `taro.${user.phone.slice(-7)}@example.com`;
  await screens.captureQueryStates('aliases', '**/api/aliases', async () => {
    await app.launchSignedIn(user);
    await app.openTab('Settings');
    await app.pressButton(aliases.title);
  });
  await screens.captureState('aliases-empty', aliases.heading);

  await app.pressButton(aliases.add.phone);
  await screens.captureState('aliases-add-phone', aliases.nameDisclosure);

  await app.pressButton(aliases.register);
  await app.pressButton(aliases.add.email);
  await app.fillField(aliases.email, email);
  await screens.captureState('aliases-add-email', aliases.nameDisclosure);

  await app.pressButton(auth.requestCode);
  await screens.captureState('aliases-add-email-code', verification.hint);

  await app.fillField(verification.code, await sandbox.readLatestCode(email));
  await screens.captureState('aliases', email);

  await app.getText(email).click();
  await screens.captureState('aliases-edit', page.getByRole('dialog'));

  await app.pressButton(aliases.remove);
  await screens.captureState('aliases-remove', aliases.removeMessage);

  await sandbox.post('/settings', { unreachableNetworks: ['transfer'] });
  await app.pressButton(aliases.remove);
  await screens.captureState('aliases-removing', aliases.removing);
  await sandbox.post('/settings', { unreachableNetworks: [] });
});
