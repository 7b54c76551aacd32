import type { Connection, Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { parseRequiredText } from '../../text/freeText.js';
import type { User } from '../../types/user.js';
import { getSessionById } from '../auth/sessionRepository.js';
import { trustDevice } from '../auth/sessionService.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { updateUser } from '../users/repository.js';
import { runWithUserLock } from '../users/service.js';
import { findKycCase, updateKycDecision, type KycCase } from './repository.js';

const MAX_REASON_LENGTH = 200;

type KycDecision =
  { status: 'approved' } | { status: 'rejected'; reason: string };

type DecidedCase = KycCase & { status: KycDecision['status']; decidedAt: Date };

async function applyDecision(
  connection: Connection,
  lockedUser: User,
  { purpose, status, rejectReason, sessionId, decidedAt }: DecidedCase
): Promise<void> {
  const type = status === 'approved' ? 'kycApproved' : 'kycRejected';
  const event = { userId: lockedUser.id, createdAt: decidedAt };
  switch (purpose) {
    // The user never learns of this review. An operator who rejects it suspends them separately.
    case 'pepReview':
      return;
    case 'signUp':
      await updateUser(connection, lockedUser, {
        kycStatus: status,
        kycRejectReason: rejectReason,
      });
      await insertEvent(connection, { ...event, type });
      break;
    case 'profileChange':
    case 'kanaConfirmation':
      await insertEvent(connection, { ...event, type: 'profileReviewed' });
      break;
    // The case is pending only while its session is the signed-in one.
    case 'deviceVerification':
      if (status === 'approved') {
        await trustDevice(
          connection,
          lockedUser,
          await getSessionById(connection, sessionId)
        );
      }
      await insertEvent(connection, { ...event, type: 'deviceReviewed' });
      break;
    case 'pinReset':
      break;
  }
  await enqueueSms(connection, lockedUser, type, decidedAt);
}

/** Returns false if the case was no longer pending. */
export async function storeKycDecision(
  connection: Connection,
  lockedUser: User,
  decidedCase: DecidedCase
): Promise<boolean> {
  const isDecided = await updateKycDecision(connection, decidedCase);
  if (isDecided) {
    await applyDecision(connection, lockedUser, decidedCase);
  }
  return isDecided;
}

export async function getKycCase(
  database: Queryable,
  caseId: string
): Promise<KycCase> {
  const kycCase = await findKycCase(database, caseId);
  if (!kycCase) {
    throw createNotFoundError('Identity case', caseId);
  }
  return kycCase;
}

/** Returns false if the case was no longer pending. */
export async function decideKycCase(
  dependencies: Dependencies,
  caseId: string,
  decision: KycDecision
): Promise<boolean> {
  const { status } = decision;
  const rejectReason =
    status === 'rejected'
      ? parseRequiredText(decision.reason, 'reason', MAX_REASON_LENGTH)
      : null;
  const kycCase = await getKycCase(dependencies.pool, caseId);

  return runWithUserLock(dependencies, kycCase.userId, (connection, user) =>
    storeKycDecision(connection, user, {
      ...kycCase,
      status,
      rejectReason,
      decidedAt: dependencies.clock.now(),
    })
  );
}
