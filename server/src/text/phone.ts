import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { ApiError } from '../errors.js';
import { normalizeDigits } from './digits.js';

// 0800 is a toll-free prefix.
const MOBILE_NUMBER = /^(?!800)[6-9]0\d{8}$/;

/** Returns a Japanese mobile number in E.164. */
export function parsePhone(typedPhone: string, field: string): string {
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(typedPhone), {
    defaultCountry: 'JP',
    extract: false,
  });
  if (
    phoneNumber?.countryCallingCode !== '81' ||
    !MOBILE_NUMBER.test(phoneNumber.nationalNumber)
  ) {
    throw new ApiError(
      'INVALID_PHONE',
      `${field} must be an 11-digit Japanese mobile number that starts with 060, 070, 080 or 090`,
      { field }
    );
  }
  return phoneNumber.number;
}
