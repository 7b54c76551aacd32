import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '../../src/errors.js';
import type { Sandbox } from './context.js';

/** Plays a store terminal: calls the merchant API with a sandbox merchant's key and returns the body. */
export async function callMerchantApi(
  { state, apiUrls }: Sandbox,
  merchantId: string,
  {
    method,
    path,
    body,
  }: { method: 'GET' | 'POST'; path: string; body?: object }
): Promise<object> {
  const merchant = state.merchants.get(merchantId);
  if (!merchant) {
    throw createNotFoundError('Sandbox merchant', merchantId);
  }
  const response = await fetch(`${apiUrls[0]}/merchant${path}`, {
    method,
    headers: {
      'Authorization': `Bearer ${merchant.apiKey}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    },
    body: JSON.stringify(body),
  });
  return (await response.json()) as object;
}
