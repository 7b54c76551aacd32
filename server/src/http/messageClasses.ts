import { IncomingMessage, ServerResponse, type ServerOptions } from 'node:http';
import type { Express, Request, Response } from 'express';

export type MessageClasses = Pick<
  ServerOptions,
  'IncomingMessage' | 'ServerResponse'
>;

/**
 * Returns the `createServer` options that construct requests and responses with
 * the prototypes of `app`. Express would otherwise change the prototype of each
 * one, which defeats V8's inline caches in every middleware and in `node:http`.
 */
export function createMessageClasses(app: Express): MessageClasses {
  class AppRequest extends IncomingMessage {}
  class AppResponse<
    Message extends IncomingMessage,
  > extends ServerResponse<Message> {}

  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  app.request = AppRequest.prototype as Request;
  app.response = AppResponse.prototype as Response;
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse };
}
