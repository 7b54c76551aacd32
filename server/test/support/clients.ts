import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createTestMerchant } from '../../dev/seed/merchants.js';
import { createTestUser, type TestUserOptions } from '../../dev/seed/users.js';
import { server } from './testServer.js';

export function createApiClient(bearerToken?: string) {
  const agent = supertest.agent(server.api.url);
  return bearerToken ? agent.auth(bearerToken, { type: 'bearer' }) : agent;
}

/** Returns a signed-in user, by default approved and with one funded account. */
export async function createUser(options: TestUserOptions = {}) {
  const user = await createTestUser(server.sandbox, options);
  return {
    ...user,
    accountId: user.accountIds[0],
    api: createApiClient(user.token),
  };
}

export async function createMerchant(options = {}) {
  const merchant = await createTestMerchant(server.sandbox, options);
  return { ...merchant, api: createApiClient(merchant.apiKey) };
}

/** Posts a money call from the user's first account. `pin` replaces the biometric secret. */
export function postSubmission(
  user,
  path,
  { idempotencyKey = randomUUID(), ...fields }
) {
  const credential = fields.pin
    ? {}
    : { biometricSecret: user.biometricSecret };
  return user.api
    .post(path)
    .set('Idempotency-Key', idempotencyKey)
    .send({ accountId: user.accountId, ...credential, ...fields });
}

export function postPayment(user, merchant, fields = {}) {
  return postSubmission(user, '/payments', {
    qrPayload: merchant.qrPayload,
    amountYen: 1200,
    ...fields,
  });
}
