import { beforeEach, describe, expect, it } from 'vitest';
import { SMS_TEXTS } from '../../src/modules/sms/texts.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { listDeliveredTexts } from '../support/outbox.js';
import { signIn, signUp, WRONG_PIN } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

let user;

beforeEach(async () => {
  user = await createUser();
});

describe('PATCH /me', () => {
  it('changes the language of SMS notices', async () => {
    await user.api.patch('/me').send({ language: 'en' });

    await signIn(user);

    expect(await listDeliveredTexts(user.phone)).toContain(
      SMS_TEXTS.newSignIn.en
    );
  });
});

describe('/me/biometrics', () => {
  async function enrollBiometrics({ api, pin }) {
    const response = await api.post('/me/biometrics').send({ pin }).expect(201);
    return response.body.biometricSecret;
  }

  it('reports the enrolment on the user', async () => {
    const newUser = await signUp();

    await enrollBiometrics(newUser);

    const response = await newUser.api.get('/me');
    expect(response.body.biometricEnabled).toBe(true);
  });

  it('returns a secret that authorizes a payment', async () => {
    const biometricSecret = await enrollBiometrics(user);

    const response = await postPayment(user, await createMerchant(), {
      biometricSecret,
    });

    expect(response.body.status).toBe('completed');
  });

  it('refuses an enrolment with a wrong PIN', async () => {
    const response = await user.api
      .post('/me/biometrics')
      .send({ pin: WRONG_PIN });

    expect(response.body.code).toBe('PIN_INCORRECT');
  });

  it('revokes the previous secret at a new enrolment', async () => {
    await enrollBiometrics(user);

    const response = await postPayment(user, await createMerchant());

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });

  it('revokes the secret at a PIN change', async () => {
    await user.api
      .put('/me/pin')
      .send({ pin: user.pin, newPin: '402719' })
      .expect(204);

    const response = await postPayment(user, await createMerchant());

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });

  it('revokes the secret when biometrics are disabled', async () => {
    await user.api.delete('/me/biometrics');

    const response = await postPayment(user, await createMerchant());

    expect(response.body.code).toBe('BIOMETRIC_SECRET_INVALID');
  });

  it('stores no secret in plaintext', async () => {
    const biometricSecret = await enrollBiometrics(user);

    const rows = await selectStoredRows('SELECT * FROM users');

    expect(JSON.stringify(rows)).not.toContain(biometricSecret);
  });
});

describe('PUT /me/device-token', () => {
  function putDeviceToken(pushToken: string, platform: string) {
    return user.api
      .put('/me/device-token')
      .send({ pushToken, platform })
      .expect(204);
  }

  function listDeviceTokens() {
    return selectStoredRows(
      'SELECT push_token, platform FROM device_tokens WHERE user_id = ?',
      user.userId
    );
  }

  beforeEach(async () => {
    await putDeviceToken('first-token', 'ios');
  });

  it('keeps only the latest token', async () => {
    await putDeviceToken('second-token', 'android');

    expect(await listDeviceTokens()).toEqual([
      { push_token: 'second-token', platform: 'android' },
    ]);
  });

  it('deletes the token at sign-out', async () => {
    await user.api.post('/auth/sign-out');

    expect(await listDeviceTokens()).toEqual([]);
  });

  it('deletes the token when another device signs in', async () => {
    await signIn(user);

    expect(await listDeviceTokens()).toEqual([]);
  });

  it('deletes the token with the user', async () => {
    await user.api.post('/me/deletion').send({ pin: user.pin });

    expect(await listDeviceTokens()).toEqual([]);
  });
});
