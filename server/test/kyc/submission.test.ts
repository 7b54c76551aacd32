import { beforeEach, describe, expect, it } from 'vitest';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { toJapanTime } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { getProfile } from '../support/identityCards.js';
import { APPLICANT, approveKycCase, postKycForm } from '../support/kyc.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const DAILY_SUBMISSION_LIMIT = 10;

let user;

beforeEach(async () => {
  user = await createUser({ kycStatus: 'none' });
});

describe('POST /kyc', () => {
  function postCase(overrides = {}) {
    return postKycForm(user.api, '/kyc', overrides);
  }

  it('creates a pending case', async () => {
    const response = await postCase();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'pending',
      documentType: 'driversLicense',
      decidedAt: null,
    });
  });

  it("sets the user's status to pending", async () => {
    await postCase();

    const response = await user.api.get('/me');

    expect(response.body.kycStatus).toBe('pending');
  });

  it.each([
    { field: 'fullName', value: '　', code: 'FIELD_REQUIRED' },
    { field: 'fullName', value: '山'.repeat(101), code: 'TEXT_TOO_LONG' },
    { field: 'fullNameKana', value: '山田', code: 'INVALID_KANA' },
    { field: 'birthDate', value: '1990-02-30', code: 'INVALID_BIRTH_DATE' },
    { field: 'postalCode', value: '231-005', code: 'INVALID_POSTAL_CODE' },
    { field: 'address', value: '', code: 'FIELD_REQUIRED' },
  ])('reports $code for $field', async ({ field, value, code }) => {
    const response = await postCase({ [field]: value });

    expect(response.body).toMatchObject({ code, field });
  });

  it('stores a name of 100 supplementary-plane characters', async () => {
    const response = await postCase({ fullName: '𠮷'.repeat(100) });

    expect(response.status).toBe(201);
  });

  it('creates one case for concurrent submissions', async () => {
    const responses = await runConcurrently(4, () => postCase());

    expect(countResponses(responses)).toEqual({
      201: 1,
      KYC_ALREADY_SUBMITTED: 3,
    });
  });

  it('replaces a pending case with its correction on request', async () => {
    await postCase({ fullNameKana: 'ササキ ショウコ' });

    await postCase().query({ replacesPendingCase: true }).expect(201);
    await approveKycCase(user.userId);

    expect(await getProfile(user)).toMatchObject(APPLICANT);
  });

  it.each([
    [0, 201],
    [1, 400],
  ])(
    'answers an applicant who turns 15 in %d days with %d',
    async (dayCount, expectedStatus) => {
      const birthDate = toJapanTime(server.sandbox.clock.now())
        .subtract(15, 'year')
        .add(dayCount, 'day')
        .format('YYYY-MM-DD');

      const response = await postCase({ birthDate });

      expect(response.status).toBe(expectedStatus);
    }
  );

  it('refuses a user who is already approved', async () => {
    const approvedUser = await createUser();

    const response = await postKycForm(approvedUser.api, '/kyc');

    expect(response.body.code).toBe('KYC_ALREADY_SUBMITTED');
  });

  it('limits how many uploads a day are decoded', async () => {
    await runConcurrently(DAILY_SUBMISSION_LIMIT, () =>
      postCase({ selfieImage: Buffer.from('not an image') })
    );

    const response = await postCase();

    expect(response.body.code).toBe('RATE_LIMITED');
  });

  it('does not count typing errors against the daily limit', async () => {
    await runConcurrently(DAILY_SUBMISSION_LIMIT, () =>
      postCase({ postalCode: '123' })
    );

    const response = await postCase();

    expect(response.status).toBe(201);
  });
});

describe('GET /kyc', () => {
  it('reports no case before the first submission', async () => {
    const response = await user.api.get('/kyc');

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe('POST /auth/applicants/normalize', () => {
  it('returns the details as they would be stored', async () => {
    const response = await user.api.post('/auth/applicants/normalize').send({
      fullName: ' 佐々木 翔吾 ',
      fullNameKana: 'ささき　しょうご',
      birthDate: '平成2年4月5日',
      postalCode: '〒２３１−０００５',
      address: `${APPLICANT.address}\n`,
    });

    expect(response.body).toEqual(APPLICANT);
  });
});

describe('GET /auth/postal-codes/resolve', () => {
  function resolvePostalCode(postalCode: string) {
    return user.api.get('/auth/postal-codes/resolve').query({ postalCode });
  }

  it.each(['2310005', '231-0005', '〒２３１ー０００５'])(
    'fills in the address of %s',
    async (postalCode) => {
      const response = await resolvePostalCode(postalCode);

      expect(response.body).toEqual({ address: '神奈川県横浜市中区本町' });
    }
  );

  it.each([
    ['4520961', '愛知県清須市', '愛知県清須市春日宮重町'],
    ['6180000', '', '大阪府三島郡島本町'],
  ])(
    'lists the areas that share %s',
    async (postalCode, address, expectedArea) => {
      const response = await resolvePostalCode(postalCode);

      expect(response.body).toEqual({
        address,
        areas: expect.arrayContaining([expectedArea]),
      });
    }
  );

  it('reports an unassigned code', async () => {
    const response = await resolvePostalCode('0000001');

    expect(response.body.code).toBe('NOT_FOUND');
  });
});
