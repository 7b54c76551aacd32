import { toKatakana } from 'wanakana';
import { ApiError } from '../errors.js';
import { parseRequiredText } from './freeText.js';
import { removeInvisibleCharacters } from './invisible.js';

/** The small and historical kana, and what banks write in their place. */
const NON_ZENGIN_KANA = 'ァィゥェォッャュョヮヵヶヰヱヲ';
const ZENGIN_REPLACEMENTS = 'アイウエオツヤユヨワカケイエオ';

/** NFKC would detach a full-width ゛ or ゜ from its kana with a space. */
function toCombiningMarks(text: string): string {
  return text.replaceAll('゛', '\u3099').replaceAll('゜', '\u309A');
}

/** Converts hiragana and half-width katakana to katakana, and any dash to ー. */
export function unifyKanaScript(text: string): string {
  return toCombiningMarks(removeInvisibleCharacters(text))
    .normalize('NFKC')
    .replace(/[ぁ-ゖ]+/g, (hiragana) => toKatakana(hiragana))
    .replace(/\p{Dash}/gu, 'ー');
}

/** Also converts the double hyphen of a foreign name to ・. */
function normalizeKana(text: string): string {
  return unifyKanaScript(text.replace(/[=＝゠]/g, '・'));
}

/** Returns the form that banks hold: no small or historical kana, spaces or middle dots. */
export function toZenginKana(text: string): string {
  return normalizeKana(text)
    .replace(/[\s・.]/g, '')
    .replace(new RegExp(`[${NON_ZENGIN_KANA}]`, 'g'), (kana) =>
      ZENGIN_REPLACEMENTS.charAt(NON_ZENGIN_KANA.indexOf(kana))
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
