import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { Schemas } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser, trustDevice } from '../auth/sessionService.js';
import { prepareCardSubmission } from './cardService.js';
import { isSamePerson } from './identityMatching.js';
import { cancelPendingCases, findLatestSessionCase } from './repository.js';
import { serializeReviewState } from './serializer.js';
import { getApprovedIdentity, storeKycCase } from './service.js';

export async function getDeviceVerification(
  database: Queryable,
  session: Session
): Promise<Schemas['ReviewState']> {
  return serializeReviewState(
    await findLatestSessionCase(database, session, 'deviceVerification')
  );
}

/** Ends the new-device limits if the card is the user's. Otherwise an operator decides. */
export async function verifyDevice(
  dependencies: Dependencies,
  session: Session,
  proof: Schemas['CardProof']
): Promise<Schemas['ReviewState']> {
  const identity = await getApprovedIdentity(dependencies.pool, session.userId);
  const submission = await prepareCardSubmission(dependencies, session, {
    ...proof,
    purpose: 'deviceVerification',
    fullNameKana: identity.fullNameKana,
  });
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    await cancelPendingCases(connection, user.id, 'deviceVerification');
    const kycCase = await storeKycCase(dependencies, connection, {
      session,
      purpose: 'deviceVerification',
      submission,
      isCardSufficient: isSamePerson(submission.applicant, identity),
    });
    if (kycCase.isAutomatic) {
      await trustDevice(connection, user, session);
    }
    return serializeReviewState(kycCase);
  });
}
