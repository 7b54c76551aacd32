import {
  chooseDocument,
  completeStep,
  fillDeclaration,
  selectOption,
} from '../support/identity';
import { test } from './support/fixtures';

test('the identity form', async ({ app, screens, sandbox, page }) => {
  const { common, kyc, prerequisites } = app.texts;
  await app.launchSignedIn(await sandbox.createUser({ kycStatus: 'none' }));
  await screens.captureState('home-kyc-none', prerequisites.none.title);

  await app.pressButton(prerequisites.none.action);
  await screens.captureState('kyc-introduction', kyc.start);

  await app.pressButton(kyc.start);
  await chooseDocument(app);
  await fillDeclaration(app);
  await completeStep(app, 'declaration');
  await screens.captureState('kyc-applicant', kyc.hints.fullName);

  await app.pressButton(common.next);
  await screens.captureState('kyc-applicant-invalid', kyc.checkFields);

  await app.fillField(kyc.fields.postalCode, '618-0000');
  await screens.captureState('kyc-areas', kyc.chooseArea);

  await selectOption(app, '島本町');
  await app.fillField(kyc.fields.fullName, '山田 太郎');
  await app.fillField(kyc.fields.fullNameKana, 'ヤマダ タロウ');
  await app.fillField(kyc.fields.birthDate, '19900405');
  await app.fillField(
    kyc.fields.address,
    '神奈川県横浜市中区本町6丁目50番地の10 みなとみらいレジデンス1203号室'
  );
  await app.fillField(kyc.fields.postalCode, '2310005');
  await screens.captureKeyboardState('kyc-applicant', kyc.fields.address);

  for (const step of ['applicant', 'declaration', 'method']) {
    await app.getText(kyc.steps[step]).waitFor();
    await app.pressButton(common.back);
  }
  await screens.captureState('kyc-discard', kyc.discardTitle);

  await app.pressButton(common.cancel);
  for (const step of ['method', 'declaration', 'applicant']) {
    await completeStep(app, step);
  }
  for (const [kind, instruction] of Object.entries(kyc.photoInstructions)) {
    await screens.captureState(`kyc-${kind}`, instruction);
    await app.pressButton(kyc.takePhoto);
    await screens.captureState(`kyc-${kind}-taken`, kyc.checkPhoto);
    await app.pressButton(kyc.usePhoto);
  }
  await screens.captureState('kyc-review', kyc.privacyNote);

  await page.route('**/api/kyc?*', (route) =>
    route.fulfill({ status: 503, json: { code: 'GATEWAY_UNAVAILABLE' } })
  );
  await app.pressButton(kyc.submit);
  await screens.captureState(
    'kyc-review-error',
    app.texts.errors.GATEWAY_UNAVAILABLE
  );

  await page.route('**/api/kyc?*', (route) =>
    route.fulfill({ status: 409, json: { code: 'KYC_ALREADY_SUBMITTED' } })
  );
  await app.pressButton(kyc.submit);
  await screens.captureState(
    'kyc-review-already-approved',
    app.texts.errors.KYC_ALREADY_SUBMITTED
  );
});

test('a pending case and its approval', async ({
  app,
  screens,
  sandbox,
  page,
}) => {
  const { home, kyc, prerequisites } = app.texts;
  const user = await sandbox.createUser({ kycStatus: 'pending' });
  await app.launchSignedIn(user);
  await screens.captureState('home-kyc-pending', prerequisites.pending.title);

  await app.pressButton(home.scan);
  await screens.captureState(
    'home-kyc-pending-sheet',
    page.getByRole('dialog')
  );

  await screens.captureQueryStates('kyc-status', '**/api/kyc', () =>
    app.pressButton(prerequisites.pending.action)
  );
  await screens.captureState(
    'kyc-status-pending',
    kyc.statuses.pending.description
  );

  await sandbox.post('/kyc-decisions', {
    userId: user.userId,
    status: 'approved',
  });
  await screens.captureState(
    'kyc-status-approved',
    kyc.statuses.approved.description
  );
});

test('a rejected case and a camera failure', async ({
  app,
  screens,
  sandbox,
}) => {
  const { common, kyc, prerequisites } = app.texts;
  const user = await sandbox.createUser({ kycStatus: 'rejected' });
  await app.launchSignedIn(user, { camera: 'failing' });
  await screens.captureState('home-kyc-rejected', prerequisites.rejected.title);

  await app.pressButton(prerequisites.rejected.action);
  await screens.captureState('kyc-status-rejected', kyc.resubmit);

  await app.pressButton(kyc.resubmit);
  await chooseDocument(app, 'myNumberCard');
  await completeStep(app, 'declaration');
  await completeStep(app, 'applicant');
  await screens.captureState('kyc-my-number-card', kyc.myNumberWarning);

  await app.pressButton(kyc.takePhoto);
  await screens.captureState('kyc-camera-failed', common.cameraFailed);
});

test('the identity form without the camera permission', async ({
  app,
  screens,
  sandbox,
}) => {
  const { common, kyc, prerequisites } = app.texts;
  const user = await sandbox.createUser({ kycStatus: 'rejected' });
  await app.launchSignedIn(user, { camera: 'denied' });
  await app.pressButton(prerequisites.rejected.action);
  await app.pressButton(kyc.resubmit);
  await chooseDocument(app);
  await completeStep(app, 'declaration');
  await completeStep(app, 'applicant');
  await screens.captureState('kyc-camera-denied', common.cameraDenied);
});
