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
