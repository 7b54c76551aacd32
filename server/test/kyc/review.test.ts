import { beforeEach, describe, expect, it } from 'vitest';
import { decideKycCase } from '../../src/modules/kyc/reviewService.js';
import { SMS_TEXTS } from '../../src/modules/sms/texts.js';
import { createUser } from '../support/clients.js';
import {
  APPLICANT,
  approveKycCase,
  postKycForm,
  rejectKycCase,
} from '../support/kyc.js';
import { listDeliveredTexts } from '../support/outbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;
let kycCase;

beforeEach(async () => {
  user = await createUser({ kycStatus: 'none' });
  kycCase = (await postKycForm(user.api, '/kyc').expect(201)).body;
});

describe.each([
  { status: 'approved', smsType: 'kycApproved', decideCase: approveKycCase },
  { status: 'rejected', smsType: 'kycRejected', decideCase: rejectKycCase },
])('an identity case that is $status', ({ status, smsType, decideCase }) => {
  beforeEach(async () => {
    await decideCase(user.userId);
  });

  it("sets the user's status", async () => {
    const response = await user.api.get('/me');

    expect(response.body.kycStatus).toBe(status);
  });

  it('is published as an event', async () => {
    const response = await user.api.get('/events');

    expect(response.body.items).toMatchObject([{ type: smsType }]);
  });

  it('is announced by one SMS', async () => {
    expect(await listDeliveredTexts(user.phone)).toEqual([
      SMS_TEXTS[smsType].ja,
    ]);
  });

  it('cannot be decided again', async () => {
    const isDecided = await decideKycCase(server.dependencies, kycCase.id, {
      status: 'approved',
    });

    expect(isDecided).toBe(false);
  });
});

describe('an approval', () => {
  it("does not return the applicant's details to the app", async () => {
    await approveKycCase(user.userId);

    const response = await user.api.get('/kyc').expect(200);

    expect(response.body).not.toHaveProperty('applicant');
  });
});

describe('a rejection', () => {
  it('requires a reason', async () => {
    const decision = decideKycCase(server.dependencies, kycCase.id, {
      status: 'rejected',
      reason: ' ',
    });

    await expect(decision).rejects.toMatchObject({ code: 'FIELD_REQUIRED' });
  });

  it('returns the reason and the details for the resubmission', async () => {
    await rejectKycCase(user.userId, '住所が一致しません。');

    const response = await user.api.get('/kyc');

    expect(response.body).toMatchObject({
      rejectReason: '住所が一致しません。',
      applicant: APPLICANT,
    });
  });

  it('is cleared by a resubmission', async () => {
    await rejectKycCase(user.userId);

    await postKycForm(user.api, '/kyc');

    const response = await user.api.get('/me');
    expect(response.body).toMatchObject({
      kycStatus: 'pending',
      kycRejectReason: null,
    });
  });

  it('can be followed by the approval of a resubmission', async () => {
    await rejectKycCase(user.userId);
    const { body: resubmittedCase } = await postKycForm(user.api, '/kyc');

    await approveKycCase(user.userId);

    const response = await user.api.get('/kyc');
    expect(response.body).toMatchObject({
      id: resubmittedCase.id,
      status: 'approved',
    });
  });
});
