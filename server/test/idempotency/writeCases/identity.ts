import { createUser } from '../../support/clients.js';
import {
  createCardProof,
  DECLARATION,
  getCard,
  postSignUpProof,
} from '../../support/identityCards.js';
import { APPLICANT, postKycForm } from '../../support/kyc.js';
import { generatePhone, getLatestCode, signIn } from '../../support/signIn.js';

export const IDENTITY_CASES = {
  async submitKycCase() {
    const { api } = await createUser({ kycStatus: 'none' });
    return () => postKycForm(api, '/kyc');
  },
  normalizeApplicant({ api }) {
    return () => api.post('/auth/applicants/normalize').send(APPLICANT);
  },
  normalizeKanaName({ api }) {
    return () =>
      api.post('/kyc/kana-names/normalize').send({ fullNameKana: 'やまだ' });
  },
  issueCardChallenge({ api }) {
    return () => api.post('/kyc/challenges');
  },
  async submitCardVerification() {
    const user = await createUser({ kycStatus: 'none' });
    const proof = await createCardProof(user.api, await getCard());
    return () => postSignUpProof(user, proof);
  },
  submitProfilePhotos({ api, pin }) {
    return () => postKycForm(api, '/me/profile/cases', { pin });
  },
  async submitProfileCard({ api, pin }) {
    const card = await getCard({ address: APPLICANT.address });
    const proof = await createCardProof(api, card, 'profileChange');
    return () =>
      api
        .post('/me/profile/card-verifications')
        .send({ ...proof, pin, fullNameKana: 'ヤマダ タロウ' });
  },
  changeDeclaration({ api }) {
    return () => api.put('/me/declaration').send(DECLARATION);
  },
  async verifyDevice(user) {
    const { api } = await signIn(user);
    const proof = await createCardProof(
      api,
      await getCard(),
      'deviceVerification'
    );
    return () => api.post('/me/device-verification').send(proof);
  },
  startPhoneVerification({ api }) {
    const phone = generatePhone();
    return () => api.post('/me/phone-verifications').send({ phone });
  },
  async changePhone({ api, pin }) {
    const phone = generatePhone();
    await api.post('/me/phone-verifications').send({ phone }).expect(200);
    const code = await getLatestCode(phone);
    return () => api.put('/me/phone').send({ phone, code, pin });
  },
};
