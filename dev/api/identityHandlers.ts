import { createId, createKycCase } from './factories';
import type { RouteHandlers } from './routes';
import { createPage, requireRecord, type FakeApiState } from './state';

const ADDRESSES: Record<string, { address: string; areas?: string[] }> = {
  1000001: { address: '東京都千代田区千代田' },
  2310005: { address: '神奈川県横浜市中区本町' },
  6180000: {
    address: '',
    areas: ['京都府乙訓郡大山崎町', '大阪府三島郡島本町'],
  },
};

function createChallenge(): { challengeId: string; message: string } {
  const challengeId = createId();
  return { challengeId, message: `challenge ${challengeId}` };
}

/** Identity cases and the profile. Photos wait for a review, and every card is approved. */
export function createIdentityHandlers(state: FakeApiState): RouteHandlers {
  return {
    'GET /auth/kyc-methods': () => createPage(state.kycMethods),
    'POST /auth/applicants/normalize': ({ body }) => body,
    'POST /kyc/kana-names/normalize': ({ body }) => body,
    'GET /auth/postal-codes/resolve': ({ query: { postalCode = '' } }) =>
      requireRecord(ADDRESSES[postalCode.normalize('NFKC').replace('-', '')]),
    'GET /kyc': () => state.kycCase,
    'POST /kyc': () => {
      state.user.kycStatus = 'pending';
      state.kycCase = createKycCase();
      return state.kycCase;
    },
    'POST /kyc/challenges': createChallenge,
    'POST /kyc/card-verifications': () => {
      state.user.kycStatus = 'approved';
      state.kycCase = createKycCase({ method: 'card', status: 'approved' });
      return state.kycCase;
    },
    'POST /auth/pin-reset/challenges': createChallenge,
    'POST /auth/pin-reset/card-verifications': () => {
      state.pinReset.status = 'approved';
      return state.pinReset;
    },

    'GET /me/profile': () => state.profile,
    'POST /me/profile/cases': () =>
      Object.assign(state.profile, { openCase: createKycCase() }),
    'POST /me/profile/card-verifications': ({ body: { fullNameKana } }) =>
      Object.assign(state.profile, { fullNameKana }),
    'PUT /me/declaration': ({ body }) => {
      state.user.isDeclarationDue = false;
      state.profile.declaration = body;
      return body;
    },
    'GET /me/device-verification': () => ({
      status: 'none',
      rejectReason: null,
    }),
    'POST /me/device-verification': () => {
      state.user.newDeviceUntil = undefined;
      return { status: 'approved', rejectReason: null };
    },
    'PUT /me/phone': ({ body: { phone } }) =>
      Object.assign(state.user, { phone, phoneVerified: true }),
  };
}
