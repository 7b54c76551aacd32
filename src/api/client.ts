import createClient, { type Client } from 'openapi-fetch';
import type { Schemas } from '../types/api';
import { RefusalError, UnknownOutcomeError } from './errors';
import type { paths } from './schema';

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
  return response && response.status < 500 && isErrorBody(body)
    ? new RefusalError(response.status, body)
    : new UnknownOutcomeError(response?.status);
}

/** Returns a client that never retries, and throws for every response but a 2xx. */
export function createApiClient({
  apiUrl,
  transport,
  timeoutMs = DEFAULT_TIMEOUT_MS,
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

  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken?.();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await sendWithTimeout(request);
    // A response to a session that has since ended must not reach the next user's cache.
    if (token !== getToken?.()) {
      throw new UnknownOutcomeError();
    }
    if (response?.ok) {
      return response;
    }
    const error = await createError(response);
    onError?.(error);
    throw error;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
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
