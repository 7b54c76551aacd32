import { beforeEach, describe, expect, it } from 'vitest';
import { runOutboxTasks } from '../../src/jobs/outbox.js';
import { DAY_MS } from '../../src/time.js';
import { createUser } from '../support/clients.js';
import { runConcurrently } from '../support/concurrency.js';
import { approveKycCase } from '../support/kyc.js';
import {
  endOutage,
  flushOutbox,
  retryOutbox,
  startOutage,
} from '../support/outbox.js';
import { advanceClock, listMessages } from '../support/sandbox.js';
import { selectStoredRows } from '../support/storedRows.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

describe('the outbox job, with one queued SMS notice', () => {
  let user;

  beforeEach(async () => {
    user = await createUser({ kycStatus: 'pending' });
    await approveKycCase(user.userId);
  });

  it('does not repeat a notice that the carrier has accepted', async () => {
    await flushOutbox();

    await retryOutbox();

    expect(await listMessages(user.phone)).toHaveLength(1);
  });

  it('sends it once when several instances run at the same time', async () => {
    await runConcurrently(4, () => runOutboxTasks(server.dependencies, 'sms'));

    expect(await listMessages(user.phone)).toHaveLength(1);
  });

  it('waits for the backoff after a failure', async () => {
    startOutage('sms');
    await flushOutbox();
    endOutage();

    await runOutboxTasks(server.dependencies, 'sms');

    expect(await listMessages(user.phone)).toEqual([]);
  });

  it('retries until the carrier accepts it', async () => {
    startOutage('sms');
    await flushOutbox();
    await retryOutbox();
    endOutage();

    await retryOutbox();

    expect(await listMessages(user.phone)).toHaveLength(1);
  });

  it('discards a notice that is undeliverable for a day', async () => {
    startOutage('sms');
    await flushOutbox();
    advanceClock(DAY_MS);

    await flushOutbox();

    expect(await selectStoredRows('SELECT * FROM outbox_tasks')).toEqual([]);
  });
});
