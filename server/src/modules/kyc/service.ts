import { encryptData, generateId } from '../../crypto.js';
import type { Connection, Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { toSearchText } from '../../text/search.js';
import type { Schemas } from '../../types/api.js';
import type { User } from '../../types/user.js';
import type { Session } from '../auth/sessionRepository.js';
import { deleteChallenge } from './challengeRepository.js';
import { insertCardEvidence, insertKycImage } from './evidenceRepository.js';
import {
  findApprovedIdentity,
  findLatestCase,
  insertKycCase,
  type KycCase,
} from './repository.js';
import type { KycSubmission } from './submission.js';

interface NewCase {
  session: Session;
  purpose: KycCase['purpose'];
  submission: KycSubmission;
  /** Approves a card without an operator. Photos are always reviewed. */
  isCardSufficient: boolean;
}

/** Approval is final: `kycStatus` never leaves `approved`. */
export function assertKycApproved(user: User): void {
  if (user.kycStatus !== 'approved') {
    throw new ApiError('KYC_NOT_APPROVED', `kycStatus is "${user.kycStatus}"`);
  }
}

/** Returns the case that holds the user's current name, birth date and address. */
export async function getApprovedIdentity(
  database: Queryable,
  userId: string
): Promise<KycCase> {
  const identity = await findApprovedIdentity(database, userId);
  if (!identity) {
    throw new ApiError(
      'KYC_NOT_APPROVED',
      `User ${userId} has no approved identity`
    );
  }
  return identity;
}

export function assertSubmissionAllowed(
  status: Schemas['KycStatus'],
  replacesPendingCase: boolean | undefined
): void {
  if (status === 'approved' || (status === 'pending' && !replacesPendingCase)) {
    throw new ApiError(
      'KYC_ALREADY_SUBMITTED',
      `An earlier case has the status "${status}"`
    );
  }
}

function insertSearchableCase(
  connection: Connection,
  kycCase: KycCase
): Promise<void> {
  return insertKycCase(connection, {
    ...kycCase,
    searchName: toSearchText(kycCase.fullName),
    searchKana: toSearchText(kycCase.fullNameKana),
  });
}

async function storeEvidence(
  { config }: Dependencies,
  connection: Connection,
  caseId: string,
  { images, cardEvidence }: KycSubmission
): Promise<void> {
  for (const { kind, jpeg } of images) {
    await insertKycImage(connection, caseId, kind, encryptData(config, jpeg));
  }
  if (cardEvidence) {
    if (!(await deleteChallenge(connection, cardEvidence.challengeId))) {
      throw new ApiError('CARD_CHALLENGE_INVALID', 'challengeId has been used');
    }
    await insertCardEvidence(
      connection,
      caseId,
      encryptData(config, JSON.stringify(cardEvidence))
    );
  }
}

export async function storeKycCase(
  dependencies: Dependencies,
  connection: Connection,
  { session, purpose, submission, isCardSufficient }: NewCase
): Promise<KycCase> {
  const now = dependencies.clock.now();
  const method = submission.cardEvidence ? 'card' : 'photos';
  const isAutomatic = method === 'card' && isCardSufficient;
  const kycCase: KycCase = {
    ...submission.applicant,
    id: generateId(),
    userId: session.userId,
    sessionId: session.id,
    purpose,
    method,
    documentType: submission.documentType,
    status: isAutomatic ? 'approved' : 'pending',
    isAutomatic,
    rejectReason: null,
    submittedAt: now,
    decidedAt: isAutomatic ? now : null,
  };
  await insertSearchableCase(connection, kycCase);
  await storeEvidence(dependencies, connection, kycCase.id, submission);
  return kycCase;
}

/** Asks an operator about an approved identity, unless the question is already in the queue. */
export async function requestReview(
  connection: Connection,
  identity: KycCase,
  purpose: 'kanaConfirmation' | 'pepReview',
  now: Date
): Promise<void> {
  const latestCase = await findLatestCase(connection, identity.userId, purpose);
  if (latestCase?.status !== 'pending') {
    await insertSearchableCase(connection, {
      ...identity,
      id: generateId(),
      purpose,
      status: 'pending',
      isAutomatic: false,
      submittedAt: now,
      decidedAt: null,
    });
  }
}
