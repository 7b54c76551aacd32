import type { ServerResponse } from 'node:http';
import type { RequestHandler } from 'express';

/** The app waits 30 s for a money call, and its gateway call may take 20 s of them. */
export const MAX_REQUEST_AGE_MS = 10_000;

declare module 'http' {
  interface IncomingMessage {
    /** Aborts when the client disconnects, or `MAX_REQUEST_AGE_MS` after the request arrived. */
    admissionSignal?: AbortSignal;
  }
}

/** Aborts after `timeoutMs`, or when the response ends or the client disconnects. */
export function createAbortSignal(
  response: ServerResponse,
  timeoutMs: number
): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort('timeout'), timeoutMs);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort('close');
  });
  return controller.signal;
}

export const attachAdmissionSignal: RequestHandler = (
  request,
  response,
  next
) => {
  request.admissionSignal = createAbortSignal(response, MAX_REQUEST_AGE_MS);
  next();
};
