import type { Dependencies } from '../../dependencies.js';
import type { RequestBody } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { updateUser } from '../users/repository.js';
import { prepareCardSubmission } from './cardService.js';
import {
  hasDeclaredForeignPep,
  type Declaration,
} from './declarationRepository.js';
import { parseDeclaration, storeDeclaration } from './declarationService.js';
import { cancelPendingCases, type KycCase } from './repository.js';
import { assertSubmissionAllowed, storeKycCase } from './service.js';
import type { KycSubmission } from './submission.js';

interface SignUpRequest {
  submission: KycSubmission;
  declaration?: Declaration;
  replacesPendingCase?: boolean;
}

export function submitSignUpCase(
  dependencies: Dependencies,
  session: Session,
  { submission, declaration, replacesPendingCase }: SignUpRequest
): Promise<KycCase> {
  return runWithSessionUser(
    dependencies,
    session,
    async (connection, lockedUser) => {
      assertSubmissionAllowed(lockedUser.kycStatus, replacesPendingCase);
      const user = declaration
        ? await storeDeclaration(connection, lockedUser, declaration)
        : lockedUser;
      await cancelPendingCases(connection, user.id, 'signUp');
      const kycCase = await storeKycCase(dependencies, connection, {
        session,
        purpose: 'signUp',
        submission,
        isCardSufficient: !(await hasDeclaredForeignPep(connection, user.id)),
      });
      await updateUser(connection, user, {
        kycStatus: kycCase.isAutomatic ? 'approved' : 'pending',
        kycRejectReason: null,
      });
      return kycCase;
    }
  );
}

export async function submitSignUpCard(
  dependencies: Dependencies,
  session: Session,
  body: RequestBody<'submitCardVerification'>
): Promise<KycCase> {
  return submitSignUpCase(dependencies, session, {
    declaration: parseDeclaration(dependencies, body.declaration),
    submission: await prepareCardSubmission(dependencies, session, {
      ...body,
      purpose: 'signUp',
    }),
    replacesPendingCase: true,
  });
}
