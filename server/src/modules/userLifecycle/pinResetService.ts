import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import { hashUserPin } from '../auth/credentialService.js';
import {
  updateSessionExpiry,
  type Session,
} from '../auth/sessionRepository.js';
import {
  createSession,
  runWithSessionUser,
  trustDevice,
} from '../auth/sessionService.js';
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
import { getUser, updateUser } from '../users/repository.js';
import { createUserRecord } from '../users/service.js';
import { closeUserRecord } from './deletionService.js';
import { completeSignIn } from './deviceAccess.js';
import { announcePinResetRequest, recordPinReset } from './pinResetEffects.js';
import { verifySignInPin } from './signInService.js';

type PinReset = Schemas['PinReset'];

/** How long the submitting device's token stays valid for the review and the new PIN. */
const REVIEW_TIMEOUT_MS = 14 * DAY_MS;

function getResetMethod(user: User): PinReset['method'] {
  return user.kycStatus === 'approved' ? 'identityCase' : 'restart';
}

/** A reset needs an existing PIN, and a recent SMS check, which the signed-in session does not have. */
function assertResetAllowed(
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
    await updateSessionExpiry(
      connection,
      session.id,
      addMilliseconds(dependencies.clock.now(), REVIEW_TIMEOUT_MS)
    );
    await announcePinResetRequest(
      connection,
      user.id,
      dependencies.clock.now()
    );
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

export async function completePinReset(
  dependencies: Dependencies,
  session: Session,
  pin: string
): Promise<User> {
  // A repeat after a lost response.
  if (session.activeSessionId === session.id) {
    return verifySignInPin(dependencies, session, pin);
  }
  const pinHash = await hashUserPin(dependencies, session, pin);
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, lockedUser) => {
      assertResetAllowed(lockedUser, session, 'identityCase');
      const kycCase = await findLatestSessionCase(
        connection,
        session,
        'pinReset'
      );
      if (kycCase?.status !== 'approved') {
        throw new ApiError(
          'PIN_RESET_NOT_ALLOWED',
          'This token has no approved PIN reset'
        );
      }
      const now = dependencies.clock.now();
      const unfrozenUser = await recordPinReset(connection, lockedUser, now);
      const user = await updateUser(connection, unfrozenUser, {
        pinHash,
        pinResetAt: now,
        pinFailureCount: 0,
        pinLockedUntil: null,
        signInFailureCount: 0,
        signInLockedUntil: null,
      });
      const signedInUser = await completeSignIn(
        dependencies,
        connection,
        user,
        { session, isSignUp: false }
      );
      return kycCase.isAutomatic
        ? trustDevice(connection, signedInUser, session)
        : signedInUser;
    }
  );
}

/** A user who was never approved has no bank account or transaction to lose. */
export function restartSignUp(
  dependencies: Dependencies,
  session: Session
): Promise<Schemas['SignInProgress']> {
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, formerUser) => {
      assertResetAllowed(formerUser, session, 'restart');
      const now = dependencies.clock.now();
      await closeUserRecord(dependencies, connection, formerUser, 'replaced');
      const user = await createUserRecord(connection, formerUser, now);
      const token = await createSession(
        connection,
        { userId: user.id, deviceId: session.deviceId },
        now
      );
      return { token, nextStep: 'createPin' };
    }
  );
}
