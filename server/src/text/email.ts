import { z } from 'zod';
import { ApiError } from '../errors.js';
import { removeInvisibleCharacters } from './invisible.js';

// The HTML pattern accepts consecutive dots, which older Japanese carrier addresses have.
const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .regex(/@.+\./)
  .max(254);

/** Returns the address in half-width lower case. */
export function parseEmail(typedEmail: string, field: string): string {
  const email = removeInvisibleCharacters(typedEmail)
    .normalize('NFKC')
    .trim()
    .toLowerCase();
  if (!emailSchema.safeParse(email).success) {
    throw new ApiError('INVALID_EMAIL', `${field} is not an e-mail address`, {
      field,
    });
  }
  return email;
}
