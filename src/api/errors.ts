import type { ErrorCode, Schemas } from '../types/api';

/** The server refused the request with a 4xx, so the requested action did not happen. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';

  constructor(
    readonly status: number,
    readonly body: Schemas['Error']
  ) {
    super(`The server refused the request with ${body.code}`);
  }
}

/** The app was offline, so it did not send the request. */
export class OfflineError extends Error {
  override readonly name = 'OfflineError';

  constructor() {
    super('The request was not sent because the app is offline');
  }
}

/** A timeout, a network error or a 5xx. The request may or may not have taken effect. */
export class UnknownOutcomeError extends Error {
  override readonly name: string = 'UnknownOutcomeError';

  /** `status` is undefined if no response arrived, and `code` unless the API itself sent it. */
  constructor(
    readonly status?: number,
    readonly code?: ErrorCode
  ) {
    super(
      status
        ? `The server responded with status ${status}`
        : 'No response arrived'
    );
  }
}

/** Neither a write nor its repeat was answered. */
export class UnconfirmedWriteError extends UnknownOutcomeError {
  override readonly name = 'UnconfirmedWriteError';
}

export function getRefusalCode(error: unknown): ErrorCode | undefined {
  return error instanceof RefusalError ? error.body.code : undefined;
}

/** True if the server answered, and a network behind it did not. */
export function isGatewayOutage(error: unknown): boolean {
  return (
    error instanceof UnknownOutcomeError && error.code === 'GATEWAY_UNAVAILABLE'
  );
}
