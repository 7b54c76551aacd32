import QRCode from 'qrcode';
import { computeHash, generateId, generateSecret } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import type { Merchant } from '../../types/merchant.js';
import { formatMerchantQrCode, parseMerchantQrCode } from './jpqr.js';
import {
  addSearchTexts,
  parseMerchantProfile,
  type MerchantProfileInput,
} from './profile.js';
import {
  findMerchantByApiKeyHash,
  findMerchantByCode,
  insertMerchant,
  replaceApiKeyHash,
} from './repository.js';

/** A closed merchant still authenticates, to read and refund its payments. */
export async function authenticateMerchant(
  { pool }: Dependencies,
  apiKey: string
): Promise<Merchant> {
  const merchant = await findMerchantByApiKeyHash(pool, computeHash(apiKey));
  if (!merchant) {
    throw new ApiError('UNAUTHENTICATED', 'The API key is unknown');
  }
  return merchant;
}

export function assertMerchantActive(merchant: Merchant): void {
  if (merchant.status !== 'active') {
    throw new ApiError(
      'MERCHANT_CLOSED',
      `Merchant ${merchant.merchantCode} is closed`
    );
  }
}

export async function resolveMerchantQrCode(
  { pool }: Dependencies,
  qrPayload: string
): Promise<{ merchant: Merchant; amountYen: number | undefined }> {
  const { merchantCode, amountYen } = parseMerchantQrCode(qrPayload.trim());
  const merchant = await findMerchantByCode(pool, merchantCode);
  if (!merchant) {
    throw new ApiError(
      'MERCHANT_NOT_FOUND',
      `No merchant has the code ${merchantCode}`
    );
  }
  assertMerchantActive(merchant);
  return { merchant, amountYen };
}

export async function createMerchant(
  { pool, clock }: Dependencies,
  input: MerchantProfileInput & { merchantCode: string }
): Promise<Merchant> {
  const merchantCode = normalizeDigits(input.merchantCode);
  if (!/^\d{29}$/.test(merchantCode)) {
    throw new ApiError('INVALID_REQUEST', 'merchantCode must be 29 digits', {
      field: 'merchantCode',
    });
  }
  const merchant: Merchant = {
    id: generateId(),
    merchantCode,
    ...parseMerchantProfile(input),
    status: 'active',
    apiKeyHash: null,
    apiKeyVersion: 0,
    chargesBlockedUntil: null,
    createdAt: clock.now(),
  };
  if (!(await insertMerchant(pool, addSearchTexts(merchant)))) {
    throw new ApiError(
      'INVALID_REQUEST',
      `merchantCode ${merchantCode} is taken`,
      { field: 'merchantCode' }
    );
  }
  return merchant;
}

/**
 * Returns the new key, which replaces any earlier one and is stored only as a hash.
 * Returns undefined if another key has been issued since `merchant` was read.
 */
export async function issueApiKey(
  { pool }: Dependencies,
  merchant: Pick<Merchant, 'id' | 'apiKeyVersion'>
): Promise<string | undefined> {
  const apiKey = `jkp_${generateSecret()}`;
  const isStored = await replaceApiKeyHash(pool, merchant, computeHash(apiKey));
  return isStored ? apiKey : undefined;
}

/** Returns an SVG document. */
export function drawMerchantQrCode(
  merchant: Merchant,
  amountYen?: number
): Promise<string> {
  const qrPayload = formatMerchantQrCode({ ...merchant, amountYen });
  return QRCode.toString(qrPayload, { type: 'svg' });
}
