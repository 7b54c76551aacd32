import { RefusalError } from '../../../api/errors';
import type { Schemas } from '../../../types/api';

/**
 * Resolves to the seconds until the next code can be requested. A cooldown is
 * no error here: the code that started it is still valid.
 */
export async function readResendDelay(
  request: Promise<Schemas['VerificationChallenge']>
): Promise<number> {
  try {
    return (await request).resendAfterSeconds;
  } catch (error) {
    if (error instanceof RefusalError && error.body.code === 'CODE_COOLDOWN') {
      return error.body.retryAfterSeconds ?? 0;
    }
    throw error;
  }
}
