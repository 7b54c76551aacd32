import type { NextFunction, Request, Response } from 'express';
import { DatabaseUnavailableError } from '../db/availability.js';
import { ApiError, createUnavailableError } from '../errors.js';
import { GatewayError } from '../gateways/httpClient.js';
import type { Schemas } from '../types/api.js';
import { ERROR_STATUSES } from './errorStatuses.js';

/** Tests for the 4xx errors of the body parser and the OpenAPI validator. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && Number(error.status) < 500
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof GatewayError) {
    return new ApiError(
      'GATEWAY_UNAVAILABLE',
      'An external network did not respond'
    );
  }
  if (error instanceof DatabaseUnavailableError) {
    return createUnavailableError('The database is unavailable');
  }
  if (!isClientError(error)) {
    return new ApiError('INTERNAL_ERROR', 'Internal server error');
  }
  switch (error.status) {
    case 404:
      return new ApiError('NOT_FOUND', error.message);
    case 413:
      return new ApiError('PAYLOAD_TOO_LARGE', error.message);
    default:
      return new ApiError('INVALID_REQUEST', error.message);
  }
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response<Schemas['Error']>,
  _next: NextFunction
): void {
  const { code, message, details } = toApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({ error }, 'Request failed');
  }
  if (details.retryAfterSeconds) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ code, message, ...details });
}
