import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { closeDependencies, createDependencies } from '../../src/server.js';
import { startDatabaseProxy } from '../faults/databaseProxy.js';
import { createMerchant, createUser, postPayment } from '../support/clients.js';
import { countResponses, runConcurrently } from '../support/concurrency.js';
import { listLedgerEntries } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

let proxy;
let dependencies;
let user;
let merchant;

// A second instance, which reaches MySQL through a proxy.
beforeEach(async () => {
  const { config, clock, logger } = server.dependencies;
  proxy = await startDatabaseProxy(config.DATABASE_URL);
  dependencies = createDependencies(
    {
      ...config,
      DATABASE_URL: proxy.databaseUrl,
      DATABASE_POOL_SIZE: 2,
      DATABASE_TIMEOUT_MS: 1500,
    },
    clock,
    logger
  );
  user = await createUser();
  user.api = supertest
    .agent(createApp(dependencies))
    .auth(user.token, { type: 'bearer' });
  merchant = await createMerchant();
});

afterEach(async () => {
  proxy.setFrozen(false);
  await proxy.close();
  await closeDependencies(dependencies).catch(() => undefined);
});

describe('while MySQL does not answer', () => {
  it('answers 503 to more requests than the pool has connections', async () => {
    await user.api.get('/health').expect(200);
    proxy.setFrozen(true);

    const responses = await runConcurrently(6, () =>
      postPayment(user, merchant)
    );

    expect(countResponses(responses)).toEqual({ SERVICE_UNAVAILABLE: 6 });
  });

  it('debits only the payment that is made after it answers again', async () => {
    proxy.setFrozen(true);
    await postPayment(user, merchant, { amountYen: 100 });
    proxy.setFrozen(false);

    await postPayment(user, merchant, { amountYen: 200 });

    expect(await listLedgerEntries(user.accountId)).toMatchObject([
      { amountYen: 200 },
    ]);
  });
});

describe('while MySQL is read-only', () => {
  // `super_read_only` is global and would fail the other test files, so one connection imitates it.
  async function demoteConnection() {
    const connection = await dependencies.pool.driverPool.getConnection();
    vi.spyOn(
      dependencies.pool.driverPool,
      'getConnection'
    ).mockResolvedValueOnce(connection);
    vi.spyOn(connection, 'execute').mockImplementation((sql) =>
      connection.query(
        sql.includes('@@read_only')
          ? sql.replace('@@read_only', '1')
          : "SIGNAL SQLSTATE 'HY000' SET MYSQL_ERRNO = 1290"
      )
    );
    return vi.spyOn(connection, 'destroy');
  }

  const REQUESTS = [
    ['/health', () => user.api.get('/health')],
    ['a payment', () => postPayment(user, merchant)],
  ];

  it.each(REQUESTS)('answers %s with 503', async (_title, sendRequest) => {
    await demoteConnection();

    expect((await sendRequest()).status).toBe(503);
  });

  it.each(REQUESTS)(
    'discards the connection that %s used',
    async (_title, sendRequest) => {
      const destroyConnection = await demoteConnection();

      await sendRequest();

      expect(destroyConnection).toHaveBeenCalled();
    }
  );
});
