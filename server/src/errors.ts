import type { Schemas } from './types/api.js';

export type ErrorCode = Schemas['ErrorCode'];

type ErrorDetails = Omit<Schemas['Error'], 'code' | 'message'>;

/** A refusal that the caller is told about. `message` must hold no secret. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {}
  ) {
    super(message);
  }
}

export function createNotFoundError(
  resourceName: string,
  id: string
): ApiError {
  return new ApiError('NOT_FOUND', `${resourceName} ${id} does not exist`);
}

/** A 503, because a 4xx on a money call would claim that no request with its key can still move money. */
export function createUnavailableError(message: string): ApiError {
  return new ApiError('SERVICE_UNAVAILABLE', message, { retryAfterSeconds: 1 });
}

/** Throws a refusal that was returned as a value, so that its database transaction could commit. */
export function throwIfRefused<Result>(result: Result | ApiError): Result {
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
