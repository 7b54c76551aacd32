import { ApiError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { parseOptionalText } from './freeText.js';

export function assertTransferAmount(amountYen: number): void {
  if (amountYen > LIMITS.maxTransferYen) {
    throw new ApiError(
      'TRANSFER_LIMIT_EXCEEDED',
      `amountYen ${amountYen} exceeds the maximum of ${LIMITS.maxTransferYen}`,
      { field: 'amountYen' }
    );
  }
}

export function parseTransferMessage(typedMessage = ''): string {
  return parseOptionalText(typedMessage, 'message', LIMITS.maxMessageLength);
}
