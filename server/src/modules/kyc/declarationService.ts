import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { parseTypedDate } from '../../text/date.js';
import { formatJapanDate } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { updateUser } from '../users/repository.js';
import {
  findDeclaration,
  insertDeclaration,
  type Declaration,
} from './declarationRepository.js';
import { getApprovedIdentity, requestReview } from './service.js';

const regionNames = new Intl.DisplayNames('ja', {
  type: 'region',
  fallback: 'none',
});

/** Returns the Japanese name of an ISO 3166-1 code, or undefined if it is unassigned. */
export function findCountryName(code: string): string | undefined {
  return regionNames.of(code);
}

function parseResidenceExpiryDate(typedDate: string, now: Date): string {
  const date = parseTypedDate(typedDate);
  const today = formatJapanDate(now);
  if (!date || date < today) {
    throw new ApiError(
      'INVALID_RESIDENCE_PERIOD',
      `residenceExpiryDate must be ${today} or later, unless isPermanentResident is true`,
      { field: 'residenceExpiryDate' }
    );
  }
  return date;
}

export function parseDeclaration(
  { config, clock }: Dependencies,
  input: Schemas['Declaration']
): Declaration {
  const { occupation, purpose, nationality, isForeignPep } = input;
  if (!findCountryName(nationality)) {
    throw new ApiError(
      'INVALID_REQUEST',
      `nationality "${nationality}" is not an ISO 3166-1 code`,
      { field: 'nationality' }
    );
  }
  const hasResidencePeriod = nationality !== 'JP' && !input.isPermanentResident;
  return {
    occupation,
    purpose,
    nationality,
    isForeignPep,
    residenceExpiryDate: hasResidencePeriod
      ? parseResidenceExpiryDate(input.residenceExpiryDate ?? '', clock.now())
      : null,
    termsVersion: config.TERMS_VERSION,
    declaredAt: clock.now(),
  };
}

/** An approved user who becomes a foreign PEP goes to an operator, and keeps paying. */
export async function storeDeclaration(
  connection: Connection,
  lockedUser: User,
  declaration: Declaration
): Promise<User> {
  const previousDeclaration = await findDeclaration(connection, lockedUser.id);
  const isNewPep =
    declaration.isForeignPep && !previousDeclaration?.isForeignPep;
  if (isNewPep && lockedUser.kycStatus === 'approved') {
    const identity = await getApprovedIdentity(connection, lockedUser.id);
    await requestReview(
      connection,
      identity,
      'pepReview',
      declaration.declaredAt
    );
  }
  await insertDeclaration(connection, lockedUser.id, declaration);
  return updateUser(connection, lockedUser, { hasDeclaration: true });
}

export async function changeDeclaration(
  dependencies: Dependencies,
  session: Session,
  input: Schemas['Declaration']
): Promise<Declaration> {
  const declaration = parseDeclaration(dependencies, input);
  await dependencies.rateLimiters.declarationsPerUser.countUse(session.userId);
  await runWithSessionUser(dependencies, session, (connection, user) =>
    storeDeclaration(connection, user, declaration)
  );
  return declaration;
}
