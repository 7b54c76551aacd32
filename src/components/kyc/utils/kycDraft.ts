import type { Photo } from '../../../services/CameraService';
import type { Schemas } from '../../../types/api';

export type Applicant = Schemas['Applicant'];
export type Declaration = Schemas['Declaration'];
export type DocumentType = Schemas['DocumentType'];
type KycPurpose = Schemas['CardPurpose'] | 'pinReset';
export type ImageKind =
  'idFrontImage' | 'idAngledImage' | 'idBackImage' | 'selfieImage';
export type KycStep =
  | 'method'
  | 'declaration'
  | 'cardPassword'
  | 'cardReading'
  | 'applicant'
  | ImageKind
  | 'review';

/** It exists only in the form's memory. */
export interface KycDraft {
  purpose: KycPurpose;
  method: Schemas['KycMethod'];
  applicant: Applicant;
  /** Only a sign-up takes it. */
  declaration?: Declaration;
  /** Only a profile change takes it. */
  pin?: string;
  cardPassword: string;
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
    ? ['idFrontImage', 'idAngledImage', 'selfieImage']
    : ['idFrontImage', 'idAngledImage', 'idBackImage', 'selfieImage'];
}

export function listSteps({
  purpose,
  method,
  documentType,
}: KycDraft): KycStep[] {
  if (purpose === 'deviceVerification') {
    return ['cardPassword', 'cardReading'];
  }
  const firstSteps: KycStep[] =
    purpose === 'signUp' ? ['method', 'declaration'] : ['method'];
  return method === 'card'
    ? [...firstSteps, 'cardPassword', 'cardReading']
    : [...firstSteps, 'applicant', ...listImageKinds(documentType), 'review'];
}

export function createKycFormData({
  applicant,
  documentType,
  photos,
  pin,
}: Pick<KycDraft, 'applicant' | 'documentType' | 'photos' | 'pin'>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ ...applicant, documentType })) {
    formData.append(name, value);
  }
  if (pin) {
    formData.append('pin', pin);
  }
  for (const kind of listImageKinds(documentType)) {
    // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
    formData.append(kind, photos[kind]?.uploadPart as Blob);
  }
  return formData;
}
