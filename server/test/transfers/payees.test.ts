import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../support/clients.js';
import {
  injectFault,
  runJobsAfterGatewayTimeout,
} from '../support/interruptions.js';
import { postSandbox } from '../support/sandbox.js';
import { useTestServer } from '../support/testServer.js';
import {
  HANAKO_ALIAS,
  listHistory,
  resolveRecipient,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

describe('saved payees', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
  });

  async function listPayees() {
    const response = await user.api.get('/payees').expect(200);
    return response.body.items;
  }

  /** Saves a payee named モリ アオイ, and changes its name at the network to ハヤシ アオイ. */
  async function createRenamedPayee() {
    const destination = {
      method: 'alias',
      aliasValue: `${randomUUID()}@example.com`,
    };
    await postSandbox('/external-aliases', {
      ...destination,
      name: 'モリ アオイ',
    });
    await sendTransfer(user, { destination });
    await postSandbox('/external-aliases', {
      ...destination,
      name: 'ハヤシ アオイ',
    });
    return destination;
  }

  it('include the destination of a completed transfer', async () => {
    await sendTransfer(user);

    expect(await listPayees()).toMatchObject([
      { destination: HANAKO_ALIAS, resolvedName: 'サトウ ハナコ' },
    ]);
  });

  it('include the destination of a transfer that completes late', async () => {
    await injectFault(user, 'dropResponse');
    await sendTransfer(user);

    await runJobsAfterGatewayTimeout();

    expect(await listPayees()).toHaveLength(1);
  });

  it('omit the destination of a failed transfer', async () => {
    await injectFault(user, 'unavailable');

    await sendTransfer(user);

    expect(await listPayees()).toEqual([]);
  });

  it('are listed most recently used first', async () => {
    await sendTransfer(user);
    await sendTransfer(user, {
      destination: { method: 'alias', aliasValue: 'ken@example.com' },
    });

    await sendTransfer(user);

    expect(await listPayees()).toMatchObject([
      { resolvedName: 'サトウ ハナコ' },
      { resolvedName: 'ヤマモト ケン' },
    ]);
  });

  it('hold one entry for a destination that was typed in two ways', async () => {
    for (const aliasValue of ['080-1111-0003', '+818011110003']) {
      await sendTransfer(user, {
        destination: { method: 'alias', aliasValue },
      });
    }

    expect(await listPayees()).toHaveLength(1);
  });

  it('can be deleted without a change to History', async () => {
    const { body: transfer } = await sendTransfer(user);
    const [payee] = await listPayees();

    await user.api.delete(`/payees/${payee.id}`);

    expect(await listPayees()).toEqual([]);
    expect(await listHistory(user)).toEqual([transfer]);
  });

  it('report no previous name while the name is unchanged', async () => {
    await sendTransfer(user);

    const response = await resolveRecipient(user);

    expect(response.body.previousName).toBeNull();
  });

  it('report the previous name after a change', async () => {
    const destination = await createRenamedPayee();

    const response = await resolveRecipient(user, destination);

    expect(response.body).toMatchObject({
      resolvedName: 'ハヤシ アオイ',
      previousName: 'モリ アオイ',
    });
  });

  it('take the new name with the next transfer', async () => {
    const destination = await createRenamedPayee();

    await sendTransfer(user, { destination });

    expect(await listPayees()).toMatchObject([
      { resolvedName: 'ハヤシ アオイ' },
    ]);
  });
});
