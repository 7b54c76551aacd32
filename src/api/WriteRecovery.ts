import { onlineManager, type QueryClient } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { sleep } from '../utils/sleep';
import { UnconfirmedWriteError, UnknownOutcomeError } from './errors';

const KEY_HEADER = 'Idempotency-Key';
const ONLINE_CHECK_INTERVAL_MS = 1000;
const MAX_ONLINE_CHECK_COUNT = 10;

/** Finalize calls have a retry loop, and a present code is replaced instead of recovered. */
const SELF_RECOVERING_PATHS = /\/(submissions|present-codes)\b/;

type SendRequest = (request: Request) => Promise<Response>;

/** A request with its own key moves money, and is never sent twice. */
export function isRepeatableWrite({ method, headers, url }: Request): boolean {
  return (
    !['GET', 'HEAD'].includes(method) &&
    !headers.has(KEY_HEADER) &&
    !SELF_RECOVERING_PATHS.test(url)
  );
}

function isResponseLost(error: unknown): boolean {
  return error instanceof UnknownOutcomeError && error.code === undefined;
}

/** Resolves to false if the app stays offline. */
async function waitUntilOnline(): Promise<boolean> {
  for (let count = 0; count < MAX_ONLINE_CHECK_COUNT; count++) {
    await sleep(ONLINE_CHECK_INTERVAL_MS);
    if (onlineManager.isOnline()) {
      return true;
    }
  }
  return false;
}

/** It repeats only once, because the server counts a wrong PIN or code each time. */
async function sendWithOneRepeat(
  request: Request,
  sendRequest: SendRequest
): Promise<Response> {
  async function sendCopy(): Promise<Response | undefined> {
    try {
      return await sendRequest(request.clone());
    } catch (error) {
      if (isResponseLost(error) && !request.signal?.aborted) {
        return undefined;
      }
      throw error;
    }
  }

  let response = await sendCopy();
  if (!response && (await waitUntilOnline())) {
    response = await sendCopy();
  }
  if (!response) {
    throw new UnconfirmedWriteError();
  }
  return response;
}

/**
 * Finds out the result of a write whose response was lost, by repeating it under the
 * same idempotency key. The server answers a repeat with the first response.
 */
export class WriteRecovery {
  private failedWrite: { requestLine: string; key: string } | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  async sendWrite(
    request: Request,
    sendRequest: SendRequest
  ): Promise<Response> {
    const requestLine = `${request.method} ${request.url}`;
    // The user's own retry keeps the key. The server runs it anew if its body differs.
    const key =
      this.failedWrite?.requestLine === requestLine
        ? this.failedWrite.key
        : uuid.v4();
    this.failedWrite = undefined;
    request.headers.set(KEY_HEADER, key);

    try {
      return await (onlineManager.isOnline()
        ? sendWithOneRepeat(request, sendRequest)
        : sendRequest(request));
    } catch (error) {
      if (error instanceof UnknownOutcomeError) {
        this.failedWrite = { requestLine, key };
        this.queryClient.invalidateQueries();
      }
      throw error;
    }
  }
}
