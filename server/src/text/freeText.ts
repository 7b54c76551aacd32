import { ApiError } from '../errors.js';
import { removeStrayInvisibleCharacters } from './invisible.js';

// Control characters and unpaired surrogates.
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

/**
 * Returns one trimmed line of at most `maxLength` code points. It applies no
 * Unicode normalization, which would change kanji such as U+FA19.
 */
export function parseOptionalText(
  typedText: string,
  field: string,
  maxLength: number
): string {
  const text = removeStrayInvisibleCharacters(typedText)
    .replace(/[\t\r\n]+/g, ' ')
    .trim();
  if (FORBIDDEN_CHARACTERS.test(text)) {
    throw new ApiError(
      'INVALID_CHARACTERS',
      `${field} contains a control character`,
      { field }
    );
  }
  const codePointCount = [...text].length;
  if (codePointCount > maxLength) {
    throw new ApiError(
      'TEXT_TOO_LONG',
      `${field} has ${codePointCount} characters; the maximum is ${maxLength}`,
      { field }
    );
  }
  return text;
}

export function parseRequiredText(
  typedText: string,
  field: string,
  maxLength: number
): string {
  const text = parseOptionalText(typedText, field, maxLength);
  if (text === '') {
    throw new ApiError('FIELD_REQUIRED', `${field} is empty`, { field });
  }
  return text;
}
