import { ApiError } from '../errors.js';
import { removeInvisibleCharacters } from './invisible.js';

/** The maximum of `AmountYen` in `openapi.yaml`. */
const MAX_AMOUNT_YEN = 99_999_999_999;

/** Japanese keyboards type a backslash for the yen sign, and 、 for the comma. */
const AMOUNT_PATTERN = /^[¥\\]?\s*(\d+|\d{1,3}([,、]\d{3})+)\s*円?$/;

/** Reads whole yen such as `1200`, `¥1,200` or `１２００円`. It refuses a sign or a decimal point. */
export function parseAmountYen(typedAmount: string, field: string): number {
  const text = removeInvisibleCharacters(typedAmount).normalize('NFKC').trim();
  const amountYen = Number(text.replace(/\D/g, ''));
  if (
    !AMOUNT_PATTERN.test(text) ||
    amountYen < 1 ||
    amountYen > MAX_AMOUNT_YEN
  ) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${field} must be a whole number from 1 to ${MAX_AMOUNT_YEN}`,
      { field }
    );
  }
  return amountYen;
}
