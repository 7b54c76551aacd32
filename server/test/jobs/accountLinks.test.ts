import { beforeEach, describe, expect, it } from 'vitest';
import { decideAuthorization } from '../../dev/sandbox/bankNetwork.js';
import { refreshPendingLinks } from '../../src/jobs/accountLinks.js';
import { MINUTE_MS, SECOND_MS } from '../../src/time.js';
import {
  hasBankConsent,
  listAccounts,
  startAccountLink,
} from '../support/accountLinks.js';
import { createUser } from '../support/clients.js';
import { endOutage, flushOutbox, startOutage } from '../support/outbox.js';
import { advanceClock } from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';

useTestServer();

const LINK_TIMEOUT_MS = 15 * MINUTE_MS;

describe('the account link job', () => {
  let user;
  let link;

  function approveAtBank() {
    decideAuthorization(server.sandbox, link.id, 'approve');
  }

  function runJob() {
    return refreshPendingLinks(server.dependencies);
  }

  beforeEach(async () => {
    user = await createUser({ accountCount: 0 });
    link = await startAccountLink(user);
  });

  it('completes a link whose app never returned from the bank', async () => {
    await runJob();
    approveAtBank();
    advanceClock(5 * SECOND_MS);

    await runJob();

    expect(await listAccounts(user)).toMatchObject([{ status: 'active' }]);
  });

  it('keeps an undecided link before its timeout', async () => {
    advanceClock(LINK_TIMEOUT_MS - MINUTE_MS);

    await runJob();

    expect(await listAccounts(user)).toMatchObject([{ status: 'linking' }]);
  });

  it('expires an undecided link after 15 minutes', async () => {
    advanceClock(LINK_TIMEOUT_MS);

    await runJob();

    expect(await listAccounts(user)).toEqual([]);
  });

  it('publishes the expiry as an event', async () => {
    advanceClock(LINK_TIMEOUT_MS);

    await runJob();

    const response = await user.api.get('/events');
    expect(response.body.items).toMatchObject([{ type: 'accountLinkFailed' }]);
  });

  it('completes an approved link that it first reads after the timeout', async () => {
    approveAtBank();
    advanceClock(LINK_TIMEOUT_MS);

    await runJob();

    expect(await listAccounts(user)).toMatchObject([{ status: 'active' }]);
  });

  it('revokes a consent that an outage hid until the link expired', async () => {
    approveAtBank();
    startOutage('bank');
    advanceClock(LINK_TIMEOUT_MS);
    await runJob();
    endOutage();

    await flushOutbox();

    expect(hasBankConsent(link)).toBe(false);
  });
});
