import { encryptData, generateId } from '../../crypto.js';
import type { Connection, Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { User } from '../../types/user.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { updateUser } from '../users/repository.js';
import {
  findLatestSignUpCase,
  insertKycCase,
  insertKycImage,
  type KycCase,
} from './repository.js';
import {
  encodeImages,
  parseApplicant,
  type KycSubmission,
  type KycUpload,
} from './submission.js';

/** Approval is final: `kycStatus` never leaves `approved`. */
export function assertKycApproved(user: User): void {
  if (user.kycStatus !== 'approved') {
    throw new ApiError('KYC_NOT_APPROVED', `kycStatus is "${user.kycStatus}"`);
  }
}

export async function getApprovedIdentity(
  database: Queryable,
  userId: string
): Promise<KycCase> {
  const kycCase = await findLatestSignUpCase(database, userId);
  if (kycCase?.status !== 'approved') {
    throw new ApiError(
      'KYC_NOT_APPROVED',
      `User ${userId} has no approved identity`
    );
  }
  return kycCase;
}

export async function prepareSubmission(
  { clock, rateLimiters }: Dependencies,
  session: Session,
  upload: KycUpload
): Promise<KycSubmission> {
  const applicant = parseApplicant(upload.fields, clock.now());
  await rateLimiters.kycCasesPerUser.countUse(session.userId);
  return {
    applicant,
    documentType: upload.fields.documentType,
    images: await encodeImages(upload),
  };
}

export async function storeKycCase(
  { config, clock }: Dependencies,
  connection: Connection,
  {
    session,
    purpose,
    submission,
  }: {
    session: Session;
    purpose: KycCase['purpose'];
    submission: KycSubmission;
  }
): Promise<KycCase> {
  const kycCase: KycCase = {
    ...submission.applicant,
    id: generateId(),
    userId: session.userId,
    sessionId: session.id,
    purpose,
    documentType: submission.documentType,
    status: 'pending',
    rejectReason: null,
    submittedAt: clock.now(),
    decidedAt: null,
  };
  await insertKycCase(connection, kycCase);
  for (const { kind, jpeg } of submission.images) {
    await insertKycImage(
      connection,
      kycCase.id,
      kind,
      encryptData(config.ENCRYPTION_KEY, jpeg)
    );
  }
  return kycCase;
}

export async function submitKycCase(
  dependencies: Dependencies,
  session: Session,
  upload: KycUpload
): Promise<KycCase> {
  const submission = await prepareSubmission(dependencies, session, upload);
  return runWithSessionUser(dependencies, session, async (connection, user) => {
    if (user.kycStatus === 'pending' || user.kycStatus === 'approved') {
      throw new ApiError(
        'KYC_ALREADY_SUBMITTED',
        `kycStatus is "${user.kycStatus}"`
      );
    }
    await updateUser(connection, user, {
      kycStatus: 'pending',
      kycRejectReason: null,
    });
    return storeKycCase(dependencies, connection, {
      session,
      purpose: 'signUp',
      submission,
    });
  });
}
