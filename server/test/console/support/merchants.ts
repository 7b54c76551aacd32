import jsQR from 'jsqr';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { generateDigits } from '../../../src/crypto.js';
import { parseMerchantQrCode } from '../../../src/modules/merchants/jpqr.js';
import { submitForm } from './browser.js';

export function getMerchantPath({ qrPayload }) {
  return `/merchants/${parseMerchantQrCode(qrPayload).merchantCode}`;
}

export async function submitMerchant(
  page: Page,
  {
    storeName = '見本商店 本店',
    merchantCode = `4${generateDigits(14)}${generateDigits(14)}`,
  } = {}
) {
  await page.goto('/merchants/new');
  await page.getByLabel('事業者名').fill('株式会社見本');
  await page.getByLabel('店舗名').fill(storeName);
  await page.getByLabel('業種').selectOption('スーパー・食品');
  await page.getByLabel('郵便番号').fill('101-0047');
  await page.getByLabel('住所').fill('東京都千代田区内神田1-2-3');
  await page.getByLabel('店舗識別コード').fill(merchantCode);
  await submitForm(page, '追加する');
}

/** Decodes the QR code from the pixels of the merchant's page. */
export async function scanMerchantQrCode(page: Page) {
  const screenshot = await page.getByAltText('JPQRコード').screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}
