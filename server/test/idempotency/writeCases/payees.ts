import {
  createPaymentRequest,
  DINNER_SPLIT,
  postPaymentRequest,
} from '../../support/paymentRequests.js';
import { sendTransfer } from '../../support/transactions.js';

async function createPayee(user) {
  await sendTransfer(user);
  const response = await user.api.get('/payees').expect(200);
  return response.body.items[0];
}

function putReminder({ api, accountId }, payee) {
  return api
    .put(`/payees/${payee.id}/reminder`)
    .send({ dayOfMonth: 25, accountId, amountYen: 5000 });
}

export const PAYEE_CASES = {
  async deletePayee(user) {
    const { id } = await createPayee(user);
    return () => user.api.delete(`/payees/${id}`);
  },
  async setPayeeReminder(user) {
    const payee = await createPayee(user);
    return () => putReminder(user, payee);
  },
  async deletePayeeReminder(user) {
    const payee = await createPayee(user);
    await putReminder(user, payee);
    return () => user.api.delete(`/payees/${payee.id}/reminder`);
  },
  createPaymentRequest(user) {
    return () => postPaymentRequest(user);
  },
  async updatePaymentRequest(user) {
    const { id } = await createPaymentRequest(user, { split: DINNER_SPLIT });
    return () =>
      user.api.patch(`/payment-requests/${id}`).send({ cashShareCount: 1 });
  },
  async cancelPaymentRequest(user) {
    const { id } = await createPaymentRequest(user);
    return () => user.api.delete(`/payment-requests/${id}`);
  },
};
