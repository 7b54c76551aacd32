import express, {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { computeHmac } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { findBearerToken } from '../../http/operation.js';
import {
  MAX_BODY_BYTES,
  type ValidatedRequest,
} from '../../http/requestValidator.js';
import { hasRequest, type RequestIdentity } from './repository.js';
import { finishRequest, startRequest, type StoredResponse } from './service.js';

/** These calls revoke their own token, so their repeat could not pass authentication. */
const SESSION_ENDING_PATHS = [
  '/auth/restart',
  '/auth/sign-out',
  '/me/deletion',
  '/me/freeze',
];

/** A money call or a finalize call, whose key belongs to the transaction pipeline. */
function declaresIdempotencyKey({ openapi }: ValidatedRequest): boolean {
  const parameters = openapi?.schema.parameters ?? [];
  return parameters.some(({ $ref }) => $ref?.includes('/IdempotencyKey'));
}

function computeIdentity(
  hmacKey: string,
  request: Request,
  key: string
): RequestIdentity {
  const files = Array.isArray(request.files) ? request.files : [];
  const content = JSON.stringify([
    request.method,
    request.originalUrl,
    request.body,
    files.map(({ fieldname, buffer }) => [
      fieldname,
      computeHmac(hmacKey, buffer),
    ]),
  ]);
  return {
    keyHash: computeHmac(
      hmacKey,
      JSON.stringify([findBearerToken(request), key])
    ),
    requestHash: computeHmac(hmacKey, key + content),
  };
}

/** A request that was stored under the secondary HMAC key keeps that identity. */
async function identifyRequest(
  { pool, config }: Dependencies,
  request: Request,
  key: string
): Promise<RequestIdentity> {
  if (config.HMAC_KEY_SECONDARY) {
    const identity = computeIdentity(config.HMAC_KEY_SECONDARY, request, key);
    if (await hasRequest(pool, identity)) {
      return identity;
    }
  }
  return computeIdentity(config.HMAC_KEY, request, key);
}

/** Sends the response only after `callback` has settled, so that a repeat never overtakes it. */
function runBeforeSend(
  response: Response,
  callback: (storedResponse: StoredResponse) => Promise<void>
): void {
  const send = response.send.bind(response);
  // Both `json` and `sendStatus` call `send`.
  response.send = (text: string) => {
    const status = response.statusCode;
    const body = status === 204 ? undefined : (JSON.parse(text) as object);
    void callback({ status, body })
      .catch((error: unknown) =>
        response.req.log.error({ error }, 'Storing the response failed')
      )
      .then(() => send(text));
    return response;
  };
}

function createReplayHandler(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const key = request.get('Idempotency-Key');
    if (!key) {
      next();
      return;
    }
    const identity = await identifyRequest(dependencies, request, key);
    const firstResponse = await startRequest(dependencies, identity);
    if (firstResponse) {
      response.status(firstResponse.status).json(firstResponse.body);
      return;
    }
    runBeforeSend(response, (storedResponse) =>
      finishRequest(dependencies, identity, storedResponse)
    );
    next();
  };
}

/** Runs before authentication, for the calls that end their own session. */
export function createSessionEndReplay(dependencies: Dependencies): Router {
  return Router({ caseSensitive: true, strict: true }).post(
    SESSION_ENDING_PATHS,
    express.json({ limit: MAX_BODY_BYTES }),
    createReplayHandler(dependencies)
  );
}

/** Answers the repeat of a write that succeeded with its first response. It needs the validated request. */
export function createWriteReplay(dependencies: Dependencies): RequestHandler {
  const replayResponse = createReplayHandler(dependencies);
  return (request, response, next) =>
    ['GET', 'HEAD'].includes(request.method) ||
    SESSION_ENDING_PATHS.includes(request.path) ||
    declaresIdempotencyKey(request)
      ? next()
      : replayResponse(request, response, next);
}
