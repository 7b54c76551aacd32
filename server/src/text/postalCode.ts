import { ApiError } from '../errors.js';
import { normalizeDigits } from './digits.js';

export function parsePostalCode(typedPostalCode: string): string {
  const postalCode = normalizeDigits(typedPostalCode).replace(/^〒/, '');
  if (!/^\d{7}$/.test(postalCode)) {
    throw new ApiError('INVALID_POSTAL_CODE', 'postalCode must be 7 digits', {
      field: 'postalCode',
    });
  }
  return postalCode;
}
