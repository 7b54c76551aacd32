import type { Config } from './config.js';
import { getDatabaseName } from './db/connectionOptions.js';
import type { Pool } from './db/Pool.js';
import { RateLimiter } from './db/RateLimiter.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

export type RateLimiters = Record<
  | 'codesPerRecipient'
  | 'smsPerAddress'
  | 'smsPerUser'
  | 'mailPerUser'
  | 'kycCasesPerUser'
  | 'cardCallsPerUser'
  | 'declarationsPerUser'
  | 'accountLinksPerUser'
  | 'recipientLookupsPerUser'
  | 'paymentRequestsPerUser'
  | 'freezesPerPhoneAndAddress'
  | 'freezesPerPhone'
  | 'freezesPerAddress'
  | 'taxSlipSearchesPerUser'
  | 'taxSlipRefreshesPerUser'
  | 'unknownPresentCodesPerMerchant'
  | 'invitationsPerMerchant'
  | 'portalCodesPerAddress'
  | 'operatorSignInsPerUsername'
  | 'operatorSignInsPerAddress',
  RateLimiter
>;

export function createRateLimiters(pool: Pool, config: Config): RateLimiters {
  function createLimiter(
    keyPrefix: string,
    maxCount: number,
    windowMs: number
  ): RateLimiter {
    return new RateLimiter(pool, {
      databaseName: getDatabaseName(config.DATABASE_URL),
      keyPrefix,
      maxCount,
      windowMs,
    });
  }

  return {
    codesPerRecipient: createLimiter('code', 10, DAY_MS),
    smsPerAddress: createLimiter(
      'sms',
      config.SMS_DAILY_LIMIT_PER_ADDRESS,
      DAY_MS
    ),
    smsPerUser: createLimiter('phone', 10, DAY_MS),
    mailPerUser: createLimiter('mail', 10, DAY_MS),
    kycCasesPerUser: createLimiter('kyc', 10, DAY_MS),
    cardCallsPerUser: createLimiter('card', 60, HOUR_MS),
    declarationsPerUser: createLimiter('declaration', 30, DAY_MS),
    accountLinksPerUser: createLimiter('link', 50, DAY_MS),
    recipientLookupsPerUser: createLimiter('lookup', 30, HOUR_MS),
    paymentRequestsPerUser: createLimiter('request', 200, DAY_MS),
    freezesPerPhoneAndAddress: createLimiter('freeze', 5, HOUR_MS),
    freezesPerPhone: createLimiter('freezePhone', 15, HOUR_MS),
    freezesPerAddress: createLimiter('freezeAddress', 30, HOUR_MS),
    taxSlipSearchesPerUser: createLimiter('slipSearch', 20, HOUR_MS),
    taxSlipRefreshesPerUser: createLimiter('slipRefresh', 60, HOUR_MS),
    unknownPresentCodesPerMerchant: createLimiter('charge', 20, MINUTE_MS),
    invitationsPerMerchant: createLimiter('invitation', 50, DAY_MS),
    portalCodesPerAddress: createLimiter(
      'portal',
      config.SMS_DAILY_LIMIT_PER_ADDRESS,
      DAY_MS
    ),
    operatorSignInsPerUsername: createLimiter('operator', 5, 15 * MINUTE_MS),
    operatorSignInsPerAddress: createLimiter('console', 30, 15 * MINUTE_MS),
  };
}
