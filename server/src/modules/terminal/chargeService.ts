import { findByHmac } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { normalizeDigits } from '../../text/digits.js';
import { addMilliseconds, getSecondsUntil, MINUTE_MS } from '../../time.js';
import type { RequestBody } from '../../types/api.js';
import type { Merchant } from '../../types/merchant.js';
import { blockCharges } from '../merchants/repository.js';
import { assertMerchantActive } from '../merchants/service.js';
import {
  getMerchantPayment,
  type MerchantSubmissionResult,
} from '../payments/merchantPaymentService.js';
import { createPaymentDetails } from '../payments/service.js';
import {
  findPresentCodeByTokenHash,
  type PresentCode,
} from '../presentCodes/repository.js';
import {
  submitTransaction,
  type MerchantCaller,
} from '../transactions/pipeline.js';

const CHARGE_BLOCK_DURATION_MS = MINUTE_MS;

function createChargesBlockedError(blockedUntil: Date, now: Date): ApiError {
  return new ApiError(
    'RATE_LIMITED',
    'Charges are blocked after too many unknown tokens',
    { retryAfterSeconds: getSecondsUntil(blockedUntil, now) }
  );
}

/** Too many unknown tokens block all of the merchant's charges, so that a correct guess fails too. */
async function lookUpPresentCode(
  { pool, config, clock, rateLimiters }: Dependencies,
  merchant: Merchant,
  token: string
): Promise<PresentCode> {
  const now = clock.now();
  if (merchant.chargesBlockedUntil && merchant.chargesBlockedUntil > now) {
    throw createChargesBlockedError(merchant.chargesBlockedUntil, now);
  }
  const code = await findByHmac(config, token, (hmac) =>
    findPresentCodeByTokenHash(pool, hmac)
  );
  // Concurrent requests all read `merchant` before the block, so a known token checks the count too.
  const limiter = rateLimiters.unknownPresentCodesPerMerchant;
  const isLimitExceeded = code
    ? await limiter.isExceeded(merchant.id)
    : (await limiter.recordUse(merchant.id)).isExceeded;
  if (isLimitExceeded) {
    const blockedUntil = addMilliseconds(now, CHARGE_BLOCK_DURATION_MS);
    await blockCharges(pool, merchant.id, blockedUntil);
    throw createChargesBlockedError(blockedUntil, now);
  }
  if (!code) {
    throw new ApiError('PRESENT_CODE_INVALID', 'token is unknown');
  }
  return code;
}

export async function submitCharge(
  dependencies: Dependencies,
  caller: MerchantCaller,
  merchant: Merchant,
  { token: typedToken, amountYen }: RequestBody<'createCharge'>
): Promise<MerchantSubmissionResult> {
  const token = normalizeDigits(typedToken);
  const { transaction, isReplay } = await submitTransaction(dependencies, {
    caller,
    parameters: ['charge', token, amountYen],
    async createDraft() {
      assertMerchantActive(merchant);
      const { id, userId, accountId } = await lookUpPresentCode(
        dependencies,
        merchant,
        token
      );
      return {
        userId,
        accountId,
        amountYen,
        details: createPaymentDetails(merchant, id),
      };
    },
  });
  return {
    isReplay,
    payment: isReplay
      ? await getMerchantPayment(dependencies, merchant.id, transaction.id)
      : {
          ...transaction,
          merchantId: merchant.id,
          mode: 'present',
          refundedYen: 0,
          refunds: [],
        },
  };
}
