import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseBirthDate } from '../../text/birthDate.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parseKanaName } from '../../text/kana.js';
import { toJapanTime } from '../../time.js';
import { parsePostalCode } from '../../text/postalCode.js';
import type { Schemas } from '../../types/api.js';
import type { ImageKind } from '../../types/kycImage.js';
import type { Session } from '../auth/sessionRepository.js';
import type { SignedMessage } from './certificate.js';
import { encodeJpeg } from './imageEncoding.js';
import { assertMethodOffered } from './methods.js';
import type { Applicant } from './repository.js';

const MINIMUM_AGE = 15;

export interface KycUpload {
  fields: Omit<Schemas['KycSubmission'], ImageKind>;
  files: Partial<Record<ImageKind, Buffer>>;
}

export interface KycSubmission {
  applicant: Applicant;
  documentType: Schemas['DocumentType'];
  images: { kind: ImageKind; jpeg: Buffer }[];
  cardEvidence?: SignedMessage & { challengeId: string };
}

/** The back of a My Number card shows the individual number, which the law forbids collecting. */
export function getImageKinds(
  documentType: Schemas['DocumentType']
): ImageKind[] {
  return documentType === 'myNumberCard'
    ? ['idFrontImage', 'idAngledImage', 'selfieImage']
    : ['idFrontImage', 'idAngledImage', 'idBackImage', 'selfieImage'];
}

export function assertMinimumAge(birthDate: string, now: Date): void {
  const latestBirthDate = toJapanTime(now)
    .subtract(MINIMUM_AGE, 'year')
    .format('YYYY-MM-DD');
  if (birthDate > latestBirthDate) {
    throw new ApiError(
      'UNDER_MINIMUM_AGE',
      `birthDate must be ${latestBirthDate} or earlier`,
      { field: 'birthDate' }
    );
  }
}

export function parseApplicantKana(typedKana: string): string {
  return parseKanaName(typedKana, 'fullNameKana', LIMITS.maxNameLength);
}

export function parseApplicant(fields: Applicant, now: Date): Applicant {
  const applicant = {
    fullName: parseRequiredText(
      fields.fullName,
      'fullName',
      LIMITS.maxNameLength
    ),
    fullNameKana: parseApplicantKana(fields.fullNameKana),
    birthDate: parseBirthDate(fields.birthDate, 'birthDate', now),
    postalCode: parsePostalCode(fields.postalCode),
    address: parseRequiredText(
      fields.address,
      'address',
      LIMITS.maxAddressLength
    ),
  };
  assertMinimumAge(applicant.birthDate, now);
  return applicant;
}

async function encodeImages({
  fields,
  files,
}: KycUpload): Promise<KycSubmission['images']> {
  const imageKinds = getImageKinds(fields.documentType);
  if (files.idBackImage && !imageKinds.includes('idBackImage')) {
    throw new ApiError(
      'INVALID_IMAGE',
      `idBackImage is not accepted for ${fields.documentType}`,
      { field: 'idBackImage' }
    );
  }
  return Promise.all(
    imageKinds
      .filter((kind) => kind !== 'idAngledImage' || files[kind])
      .map(async (kind) => ({
        kind,
        jpeg: await encodeJpeg(kind, files[kind]),
      }))
  );
}

export async function preparePhotoSubmission(
  dependencies: Dependencies,
  session: Session,
  upload: KycUpload
): Promise<KycSubmission> {
  assertMethodOffered(dependencies, 'photos');
  const applicant = parseApplicant(upload.fields, dependencies.clock.now());
  await dependencies.rateLimiters.kycCasesPerUser.countUse(session.userId);
  return {
    applicant,
    documentType: upload.fields.documentType,
    images: await encodeImages(upload),
  };
}
