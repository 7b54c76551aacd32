import {
  decideAuthorization,
  getAuthorization,
  type AuthorizationDecision,
} from '../../dev/sandbox/bankNetwork.js';
import { generateDigits } from '../../src/crypto.js';
import { postSandbox, runSandboxJobs } from './sandbox.js';
import { server } from './testServer.js';

export function postAccountLink(user, fields = {}) {
  return user.api.post('/accounts/link').send({
    bankCode: '0001',
    branchCode: '001',
    accountType: 'ordinary',
    accountNumber: generateDigits(7),
    ...fields,
  });
}

export async function startAccountLink(user, fields = {}) {
  const response = await postAccountLink(user, fields).expect(201);
  return response.body;
}

/** Decides `link` on the bank's page, and returns the result that the app then reads. */
export async function finishAccountLink(
  user,
  link,
  decision: AuthorizationDecision = 'approve'
) {
  decideAuthorization(server.sandbox, link.id, decision);
  const response = await user.api.get(`/account-links/${link.id}`).expect(200);
  return response.body;
}

export async function linkAccount(user, fields = {}) {
  return finishAccountLink(user, await startAccountLink(user, fields));
}

export async function relinkAccount(
  user,
  accountId: string,
  decision?: AuthorizationDecision
) {
  const { body: link } = await user.api
    .post(`/accounts/${accountId}/relink`)
    .expect(201);
  return finishAccountLink(user, link, decision);
}

export async function listAccounts(user) {
  const response = await user.api.get('/accounts').expect(200);
  return response.body.items;
}

/** Revokes the consent at the bank and delivers the bank's webhook. */
export async function revokeConsent(accountId: string) {
  await postSandbox('/consent-revocations', { accountId });
  await runSandboxJobs();
}

export function hasBankConsent(link) {
  return getAuthorization(server.sandbox, link.id).status === 'approved';
}
