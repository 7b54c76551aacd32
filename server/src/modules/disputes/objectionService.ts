import type { Dependencies } from '../../dependencies.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { getKycCase, storeKycDecision } from '../kyc/reviewService.js';
import { runWithUserLock } from '../users/service.js';
import {
  insertObjection,
  listOpenPinResets,
  listRelatedObjections,
} from './objectionRepository.js';

/** An objection decides nothing, because the signed-in phone may be the thief's. */
export function objectToPinResets(
  dependencies: Dependencies,
  session: Session
): Promise<void> {
  return runWithSessionUser(dependencies, session, async (connection) => {
    const now = dependencies.clock.now();
    const resets = await listOpenPinResets(connection, session, now);
    for (const { caseId } of resets) {
      await insertObjection(connection, caseId, now);
    }
  });
}

/**
 * Approves an identity case, unless an objection has arrived since the operator saw
 * `shownObjectionCount` of them. Returns undefined if the case was no longer pending.
 */
export async function approveCaseUnlessObjected(
  dependencies: Dependencies,
  caseId: string,
  shownObjectionCount: number
): Promise<'approved' | 'objected' | undefined> {
  const kycCase = await getKycCase(dependencies.pool, caseId);

  return runWithUserLock(
    dependencies,
    kycCase.userId,
    async (connection, user) => {
      const objections = await listRelatedObjections(connection, caseId);
      if (objections.length !== shownObjectionCount) {
        return 'objected';
      }
      const isApproved = await storeKycDecision(connection, user, {
        ...kycCase,
        status: 'approved',
        decidedAt: dependencies.clock.now(),
      });
      return isApproved ? 'approved' : undefined;
    }
  );
}
