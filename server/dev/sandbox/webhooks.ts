import { randomInt, randomUUID } from 'node:crypto';
import { computeHmac } from '../../src/crypto.js';
import type { GatewaySchemas, Network } from '../../src/types/gateway.js';
import type { Sandbox } from './context.js';

const DELIVERY_TIMEOUT_MS = 5000;

export function enqueueWebhook(
  { state }: Sandbox,
  network: Network,
  webhook: GatewaySchemas['Webhook']
): void {
  for (
    let copyIndex = 0;
    copyIndex < state.getSettings().webhookCopyCount;
    copyIndex++
  ) {
    const id = randomUUID();
    state.webhooks.set(id, { id, network, webhook });
  }
}

/** Signs `webhook` and posts it once, to any server instance. */
export function postWebhook(
  { apiUrls, dependencies: { config } }: Sandbox,
  network: Network,
  webhook: GatewaySchemas['Webhook']
): Promise<Response> {
  const secrets = {
    bank: config.BANK_WEBHOOK_SECRET,
    transfer: config.TRANSFER_WEBHOOK_SECRET,
    tax: config.TAX_WEBHOOK_SECRET,
  };
  const body = JSON.stringify(webhook);
  return fetch(`${apiUrls[randomInt(apiUrls.length)]}/webhooks/${network}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Webhook-Signature': computeHmac(secrets[network], body),
    },
    body,
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
}

/** A webhook stays queued until the server acknowledges it. */
export async function deliverWebhooks(sandbox: Sandbox): Promise<void> {
  const { state } = sandbox;
  const queuedWebhooks = state.webhooks.list();
  // A webhook must not report a change that a restart would lose.
  await state.save();
  await Promise.allSettled(
    queuedWebhooks.map(async ({ id, network, webhook }) => {
      const response = await postWebhook(sandbox, network, webhook);
      await response.body?.cancel();
      if (response.ok) {
        state.webhooks.delete(id);
      }
    })
  );
  await state.save();
}
