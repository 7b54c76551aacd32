import type { TFunction } from 'i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import type { ErrorCode } from '../../../types/api';

/** Why the latest code was not accepted. */
export interface Rejection {
  message: string;
  /** Set if the server refused it. */
  code?: ErrorCode;
}

export function createRejection(t: TFunction, error: unknown): Rejection {
  return { message: describeError(t, error), code: getRefusalCode(error) };
}
