import { FakeIdentityCard, FILE_NOT_FOUND } from './FakeIdentityCard';
import type { FakeCard } from './FakeNfcService';

export interface SampleCard {
  title: string;
  card: FakeCard;
}

interface SandboxCard {
  title: string;
  certificate: string;
  privateKey: string;
  password: string;
  remainingAttemptCount?: number;
}

const UNREADABLE_CARDS: SampleCard[] = [
  { title: 'Credit card', card: { sendCommand: async () => FILE_NOT_FOUND } },
  {
    title: 'Card that moves away',
    card: {
      sendCommand: () => Promise.reject(new Error('No card is in range')),
    },
  },
];

/** The sandbox signs, because neither Web Crypto nor Hermes can sign a ready digest. */
async function requestSignature(
  sandboxUrl: string,
  privateKey: string,
  digestInfo: number[]
): Promise<number[]> {
  const response = await fetch(`${sandboxUrl}/sandbox/card-signatures`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ privateKey, digestInfo }),
  });
  return ((await response.json()) as { signature: number[] }).signature;
}

export async function fetchSampleCards(
  sandboxUrl: string
): Promise<SampleCard[]> {
  const response = await fetch(`${sandboxUrl}/sandbox/sample-cards`);
  const page = (await response.json()) as { items: SandboxCard[] };
  const identityCards = page.items.map(({ title, privateKey, ...options }) => ({
    title,
    card: new FakeIdentityCard({
      ...options,
      signDigestInfo: (digestInfo) =>
        requestSignature(sandboxUrl, privateKey, digestInfo),
    }),
  }));
  return [...identityCards, ...UNREADABLE_CARDS];
}
