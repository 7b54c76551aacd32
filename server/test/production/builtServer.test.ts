import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../../dev/database.js';
import { findFreePort } from '../../dev/ports.js';
import {
  confirmAction,
  followLink,
  launchBrowser,
  signInToConsole,
} from '../console/support/browser.js';
import { postSignIn } from '../console/support/clients.js';
import {
  scanMerchantQrCode,
  submitMerchant,
} from '../console/support/merchants.js';
import { postPayment } from '../support/clients.js';
import { APPLICANT, postKycForm } from '../support/kyc.js';
import { listHistory } from '../support/transactions.js';
import {
  createSandboxClient,
  createSandboxUser,
  linkAccount,
  signUp,
} from './support/appUser.js';
import {
  runCreateOperator,
  runNpm,
  startBuiltServer,
  useDeployment,
} from './support/deployment.js';

const STACK_FRAME_PATTERN = /^\s+at /m;
const WAIT_TIMEOUT_MS = 15_000;

useDeployment();

describe('the built server', () => {
  it('takes a new user from sign-up to a payment, with an operator in the console', async () => {
    const { apiUrl, consoleUrl } = await startBuiltServer();
    const browser = await launchBrowser();
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ baseURL: consoleUrl });

    const user = await signUp(apiUrl);
    await postKycForm(user.api, '/kyc').expect(201);
    await signInToConsole(page, await runCreateOperator());
    await followLink(page, APPLICANT.fullName);
    await confirmAction(page, '承認する');
    await submitMerchant(page, { storeName: 'ベーカリー麦' });
    const accountId = await linkAccount(user);
    const response = await postPayment(
      user,
      { qrPayload: await scanMerchantQrCode(page) },
      { accountId, pin: user.pin }
    );

    expect(response.body).toMatchObject({
      status: 'completed',
      storeName: 'ベーカリー麦',
    });
  });

  it('logs a request under the id that its response carries', async () => {
    const server = await startBuiltServer();

    const response = await supertest(server.apiUrl).get('/health');

    await server.waitForOutput(`"id":"${response.headers['x-request-id']}"`);
  });

  it('measures API requests by route pattern', async () => {
    const { apiUrl, consoleUrl } = await startBuiltServer();
    const user = await createSandboxUser(apiUrl);
    await user.api.get('/transactions/unknown');

    const response = await supertest(consoleUrl).get('/metrics');

    expect(response.text).toContain(
      '_count{method="GET",route="/transactions/:id",status="404"} 1'
    );
  });

  it('accepts a console session that another instance started', async () => {
    const firstServer = await startBuiltServer();
    const secondServer = await startBuiltServer({ PORT: '0' });
    const { headers } = await postSignIn(
      supertest.agent(firstServer.consoleUrl),
      await runCreateOperator()
    );

    const response = await supertest(secondServer.consoleUrl)
      .get('/users')
      .set('Cookie', headers['set-cookie']);

    expect(response.status).toBe(200);
  });

  it('finishes a payment in flight after SIGTERM', async () => {
    const server = await startBuiltServer();
    const user = await createSandboxUser(server.apiUrl);
    const { body: merchant } =
      await createSandboxClient().post('/sandbox/merchants');
    await createSandboxClient()
      .post('/sandbox/faults')
      .send({ accountId: user.accountId, mode: 'delay', delayMs: 3000 });
    const responsePromise = Promise.resolve(postPayment(user, merchant));
    await vi.waitFor(
      async () =>
        expect(await listHistory(user)).toMatchObject([{ status: 'pending' }]),
      WAIT_TIMEOUT_MS
    );

    const { exitCode } = await server.stop();

    expect(await responsePromise).toMatchObject({
      body: { status: 'completed' },
    });
    expect(exitCode).toBe(0);
  });
});

describe('a command', () => {
  function expectShortFailure({ exitCode, stderr }, expectedText: string) {
    expect(exitCode).toBe(1);
    expect(stderr).toContain(expectedText);
    expect(stderr).not.toMatch(STACK_FRAME_PATTERN);
  }

  it('names an invalid setting', async () => {
    const result = await runNpm(['start'], { ENCRYPTION_KEY: 'short' });

    expectShortFailure(result, 'ENCRYPTION_KEY');
  });

  it.each(['start', 'migrate'])(
    'reports an unreachable database in %s',
    async (scriptName) => {
      const result = await runNpm(['run', scriptName], {
        DATABASE_URL: `mysql://root@127.0.0.1:${await findFreePort()}/jikapay`,
      });

      expectShortFailure(result, 'DATABASE_URL');
    }
  );

  it('reports a port that is in use', async () => {
    await startBuiltServer();

    expectShortFailure(await runNpm(['start']), 'EADDRINUSE');
  });

  it('refuses to start on an unmigrated database', async () => {
    const databaseUrl = await createEmptyDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const result = await runNpm(['start'], { DATABASE_URL: databaseUrl });

    expectShortFailure(result, 'npm run migrate');
  });

  it('migrates an empty database', async () => {
    const databaseUrl = await createEmptyDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const { stdout } = await runNpm(['run', 'migrate'], {
      DATABASE_URL: databaseUrl,
    });

    expect(stdout).toMatch(/^Applied [1-9]\d* migrations/);
  });

  it('shows its usage without a username', async () => {
    expectShortFailure(await runNpm(['run', 'create-operator']), 'Usage');
  });

  it('refuses to create an operator twice', async () => {
    const { username } = await runCreateOperator();

    const result = await runNpm(['run', 'create-operator', '--', username]);

    expectShortFailure(result, 'exists');
  });

  it('disables an operator', async () => {
    const { consoleUrl } = await startBuiltServer();
    const operator = await runCreateOperator();

    await runNpm(['run', 'disable-operator', '--', operator.username]);

    const response = await postSignIn(supertest.agent(consoleUrl), operator);
    expect(response.status).toBe(401);
  });
});
