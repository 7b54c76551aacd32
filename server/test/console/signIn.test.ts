import { beforeEach, describe, expect, it } from 'vitest';
import { generateTotpCode } from '../../dev/seed/operator.js';
import { generateCredentials } from '../../src/console/operators/credentials.js';
import {
  createOperator,
  disableOperator,
} from '../../src/console/operators/service.js';
import { MINUTE_MS } from '../../src/time.js';
import { server } from '../support/testServer.js';
import {
  createConsoleClient,
  createTestOperator,
  postSignIn,
} from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

useConsoleServer();

describe('POST /sign-in', () => {
  let operator;

  beforeEach(async () => {
    operator = await createTestOperator();
  });

  function attemptSignIn(fields = {}, ipAddress = '192.0.2.1') {
    const client = createConsoleClient().set('X-Forwarded-For', ipAddress);
    return postSignIn(client, operator, fields);
  }

  async function exhaustAddressLimit(ipAddress: string) {
    for (let attemptIndex = 0; attemptIndex < 30; attemptIndex++) {
      await attemptSignIn({ username: `unknown-${attemptIndex}` }, ipAddress);
    }
  }

  it('accepts the password with the current code', async () => {
    const response = await attemptSignIn();

    expect(response.headers.location).toBe('/');
  });

  it.each([
    ['an unknown username', { username: 'unknown' }],
    ['a wrong password', { password: 'wrong' }],
    ['a missing code', { code: '' }],
    ['a code that is not digits', { code: 'あいうえおか' }],
  ])('refuses %s', async (_description, fields) => {
    const response = await attemptSignIn(fields);

    expect(response.status).toBe(401);
  });

  it.each([
    'https://example.com/',
    '//example.com/',
    '/\\example.com/',
    '/\t/example.com/',
  ])('ignores the return path %j', async (returnPath) => {
    const client = createConsoleClient().query({ returnPath });

    const response = await postSignIn(client, operator);

    expect(response.headers.location).toBe('/');
  });

  it('refuses a code from two minutes ago', async () => {
    const code = generateTotpCode(
      operator.totpSecret,
      Date.now() - 2 * MINUTE_MS
    );

    const response = await attemptSignIn({ code });

    expect(response.status).toBe(401);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const code = generateTotpCode(operator.totpSecret);

    const responses = await Promise.all([
      attemptSignIn({ code }),
      attemptSignIn({ code }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 401]);
  });

  it('refuses a disabled operator', async () => {
    await disableOperator(server.dependencies, operator.username);

    const response = await attemptSignIn();

    expect(response.status).toBe(401);
  });

  it("accepts new credentials under a disabled operator's username", async () => {
    const credentials = generateCredentials(operator.username);
    await disableOperator(server.dependencies, operator.username);
    await createOperator(server.dependencies, credentials);

    const response = await postSignIn(createConsoleClient(), credentials);

    expect(response.status).toBe(303);
  });

  it('refuses correct credentials after five failures for the username', async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await attemptSignIn({ password: 'wrong' });
    }

    const response = await attemptSignIn();

    expect(response.status).toBe(429);
  });

  it('refuses a client address after thirty failures', async () => {
    await exhaustAddressLimit('192.0.2.2');

    const response = await attemptSignIn({}, '192.0.2.2');

    expect(response.status).toBe(429);
  });

  it('limits each client address behind the proxy separately', async () => {
    await exhaustAddressLimit('192.0.2.3');

    const response = await attemptSignIn({}, '192.0.2.4');

    expect(response.status).toBe(303);
  });
});
