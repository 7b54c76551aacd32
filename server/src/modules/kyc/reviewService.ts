import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { parseRequiredText } from '../../text/freeText.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { lockUser, updateUser } from '../users/repository.js';
import { findKycCase, updateKycDecision } from './repository.js';

const MAX_REASON_LENGTH = 200;

export type KycDecision =
  { status: 'approved' } | { status: 'rejected'; reason: string };

/** Returns false if the case was no longer pending. */
export async function decideKycCase(
  { pool, clock }: Dependencies,
  caseId: string,
  decision: KycDecision
): Promise<boolean> {
  const { status } = decision;
  const rejectReason =
    status === 'rejected'
      ? parseRequiredText(decision.reason, 'reason', MAX_REASON_LENGTH)
      : null;
  const kycCase = await findKycCase(pool, caseId);
  if (!kycCase) {
    throw createNotFoundError('Identity case', caseId);
  }

  return runInTransaction(pool, async (connection) => {
    const now = clock.now();
    const user = await lockUser(connection, kycCase.userId);
    if (
      !(await updateKycDecision(connection, {
        id: caseId,
        status,
        rejectReason,
        decidedAt: now,
      }))
    ) {
      return false;
    }
    const type = status === 'approved' ? 'kycApproved' : 'kycRejected';
    if (kycCase.purpose === 'signUp') {
      await updateUser(connection, user, {
        kycStatus: status,
        kycRejectReason: rejectReason,
      });
      await insertEvent(connection, { userId: user.id, type, createdAt: now });
    }
    await enqueueSms(connection, user, type, now);
    return true;
  });
}
