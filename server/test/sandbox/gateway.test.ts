import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { executeDueInstructions } from '../../dev/sandbox/submissions.js';
import { HOUR_MS } from '../../src/time.js';
import {
  advanceClock,
  listLedgerEntries,
  postSandbox,
} from '../support/sandbox.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createDebit,
  createGatewayClient,
  finalizeDebit,
  postDebit,
} from './gatewayClient.js';

const NOT_RECEIVED = { status: 'refused', code: 'NOT_RECEIVED' };
const WAIT_TIMEOUT_MS = 15_000;

useTestServer();

let debit;

beforeEach(async () => {
  debit = await createDebit(server.sandbox);
});

describe('references', () => {
  it('executes a repeated reference once', async () => {
    await postDebit(server.sandbox, debit);

    await postDebit(server.sandbox, debit);

    expect(await listLedgerEntries(debit.accountId)).toHaveLength(1);
  });

  it('finalizes a received reference with its outcome', async () => {
    const { body: outcome } = await postDebit(server.sandbox, debit);

    expect(await finalizeDebit(server.sandbox, debit)).toEqual(outcome);
  });

  it('finalizes an unknown reference as not received', async () => {
    expect(await finalizeDebit(server.sandbox, debit)).toEqual(NOT_RECEIVED);
  });

  it('refuses a debit that arrives after its reference was finalized', async () => {
    await finalizeDebit(server.sandbox, debit);

    const response = await postDebit(server.sandbox, debit);

    expect(response.body).toEqual(NOT_RECEIVED);
    expect(await listLedgerEntries(debit.accountId)).toEqual([]);
  });

  it('refuses an authorization that arrives after its revocation', async () => {
    const gateway = createGatewayClient(server.sandbox);
    const path = `/bank/authorizations/${randomUUID()}`;
    await gateway.delete(path).expect(204);

    await gateway
      .put(path)
      .send({
        bankCode: '0001',
        branchCode: '001',
        accountType: 'ordinary',
        accountNumber: '1234567',
        applicantNameKana: 'ヤマダ タロウ',
        applicantBirthDate: '1990-04-05',
        returnUrl: 'jikapay://account-links',
      })
      .expect(200);

    expect((await gateway.get(path)).body).toEqual({ status: 'refused' });
  });
});

describe('POST /sandbox/faults', () => {
  function injectFault(mode: string) {
    const { accountId } = debit;
    return postSandbox('/faults', { accountId, mode, delayMs: HOUR_MS });
  }

  async function startDelayedDebit() {
    await injectFault('delay');
    const responsePromise = Promise.resolve(postDebit(server.sandbox, debit));
    const { references } = server.sandbox.state;
    await vi.waitUntil(() => references.get(debit.reference), WAIT_TIMEOUT_MS);
    return { responsePromise };
  }

  function endDelay() {
    advanceClock(HOUR_MS);
    return executeDueInstructions(server.sandbox);
  }

  it('drops a request without recording it', async () => {
    await injectFault('dropRequest');

    await expect(postDebit(server.sandbox, debit)).rejects.toThrow();

    expect(await finalizeDebit(server.sandbox, debit)).toEqual(NOT_RECEIVED);
  });

  it('drops a response after debiting', async () => {
    await injectFault('dropResponse');

    await expect(postDebit(server.sandbox, debit)).rejects.toThrow();

    expect(await listLedgerEntries(debit.accountId)).toHaveLength(1);
  });

  it('refuses a debit while the bank is unavailable', async () => {
    await injectFault('unavailable');

    const response = await postDebit(server.sandbox, debit);

    expect(response.body.code).toBe('BANK_UNAVAILABLE');
  });

  it('finalizes a delayed debit as processing', async () => {
    await startDelayedDebit();

    const outcome = await finalizeDebit(server.sandbox, debit);
    await endDelay();

    expect(outcome).toEqual({ status: 'processing' });
  });

  it('accepts a delayed debit after delayMs', async () => {
    const { responsePromise } = await startDelayedDebit();

    await endDelay();

    expect((await responsePromise).body.status).toBe('accepted');
  });

  it('applies a fault to one submission only', async () => {
    await injectFault('unavailable');
    await postDebit(server.sandbox, debit);

    const response = await postDebit(server.sandbox, {
      ...debit,
      reference: randomUUID(),
    });

    expect(response.body.status).toBe('accepted');
  });
});
