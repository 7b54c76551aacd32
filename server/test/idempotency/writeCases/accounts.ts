import { generateDigits } from '../../../src/crypto.js';
import {
  postAccountLink,
  revokeConsent,
  startAccountLink,
} from '../../support/accountLinks.js';
import { createPhoneAlias } from '../../support/receiveAliases.js';
import { getLatestCode } from '../../support/signIn.js';

export const ACCOUNT_CASES = {
  linkAccount(user) {
    const accountNumber = generateDigits(7);
    return () => postAccountLink(user, { accountNumber });
  },
  async relinkAccount({ api, accountId }) {
    await revokeConsent(accountId);
    return () => api.post(`/accounts/${accountId}/relink`);
  },
  async cancelAccountLink(user) {
    const { accountId } = await startAccountLink(user);
    return () => user.api.post(`/accounts/${accountId}/cancel-link`);
  },
  reorderAccounts({ api, accountIds }) {
    return () => api.put('/accounts/order').send({ accountIds });
  },
  updateAccount({ api, accountId }) {
    return () => api.patch(`/accounts/${accountId}`).send({ isDefault: true });
  },
  removeAccount({ api, accountId }) {
    return () => api.delete(`/accounts/${accountId}`);
  },
  startEmailVerification({ api, userId }) {
    const email = `${userId}@example.com`;
    return () => api.post('/aliases/email-verifications').send({ email });
  },
  async createAlias({ api, userId, accountId }) {
    const email = `${userId}@example.com`;
    await api.post('/aliases/email-verifications').send({ email }).expect(200);
    const code = await getLatestCode(email);
    return () =>
      api.post('/aliases').send({ kind: 'email', accountId, email, code });
  },
  async updateAlias(user) {
    const { id, accountId } = await createPhoneAlias(user);
    return () => user.api.patch(`/aliases/${id}`).send({ accountId });
  },
  async deleteAlias(user) {
    const { id } = await createPhoneAlias(user);
    return () => user.api.delete(`/aliases/${id}`);
  },
};
