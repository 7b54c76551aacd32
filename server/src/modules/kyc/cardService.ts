import type { X509Certificate } from 'node:crypto';
import { generateId, generateSecret } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import type { Schemas } from '../../types/api.js';
import type { Session } from '../auth/sessionRepository.js';
import { readCardHolder, verifySignedMessage } from './certificate.js';
import {
  findChallenge,
  insertChallenge,
  type CardChallenge,
} from './challengeRepository.js';
import { assertMethodOffered } from './methods.js';
import {
  assertMinimumAge,
  parseApplicantKana,
  type KycSubmission,
} from './submission.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

type CardRequest = Schemas['CardProof'] & {
  purpose: CardChallenge['purpose'];
  /** The certificate has none. */
  fullNameKana: string;
};

export async function issueChallenge(
  dependencies: Dependencies,
  { id: sessionId, userId }: Session,
  purpose: CardChallenge['purpose']
): Promise<Schemas['CardChallenge']> {
  const { pool, clock, rateLimiters } = dependencies;
  assertMethodOffered(dependencies, 'card');
  await rateLimiters.cardCallsPerUser.countUse(userId);
  const id = generateId();
  const message = `Jikapay 本人確認\npurpose: ${purpose}\nuser: ${userId}\nnonce: ${generateSecret()}`;
  const expiresAt = addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS);
  await insertChallenge(pool, {
    id,
    userId,
    sessionId,
    purpose,
    message,
    expiresAt,
  });
  return { challengeId: id, message };
}

async function getChallengeMessage(
  { pool, clock }: Dependencies,
  session: Session,
  { challengeId, purpose }: CardRequest
): Promise<string> {
  const challenge = await findChallenge(pool, challengeId);
  if (
    challenge?.sessionId !== session.id ||
    challenge.purpose !== purpose ||
    challenge.expiresAt <= clock.now()
  ) {
    throw new ApiError(
      'CARD_CHALLENGE_INVALID',
      `challengeId is not an open "${purpose}" challenge of this token`
    );
  }
  return challenge.message;
}

async function assertCertificateNotRevoked(
  { gateways }: Dependencies,
  certificate: X509Certificate
): Promise<void> {
  const inquiry = await gateways.card?.inquireCertificate({
    certificate: certificate.raw.toString('base64'),
  });
  if (inquiry?.status !== 'valid') {
    throw new ApiError(
      inquiry?.status === 'revoked' ? 'CARD_REVOKED' : 'CARD_INVALID',
      `certificate has the status "${inquiry?.status}"`
    );
  }
}

/** Verifies the card's proof. The challenge is used up only when the case is stored. */
export async function prepareCardSubmission(
  dependencies: Dependencies,
  session: Session,
  request: CardRequest
): Promise<KycSubmission> {
  const { config, clock, rateLimiters } = dependencies;
  assertMethodOffered(dependencies, 'card');
  const fullNameKana = parseApplicantKana(request.fullNameKana);
  await rateLimiters.cardCallsPerUser.countUse(session.userId);
  const cardEvidence = {
    challengeId: request.challengeId,
    message: await getChallengeMessage(dependencies, session, request),
    certificate: request.certificate,
    signature: request.signature,
  };
  const certificate = verifySignedMessage(
    cardEvidence,
    config.CARD_ROOT_CERTIFICATES,
    clock.now()
  );
  const holder = readCardHolder(certificate);
  assertMinimumAge(holder.birthDate, clock.now());
  await assertCertificateNotRevoked(dependencies, certificate);
  return {
    applicant: { ...holder, fullNameKana, postalCode: '' },
    documentType: 'myNumberCard',
    images: [],
    cardEvidence,
  };
}
