import { toKatakana } from 'wanakana';
import { ApiError } from '../errors.js';
import { parseRequiredText } from './freeText.js';

const SMALL_KANA = 'ァィゥェォッャュョヮヵヶ';
const LARGE_KANA = 'アイウエオツヤユヨワカケ';

/** Converts hiragana and half-width katakana to katakana, and any dash to ー. */
export function normalizeKana(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[ぁ-ゖ]+/g, (hiragana) => toKatakana(hiragana))
    .replace(/\p{Dash}/gu, 'ー');
}

/** Returns the form that banks hold: no small kana, spaces or middle dots. */
export function toZenginKana(text: string): string {
  return normalizeKana(text)
    .replace(/[\s・.]/g, '')
    .replace(/[ァィゥェォッャュョヮヵヶ]/g, (kana) =>
      LARGE_KANA.charAt(SMALL_KANA.indexOf(kana))
    );
}

export function parseKanaName(
  typedName: string,
  field: string,
  maxLength: number
): string {
  const name = parseRequiredText(
    normalizeKana(typedName).replace(/\s+/g, ' '),
    field,
    maxLength
  );
  if (!/^[ァ-ヺ][ァ-ヺー・ ]*$/.test(name)) {
    throw new ApiError('INVALID_KANA', `${field} must contain only kana`, {
      field,
    });
  }
  return name;
}
