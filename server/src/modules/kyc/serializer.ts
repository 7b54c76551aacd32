import { ApiError } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { KycCase } from './repository.js';

export function serializeKycCase(
  kycCase: KycCase | undefined
): Schemas['KycCase'] {
  if (!kycCase || kycCase.status === 'cancelled') {
    throw new ApiError('NOT_FOUND', 'The user has no identity case');
  }
  const { fullName, fullNameKana, birthDate, postalCode, address } = kycCase;
  return {
    id: kycCase.id,
    status: kycCase.status,
    documentType: kycCase.documentType,
    rejectReason: kycCase.rejectReason,
    submittedAt: kycCase.submittedAt.toISOString(),
    decidedAt: kycCase.decidedAt?.toISOString() ?? null,
    applicant:
      kycCase.status === 'rejected'
        ? { fullName, fullNameKana, birthDate, postalCode, address }
        : undefined,
  };
}
