import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { Browser } from '@playwright/test';

/** A one-time code is accepted once, so the tests of one stack share their operator's cookies. */
const storageStates = new Map();

function readOperatorCode() {
  return execFileSync('npm', ['run', '--silent', 'operator-code'], {
    cwd: path.join(__dirname, '../../server'),
    encoding: 'utf8',
  }).trim();
}

/** Returns a page of the console, in a context of its own, on which the seeded operator is signed in. */
export async function openConsole(browser: Browser, { consoleUrl }) {
  const page = await browser.newPage({
    baseURL: consoleUrl,
    viewport: { width: 1280, height: 800 },
    storageState: storageStates.get(consoleUrl),
  });
  await page.goto('/');
  if (!storageStates.has(consoleUrl)) {
    await page.getByLabel('ユーザー名').fill('operator');
    await page.getByLabel('パスワード').fill('development-only');
    await page.getByLabel('認証コード').fill(readOperatorCode());
    await page.getByRole('button', { name: 'ログイン' }).click();
    await page.getByRole('button', { name: 'ログアウト' }).waitFor();
    storageStates.set(consoleUrl, await page.context().storageState());
  }
  return page;
}
