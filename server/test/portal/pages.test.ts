import type { Browser, Page } from 'playwright-core';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/portal/sessions/service.js';
import { MINUTE_MS } from '../../src/time.js';
import {
  clickButton,
  followLink,
  getMainText,
  launchBrowser,
  submitForm,
} from '../console/support/browser.js';
import { scanMerchantQrCode } from '../console/support/merchants.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { postPartialRefund } from '../support/refunds.js';
import { advanceClock } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import { generateEmail, receiveCode } from './support/clients.js';

const HTML_NAME = '"><img id="injected" src="x">';

useTestServer();

let browser: Browser;
let page: Page;
let merchant;
let user;

/** Runs in the page. */
function countPlayedNotes() {
  const { start } = OscillatorNode.prototype;
  window.playedNoteCount = 0;
  OscillatorNode.prototype.start = function (startTime) {
    window.playedNoteCount++;
    start.call(this, startTime);
  };
}

function hasPlayedSound() {
  return page.evaluate(() => window.playedNoteCount > 0);
}

async function payAndWaitForArrival(qrPayload = merchant.qrPayload) {
  const response = await postPayment(user, { qrPayload });
  await page.getByRole('heading', { name: 'お支払いがありました' }).waitFor();
  return response.body;
}

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(async () => {
  const ownerEmail = generateEmail();
  merchant = await createMerchant({ ownerEmail, storeName: HTML_NAME });
  user = await createUser();
  page = await browser.newPage({ baseURL: server.api.url });
  await page.addInitScript(countPlayedNotes);
  await page.goto('/portal');
  await page.getByLabel('メールアドレス').fill(ownerEmail);
  const code = await receiveCode(ownerEmail, () =>
    submitForm(page, '認証コードを受け取る')
  );
  await page.getByLabel('認証コード').fill(code);
  await submitForm(page, 'ログイン');
});

afterEach(() => page.close());

afterAll(() => browser?.close());

describe("today's page", () => {
  /** A browser plays sound only after a tap. */
  async function enableSound() {
    await page.getByRole('heading', { level: 1 }).click();
    await page.getByRole('button', { name: '通知音', pressed: true }).waitFor();
  }

  it('shows a new payment with the last four digits of its number', async () => {
    const { transactionNumber } = await payAndWaitForArrival();

    expect(await getMainText(page)).toContain(
      `下4桁 ${transactionNumber.slice(-4)}`
    );
  });

  it('plays a sound for a new payment', async () => {
    await enableSound();

    await payAndWaitForArrival();

    expect(await hasPlayedSound()).toBe(true);
  });

  it('plays no sound while it is muted', async () => {
    await enableSound();
    await clickButton(page, '通知音');

    await payAndWaitForArrival();

    expect(await hasPlayedSound()).toBe(false);
  });

  it('plays no sound for a refund', async () => {
    const { body: payment } = await postPayment(user, merchant);
    await page.reload();
    await enableSound();

    await postPartialRefund(merchant, payment, 200);
    await page.getByText('¥200 返金').waitFor();

    expect(await hasPlayedSound()).toBe(false);
  });

  it('does not present a payment from minutes ago as new', async () => {
    await payAndWaitForArrival();
    advanceClock(5 * MINUTE_MS);

    await page.reload();

    expect(await getMainText(page)).not.toContain('お支払いがありました');
  });

  it('warns while the connection is lost', async () => {
    await page.context().setOffline(true);

    expect(await page.getByRole('alert').innerText()).toContain(
      '接続が切れています'
    );
  });

  it('catches up and ends the warning when the connection returns', async () => {
    await page.context().setOffline(true);
    await page.getByRole('alert').waitFor();
    await postPayment(user, merchant);

    await page.context().setOffline(false);
    await page.getByRole('alert').waitFor({ state: 'hidden' });

    expect(await getMainText(page)).toContain('¥1,200');
  });

  it('leaves for the sign-in page when the session ends', async () => {
    advanceClock(SESSION_LIFETIME_MS);

    await page.waitForURL('**/portal/sign-in');

    expect(await getMainText(page)).toContain('セッションが終了しました');
  });

  it('shows a store name that is HTML as text', async () => {
    expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(
      HTML_NAME
    );
  });
});

describe('the QR code for an amount', () => {
  beforeEach(async () => {
    await followLink(page, '金額つきQR');
    await page.getByLabel('お会計の金額').fill('1,200');
    await submitForm(page, 'QRコードを表示');
  });

  it('fixes the typed amount', async () => {
    const response = await user.api
      .get('/merchants/resolve')
      .query({ qrPayload: await scanMerchantQrCode(page) });

    expect(response.body.amountYen).toBe(1200);
  });

  it('shows its payment on the same page', async () => {
    const payment = await payAndWaitForArrival(await scanMerchantQrCode(page));

    expect(await getMainText(page)).toContain(
      payment.transactionNumber.slice(-4)
    );
  });
});

describe('the poster', () => {
  it("prints the store's code without the controls", async () => {
    await page.goto('/portal/poster');

    await page.emulateMedia({ media: 'print' });

    expect(await scanMerchantQrCode(page)).toBe(merchant.qrPayload);
    expect(await page.getByRole('button').count()).toBe(0);
  });
});
