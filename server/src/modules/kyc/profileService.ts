import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import { runWithCredential } from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { enqueueSms } from '../sms/service.js';
import { findDeclaration } from './declarationRepository.js';
import { isSameName } from './identityMatching.js';
import { cancelPendingCases, findLatestProfileCase } from './repository.js';
import {
  serializeApplicant,
  serializeDeclaration,
  serializeKycCase,
} from './serializer.js';
import { getApprovedIdentity, storeKycCase } from './service.js';
import type { KycSubmission } from './submission.js';

export async function getProfile(
  database: Queryable,
  userId: string
): Promise<Schemas['Profile']> {
  const identity = await getApprovedIdentity(database, userId);
  const declaration = await findDeclaration(database, userId);
  const latestCase = await findLatestProfileCase(database, userId);
  const isOpen =
    latestCase?.status === 'pending' || latestCase?.status === 'rejected';
  return {
    ...serializeApplicant(identity),
    declaration: declaration ? serializeDeclaration(declaration) : null,
    openCase: isOpen ? serializeKycCase(latestCase) : undefined,
  };
}

/** A card changes only the address by itself, so that a thief cannot swap in their own identity. */
export function submitProfileChange(
  dependencies: Dependencies,
  session: Session,
  { submission, pin }: { submission: KycSubmission; pin: string }
): Promise<Schemas['Profile']> {
  const { applicant } = submission;
  return runWithCredential(
    dependencies,
    session,
    { pin },
    async (connection, user) => {
      const identity = await getApprovedIdentity(connection, user.id);
      if (applicant.birthDate !== identity.birthDate) {
        throw new ApiError(
          'BIRTH_DATE_MISMATCH',
          'birthDate differs from the approved identity',
          { field: 'birthDate' }
        );
      }
      await cancelPendingCases(connection, user.id, 'profileChange');
      await storeKycCase(dependencies, connection, {
        session,
        purpose: 'profileChange',
        submission,
        isCardSufficient:
          isSameName(applicant, identity) &&
          applicant.fullNameKana === identity.fullNameKana,
      });
      await enqueueSms(
        connection,
        user,
        'profileChangeReceived',
        dependencies.clock.now()
      );
      return getProfile(connection, user.id);
    }
  );
}
