import type { LinkedAccount } from '../../src/types/api';
import { createId } from './factories';
import type { RouteHandlers } from './routes';
import { createPage, getById, type FakeApiState } from './state';

const CHALLENGE = { resendAfterSeconds: 60, expiresInSeconds: 300 };

/** Sign-in, accounts and aliases. Every code and credential is accepted. */
export function createProfileHandlers(state: FakeApiState): RouteHandlers {
  function removeAccount(accountId: string): {
    items: LinkedAccount[];
    nextCursor: null;
  } {
    state.accounts = state.accounts.filter(({ id }) => id !== accountId);
    return createPage(state.accounts);
  }

  return {
    'POST /auth/sms/start': () => CHALLENGE,
    'POST /auth/sms/verify': () => state.signInProgress,
    'POST /auth/pin': () => state.user,
    'POST /auth/pin/verify': () => state.user,
    'GET /auth/pin-reset': () => state.pinReset,
    'POST /auth/pin-reset': () => {
      state.pinReset.status = 'pending';
      return state.pinReset;
    },
    'POST /auth/pin-reset/complete': () => state.user,
    'POST /auth/restart': () => ({ token: createId(), nextStep: 'createPin' }),
    'POST /auth/sign-out': () => undefined,

    'GET /me': () => state.user,
    'PATCH /me': ({ body }) => Object.assign(state.user, body),
    'POST /me/deletion': () => undefined,
    'PUT /me/pin': () => undefined,
    'POST /me/pin/verify': () => undefined,
    'POST /me/biometrics': () => ({ biometricSecret: state.biometricSecret }),
    'DELETE /me/biometrics': () => undefined,
    'POST /me/phone-verifications': () => CHALLENGE,

    'GET /banks': () => createPage(state.banks),
    'GET /banks/{bankCode}/branches': () =>
      createPage([{ branchCode: '001', branchName: '本店' }]),
    'POST /accounts/link': () => state.accountLink,
    'POST /accounts/{id}/relink': () => state.accountLink,
    'GET /account-links/{id}': ({ path }) =>
      getById([state.accountLink], path.id),
    'GET /accounts': () => createPage(state.accounts),
    'PUT /accounts/order': ({ body }) => {
      state.accounts = body.accountIds.map((id) => getById(state.accounts, id));
      return createPage(state.accounts);
    },
    'PATCH /accounts/{id}': ({ path, body }) => {
      if (body.isDefault) {
        state.accounts = state.accounts.map((account) => ({
          ...account,
          isDefault: false,
        }));
      }
      Object.assign(getById(state.accounts, path.id), body);
      return createPage(state.accounts);
    },
    'DELETE /accounts/{id}': ({ path }) => removeAccount(path.id),
    'POST /accounts/{id}/cancel-link': ({ path }) => removeAccount(path.id),

    'GET /aliases': () => createPage(state.aliases),
    'POST /aliases/email-verifications': () => CHALLENGE,
    'POST /aliases': ({ body: { kind, accountId, email } }) => {
      const value = email ?? state.user.phone;
      state.aliases.push({
        id: createId(),
        kind,
        value,
        accountId,
        verified: true,
        isRemoving: false,
      });
      return createPage(state.aliases);
    },
    'PATCH /aliases/{id}': ({ path, body }) => {
      Object.assign(getById(state.aliases, path.id), body);
      return createPage(state.aliases);
    },
    'DELETE /aliases/{id}': ({ path }) => {
      state.aliases = state.aliases.filter(({ id }) => id !== path.id);
      return createPage(state.aliases);
    },
  };
}
