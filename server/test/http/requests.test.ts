import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { MAX_BODY_BYTES } from '../../src/http/requestValidator.js';
import { createApiClient, createUser } from '../support/clients.js';
import { runWithFailingInserts } from '../support/interruptions.js';
import { postKycForm } from '../support/kyc.js';
import { generatePhone, postSmsStart } from '../support/signIn.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let user;

beforeAll(async () => {
  user = await createUser({ kycStatus: 'none' });
});

describe('/health', () => {
  it.each(['get', 'head'])('answers %s without a token', async (method) => {
    const response = await createApiClient()[method]('/health');

    expect(response.status).toBe(200);
  });
});

describe('the body size limit', () => {
  function createBody(byteCount: number) {
    return '{"language":"ja"}'.padEnd(byteCount);
  }

  it('accepts a JSON body of 16 KB', async () => {
    const response = await user.api
      .patch('/me')
      .type('json')
      .send(createBody(MAX_BODY_BYTES));

    expect(response.status).toBe(200);
  });

  it('refuses a larger JSON body', async () => {
    const response = await user.api
      .patch('/me')
      .type('json')
      .send(createBody(MAX_BODY_BYTES + 1));

    expect(response.body.code).toBe('PAYLOAD_TOO_LARGE');
  });

  it('applies to the decompressed size', async () => {
    const response = await fetch(`${server.api.url}/auth/sms/start`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync(createBody(MAX_BODY_BYTES + 1)),
    });

    expect(await response.json()).toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
  });

  it('refuses an oversized multipart field', async () => {
    const response = await postKycForm(user.api, '/kyc', {
      comment: 'a'.repeat(MAX_BODY_BYTES + 1),
    });

    expect(response.body.code).toBe('INVALID_REQUEST');
  });
});

describe('a malformed request', () => {
  const REQUESTS = {
    'no body': () => user.api.patch('/me'),
    'an empty JSON body': () => user.api.patch('/me').type('json'),
    'invalid JSON': () =>
      user.api.patch('/me').type('json').send('{"language":'),
    'a form body': () =>
      user.api.patch('/me').type('form').send({ language: 'en' }),
    'no multipart body': () => user.api.post('/kyc'),
    'no multipart boundary': () =>
      user.api.post('/kyc').type('multipart/form-data').send('text'),
    'a truncated multipart body': () =>
      user.api
        .post('/kyc')
        .type('multipart/form-data; boundary=boundary')
        .send(
          '--boundary\r\nContent-Disposition: form-data; name="fullName"\r\n\r\nYam'
        ),
    'an undeclared query parameter': () => user.api.get('/me?userId=1'),
    'a repeated query parameter': () => user.api.get('/banks?query=a&query=b'),
    // The test server's response validator would answer this path before the app.
    'invalid percent-encoding': () =>
      supertest(createApp(server.dependencies))
        .get('/transactions/%E0%A4')
        .auth(user.token, { type: 'bearer' }),
    'an infinite page size': () => user.api.get('/history?limit=Infinity'),
    'fields in the body of a call that takes none': () =>
      user.api.delete('/me/biometrics').send({ userId: '1' }),
    'a query that normalization makes too long': () =>
      user.api.get('/banks').query({ query: '\ufdfa'.repeat(300) }),
    'a page size above 100': () => user.api.get('/history?limit=101'),
  };

  it.each(Object.entries(REQUESTS))(
    'is refused when it has %s',
    async (_defect, sendRequest) => {
      const response = await sendRequest();

      expect(response.body.code).toBe('INVALID_REQUEST');
    }
  );
});

describe('a response', () => {
  it.each(['/unknown', '/'])(
    'reports the unknown path %s as a JSON error',
    async (path) => {
      const response = await user.api.get(path);

      expect(response.body.code).toBe('NOT_FOUND');
    }
  );

  it('forbids caching', async () => {
    const response = await user.api.get('/me');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('does not disclose the cause of a server failure', async () => {
    const response = await runWithFailingInserts('verification_codes', () =>
      postSmsStart(generatePhone())
    );

    expect(response.body).toEqual({
      code: 'INTERNAL_ERROR',
      message: 'Internal server error',
    });
  });
});
