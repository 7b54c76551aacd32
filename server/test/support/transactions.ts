import { randomUUID } from 'node:crypto';
import { postSubmission } from './clients.js';

export const HANAKO_ALIAS = {
  method: 'alias',
  aliasValue: 'hanako@example.com',
};

export async function getTransaction(user, transactionId: string) {
  const response = await user.api
    .get(`/transactions/${transactionId}`)
    .expect(200);
  return response.body;
}

export async function listHistory(user, query = {}) {
  const response = await user.api.get('/history').query(query).expect(200);
  return response.body.items;
}

/** Lists the types of the user's unacknowledged events, oldest first. */
export async function listEventTypes(user) {
  const response = await user.api.get('/events').expect(200);
  return response.body.items.map((event) => event.type);
}

export function finalizeSubmission(user, idempotencyKey: string) {
  return user.api.post(`/submissions/${idempotencyKey}/finalize`);
}

export async function createPresentCode(user) {
  const response = await user.api
    .post('/present-codes')
    .send({ accountId: user.accountId, biometricSecret: user.biometricSecret })
    .expect(201);
  return response.body;
}

export function postCharge(
  merchant,
  { token },
  { idempotencyKey = randomUUID(), amountYen = 800 } = {}
) {
  return merchant.api
    .post('/merchant/charges')
    .set('Idempotency-Key', idempotencyKey)
    .send({ token, amountYen });
}

export function postRefund(merchant, payment, idempotencyKey = randomUUID()) {
  return merchant.api
    .post(`/merchant/payments/${payment.id}/refund`)
    .set('Idempotency-Key', idempotencyKey);
}

export function resolveRecipient(user, destination: object = HANAKO_ALIAS) {
  return user.api.get('/recipients/resolve').query(destination);
}

/** Resolves `destination` and posts a transfer to it, by default of 5,000 yen. */
export async function sendTransfer(
  user,
  { destination = HANAKO_ALIAS, ...fields } = {}
) {
  const { body: recipient } = await resolveRecipient(user, destination).expect(
    200
  );
  return postSubmission(user, '/transfers', {
    recipientId: recipient.recipientId,
    amountYen: 5000,
    ...fields,
  });
}

/** Returns a transfer that the new-payee rule holds. */
export async function createHeldTransfer(user, fields = {}) {
  const response = await sendTransfer(user, { amountYen: 50_000, ...fields });
  return response.body;
}
