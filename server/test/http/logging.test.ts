import { beforeEach, describe, expect, it, vi } from 'vitest';
import { postAccountLink } from '../support/accountLinks.js';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { runWithFailingInserts } from '../support/interruptions.js';
import { APPLICANT, postKycForm, SAMPLE_JPEG } from '../support/kyc.js';
import { startOutage } from '../support/outbox.js';
import { postPhoneAlias } from '../support/receiveAliases.js';
import {
  postSmsCode,
  postSmsStart,
  requestSmsCode,
  WRONG_PIN,
} from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createPresentCode,
  postCharge,
  resolveRecipient,
} from '../support/transactions.js';

useTestServer();

const ACCOUNT_NUMBER = '7654321';

/** Returns the log of the current test, up to the last line of `response`, without random ids and timestamps. */
async function readLog(response) {
  const requestId = response.headers['x-request-id'];
  await vi.waitUntil(() =>
    server.logLines.some(
      (line) => line.includes(requestId) && line.includes('statusCode')
    )
  );
  return server.logLines
    .join('')
    .replace(/"(time|pid)":\d+|"[0-9a-f-]{36}"/g, '');
}

async function listLoggedValues(response, values: string[]) {
  const log = await readLog(response);
  return values.filter((value) => log.includes(value));
}

describe('the log', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
    server.logLines.length = 0;
  });

  it("holds a request's id, method, path and status", async () => {
    const response = await user.api.get('/banks').query({ query: 'mizuho' });
    await readLog(response);

    const { req, res } = JSON.parse(server.logLines.at(-1));

    expect({ req, res }).toEqual({
      req: {
        id: response.headers['x-request-id'],
        method: 'GET',
        path: '/banks',
      },
      res: { statusCode: 200 },
    });
  });

  it('holds no PIN or token of a payment', async () => {
    const response = await postPayment(user, await createMerchant(), {
      pin: user.pin,
    }).expect(201);

    expect(await listLoggedValues(response, [user.pin, user.token])).toEqual(
      []
    );
  });

  it('holds no wrong PIN', async () => {
    const response = await user.api
      .post('/me/pin/verify')
      .send({ pin: WRONG_PIN })
      .expect(403);

    expect(await readLog(response)).not.toContain(WRONG_PIN);
  });

  it('holds no PIN of a malformed body', async () => {
    const response = await user.api
      .post('/me/pin/verify')
      .type('json')
      .send(`{"pin":'${user.pin}'}`)
      .expect(400);

    expect(await readLog(response)).not.toContain(user.pin);
  });

  it('holds no refused token', async () => {
    const response = await createApiClient('unknown-token')
      .get('/me')
      .expect(401);

    expect(await readLog(response)).not.toContain('unknown-token');
  });

  it('holds no number, code or token of a sign-in', async () => {
    const code = await requestSmsCode(user.phone);

    const response = await postSmsCode(user.phone, code).expect(200);

    expect(
      await listLoggedValues(response, [user.phone, code, response.body.token])
    ).toEqual([]);
  });

  it('holds no present code or API key of a charge', async () => {
    const merchant = await createMerchant();
    const presentCode = await createPresentCode(user);

    const response = await postCharge(merchant, presentCode).expect(201);

    expect(
      await listLoggedValues(response, [presentCode.token, merchant.apiKey])
    ).toEqual([]);
  });

  describe('during an outage', () => {
    beforeEach(() => {
      startOutage('bank', 'transfer', 'sms');
    });

    it('holds no phone number of an undelivered SMS', async () => {
      const response = await postSmsStart(user.phone).expect(503);

      expect(await readLog(response)).not.toContain(user.phone);
    });

    it('holds no account number of a failed link', async () => {
      const response = await postAccountLink(user, {
        accountNumber: ACCOUNT_NUMBER,
      }).expect(503);

      expect(await readLog(response)).not.toContain(ACCOUNT_NUMBER);
    });

    it('holds no query string of a failed lookup', async () => {
      const response = await resolveRecipient(user, {
        method: 'account',
        bankCode: '0001',
        branchCode: '001',
        accountType: 'ordinary',
        accountNumber: ACCOUNT_NUMBER,
      }).expect(503);

      expect(
        await listLoggedValues(response, [ACCOUNT_NUMBER, 'ordinary'])
      ).toEqual([]);
    });

    it('holds no credential or bank token of an unanswered payment', async () => {
      const response = await postPayment(user, await createMerchant()).expect(
        201
      );

      expect(
        await listLoggedValues(response, [user.biometricSecret, 'bank-token-'])
      ).toEqual([]);
    });

    it('holds no alias or bank token of a deferred registration', async () => {
      const response = await postPhoneAlias(user).expect(201);

      expect(
        await listLoggedValues(response, [user.phone, 'bank-token-'])
      ).toEqual([]);
    });
  });

  describe('after a database error', () => {
    it('holds no detail or image of an identity case', async () => {
      const { api } = await createUser({ kycStatus: 'none' });
      const jpegHeader = SAMPLE_JPEG.subarray(0, 6);
      const imageEncodings = [
        jpegHeader.toString('base64'),
        jpegHeader.toString('hex'),
        '"type":"Buffer"',
      ];

      const response = await runWithFailingInserts('kyc_images', () =>
        postKycForm(api, '/kyc').expect(500)
      );

      expect(
        await listLoggedValues(response, [
          ...Object.values(APPLICANT),
          ...imageEncodings,
        ])
      ).toEqual([]);
    });

    it('holds the error code but not the value that MySQL quotes', async () => {
      const { pool, logger } = server.dependencies;
      const error = await pool
        .query('INSERT INTO rate_limits (`key`) VALUES (?), (?)', [
          'quoted-value',
          'quoted-value',
        ])
        .catch((rejection) => rejection);

      logger.error({ error }, 'Job failed');

      expect(server.logLines.at(-1)).toContain('ER_DUP_ENTRY');
      expect(server.logLines.at(-1)).not.toContain('quoted-value');
    });
  });
});
