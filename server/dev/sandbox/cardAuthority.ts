import 'reflect-metadata';
import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  DirectoryString,
  GeneralName,
  id_ce_subjectAltName,
  OtherName,
  SubjectAlternativeName,
} from '@peculiar/asn1-x509';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {
  HOLDER_OIDS,
  type CardHolder,
} from '../../src/modules/kyc/certificate.js';
import { addYears } from '../../src/time.js';
import type { GatewaySchemas } from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';
import type { CardAuthority, SandboxState } from './state.js';

const { subtle } = webcrypto;

const AUTHORITY_NAME = 'C=JP, O=Jikapay Sandbox, CN=Test card authority';
// A real root's key is RSA, which would slow down every start on a new database.
const AUTHORITY_ALGORITHM = {
  name: 'ECDSA',
  namedCurve: 'P-256',
  hash: 'SHA-256',
};
const CARD_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  modulusLength: 2048,
  publicExponent: Uint8Array.of(1, 0, 1),
  hash: 'SHA-256',
};
const VALIDITY_YEAR_COUNT = 5;
const HEISEI_ERA_DIGIT = '4';

export interface IssuedCertificate {
  /** Base64 DER. */
  certificate: string;
  /** PEM. */
  privateKey: string;
}

async function generateAuthority(): Promise<CardAuthority> {
  const keys = await subtle.generateKey(AUTHORITY_ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: AUTHORITY_NAME,
    notBefore: addYears(new Date(), -10),
    notAfter: addYears(new Date(), 20),
    keys,
    signingAlgorithm: AUTHORITY_ALGORITHM,
    extensions: [new BasicConstraintsExtension(true)],
  });
  return {
    certificate: certificate.toString('base64'),
    privateKey: await subtle.exportKey('jwk', keys.privateKey),
  };
}

/** Each sandbox database generates its own root, so no published key can issue a card that a server trusts. */
export async function loadAuthority(
  state: SandboxState
): Promise<CardAuthority> {
  const authority =
    state.cardAuthorities.get('root') ?? (await generateAuthority());
  state.cardAuthorities.set('root', authority);
  await state.save();
  return authority;
}

function createHolderExtension(holder: CardHolder): Extension {
  const values = {
    [HOLDER_OIDS.fullName]: holder.fullName,
    [HOLDER_OIDS.birthDate]:
      HEISEI_ERA_DIGIT + holder.birthDate.replaceAll('-', ''),
    [HOLDER_OIDS.address]: holder.address,
  };
  const names = Object.entries(values).map(([typeId, utf8String]) => {
    const value = AsnConvert.serialize(new DirectoryString({ utf8String }));
    return new GeneralName({ otherName: new OtherName({ typeId, value }) });
  });
  return new Extension(
    id_ce_subjectAltName,
    false,
    AsnConvert.serialize(new SubjectAlternativeName(names))
  );
}

function readSerialNumber(certificate: string): string {
  return new X509Certificate(Buffer.from(certificate, 'base64')).serialNumber;
}

export async function issueCertificate(
  { state }: Sandbox,
  holder: CardHolder,
  expiresAt: Date
): Promise<IssuedCertificate> {
  const authority = await loadAuthority(state);
  const keys = await subtle.generateKey(CARD_ALGORITHM, true, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    issuer: AUTHORITY_NAME,
    subject: 'C=JP, CN=Test card',
    notBefore: addYears(expiresAt, -VALIDITY_YEAR_COUNT),
    notAfter: expiresAt,
    publicKey: keys.publicKey,
    signingKey: await subtle.importKey(
      'jwk',
      authority.privateKey,
      AUTHORITY_ALGORITHM,
      false,
      ['sign']
    ),
    signingAlgorithm: AUTHORITY_ALGORITHM,
    extensions: [createHolderExtension(holder)],
  });
  return {
    certificate: certificate.toString('base64'),
    privateKey: KeyObject.from(keys.privateKey)
      .export({ type: 'pkcs8', format: 'pem' })
      .toString(),
  };
}

export function revokeCertificate(
  { state }: Sandbox,
  certificate: string
): void {
  state.revokedCertificates.set(readSerialNumber(certificate), true);
}

export function inquireCertificate(
  { state }: Sandbox,
  { certificate }: GatewaySchemas['CertificateInquiry']
): GatewaySchemas['CertificateStatus'] {
  const isRevoked = state.revokedCertificates.get(
    readSerialNumber(certificate)
  );
  return { status: isRevoked ? 'revoked' : 'valid' };
}
