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
          files: 3,
          fields: 10,
          fieldSize: MAX_BODY_BYTES,
        },
      },
    }),
    translateUploadError,
  ];
}
