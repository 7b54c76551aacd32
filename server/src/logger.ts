import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  message?: string;
  stackFrames?: string[];
  cause?: LoggedError;
}

/** Logs listed properties only. A MySQL message is left out because it quotes row values. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message:
      'sqlMessage' in error && error.sqlMessage ? undefined : error.message,
    stackFrames:
      error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? [],
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Errors are logged under the key `error`. */
export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
