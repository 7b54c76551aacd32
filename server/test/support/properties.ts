import fc from 'fast-check';
import { ApiError } from '../../src/errors.js';

/** The fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20260401, numRuns: 2000 };

export function createDigitsArbitrary(length: number) {
  return fc.string({
    unit: fc.constantFrom(...'0123456789'),
    minLength: length,
    maxLength: length,
  });
}

/** Adds `increment` (1 to 9) modulo 10 to one digit of `text`. `digitIndex` wraps around. */
export function changeDigit(
  text: string,
  digitIndex: number,
  increment: number
) {
  const digits = [...text.matchAll(/\d/g)];
  const { index } = digits[digitIndex % digits.length];
  const changedDigit = (Number(text[index]) + increment) % 10;
  return text.slice(0, index) + changedDigit + text.slice(index + 1);
}

/** Returns `parsed`, or the code of the parser's `ApiError`. Any other error propagates. */
export function getParseResult(
  parse: (qrPayload: string) => unknown,
  qrPayload: string
) {
  try {
    parse(qrPayload);
    return 'parsed';
  } catch (error) {
    if (error instanceof ApiError) {
      return error.code;
    }
    throw error;
  }
}
