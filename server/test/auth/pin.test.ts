import { describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import { NEW_PIN, signUp, startSignIn, WRONG_PIN } from '../support/signIn.js';
import { selectStoredRows } from '../support/storedRows.js';
import { useTestServer } from '../support/testServer.js';

useTestServer();

describe('POST /auth/pin', () => {
  it('completes the sign-up', async () => {
    const { api, phone } = await startSignIn();

    await api.post('/auth/pin').send({ pin: NEW_PIN });

    const response = await api.get('/me');
    expect(response.body).toMatchObject({
      phone,
      phoneVerified: true,
      kycStatus: 'none',
      biometricEnabled: false,
    });
  });

  it.each(['111111', '000000', '123456', '012345', '654321'])(
    'refuses the weak PIN %s',
    async (pin) => {
      const { api } = await startSignIn();

      const response = await api.post('/auth/pin').send({ pin });

      expect(response.body.code).toBe('PIN_TOO_WEAK');
    }
  );

  it.each(['48291', '4829160', '48291a', 482916])(
    'refuses the malformed PIN %j',
    async (pin) => {
      const { api } = await startSignIn();

      const response = await api.post('/auth/pin').send({ pin });

      expect(response.body.code).toBe('INVALID_REQUEST');
    }
  );

  it('refuses to replace an existing PIN after SMS alone', async () => {
    const user = await createUser();
    const { api } = await startSignIn(user.phone);

    const response = await api.post('/auth/pin').send({ pin: NEW_PIN });

    expect(response.body.code).toBe('PIN_ALREADY_SET');
  });

  it('lets one of two concurrent devices create the PIN', async () => {
    const firstDevice = await startSignIn();
    const secondDevice = await startSignIn(firstDevice.phone);

    const responses = await Promise.all(
      [firstDevice, secondDevice].map(({ api }) =>
        api.post('/auth/pin').send({ pin: NEW_PIN })
      )
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('stores the PIN as an argon2id hash', async () => {
    const { userId } = await signUp();

    const rows = await selectStoredRows(
      'SELECT pin_hash FROM users WHERE id = ?',
      userId
    );

    expect(rows).toEqual([
      { pin_hash: expect.stringMatching(/^\$argon2id\$/) },
    ]);
  });
});

describe('PUT /me/pin', () => {
  function putPin(user, fields = {}) {
    return user.api
      .put('/me/pin')
      .send({ pin: user.pin, newPin: NEW_PIN, ...fields });
  }

  it('makes the new PIN valid', async () => {
    const user = await createUser();

    await putPin(user);

    const response = await user.api
      .post('/me/pin/verify')
      .send({ pin: NEW_PIN });
    expect(response.status).toBe(204);
  });

  it('refuses the current PIN as the new one', async () => {
    const user = await createUser();

    const response = await putPin(user, { newPin: user.pin });

    expect(response.body.code).toBe('PIN_UNCHANGED');
  });

  it('makes the previous PIN invalid', async () => {
    const user = await createUser();

    await putPin(user);

    const response = await user.api
      .post('/me/pin/verify')
      .send({ pin: user.pin });
    expect(response.body.code).toBe('PIN_INCORRECT');
  });

  it('counts a wrong current PIN toward the lockout', async () => {
    const user = await createUser();
    await putPin(user, { pin: WRONG_PIN });

    const response = await putPin(user, { pin: WRONG_PIN });

    expect(response.body).toMatchObject({
      code: 'PIN_INCORRECT',
      remainingAttemptCount: 3,
    });
  });

  it('keeps the PIN when the current PIN is wrong', async () => {
    const user = await createUser();

    await putPin(user, { pin: WRONG_PIN });

    const response = await user.api
      .post('/me/pin/verify')
      .send({ pin: user.pin });
    expect(response.status).toBe(204);
  });

  it('refuses a weak new PIN', async () => {
    const user = await createUser();

    const response = await putPin(user, { newPin: '123456' });

    expect(response.body.code).toBe('PIN_TOO_WEAK');
  });
});
