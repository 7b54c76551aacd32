import {
  findApprovedIdentity,
  listPendingKycCases,
  type KycCase,
} from '../../src/modules/kyc/repository.js';
import { decideKycCase } from '../../src/modules/kyc/reviewService.js';
import { addMilliseconds } from '../../src/time.js';
import type { Sandbox } from './context.js';

const REVIEW_DELAY_MS = 5000;

/** A case whose full name matches is rejected. */
const REJECTED_NAME_PATTERN = /却下|reject/i;

export const SAMPLE_REJECT_REASON =
  '書類の文字が光の反射で読み取れませんでした。';

async function isSomeoneElsesCard(
  { dependencies }: Sandbox,
  kycCase: KycCase
): Promise<boolean> {
  const identity =
    (await findApprovedIdentity(dependencies.pool, kycCase.userId)) ?? kycCase;
  return kycCase.method === 'card' && kycCase.birthDate !== identity.birthDate;
}

/** Stands in for an operator, through the service that the console uses. */
export async function reviewKycCases(sandbox: Sandbox): Promise<void> {
  const { state, clock, dependencies } = sandbox;
  if (!state.getSettings().isReviewerEnabled) {
    return;
  }
  for (const kycCase of await listPendingKycCases(dependencies.pool)) {
    const isDue =
      addMilliseconds(kycCase.submittedAt, REVIEW_DELAY_MS) <= clock.now();
    if (isDue && !state.manuallyReviewedUsers.get(kycCase.userId)) {
      await decideKycCase(
        dependencies,
        kycCase.id,
        REJECTED_NAME_PATTERN.test(kycCase.fullName) ||
          (await isSomeoneElsesCard(sandbox, kycCase))
          ? { status: 'rejected', reason: SAMPLE_REJECT_REASON }
          : { status: 'approved' }
      );
    }
  }
}
