import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { SandboxClient } from './SandboxClient';

export function generatePhone() {
  return `+81706${randomInt(1_000_000, 10_000_000)}`;
}

/** Starts on Welcome. */
export async function requestSmsCode(app: AppPage, phone: string) {
  await app.fillField(app.texts.auth.phone, phone);
  await app.pressButton(app.texts.auth.requestCode);
  await app.getText(app.texts.verification.title).waitFor();
}

/** Starts on Welcome and ends on the PIN step. */
export async function verifyPhone(
  app: AppPage,
  sandbox: SandboxClient,
  phone: string
) {
  await requestSmsCode(app, phone);
  await app.fillField(
    app.texts.verification.code,
    await sandbox.readLatestCode(phone)
  );
}

export async function enterNewPin(app: AppPage, pin: string) {
  await app.enterPin(pin);
  await app.enterPin(pin);
}

/** Starts on the introduction of Identity Verification, and types as people do. */
export async function submitIdentity(app: AppPage) {
  const { kyc, common } = app.texts;
  await app.pressButton(kyc.start);
  await app.fillField(kyc.fields.fullName, '𠮷田　翔子');
  await app.fillField(kyc.fields.fullNameKana, 'よしだ　しょうこ');
  await app.fillField(kyc.fields.birthDate, '１９９２/７/３');
  await app.fillField(kyc.fields.address, '神奈川県横浜市中区本町1-2-3');
  await app.fillField(kyc.fields.postalCode, '231-0005');
  await app.pressButton(common.next);
  await submitPhotos(app);
}

/** Starts on the document choice, and keeps the driver's license. */
export async function submitPhotos(app: AppPage) {
  const { kyc, common } = app.texts;
  await app.getText(kyc.documentInstruction).waitFor();
  await app.pressButton(common.next);
  for (const instruction of Object.values(kyc.photoInstructions)) {
    await app.getText(instruction).waitFor();
    await app.pressButton(kyc.takePhoto);
    await app.pressButton(kyc.usePhoto);
  }
  await app.pressButton(kyc.submit);
}

export async function pickDirectoryItem(
  app: AppPage,
  fieldLabel: string,
  searchText: string,
  itemName: RegExp
) {
  await app.pressButton(new RegExp(`^${fieldLabel}:`));
  const sheet = app.page.getByRole('dialog');
  await sheet
    .getByRole('button', { name: /\d{3}$/ })
    .first()
    .waitFor();
  // The unfiltered rows stay until the results replace them, and the list reuses their elements.
  const searchResponse = app.page.waitForResponse((response) =>
    response.url().includes(encodeURIComponent(searchText))
  );
  await app.fillField(app.texts.bank.searchLabel, searchText);
  const { items } = await (await searchResponse).json();
  await expect
    .poll(() => sheet.getByRole('button', { name: /\d{3}$/ }).count())
    .toBeLessThanOrEqual(items.length);
  await sheet.getByRole('button', { name: itemName }).click();
}

export async function fillBankAccount(
  app: AppPage,
  accountNumber = String(randomInt(1_000_000, 9_000_000))
) {
  const { bank } = app.texts;
  await pickDirectoryItem(app, bank.bank, 'mizuho', /^みずほ銀行/);
  await pickDirectoryItem(app, bank.branch, 'しぶや', /^渋谷支店/);
  await app.fillField(bank.accountNumber, accountNumber);
}

export async function decideAtBank(
  app: AppPage,
  decision: 'Approve' | 'Refuse' | 'Other holder'
) {
  await app.page
    .getByTitle('In-app browser')
    .contentFrame()
    .getByRole('button', { name: decision })
    .click();
}

/** Starts on Home. */
export async function lookUpAlias(app: AppPage, alias: string) {
  await app.pressButton(app.texts.home.send);
  await app.fillField(app.texts.transfers.alias, alias);
  await app.pressButton(app.texts.transfers.lookUp);
}

/** Starts where the recipient's name is shown, and ends with the PIN entered. */
export async function sendToRecipient(
  app: AppPage,
  amountYen: number,
  pin: string,
  message = ''
) {
  const { transfers } = app.texts;
  await app.pressButton(transfers.confirmName);
  await app.pressKeys(String(amountYen));
  await app.pressButton(transfers.confirm);
  await app.fillField(transfers.optionalMessage, message);
  await app.pressButton(transfers.send);
  await app.enterPin(pin);
}

/** Starts on Home. */
export async function enableBiometrics(app: AppPage, pin: string) {
  const name = app.texts.settings.biometrics;
  await app.openTab('Settings');
  await app.page.getByRole('switch', { name }).click();
  await app.enterPin(pin);
  await app.page.getByRole('switch', { name, checked: true }).waitFor();
  await app.openTab('Home');
}
