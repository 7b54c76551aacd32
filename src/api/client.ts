import createClient, { type Client } from 'openapi-fetch';
import type { Schemas } from '../types/api';
import { RefusalError, UnknownOutcomeError } from './errors';
import type { paths } from './schema';
import { isRepeatableWrite, type WriteRecovery } from './WriteRecovery';

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

export type HttpTransport = (
  request: Request,
  options: { signal: AbortSignal }
) => Promise<Response>;

export interface ApiClientOptions {
  apiUrl: string;
  transport: HttpTransport;
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** Without it, no request is ever repeated. */
  writeRecovery?: WriteRecovery;
  getToken?: () => string | undefined;
  onError?: (error: RefusalError | UnknownOutcomeError) => void;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

/** A 4xx without the API's error body comes from a proxy, and proves nothing about the request. */
async function createError(
  response: Response | undefined
): Promise<RefusalError | UnknownOutcomeError> {
  const body: unknown = await response?.json().catch(() => undefined);
  if (!response || !isErrorBody(body)) {
    return new UnknownOutcomeError(response?.status);
  }
  return response.status < 500
    ? new RefusalError(response.status, body)
    : new UnknownOutcomeError(response.status, body.code);
}

/** Returns a client that throws for every response but a 2xx. */
export function createApiClient({
  apiUrl,
  transport,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  headers,
  writeRecovery,
  getToken,
  onError,
}: ApiClientOptions): ApiClient {
  /** Resolves to undefined if no response arrives. */
  async function sendWithTimeout(
    request: Request
  ): Promise<Response | undefined> {
    if (request.signal?.aborted) {
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    request.signal?.addEventListener('abort', () => controller.abort());
    const response = await transport(request, {
      signal: controller.signal,
    }).catch(() => undefined);
    clearTimeout(timer);
    return response;
  }

  /** A session that has ended sends no repeat, and its responses must not reach the next user's cache. */
  function assertSameSession(token: string | undefined): void {
    if (token !== getToken?.()) {
      throw new UnknownOutcomeError();
    }
  }

  async function sendOnce(
    request: Request,
    token: string | undefined
  ): Promise<Response> {
    assertSameSession(token);
    const response = await sendWithTimeout(request);
    assertSameSession(token);
    if (response?.ok) {
      return response;
    }
    const error = await createError(response);
    onError?.(error);
    throw error;
  }

  function sendRequest(request: Request): Promise<Response> {
    const token = getToken?.();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    return writeRecovery && isRepeatableWrite(request)
      ? writeRecovery.sendWrite(request, (copy) => sendOnce(copy, token))
      : sendOnce(request, token);
  }

  return createClient<paths>({ baseUrl: apiUrl, headers, fetch: sendRequest });
}

/** Returns the body of a call whose success response has one. */
export async function readData<Data>(
  call: Promise<{ data?: Data; response: Response }>
): Promise<Data> {
  const { data, response } = await call;
  if (data === undefined) {
    throw new UnknownOutcomeError(response.status);
  }
  return data;
}

/** Returns the items of a list that has a single page. */
export async function readItems<Item>(
  call: Promise<{ data?: { items: Item[] }; response: Response }>
): Promise<Item[]> {
  return (await readData(call)).items;
}
