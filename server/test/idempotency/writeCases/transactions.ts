import {
  createMerchant,
  postPayment,
  postSubmission,
} from '../../support/clients.js';
import { postSandbox } from '../../support/sandbox.js';
import {
  createHeldTransfer,
  createPresentCode,
  finalizeSubmission,
  postCharge,
  postRefund,
  resolveRecipient,
  sendTransfer,
} from '../../support/transactions.js';

export const TRANSACTION_CASES = {
  async createPayment(user) {
    const merchant = await createMerchant();
    return () => postPayment(user, merchant);
  },
  async createTransfer(user) {
    const { recipientId } = (await resolveRecipient(user)).body;
    return () =>
      postSubmission(user, '/transfers', { recipientId, amountYen: 500 });
  },
  async createTaxPayment(user) {
    const { qrPayload } = await postSandbox('/tax-slips', {});
    return () => postSubmission(user, '/tax-payments', { qrPayload });
  },
  async finalizeSubmission(user) {
    const { body } = await sendTransfer(user);
    return () => finalizeSubmission(user, body.idempotencyKey);
  },
  async cancelTransaction(user) {
    const { id } = await createHeldTransfer(user);
    return () => user.api.post(`/transactions/${id}/cancel`);
  },
  createPresentCode({ api, accountId, pin }) {
    return () => api.post('/present-codes').send({ accountId, pin });
  },
  async replacePresentCode(user) {
    const { id, accountId } = await createPresentCode(user);
    return () =>
      user.api.post(`/present-codes/${id}/replace`).send({ accountId });
  },
  async cancelPresentCode(user) {
    const { id } = await createPresentCode(user);
    return () => user.api.delete(`/present-codes/${id}`);
  },
  async createCharge(user) {
    const merchant = await createMerchant();
    const presentCode = await createPresentCode(user);
    return () => postCharge(merchant, presentCode);
  },
  async finalizeMerchantSubmission(user) {
    const merchant = await createMerchant();
    const presentCode = await createPresentCode(user);
    await postCharge(merchant, presentCode, { idempotencyKey: 'charge' });
    return () => merchant.api.post('/merchant/submissions/charge/finalize');
  },
  async refundPayment(user) {
    const merchant = await createMerchant();
    const { body: payment } = await postPayment(user, merchant);
    return () => postRefund(merchant, payment);
  },
  async setMemo(user) {
    const { body } = await sendTransfer(user);
    return () =>
      user.api.put(`/transactions/${body.id}/memo`).send({ memo: 'Rent' });
  },
  async createClaim(user) {
    const { body } = await sendTransfer(user);
    return () =>
      user.api
        .post('/claims')
        .send({ transactionId: body.id, reason: 'paidTwice' });
  },
  async saveTaxSlip({ api }) {
    const { qrPayload } = await postSandbox('/tax-slips', {});
    return () => api.post('/tax-slips').send({ qrPayload });
  },
  async deleteSavedTaxSlip({ api }) {
    const { qrPayload } = await postSandbox('/tax-slips', {});
    const { body } = await api.post('/tax-slips').send({ qrPayload });
    return () => api.delete(`/tax-slips/${body.id}`);
  },
};
