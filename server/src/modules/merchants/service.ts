import { computeHash, generateId, generateSecret } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { normalizeDigits } from '../../text/digits.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parseMerchantQrCode } from './jpqr.js';
import {
  findMerchantByApiKeyHash,
  findMerchantByCode,
  insertMerchant,
  updateApiKeyHash,
  type Merchant,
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
  input: Pick<Merchant, 'merchantCode' | 'name' | 'storeName'>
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
    name: parseRequiredText(input.name, 'name', LIMITS.maxNameLength),
    storeName: parseRequiredText(
      input.storeName,
      'storeName',
      LIMITS.maxNameLength
    ),
    status: 'active',
    apiKeyHash: null,
    chargesBlockedUntil: null,
    createdAt: clock.now(),
  };
  if (!(await insertMerchant(pool, merchant))) {
    throw new ApiError(
      'INVALID_REQUEST',
      `merchantCode ${merchantCode} is taken`,
      { field: 'merchantCode' }
    );
  }
  return merchant;
}

/** Returns the new key, which replaces any earlier one and is stored only as a hash. */
export async function issueApiKey(
  { pool }: Dependencies,
  merchantId: string
): Promise<string> {
  const apiKey = `jkp_${generateSecret()}`;
  await updateApiKeyHash(pool, merchantId, computeHash(apiKey));
  return apiKey;
}
