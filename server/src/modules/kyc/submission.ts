import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseBirthDate } from '../../text/birthDate.js';
import { parseRequiredText } from '../../text/freeText.js';
import { parseKanaName } from '../../text/kana.js';
import type { Schemas } from '../../types/api.js';
import { encodeJpeg } from './imageEncoding.js';
import { parsePostalCode } from './postalCode.js';
import type { Applicant, ImageKind } from './repository.js';

export interface KycUpload {
  fields: Omit<Schemas['KycSubmission'], ImageKind>;
  files: Partial<Record<ImageKind, Buffer>>;
}

export interface KycSubmission {
  applicant: Applicant;
  documentType: Schemas['DocumentType'];
  images: { kind: ImageKind; jpeg: Buffer }[];
}

/** The back of a My Number card shows the individual number, which the law forbids collecting. */
export function getImageKinds(
  documentType: Schemas['DocumentType']
): ImageKind[] {
  return documentType === 'myNumberCard'
    ? ['idFrontImage', 'selfieImage']
    : ['idFrontImage', 'idBackImage', 'selfieImage'];
}

export function parseApplicant(fields: Applicant, now: Date): Applicant {
  return {
    fullName: parseRequiredText(
      fields.fullName,
      'fullName',
      LIMITS.maxNameLength
    ),
    fullNameKana: parseKanaName(
      fields.fullNameKana,
      'fullNameKana',
      LIMITS.maxNameLength
    ),
    birthDate: parseBirthDate(fields.birthDate, 'birthDate', now),
    postalCode: parsePostalCode(fields.postalCode),
    address: parseRequiredText(
      fields.address,
      'address',
      LIMITS.maxAddressLength
    ),
  };
}

export async function encodeImages({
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
    imageKinds.map(async (kind) => ({
      kind,
      jpeg: await encodeJpeg(kind, files[kind]),
    }))
  );
}
