import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { Declaration } from './declarationRepository.js';
import type { Applicant, KycCase } from './repository.js';

export function serializeApplicant(kycCase: KycCase): Applicant {
  const { fullName, fullNameKana, birthDate, postalCode, address } = kycCase;
  return { fullName, fullNameKana, birthDate, postalCode, address };
}

export function serializeKycCase(
  kycCase: KycCase | undefined
): Schemas['KycCase'] {
  if (!kycCase || kycCase.status === 'cancelled') {
    throw new ApiError('NOT_FOUND', 'The user has no identity case');
  }
  return {
    id: kycCase.id,
    status: kycCase.status,
    method: kycCase.method,
    documentType: kycCase.documentType,
    rejectReason: kycCase.rejectReason,
    submittedAt: kycCase.submittedAt.toISOString(),
    decidedAt: kycCase.decidedAt?.toISOString() ?? null,
    applicant:
      kycCase.status === 'rejected' ? serializeApplicant(kycCase) : undefined,
  };
}

export function serializeReviewState(
  kycCase: KycCase | undefined
): Schemas['ReviewState'] {
  return !kycCase || kycCase.status === 'cancelled'
    ? { status: 'none', rejectReason: null }
    : { status: kycCase.status, rejectReason: kycCase.rejectReason };
}

export function serializeDeclaration({
  occupation,
  purpose,
  nationality,
  isForeignPep,
  residenceExpiryDate,
}: Declaration): Schemas['Declaration'] {
  return {
    occupation,
    purpose,
    nationality,
    isForeignPep,
    isPermanentResident:
      nationality === 'JP' ? undefined : residenceExpiryDate === null,
    residenceExpiryDate: residenceExpiryDate ?? undefined,
  };
}
