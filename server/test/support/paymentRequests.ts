import { postSubmission } from './clients.js';
import { resolveRecipient } from './transactions.js';

export const DINNER_SPLIT = { totalYen: 15_502, participantCount: 5 };

export function postPaymentRequest(user, fields = {}) {
  return user.api
    .post('/payment-requests')
    .send({ accountId: user.accountId, ...fields });
}

export async function createPaymentRequest(user, fields = {}) {
  const response = await postPaymentRequest(user, fields).expect(201);
  return response.body;
}

export async function getPaymentRequest(user, { id }) {
  const response = await user.api.get(`/payment-requests/${id}`).expect(200);
  return response.body;
}

export function resolveRequest(payer, { token }) {
  return resolveRecipient(payer, { method: 'request', requestToken: token });
}

/** Resolves the request, and returns the function that posts its transfer. */
export async function prepareRequestPayment(payer, request, fields = {}) {
  const { body } = await resolveRequest(payer, request).expect(200);
  return () =>
    postSubmission(payer, '/transfers', {
      recipientId: body.recipientId,
      amountYen: body.amountYen ?? 500,
      ...fields,
    });
}

export async function payRequest(payer, request, fields = {}) {
  const postTransfer = await prepareRequestPayment(payer, request, fields);
  const response = await postTransfer();
  return response.body;
}
