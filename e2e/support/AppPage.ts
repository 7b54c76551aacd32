import type { Page } from '@playwright/test';
import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';
import {
  KEYCHAIN_SESSION_KEY,
  STORAGE_KEYS,
} from '../../src/stores/storageKeys';

/** Drives the preview by roles and labels, in either language. */
export class AppPage {
  readonly texts: typeof ja;

  constructor(
    readonly page: Page,
    locale: string
  ) {
    this.texts = locale.startsWith('ja') ? ja : en;
  }

  /** `deviceSettings` is the preview's query string, such as `{ camera: 'denied' }`. */
  async launch(deviceSettings = {}) {
    await this.page.goto(`/?${new URLSearchParams(deviceSettings)}`);
  }

  /** Launches on a device where a sandbox user is already signed in. */
  async launchSignedIn({ token }, deviceSettings = {}) {
    await this.launch();
    await this.getButton(this.texts.auth.requestCode).waitFor();
    await this.page.evaluate(
      (entries) => Object.assign(localStorage, entries),
      {
        [`keychain:${KEYCHAIN_SESSION_KEY}`]: JSON.stringify({
          token,
          step: 'signedIn',
          hasBiometrics: false,
        }),
        [`storage:${STORAGE_KEYS.sessionMarker}`]: 'true',
      }
    );
    await this.launch(deviceSettings);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the top of the stack stay in the document, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A sheet comes last in the document, so its button wins over the screen's. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async openTab(name: keyof typeof ja.tabs) {
    await this.page.getByRole('tab', { name: this.texts.tabs[name] }).click();
  }

  async fillField(label: string, text: string) {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text);
  }

  async pressKeys(digits: string) {
    for (const digit of digits) {
      await this.pressButton(digit);
    }
  }

  async enterPin(pin: string) {
    const emptyPadLabel = this.texts.pin.progress.replace(
      '{{digitCount}}',
      '0'
    );
    await this.page.getByRole('img', { name: emptyPadLabel }).waitFor();
    await this.pressKeys(pin);
  }

  /** Holds a code in front of the open scanner. */
  async presentToCamera(qrPayload: string) {
    await this.pressButton('Fake camera: choose a code');
    await this.fillField('QR payload', qrPayload);
    await this.pressButton('Scan this payload');
  }

  /** Starts on Home and ends with the PIN entered. */
  async payByScan({ qrPayload }, amountYen: number, pin: string) {
    await this.pressButton(this.texts.home.scan);
    await this.presentToCamera(qrPayload);
    await this.pressKeys(String(amountYen));
    await this.pressButton(this.texts.payments.pay);
    await this.enterPin(pin);
  }
}
