import { createApiClient } from '../../support/clients.js';
import { getProfile } from '../../support/identityCards.js';
import { postKycForm } from '../../support/kyc.js';
import { NEW_PIN, startSignIn } from '../../support/signIn.js';

export const USER_CASES = {
  updateUser({ api }) {
    return () => api.patch('/me').send({ language: 'en' });
  },
  deleteUser({ api, pin }) {
    return () => api.post('/me/deletion').send({ pin });
  },
  changePin({ api, pin }) {
    return () => api.put('/me/pin').send({ pin, newPin: NEW_PIN });
  },
  verifyPin({ api, pin }) {
    return () => api.post('/me/pin/verify').send({ pin });
  },
  enrollBiometrics({ api, pin }) {
    return () => api.post('/me/biometrics').send({ pin });
  },
  disableBiometrics({ api }) {
    return () => api.delete('/me/biometrics');
  },
  registerDeviceToken({ api }) {
    return () =>
      api.put('/me/device-token').send({ pushToken: 'token', platform: 'ios' });
  },
  freezeUser({ api }) {
    return () => api.post('/me/freeze');
  },
  async freezeUserByCredentials(user) {
    const { phone, pin } = user;
    const { birthDate } = await getProfile(user);
    return () =>
      createApiClient().post('/auth/freezes').send({ phone, birthDate, pin });
  },
  updateDailyLimits({ api, pin }) {
    return () =>
      api
        .put('/me/limits')
        .send({ dailyPaymentLimitYen: 5000, dailyTransferLimitYen: null, pin });
  },
  async objectToPinReset({ api, phone }) {
    const otherDevice = await startSignIn(phone);
    await postKycForm(otherDevice.api, '/auth/pin-reset').expect(201);
    return () => api.post('/me/pin-reset-objections');
  },
  updateReadMarks({ api }) {
    return () => api.put('/inbox/read-marks').send({});
  },
};
