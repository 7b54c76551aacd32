import { beforeEach, describe, expect, it } from 'vitest';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { confirmAction, followLink } from './support/browser.js';
import { page, useConsolePage } from './support/consolePage.js';
import {
  getMerchantPath,
  scanMerchantQrCode,
  submitMerchant,
} from './support/merchants.js';

useConsolePage();

describe('adding a merchant', () => {
  it('shows a QR code that a user can pay', async () => {
    await submitMerchant(page, { storeName: 'ベーカリー麦' });

    const response = await postPayment(await createUser(), {
      qrPayload: await scanMerchantQrCode(page),
    });

    expect(response.body).toMatchObject({
      status: 'completed',
      storeName: 'ベーカリー麦',
    });
  });

  it('returns the form for correction when the code is too short', async () => {
    await submitMerchant(page, {
      storeName: 'ベーカリー麦',
      merchantCode: '123',
    });

    expect(await page.getByRole('alert').innerText()).toContain('29桁');
    expect(await page.getByLabel('店舗名').inputValue()).toBe('ベーカリー麦');
  });

  it('names the merchant that already has the code', async () => {
    const merchantCode = '4'.repeat(29);
    await createMerchant({ merchantCode, storeName: 'まるや青果' });

    await submitMerchant(page, { merchantCode });

    expect(await page.getByRole('alert').innerText()).toContain('まるや青果');
  });
});

describe('the merchant list', () => {
  it('keeps the search on its next page', async () => {
    await createMerchant({ storeName: 'あおば書店' });
    for (let storeNumber = 1; storeNumber <= 31; storeNumber++) {
      await createMerchant({ storeName: `みどり薬局 ${storeNumber}号店` });
    }
    await page.goto('/merchants?query=みどり薬局');

    await followLink(page, '次のページ');

    expect(
      await page.getByRole('table').getByRole('link').allInnerTexts()
    ).toEqual(['みどり薬局 1号店']);
  });
});

describe('the merchant page', () => {
  let merchant;

  beforeEach(async () => {
    merchant = await createMerchant();
    await page.goto(getMerchantPath(merchant));
  });

  async function rotateApiKey() {
    await confirmAction(page, 'APIキーを再発行する');
    return page.getByLabel('新しいAPIキー').inputValue();
  }

  async function isApiKeyValid(apiKey: string) {
    const response = await createApiClient(apiKey).get('/merchant/payments');
    return response.ok;
  }

  it('shows a new API key that authenticates', async () => {
    const apiKey = await rotateApiKey();

    expect(await isApiKeyValid(apiKey)).toBe(true);
  });

  it('invalidates the previous API key', async () => {
    await rotateApiKey();

    expect(await isApiKeyValid(merchant.apiKey)).toBe(false);
  });

  it('does not rotate the API key again on reload', async () => {
    const apiKey = await rotateApiKey();

    await page.reload();

    expect(await isApiKeyValid(apiKey)).toBe(true);
  });

  it('stops payments to a closed merchant', async () => {
    await confirmAction(page, '取り扱いを終了する');

    const response = await postPayment(await createUser(), merchant);
    expect(response.body.code).toBe('MERCHANT_CLOSED');
  });

  it('prints the store code without the controls', async () => {
    await page.emulateMedia({ media: 'print' });

    expect(await scanMerchantQrCode(page)).toBe(merchant.qrPayload);
    expect(await page.getByRole('button').count()).toBe(0);
  });
});
