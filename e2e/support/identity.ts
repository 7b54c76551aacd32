import type { AppPage } from './AppPage';

export const CARD_PASSWORD = 'JIKA2027';
const OWN_CARD = `山田 太郎 (password ${CARD_PASSWORD})`;

export function selectOption(app: AppPage, name: string) {
  return app.page.getByRole('radio', { name }).last().click();
}

export async function chooseInField(
  app: AppPage,
  label: string,
  optionName: string
) {
  await app.pressButton(new RegExp(`^${label}:`));
  await selectOption(app, optionName);
}

export function answerNo(app: AppPage, question: string) {
  return app.page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: app.texts.declaration.no })
    .click();
}

export async function fillDeclaration(app: AppPage) {
  const { declaration } = app.texts;
  await chooseInField(
    app,
    declaration.occupation,
    declaration.occupations.employee
  );
  await chooseInField(
    app,
    declaration.purpose,
    declaration.purposes.livingExpenses
  );
  await answerNo(app, declaration.isForeignPep);
}

/** Waits for the step's title first, because every step has the same button. */
export async function completeStep(app: AppPage, step: string) {
  await app.getText(app.texts.kyc.steps[step]).waitFor();
  await app.pressButton(app.texts.common.next);
}

export async function submitCardPassword(
  app: AppPage,
  password = CARD_PASSWORD
) {
  await app.page.getByLabel(app.texts.card.password).fill(password);
  await app.pressButton(app.texts.card.read);
}

/** Holds one of the preview's sample cards to the phone. */
export async function presentCard(app: AppPage, title = OWN_CARD) {
  await app.page.getByLabel('Fake NFC: choose a card').selectOption(title);
}

/** Starts on the introduction of a PIN reset, and ends on the new PIN. */
export async function resetPinByCard(app: AppPage) {
  await app.pressButton(app.texts.kyc.start);
  await completeStep(app, 'method');
  await submitCardPassword(app);
  await presentCard(app);
}

/** Starts on the choice of method. */
export async function chooseDocument(
  app: AppPage,
  documentType = 'driversLicense'
) {
  await selectOption(app, app.texts.kyc.documentTypes[documentType]);
  await completeStep(app, 'method');
}

/** Starts on the front of a driver's license. */
export async function submitPhotos(app: AppPage) {
  const { kyc } = app.texts;
  for (const instruction of Object.values(kyc.photoInstructions)) {
    await app.getText(instruction).waitFor();
    await app.pressButton(kyc.takePhoto);
    await app.pressButton(kyc.usePhoto);
  }
  await app.pressButton(kyc.submit);
}

/** Starts on the introduction of a PIN reset, and types as people do. */
export async function submitIdentity(app: AppPage) {
  const { kyc } = app.texts;
  await app.pressButton(kyc.start);
  await chooseDocument(app);
  await app.fillField(kyc.fields.fullName, '𠮷田　翔子');
  await app.fillField(kyc.fields.fullNameKana, 'よしだ　しょうこ');
  await app.fillField(kyc.fields.birthDate, '１９９２/７/３');
  await app.fillField(kyc.fields.address, '神奈川県横浜市中区本町1-2-3');
  await app.fillField(kyc.fields.postalCode, '231-0005');
  await completeStep(app, 'applicant');
  await submitPhotos(app);
}
