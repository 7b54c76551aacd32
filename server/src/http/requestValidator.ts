import { fileURLToPath } from 'node:url';
import express, { type RequestHandler } from 'express';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url)
);

export const MAX_BODY_BYTES = 16 * 1024;
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;

/** Parses the body, and refuses any request that `openapi.yaml` does not describe. */
export function createRequestValidator(): RequestHandler[] {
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
  ];
}
