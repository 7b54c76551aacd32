import { describe, expect, it } from 'vitest';
import { listPendingKycCases } from '../../src/modules/kyc/repository.js';
import { createApiClient, createUser } from '../support/clients.js';
import { postKycForm } from '../support/kyc.js';
import { NEW_PIN, startSignIn } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

async function postRestart(user) {
  const { api } = await startSignIn(user.phone);
  return api.post('/auth/restart');
}

describe('a forgotten PIN of a user who was never approved', () => {
  it('is offered a restart', async () => {
    const user = await createUser({ kycStatus: 'rejected' });
    const { api } = await startSignIn(user.phone);

    const response = await api.get('/auth/pin-reset');

    expect(response.body).toEqual({
      method: 'restart',
      status: 'none',
      rejectReason: null,
    });
  });

  it('cannot be reset by an identity case', async () => {
    const user = await createUser({ kycStatus: 'pending' });
    const { api } = await startSignIn(user.phone);

    const response = await postKycForm(api, '/auth/pin-reset');

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });
});

describe('POST /auth/restart', () => {
  it('starts a new user record with the same number', async () => {
    const user = await createUser({ kycStatus: 'rejected' });
    const { body: progress } = await postRestart(user);

    const { body: newUser } = await createApiClient(progress.token)
      .post('/auth/pin')
      .send({ pin: NEW_PIN });

    expect(newUser).toMatchObject({ phone: user.phone, kycStatus: 'none' });
    expect(newUser.id).not.toBe(user.userId);
  });

  it('tells the former device that another sign-in replaced it', async () => {
    const user = await createUser({ kycStatus: 'none' });
    await postRestart(user);

    const response = await user.api.get('/me');

    expect(response.body.code).toBe('SESSION_REPLACED');
  });

  it('takes the former case out of the review queue', async () => {
    const user = await createUser({ kycStatus: 'pending' });

    await postRestart(user);

    const pendingCases = await listPendingKycCases(server.dependencies.pool);
    expect(pendingCases.map(({ userId }) => userId)).not.toContain(user.userId);
  });

  it('refuses an approved user', async () => {
    const response = await postRestart(await createUser());

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });

  it('issues only one token for one SMS check', async () => {
    const { body: progress } = await postRestart(
      await createUser({ kycStatus: 'none' })
    );

    const response = await createApiClient(progress.token).post(
      '/auth/restart'
    );

    expect(response.body.code).toBe('PIN_RESET_NOT_ALLOWED');
  });
});
