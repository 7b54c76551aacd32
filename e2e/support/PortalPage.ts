import { expect, type Page } from '@playwright/test';
import type { SandboxClient } from './SandboxClient';

/** Drives the merchant portal by roles and labels. */
export class PortalPage {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string
  ) {}

  async openPath(path: string) {
    await this.page.goto(`${this.apiUrl}/portal${path}`);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name }).last().click();
  }

  async followLink(name: string | RegExp) {
    await this.page.getByRole('link', { name }).first().click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label).fill(text);
  }

  async requestCode(email: string) {
    await this.openPath('/');
    await this.fillField('メールアドレス', email);
    await this.pressButton('認証コードを受け取る');
  }

  async enterMailedCode(sandbox: SandboxClient, email: string) {
    await expect.poll(() => sandbox.readLatestCode(email)).toBeDefined();
    await this.fillField('認証コード', await sandbox.readLatestCode(email));
    await this.pressButton('ログイン');
    await this.getText('本日の売上').waitFor();
  }
}
