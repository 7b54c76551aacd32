import { beforeEach, describe, expect, it } from 'vitest';
import { reviewKycCases } from '../../dev/sandbox/reviewer.js';
import { MINUTE_MS } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { postKycForm } from '../support/kyc.js';
import { advanceClock, postSandbox } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

async function createApplicant(fields = {}) {
  const user = await createUser({ kycStatus: 'none' });
  await postKycForm(user.api, '/kyc', fields).expect(201);
  return user;
}

function runReviewerAfterDelay() {
  advanceClock(MINUTE_MS);
  return reviewKycCases(server.sandbox);
}

async function getKycStatus(user) {
  const response = await user.api.get('/me').expect(200);
  return response.body.kycStatus;
}

describe('the reviewer stand-in', () => {
  beforeEach(async () => {
    await postSandbox('/settings', { isReviewerEnabled: true });
  });

  it('approves a submitted case', async () => {
    const user = await createApplicant();

    await runReviewerAfterDelay();

    expect(await getKycStatus(user)).toBe('approved');
  });

  it('rejects a case whose name contains 却下', async () => {
    const user = await createApplicant({ fullName: '却下 太郎' });

    await runReviewerAfterDelay();

    expect(await getKycStatus(user)).toBe('rejected');
  });

  it('skips a test user that was created as pending', async () => {
    const user = await createUser({ kycStatus: 'pending' });

    await runReviewerAfterDelay();

    expect(await getKycStatus(user)).toBe('pending');
  });

  it('decides nothing while it is disabled', async () => {
    await postSandbox('/settings', { isReviewerEnabled: false });
    const user = await createApplicant();

    await runReviewerAfterDelay();

    expect(await getKycStatus(user)).toBe('pending');
  });
});
