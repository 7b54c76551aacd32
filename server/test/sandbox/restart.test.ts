import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { createDevEnvironment } from '../../dev/environment.js';
import { startSandbox } from '../../dev/sandbox/index.js';
import { DAY_MS } from '../../src/time.js';
import { createDebit, finalizeDebit, postDebit } from './gatewayClient.js';

let environment;
let sandbox;

beforeAll(async () => {
  environment = createDevEnvironment({
    DATABASE_URL: await createTemporaryDatabase(),
    SANDBOX_PORT: '0',
  });
  sandbox = await startSandbox(environment);
});

afterAll(async () => {
  await sandbox.stop();
  await dropDatabase(environment.DATABASE_URL);
});

async function restartSandbox() {
  await sandbox.stop();
  sandbox = await startSandbox(environment);
}

describe('a restart of the sandbox', () => {
  it('keeps the ledger', async () => {
    await postDebit(sandbox, await createDebit(sandbox)).expect(200);
    const entries = sandbox.state.ledger.list();

    await restartSandbox();

    expect(sandbox.state.ledger.list()).toEqual(entries);
  });

  it('keeps a consent', async () => {
    const debit = await createDebit(sandbox);

    await restartSandbox();

    expect((await postDebit(sandbox, debit)).body.status).toBe('accepted');
  });

  it('keeps the outcome of a reference', async () => {
    const debit = await createDebit(sandbox);
    const { body: outcome } = await postDebit(sandbox, debit);

    await restartSandbox();

    expect(await finalizeDebit(sandbox, debit)).toEqual(outcome);
  });

  it('keeps refusing a finalized reference', async () => {
    const debit = await createDebit(sandbox);
    await finalizeDebit(sandbox, debit);

    await restartSandbox();

    expect((await postDebit(sandbox, debit)).body.code).toBe('NOT_RECEIVED');
  });

  it('keeps an advanced clock', async () => {
    sandbox.clock.advance(DAY_MS);
    const advancedTimeMs = sandbox.clock.now().getTime();

    await restartSandbox();

    expect(sandbox.clock.now().getTime()).toBeGreaterThanOrEqual(
      advancedTimeMs
    );
  });
});
