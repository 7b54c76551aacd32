import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { recordActivity } from '../activities/repository.js';
import {
  updateSessionExpiry,
  type Session,
} from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { insertEvent } from '../events/repository.js';
import { prepareCardSubmission } from '../kyc/cardService.js';
import { isSamePerson } from '../kyc/identityMatching.js';
import {
  cancelSessionPinResets,
  findLatestSessionCase,
} from '../kyc/repository.js';
import { serializeApplicant, serializeReviewState } from '../kyc/serializer.js';
import {
  assertSubmissionAllowed,
  getApprovedIdentity,
  storeKycCase,
} from '../kyc/service.js';
import type { KycSubmission } from '../kyc/submission.js';
import { getUser } from '../users/repository.js';

type PinReset = Schemas['PinReset'];

/** How long the submitting device's token stays valid for the review and the new PIN. */
const REVIEW_TIMEOUT_MS = 14 * DAY_MS;

function getResetMethod(user: User): PinReset['method'] {
  return user.kycStatus === 'approved' ? 'identityCase' : 'restart';
}

/** A reset needs an existing PIN, and a recent SMS check, which the signed-in session does not have. */
export function assertResetAllowed(
  user: User,
  session: Session,
  method: PinReset['method']
): void {
  if (
    !user.pinHash ||
    user.activeSessionId === session.id ||
    getResetMethod(user) !== method
  ) {
    throw new ApiError(
      'PIN_RESET_NOT_ALLOWED',
      `The method "${method}" is not available to this token`
    );
  }
}

export async function getPinReset(
  database: Queryable,
  session: Session
): Promise<PinReset> {
  const user = await getUser(database, session.userId);
  const kycCase = await findLatestSessionCase(database, session, 'pinReset');
  // A card's case has the registered kana, which this token must not read.
  const isTypedByCaller = kycCase?.method === 'photos';
  return {
    method: getResetMethod(user),
    isFrozen: user.frozenAt ? true : undefined,
    ...serializeReviewState(kycCase),
    applicant:
      isTypedByCaller && kycCase.status === 'rejected'
        ? serializeApplicant(kycCase)
        : undefined,
  };
}

export function submitPinReset(
  dependencies: Dependencies,
  session: Session,
  {
    submission,
    replacesPendingCase,
  }: { submission: KycSubmission; replacesPendingCase?: boolean }
): Promise<PinReset> {
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    assertResetAllowed(user, session, 'identityCase');
    const { status } = await getPinReset(connection, session);
    assertSubmissionAllowed(status, replacesPendingCase);
    await cancelSessionPinResets(connection, session);
    const identity = await getApprovedIdentity(connection, user.id);
    await storeKycCase(dependencies, connection, {
      session,
      purpose: 'pinReset',
      submission,
      isCardSufficient: isSamePerson(submission.applicant, identity),
    });
    const now = dependencies.clock.now();
    await updateSessionExpiry(
      connection,
      session.id,
      addMilliseconds(now, REVIEW_TIMEOUT_MS)
    );
    // The signed-in device is told, because after a SIM swap an SMS reaches only the thief.
    const type = 'pinResetRequested';
    await recordActivity(connection, user.id, { type }, now);
    await insertEvent(connection, { userId: user.id, type, createdAt: now });
    return getPinReset(connection, session);
  });
}

export async function submitPinResetCard(
  dependencies: Dependencies,
  session: Session,
  proof: Schemas['CardProof']
): Promise<PinReset> {
  const { fullNameKana } = await getApprovedIdentity(
    dependencies.pool,
    session.userId
  );
  return submitPinReset(dependencies, session, {
    submission: await prepareCardSubmission(dependencies, session, {
      ...proof,
      purpose: 'pinReset',
      fullNameKana,
    }),
    replacesPendingCase: true,
  });
}
