import { verify, X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  Certificate,
  DirectoryString,
  id_ce_subjectAltName,
  SubjectAlternativeName,
} from '@peculiar/asn1-x509';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { parseRequiredText } from '../../text/freeText.js';
import { isCalendarDate } from '../../time.js';

/** The `otherName` types of a signing certificate's `subjectAltName`. */
export const HOLDER_OIDS = {
  fullName: '1.2.392.200149.8.5.5.1',
  birthDate: '1.2.392.200149.8.5.5.4',
  address: '1.2.392.200149.8.5.5.5',
};

export type CardHolder = Record<keyof typeof HOLDER_OIDS, string>;

/** `certificate` (DER) and `signature` are base64. */
export interface SignedMessage {
  message: string;
  certificate: string;
  signature: string;
}

function parseCertificate(base64: string): X509Certificate {
  try {
    return new X509Certificate(Buffer.from(base64, 'base64'));
  } catch {
    throw new ApiError(
      'CARD_INVALID',
      'certificate is not an X.509 certificate'
    );
  }
}

function isValidAt(
  { validFrom, validTo }: X509Certificate,
  now: Date
): boolean {
  return new Date(validFrom) <= now && now <= new Date(validTo);
}

/** Checks everything but revocation. A root issues the cards' certificates directly. */
export function verifySignedMessage(
  { message, certificate: base64, signature }: SignedMessage,
  roots: X509Certificate[],
  now: Date
): X509Certificate {
  const certificate = parseCertificate(base64);
  const isTrusted = roots.some(
    (root) =>
      isValidAt(root, now) &&
      certificate.checkIssued(root) &&
      certificate.verify(root.publicKey)
  );
  if (!isTrusted) {
    throw new ApiError('CARD_INVALID', 'No trusted root issued certificate');
  }
  const signatureBytes = Buffer.from(signature, 'base64');
  if (
    !verify(
      'sha256',
      Buffer.from(message),
      certificate.publicKey,
      signatureBytes
    )
  ) {
    throw new ApiError(
      'CARD_INVALID',
      'signature does not match the challenge and certificate'
    );
  }
  if (!isValidAt(certificate, now)) {
    throw new ApiError(
      'CARD_EXPIRED',
      `certificate is valid from ${certificate.validFrom} to ${certificate.validTo}`
    );
  }
  return certificate;
}

function readOtherName(certificate: X509Certificate, typeId: string): string {
  const { extensions } = AsnConvert.parse(
    certificate.raw,
    Certificate
  ).tbsCertificate;
  const extension = extensions?.find(
    ({ extnID }) => extnID === id_ce_subjectAltName
  );
  const names =
    extension && AsnConvert.parse(extension.extnValue, SubjectAlternativeName);
  const name = names?.find(({ otherName }) => otherName?.typeId === typeId);
  if (!name?.otherName) {
    throw new ApiError(
      'CARD_INVALID',
      `certificate has no otherName ${typeId}`
    );
  }
  return AsnConvert.parse(name.otherName.value, DirectoryString).toString();
}

export function readCardHolder(certificate: X509Certificate): CardHolder {
  const fullName = readOtherName(certificate, HOLDER_OIDS.fullName);
  const address = readOtherName(certificate, HOLDER_OIDS.address);
  // The first digit is the era, and the rest is the Gregorian date.
  const birthDate = readOtherName(certificate, HOLDER_OIDS.birthDate).replace(
    /^\d(\d{4})(\d{2})(\d{2})$/,
    '$1-$2-$3'
  );
  if (!isCalendarDate(birthDate)) {
    throw new ApiError(
      'CARD_BIRTH_DATE_UNKNOWN',
      'A part of the birth date in certificate is unknown'
    );
  }
  return {
    fullName: parseRequiredText(fullName, 'certificate', LIMITS.maxNameLength),
    birthDate,
    address: parseRequiredText(address, 'certificate', LIMITS.maxAddressLength),
  };
}
