import type { IncomingMessage } from 'node:http';
import type { Request, Response } from 'express';
import type { Page } from '../db/paging.js';
import { ApiError } from '../errors.js';
import type {
  OperationId,
  RequestBody,
  RequestPath,
  RequestQuery,
  ResponseBody,
} from '../types/api.js';

/** A request that the validator has checked against the operation `Id`. */
export type ApiRequest<Id extends OperationId> = Request<
  RequestPath<Id>,
  ResponseBody<Id>,
  RequestBody<Id>,
  RequestQuery<Id>
>;

export type ApiResponse<Id extends OperationId> = Response<ResponseBody<Id>>;

export function findBearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function getBearerToken(request: IncomingMessage): string {
  const token = findBearerToken(request);
  if (!token) {
    throw new ApiError(
      'UNAUTHENTICATED',
      'The Authorization header holds no bearer token'
    );
  }
  return token;
}

/** For operations whose schema requires the header. */
export function getIdempotencyKey(request: IncomingMessage): string {
  return String(request.headers['idempotency-key']);
}

export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
