import { purgeOperatorSessions } from '../console/operators/sessionRepository.js';
import { purgeRateLimits } from '../db/RateLimiter.js';
import type { Dependencies } from '../dependencies.js';
import { purgeActivities } from '../modules/activities/repository.js';
import { purgeFormerCredentials } from '../modules/auth/formerCredentialRepository.js';
import { purgeSessions } from '../modules/auth/sessionRepository.js';
import { purgeEvents } from '../modules/events/repository.js';
import { purgeIdempotentRequests } from '../modules/idempotency/repository.js';
import { purgeAnnouncements } from '../modules/inbox/announcementRepository.js';
import { purgeChallenges } from '../modules/kyc/challengeRepository.js';
import { cancelExpiredPinResets } from '../modules/kyc/repository.js';
import { purgePaymentRequests } from '../modules/paymentRequests/repository.js';
import { purgePresentCodes } from '../modules/presentCodes/repository.js';
import { purgeDiscrepancies } from '../modules/reconciliation/discrepancyRepository.js';
import {
  purgeListedReferences,
  purgeStatementDays,
} from '../modules/reconciliation/statementRepository.js';
import { purgeBillLocks } from '../modules/tax/repository.js';
import { purgeSavedSlips } from '../modules/tax/savedSlipRepository.js';
import { purgeRecipients } from '../modules/transfers/recipientRepository.js';
import { RETENTION_YEAR_COUNT } from '../modules/users/service.js';
import { purgeVerificationCodes } from '../modules/verification/repository.js';
import { purgePortalSessions } from '../portal/sessions/repository.js';
import { addMilliseconds, addYears, DAY_MS } from '../time.js';

export async function purgeExpiredRows({
  pool,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();

  function subtractDays(dayCount: number): Date {
    return addMilliseconds(now, -dayCount * DAY_MS);
  }

  await cancelExpiredPinResets(pool, now);
  await purgeChallenges(pool, now);
  await purgeVerificationCodes(pool, subtractDays(1));
  await purgeIdempotentRequests(pool, now);
  await purgeRecipients(pool, now);
  await purgeFormerCredentials(pool, now);
  await purgeBillLocks(pool, subtractDays(1));
  await purgeSavedSlips(pool, subtractDays(730));
  await purgeOperatorSessions(pool, now);
  await purgePortalSessions(pool, now);
  // Expired codes and tokens are kept for a while, so that a refusal can name the reason.
  await purgePresentCodes(pool, subtractDays(1));
  await purgePaymentRequests(pool, subtractDays(60));
  await purgeSessions(pool, subtractDays(30));
  // A session that has not read its events for this long has expired.
  await purgeEvents(pool, subtractDays(91));
  await purgeActivities(pool, subtractDays(365));
  await purgeAnnouncements(pool, subtractDays(365));
  await purgeListedReferences(pool, subtractDays(400));
  await purgeStatementDays(pool, addYears(now, -RETENTION_YEAR_COUNT));
  await purgeDiscrepancies(pool, addYears(now, -RETENTION_YEAR_COUNT));
  await purgeRateLimits(pool);
}
