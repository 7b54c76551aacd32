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
  decision: 'Approve' | 'Refuse' | 'Other holder' | 'No name match'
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
