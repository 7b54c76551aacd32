import type { Dispatcher } from 'undici';
import type { z } from 'zod';

/** The call timed out, failed or returned an unreadable body. Its effect is unknown. */
export class GatewayError extends Error {
  override readonly name = 'GatewayError';
}

interface GatewayRequest<Result> {
  method: Dispatcher.HttpMethod;
  path: string;
  body?: object;
  responseSchema: z.ZodType<Result>;
  /** Replaces the client's timeout. */
  timeoutMs?: number;
}

export type SendRequest = <Result>(
  request: GatewayRequest<Result>
) => Promise<Result>;

interface HttpClientOptions {
  dispatcher: Dispatcher;
  baseUrl: string;
  apiKey: string;
  /** Covers the whole call: connecting, the headers and the body. */
  timeoutMs: number;
}

/** The client never retries. */
export function createHttpClient({
  dispatcher,
  baseUrl,
  apiKey,
  timeoutMs: defaultTimeoutMs,
}: HttpClientOptions): SendRequest {
  const { origin, pathname } = new URL(baseUrl);
  const basePath = pathname.replace(/\/$/, '');
  const headers = {
    'authorization': `Bearer ${apiKey}`,
    'content-type': 'application/json',
  };

  return async function sendRequest({
    method,
    path,
    body,
    responseSchema,
    timeoutMs = defaultTimeoutMs,
  }) {
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(new Error(`No response in ${timeoutMs} ms`)),
      timeoutMs
    );
    try {
      const response = await dispatcher.request({
        origin,
        path: basePath + path,
        method,
        headers,
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      const responseText = await response.body.text();
      if (response.statusCode >= 300) {
        throw new GatewayError(`Unexpected status ${response.statusCode}`);
      }
      return responseSchema.parse(
        responseText ? JSON.parse(responseText) : undefined
      );
    } catch (error) {
      // The message of a SyntaxError quotes the body, which may hold a bank token.
      const cause =
        error instanceof SyntaxError ? new Error('Invalid JSON') : error;
      throw new GatewayError(`${method} ${path} failed`, { cause });
    } finally {
      clearTimeout(timer);
    }
  };
}
