import { privateEncrypt } from 'node:crypto';
import { z } from 'zod';
import { addYears } from '../../src/time.js';
import {
  issueCertificate,
  revokeCertificate,
  type IssuedCertificate,
} from '../sandbox/cardAuthority.js';
import type { Sandbox } from '../sandbox/context.js';
import { SAMPLE_APPLICANT } from './identities.js';

export const TEST_CARD_PASSWORD = 'JIKA2027';

/** By default, the card is that of every user from `createTestUser`. */
export const testCardSchema = z
  .object({
    fullName: z.string(),
    birthDate: z.string(),
    address: z.string(),
    isRevoked: z.boolean(),
    isExpired: z.boolean(),
  })
  .partial();

export const signatureRequestSchema = z.object({
  privateKey: z.string(),
  digestInfo: z.array(z.int()),
});

type TestCardOptions = z.infer<typeof testCardSchema>;
type TestCard = IssuedCertificate & { password: string };
type SampleDetails = { title: string; remainingAttemptCount?: number };

const SAMPLE_CARDS: (SampleDetails & { options?: TestCardOptions })[] = [
  { title: `山田 太郎 (password ${TEST_CARD_PASSWORD})` },
  {
    title: 'After a move',
    options: { address: '東京都千代田区神田錦町２丁目４番１号' },
  },
  { title: 'After a change of name', options: { fullName: '佐藤 太郎' } },
  {
    title: 'Another person',
    options: { fullName: '鈴木 花子', birthDate: '1995-11-23' },
  },
  { title: 'Expired', options: { isExpired: true } },
  { title: 'Revoked', options: { isRevoked: true } },
  { title: 'One attempt left', remainingAttemptCount: 1 },
  { title: 'Locked', remainingAttemptCount: 0 },
];

export async function createTestCard(
  sandbox: Sandbox,
  { isRevoked, isExpired, ...holder }: TestCardOptions = {}
): Promise<TestCard> {
  const issued = await issueCertificate(
    sandbox,
    { ...SAMPLE_APPLICANT, ...holder },
    addYears(sandbox.clock.now(), isExpired ? -1 : 4)
  );
  if (isRevoked) {
    revokeCertificate(sandbox, issued.certificate);
  }
  return { ...issued, password: TEST_CARD_PASSWORD };
}

export function createSampleCards(
  sandbox: Sandbox
): Promise<(TestCard & SampleDetails)[]> {
  return Promise.all(
    SAMPLE_CARDS.map(async ({ options, ...details }) => ({
      ...details,
      ...(await createTestCard(sandbox, options)),
    }))
  );
}

/** The private-key operation of a card's chip: PKCS #1 v1.5 padding, without hashing. */
export function signDigestInfo({
  privateKey,
  digestInfo,
}: z.infer<typeof signatureRequestSchema>): { signature: number[] } {
  return {
    signature: [...privateEncrypt(privateKey, Buffer.from(digestInfo))],
  };
}
