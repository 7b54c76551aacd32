import { beforeEach, describe, expect, it } from 'vitest';
import { disableOperator } from '../../src/console/operators/service.js';
import {
  IDLE_TIMEOUT_MS,
  SESSION_LIFETIME_MS,
} from '../../src/console/operators/sessionService.js';
import { MINUTE_MS } from '../../src/time.js';
import { advanceClock } from '../support/sandbox.js';
import { server } from '../support/testServer.js';
import {
  createApplicant,
  createConsoleClient,
  createSignedInOperator,
  createTestOperator,
  getCsrfToken,
  postForm,
  postSignIn,
} from './support/clients.js';
import { useConsoleServer } from './support/consoleServer.js';

useConsoleServer();

let operator;

beforeEach(async () => {
  operator = await createSignedInOperator();
});

describe('a request without a session', () => {
  it.each([
    '/kyc-cases',
    '/kyc-cases/any/images/selfieImage',
    '/transactions/held',
    '/users',
    '/merchants',
    '/audit-log',
  ])('is sent from %s to the sign-in page', async (path) => {
    const response = await createConsoleClient().get(path);

    expect(response.headers.location).toBe(
      `/sign-in?returnPath=${encodeURIComponent(path)}`
    );
  });

  it('decides nothing', async () => {
    const applicant = await createApplicant();

    await postForm(createConsoleClient(), `${applicant.casePath}/approve`);

    const { body: user } = await applicant.api.get('/me');
    expect(user.kycStatus).toBe('pending');
  });
});

describe('an operator session', () => {
  async function isSignedIn(client = operator.client) {
    const response = await client.get('/users');
    return response.ok;
  }

  async function keepSessionActive(durationMs: number) {
    const intervalMs = IDLE_TIMEOUT_MS / 2;
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
      await operator.client.get('/users').expect(200);
      advanceClock(intervalMs);
    }
  }

  it('ends after the idle timeout', async () => {
    advanceClock(IDLE_TIMEOUT_MS);

    expect(await isSignedIn()).toBe(false);
  });

  it('outlasts the idle timeout while it is in use', async () => {
    await keepSessionActive(2 * IDLE_TIMEOUT_MS);

    expect(await isSignedIn()).toBe(true);
  });

  it('ends after its lifetime, even if it is in use', async () => {
    await keepSessionActive(SESSION_LIFETIME_MS);

    expect(await isSignedIn()).toBe(false);
  });

  it('ends when the operator is disabled', async () => {
    await disableOperator(server.dependencies, operator.username);

    expect(await isSignedIn()).toBe(false);
  });

  it('cannot be resumed with its cookie after sign-out', async () => {
    const client = createConsoleClient();
    const { headers } = await postSignIn(client, await createTestOperator());
    const [sessionCookie] = headers['set-cookie'][0].split(';');

    await postForm(client, '/sign-out');

    expect(
      await isSignedIn(createConsoleClient().set('Cookie', sessionCookie))
    ).toBe(false);
  });
});

describe('CSRF protection', () => {
  it.each(['/sign-in', '/sign-out', '/kyc-cases/any/approve'])(
    'refuses a POST to %s without a token',
    async (path) => {
      const response = await operator.client.post(path);

      expect(response.status).toBe(403);
    }
  );

  it("refuses another session's token", async () => {
    const otherOperator = await createSignedInOperator();
    const csrfToken = await getCsrfToken(otherOperator.client);

    const response = await postForm(operator.client, '/sign-out', {
      csrfToken,
    });

    expect(response.status).toBe(403);
  });

  it('restricts cookies to HTTPS and the same site behind a TLS proxy', async () => {
    const response = await createConsoleClient()
      .get('/sign-in')
      .set('X-Forwarded-Proto', 'https');

    expect(response.headers['set-cookie']).toEqual([
      expect.stringContaining('HttpOnly; Secure; SameSite=Lax'),
    ]);
  });
});

describe('an automatic refresh', () => {
  it('does not keep the session alive', async () => {
    const { client } = await createSignedInOperator();
    advanceClock(20 * MINUTE_MS);
    await client
      .get('/transactions/held')
      .set('Automatic-Refresh', 'true')
      .expect(200);
    advanceClock(20 * MINUTE_MS);

    expect((await client.get('/users')).status).toBe(303);
  });
});
