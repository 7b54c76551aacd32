import { chromium, type Locator, type Page } from 'playwright-core';
import which from 'which';
import { generateTotpCode } from '../../../dev/seed/operator.js';

export async function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH || (await which('chromium', { nothrow: true }));
  if (!executablePath) {
    throw new Error('Put chromium on PATH, or set CHROMIUM_PATH');
  }
  return chromium.launch({ executablePath });
}

async function clickAndWaitForLoad(control: Locator) {
  await Promise.all([control.page().waitForEvent('load'), control.click()]);
}

export function followLink(page: Page, name: string) {
  return clickAndWaitForLoad(page.getByRole('link', { name }));
}

export function submitForm(page: Page, buttonName: string) {
  return clickAndWaitForLoad(page.getByRole('button', { name: buttonName }));
}

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

export function submitDialog(page: Page, buttonName: string) {
  return clickAndWaitForLoad(
    page.getByRole('dialog').getByRole('button', { name: buttonName })
  );
}

/** Clicks a button, and then the same button in its confirmation dialog. */
export async function confirmAction(page: Page, buttonName: string) {
  await clickButton(page, buttonName);
  await submitDialog(page, buttonName);
}

export function getMainText(page: Page) {
  return page.getByRole('main').innerText();
}

export async function submitCredentials(
  page: Page,
  { username, password, totpSecret }
) {
  await page.getByLabel('ユーザー名').fill(username);
  await page.getByLabel('パスワード').fill(password);
  await page.getByLabel('認証コード').fill(generateTotpCode(totpSecret));
  await submitForm(page, 'ログイン');
}

export async function signInToConsole(page: Page, credentials) {
  await page.goto('/');
  await submitCredentials(page, credentials);
}
