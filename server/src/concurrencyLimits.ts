import { once } from 'node:events';
import type { Request, RequestHandler } from 'express';
import { isTerminalPath } from './authentication.js';
import { MAX_REQUEST_AGE_MS } from './http/abortSignal.js';
import { findBearerToken } from './http/operation.js';
import { KeyedQueue, type QueueLimits } from './KeyedQueue.js';
import { MINUTE_MS } from './time.js';

export const MAX_REQUESTS_PER_TOKEN = 6;
const MAX_UPLOAD_COUNT = 8;

/** A request with a key waits, before its body is read, until few enough others with that key are running. */
function limitRequests(
  limits: QueueLimits,
  getKey: (request: Request) => string | undefined
): RequestHandler {
  const queue = new KeyedQueue(limits);
  return async (request, response, next) => {
    const key = getKey(request);
    if (key === undefined) {
      next();
      return;
    }
    await queue.runTask(key, async () => {
      if (!response.closed) {
        next();
        await once(response, 'close');
      }
    });
  };
}

/** A merchant's many terminals share one key, so it has no limit. */
function findUserToken(request: Request): string | undefined {
  return isTerminalPath(request.path) ? undefined : findBearerToken(request);
}

/** Runs before authentication, which takes a connection. */
export function createTokenLimit(findToken = findUserToken): RequestHandler {
  return limitRequests(
    { concurrency: MAX_REQUESTS_PER_TOKEN, maxWaitMs: MAX_REQUEST_AGE_MS },
    findToken
  );
}

/** Bounds the memory that buffers uploads: one for each user, and a few for the process. */
export function createUploadLimits(): RequestHandler[] {
  return [
    limitRequests({ concurrency: 1, maxWaitMs: MINUTE_MS }, (request) =>
      request.is('multipart') ? request.session?.userId : undefined
    ),
    limitRequests(
      { concurrency: MAX_UPLOAD_COUNT, maxWaitMs: MINUTE_MS },
      (request) => (request.is('multipart') ? 'allUsers' : undefined)
    ),
  ];
}
