import { ApiError } from '../errors.js';
import { normalizeDigits } from './digits.js';

/** Returns the seven digits, or undefined if `typedText` is not a postal code. */
export function normalizePostalCode(typedText: string): string | undefined {
  return /^〒?(\d{7})$/.exec(normalizeDigits(typedText))?.[1];
}

export function parsePostalCode(typedPostalCode: string): string {
  const postalCode = normalizePostalCode(typedPostalCode);
  if (!postalCode) {
    throw new ApiError('INVALID_POSTAL_CODE', 'postalCode must be 7 digits', {
      field: 'postalCode',
    });
  }
  return postalCode;
}
