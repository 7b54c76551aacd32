import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { postWebhook } from '../../dev/sandbox/webhooks.js';
import { computeHmac } from '../../src/crypto.js';
import {
  createApiClient,
  createMerchant,
  createUser,
  postPayment,
} from '../support/clients.js';
import { countBy, runConcurrently } from '../support/concurrency.js';
import {
  injectFault,
  runWithFailingInserts,
} from '../support/interruptions.js';
import { server, useTestServer } from '../support/testServer.js';
import {
  createHeldTransfer,
  getTransaction,
  listEventTypes,
  sendTransfer,
} from '../support/transactions.js';

useTestServer();

const ACCEPTED = { status: 'accepted', networkRef: '123456789012' };
const RETURNED = { ...ACCEPTED, status: 'returned' };
const REFUSED = { status: 'refused', code: 'RECIPIENT_UNAVAILABLE' };

let user;
let transfer;

beforeEach(async () => {
  user = await createUser();
  await injectFault(user, 'dropResponse');
  ({ body: transfer } = await sendTransfer(user));
});

function postOutcome(
  outcome,
  { network = 'transfer', reference = transfer.id } = {}
) {
  return postWebhook(server.sandbox, network, {
    type: 'outcomeChanged',
    reference,
    outcome,
  });
}

async function getTransferStatus() {
  return (await getTransaction(user, transfer.id)).status;
}

describe('the webhook signature', () => {
  function postRawWebhook(body: string, signature?: string) {
    return createApiClient()
      .post('/webhooks/transfer')
      .type('json')
      .set(signature ? { 'Webhook-Signature': signature } : {})
      .send(body);
  }

  function signBody(body: string, secretName = 'TRANSFER_WEBHOOK_SECRET') {
    return computeHmac(server.dependencies.config[secretName], body);
  }

  it.each([
    ['is missing', () => undefined],
    ['is malformed', () => 'abc'],
    ['belongs to another body', (body) => signBody(`${body} `)],
    [
      "uses another network's secret",
      (body) => signBody(body, 'BANK_WEBHOOK_SECRET'),
    ],
  ])('is refused when it %s', async (_title, getSignature) => {
    const body = JSON.stringify({
      type: 'outcomeChanged',
      reference: transfer.id,
      outcome: ACCEPTED,
    });

    const response = await postRawWebhook(body, getSignature(body));

    expect(response.status).toBe(401);
    expect(await getTransferStatus()).toBe('pending');
  });

  it('does not make a malformed body acceptable', async () => {
    const response = await postRawWebhook('{', signBody('{'));

    expect(response.status).toBe(400);
  });
});

describe('an outcome webhook', () => {
  it('completes a pending transaction', async () => {
    const response = await postOutcome(ACCEPTED);

    expect(response.status).toBe(204);
    expect(await getTransferStatus()).toBe('completed');
  });

  it("fails a pending transaction with the network's code and message", async () => {
    await postOutcome({ ...REFUSED, message: '口座が解約されています' });

    expect(await getTransaction(user, transfer.id)).toMatchObject({
      status: 'failed',
      failureCode: 'RECIPIENT_UNAVAILABLE',
      failureMessage: '口座が解約されています',
    });
  });

  it('is acknowledged every time and applied once', async () => {
    const responses = await runConcurrently(10, () => postOutcome(ACCEPTED));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 10 });
    expect(await listEventTypes(user)).toEqual(['transactionCompleted']);
  });

  it('keeps a return that arrives before the acceptance', async () => {
    await postOutcome(RETURNED);

    await postOutcome(ACCEPTED);

    expect(await getTransferStatus()).toBe('returned');
    expect(await listEventTypes(user)).toEqual(['transferReturned']);
  });

  it.each([
    ['completed', ACCEPTED, { status: 'processing' }],
    ['completed', ACCEPTED, REFUSED],
    ['failed', REFUSED, ACCEPTED],
    ['failed', REFUSED, RETURNED],
  ])(
    'leaves a transaction %s after %j and %j',
    async (expectedStatus, firstOutcome, secondOutcome) => {
      await postOutcome(firstOutcome);

      await postOutcome(secondOutcome);

      expect(await getTransferStatus()).toBe(expectedStatus);
    }
  );

  it('is logged when it contradicts the stored result', async () => {
    await postOutcome(REFUSED);

    await postOutcome(ACCEPTED);

    expect(
      server.logLines.filter((line) => line.includes(transfer.id))
    ).toContainEqual(
      expect.stringContaining('Outcome contradicts the stored result')
    );
  });

  it('is not acknowledged when its commit fails', async () => {
    const response = await runWithFailingInserts('events', () =>
      postOutcome(ACCEPTED)
    );

    expect(response.status).toBe(500);
    expect(await getTransferStatus()).toBe('pending');
  });

  it('is refused from a network that did not receive the reference', async () => {
    const response = await postOutcome(ACCEPTED, { network: 'tax' });

    expect(response.status).toBe(404);
    expect(await getTransferStatus()).toBe('pending');
  });

  it('is refused for an unknown reference', async () => {
    const response = await postOutcome(ACCEPTED, { reference: randomUUID() });

    expect(response.status).toBe(404);
  });

  it('does not complete a held transaction', async () => {
    const heldTransfer = await createHeldTransfer(user);

    await postOutcome(ACCEPTED, { reference: heldTransfer.id });

    expect(await getTransaction(user, heldTransfer.id)).toEqual(heldTransfer);
  });

  it('cannot return a store payment', async () => {
    const { body: payment } = await postPayment(user, await createMerchant());

    const response = await postOutcome(RETURNED, {
      network: 'bank',
      reference: payment.id,
    });

    expect(response.status).toBe(400);
    expect(await getTransaction(user, payment.id)).toEqual(payment);
  });
});
