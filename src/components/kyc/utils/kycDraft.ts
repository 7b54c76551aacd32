import type { Photo } from '../../../services/CameraService';
import type { Schemas } from '../../../types/api';

export type Applicant = Schemas['Applicant'];
export type DocumentType = Schemas['DocumentType'];
export type ImageKind = 'idFrontImage' | 'idBackImage' | 'selfieImage';
export type KycStep = 'applicant' | 'document' | ImageKind | 'review';

export interface KycDraft {
  applicant: Applicant;
  documentType: DocumentType;
  photos: Partial<Record<ImageKind, Photo>>;
}

export const EMPTY_APPLICANT: Applicant = {
  fullName: '',
  fullNameKana: '',
  birthDate: '',
  postalCode: '',
  address: '',
};

export const APPLICANT_FIELDS = Object.keys(
  EMPTY_APPLICANT
) as (keyof Applicant)[];

/** The back of a My Number card shows the individual number, which the law forbids collecting. */
export function listImageKinds(documentType: DocumentType): ImageKind[] {
  return documentType === 'myNumberCard'
    ? ['idFrontImage', 'selfieImage']
    : ['idFrontImage', 'idBackImage', 'selfieImage'];
}

export function listSteps(documentType: DocumentType): KycStep[] {
  return ['applicant', 'document', ...listImageKinds(documentType), 'review'];
}

export function createKycFormData({
  applicant,
  documentType,
  photos,
}: KycDraft): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ ...applicant, documentType })) {
    formData.append(name, value);
  }
  for (const kind of listImageKinds(documentType)) {
    // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
    formData.append(kind, photos[kind]?.uploadPart as Blob);
  }
  return formData;
}
