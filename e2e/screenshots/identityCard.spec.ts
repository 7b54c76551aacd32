import {
  answerNo,
  chooseInField,
  completeStep,
  fillDeclaration,
  presentCard,
  selectOption,
  submitCardPassword,
} from '../support/identity';
import { test } from './support/fixtures';
import { holdRequests } from './support/network';

const VERIFICATION_URL = '**/api/kyc/card-verifications';

async function openMethodStep(app, sandbox, deviceSettings = {}) {
  const user = await sandbox.createUser({ kycStatus: 'none' });
  await app.launchSignedIn(user, deviceSettings);
  await app.pressButton(app.texts.prerequisites.none.action);
  await app.pressButton(app.texts.kyc.start);
}

test('a sign-up by card', async ({ app, screens, sandbox, page }) => {
  const { card, common, declaration, kyc } = app.texts;
  await openMethodStep(app, sandbox);
  await screens.captureState('card-method', card.methodTitle);

  await completeStep(app, 'method');
  await completeStep(app, 'declaration');
  await screens.captureState(
    'card-declaration-invalid',
    page.getByRole('alert')
  );

  await app.pressButton(new RegExp(`^${declaration.occupation}:`));
  await screens.captureState('card-occupations', page.getByRole('dialog'));

  await selectOption(app, declaration.occupations.student);
  await chooseInField(
    app,
    declaration.purpose,
    declaration.purposes.livingExpenses
  );
  await app.pressButton(new RegExp(`^${declaration.nationality}:`));
  await screens.captureState('card-nationalities', /^(Vietnam|ベトナム)$/);

  await app.getText(/^(Vietnam|ベトナム)$/).click();
  await answerNo(app, declaration.isPermanentResident);
  await answerNo(app, declaration.isForeignPep);
  await app.fillField(declaration.residenceExpiryDate, '20990331');
  await screens.captureState(
    'card-declaration',
    declaration.residenceExpiryDate
  );

  await app.pressButton(common.next);
  await screens.captureState('card-password', card.passwordHint);

  await app.fillField(kyc.fields.fullNameKana, 'ヤマダ タロウ');
  await submitCardPassword(app, '1234');
  await screens.captureState('card-password-invalid', card.invalidPassword);

  await submitCardPassword(app);
  await screens.captureState('card-waiting', page.getByRole('combobox'));

  const failSignature = await holdRequests(page, '**/card-signatures');
  await presentCard(app);
  await screens.captureState('card-reading', card.phases.reading.description);

  failSignature();
  await screens.captureState(
    'card-connectionLost',
    card.failures.connectionLost.title
  );

  await page.unroute('**/card-signatures');
  const failVerification = await holdRequests(page, VERIFICATION_URL);
  await app.pressButton(card.actions.retry);
  await presentCard(app);
  await screens.captureState(
    'card-verifying',
    card.phases.verifying.description
  );

  failVerification();
  await app.getText(card.unavailableTitle).waitFor();
  await page.unroute(VERIFICATION_URL);
  await sandbox.post('/settings', { unreachableNetworks: ['card'] });
  await app.pressButton(card.actions.retry);
  await screens.captureState(
    'card-unavailable',
    app.texts.errors.GATEWAY_UNAVAILABLE
  );

  await sandbox.post('/settings', { unreachableNetworks: [] });
  await app.pressButton(card.actions.retry);
  await screens.captureState('card-approved', kyc.statuses.approved.title);
});

test('cards that cannot be used', async ({ app, screens, sandbox }) => {
  const { card, kyc } = app.texts;
  const { actions, failures } = card;

  async function restartWithCard(title: string) {
    await app.pressButton(app.texts.common.back);
    await submitCardPassword(app);
    await presentCard(app, title);
  }

  await openMethodStep(app, sandbox, { nfc: 'disabled' });
  await completeStep(app, 'method');
  await fillDeclaration(app);
  await completeStep(app, 'declaration');
  await app.fillField(kyc.fields.fullNameKana, 'ヤマダ タロウ');
  await submitCardPassword(app, 'WRONG1');
  await screens.captureState('card-nfcDisabled', failures.nfcDisabled.title);

  await app.pressButton(actions.openSettings);
  await app.pressButton(actions.retry);
  await presentCard(app);
  await screens.captureState(
    'card-passwordIncorrect',
    failures.passwordIncorrect.title
  );

  for (const [name, sampleTitle, expectedTitle] of [
    ['unsupportedCard', 'Credit card', failures.unsupportedCard.title],
    ['lastAttempt', 'One attempt left', failures.lastAttempt.title],
    ['locked', 'Locked', failures.locked.title],
    ['expired', 'Expired', card.expiredTitle],
    ['revoked', 'Revoked', card.revokedTitle],
  ]) {
    await restartWithCard(sampleTitle);
    await screens.captureState(`card-${name}`, expectedTitle);
  }
});

test('a phone without NFC', async ({ app, screens, sandbox, page }) => {
  const { card, kyc, prerequisites } = app.texts;
  await openMethodStep(app, sandbox, { nfc: 'unsupported' });
  await screens.captureState(
    'card-method-without-nfc',
    card.nfcUnsupportedNote
  );

  await page.route('**/kyc-methods', (route) =>
    route.fulfill({ json: { items: ['card'] } })
  );
  await page.reload();
  await app.pressButton(prerequisites.none.action);
  await app.pressButton(kyc.start);
  await screens.captureState(
    'card-no-method',
    card.failures.nfcUnsupported.title
  );
});
