import { sign } from 'node:crypto';
import { createUser } from './clients.js';
import { postSandbox } from './sandbox.js';
import { server } from './testServer.js';

export const DECLARATION = {
  occupation: 'employee',
  purpose: 'livingExpenses',
  nationality: 'JP',
  isForeignPep: false,
};

export const OTHER_HOLDER = { fullName: '鈴木 花子', birthDate: '1995-11-23' };

const cardsByOptions = new Map();

/** By default, the card matches the identity of `createUser`. Equal options share a card, because its RSA key is slow to generate. */
export async function getCard(options = {}) {
  // Each test file has its own root.
  const key = JSON.stringify([
    server.sandbox.serverEnvironment.CARD_ROOT_CERTIFICATES,
    options,
  ]);
  if (!cardsByOptions.has(key)) {
    cardsByOptions.set(key, await postSandbox('/identity-cards', options));
  }
  return cardsByOptions.get(key);
}

/** Requests a challenge for `purpose` and signs it with `card`. */
export async function createCardProof(api, card, purpose?: string) {
  const request =
    purpose === 'pinReset'
      ? api.post('/auth/pin-reset/challenges')
      : api.post('/kyc/challenges').query({ purpose });
  const { body } = await request.expect(201);
  return {
    challengeId: body.challengeId,
    certificate: card.certificate,
    signature: sign(
      'sha256',
      Buffer.from(body.message),
      card.privateKey
    ).toString('base64'),
  };
}

export function postSignUpProof(user, proof, fields = {}) {
  return user.api.post('/kyc/card-verifications').send({
    ...proof,
    fullNameKana: 'ヤマダ タロウ',
    declaration: DECLARATION,
    ...fields,
  });
}

export async function postSignUpCard(user, card, fields = {}) {
  return postSignUpProof(user, await createCardProof(user.api, card), fields);
}

export async function createCardUser() {
  const user = await createUser({ kycStatus: 'none' });
  await postSignUpCard(user, await getCard());
  return user;
}

export async function getProfile(user) {
  const response = await user.api.get('/me/profile').expect(200);
  return response.body;
}
