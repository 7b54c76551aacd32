import { setTimeout as sleep } from 'node:timers/promises';
import { request } from 'undici';
import type { Sandbox } from '../../dev/sandbox/context.js';

const RESPONSE_TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 400;

export interface ApiRequest {
  method: 'GET' | 'POST';
  path: string;
  token: string;
  idempotencyKey?: string;
  query?: Record<string, string>;
  body?: object;
}

export interface ApiResponse {
  statusCode: number;
  body: unknown;
}

/** Returns undefined if the outcome is unknown: a timeout, a network error or a 5xx. */
export async function sendOnce(
  apiUrl: string,
  { method, path, token, idempotencyKey, query, body }: ApiRequest
): Promise<ApiResponse | undefined> {
  try {
    const response = await request(apiUrl + path, {
      method,
      query,
      headers: {
        'authorization': `Bearer ${token}`,
        'content-type': body && 'application/json',
        'idempotency-key': idempotencyKey,
      },
      body: JSON.stringify(body),
      headersTimeout: RESPONSE_TIMEOUT_MS,
      bodyTimeout: RESPONSE_TIMEOUT_MS,
    });
    const { statusCode } = response;
    const responseBody = await response.body.json();
    return statusCode < 500 ? { statusCode, body: responseBody } : undefined;
  } catch {
    return undefined;
  }
}

/** Repeats a call that is safe to repeat, alternating between the running instances. */
export async function sendUntilAnswered(
  { apiUrls }: Sandbox,
  apiRequest: ApiRequest
): Promise<ApiResponse> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const apiUrl = apiUrls[attemptIndex % apiUrls.length];
    const response = apiUrl && (await sendOnce(apiUrl, apiRequest));
    if (response) {
      return response;
    }
    await sleep(RETRY_INTERVAL_MS);
  }
  throw new Error(
    `${apiRequest.path} was not answered in ${MAX_ATTEMPT_COUNT} attempts`
  );
}

/** Like `sendUntilAnswered`, but throws on a refusal. */
export async function fetchBody<Body>(
  sandbox: Sandbox,
  apiRequest: ApiRequest
): Promise<Body> {
  const { statusCode, body } = await sendUntilAnswered(sandbox, apiRequest);
  if (statusCode >= 400) {
    throw new Error(
      `${apiRequest.path} returned ${statusCode}: ${JSON.stringify(body)}`
    );
  }
  return body as Body;
}
