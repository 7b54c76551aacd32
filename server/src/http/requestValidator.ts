import { fileURLToPath } from 'node:url';
import express, {
  type ErrorRequestHandler,
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { ApiError } from '../errors.js';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url)
);

export const MAX_BODY_BYTES = 16 * 1024;
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

/** The validator reports a truncated or aborted upload as a server failure. */
function translateUploadError(
  error: unknown,
  request: Request,
  _response: Response,
  next: NextFunction
): void {
  const isUploadError =
    error instanceof OpenApiValidator.error.InternalServerError &&
    request.is('multipart');
  next(
    isUploadError
      ? new ApiError(
          'INVALID_REQUEST',
          'The multipart body is malformed or incomplete'
        )
      : error
  );
}

/** The validator attaches the operation that a request matched. */
export type ValidatedRequest = Request & {
  openapi?: {
    schema: { parameters?: { $ref?: string }[]; requestBody?: object };
  };
};

/** The validator ignores the body of an operation that takes none. */
function refuseUndeclaredBody(
  request: ValidatedRequest,
  _response: Response,
  next: NextFunction
): void {
  const hasFields = request.is('json')
    ? Object.keys(request.body ?? {}).length > 0
    : Number(request.get('Content-Length')) > 0;
  if (hasFields && !request.openapi?.schema.requestBody) {
    throw new ApiError('INVALID_REQUEST', 'This operation takes no body');
  }
  next();
}

/** The validator takes an optional body that has no `Content-Type` for an absent one. */
function refuseUntypedBody(
  request: Request,
  _response: Response,
  next: NextFunction
): void {
  if (Buffer.isBuffer(request.body) && request.body.length > 0) {
    throw new ApiError('INVALID_REQUEST', 'A body needs a Content-Type header');
  }
  next();
}

/** The validator coerces "Infinity" to an integer, and then skips its bounds. */
function refuseInfiniteNumbers(
  request: Request,
  _response: Response,
  next: NextFunction
): void {
  for (const [name, value] of Object.entries<unknown>(request.query)) {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new ApiError('INVALID_REQUEST', `${name} must be finite`);
    }
  }
  next();
}

/** Parses the body, and refuses any request that `openapi.yaml` does not describe. */
export function createRequestValidator(): (
  RequestHandler | ErrorRequestHandler
)[] {
  return [
    express.json({ limit: MAX_BODY_BYTES }),
    ...OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      validateSecurity: false,
      fileUploader: {
        limits: {
          fileSize: MAX_IMAGE_BYTES,
          files: 4,
          fields: 10,
          fieldSize: MAX_BODY_BYTES,
        },
      },
    }),
    translateUploadError,
    refuseUndeclaredBody,
    express.raw({
      type: ({ headers }) => !headers['content-type'],
      limit: MAX_BODY_BYTES,
    }),
    refuseUntypedBody,
    refuseInfiniteNumbers,
  ];
}
